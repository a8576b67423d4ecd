import type { Clipboard } from '@/services/device'
import { AppError } from '@/types/appError'
import { callNative } from './nativeError'
import type { Spec as LocalClipboardModule } from './specs/NativeLocalClipboard'

interface SharedClipboardLibrary {
  setString(text: string): void
  getString(): Promise<string>
}

export function createClipboard(
  localClipboard: LocalClipboardModule,
  sharedClipboard: SharedClipboardLibrary
): Clipboard {
  return {
    writeLocal: (text) =>
      callNative('clipboardFailed', 'writeText', () =>
        localClipboard.writeText(text)
      ),
    writeShared: (text) =>
      callNative('clipboardFailed', 'setString', async () => {
        // `setString` reports no failure, and a no-history note is deleted once copied.
        sharedClipboard.setString(text)
        if ((await sharedClipboard.getString()) !== text) {
          throw new AppError(
            'clipboardFailed',
            'The clipboard does not hold the text passed to setString'
          )
        }
      }),
    clear: () =>
      callNative('clipboardFailed', 'clearText', () =>
        localClipboard.clearText()
      ),
  }
}
