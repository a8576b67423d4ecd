import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Local-only and expiring on iOS. Android can only mark the clip as sensitive. */
  writeText(text: string): Promise<void>
  clearText(): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLocalClipboard')
