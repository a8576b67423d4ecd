import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorCode } from '@/types/appError'
import { useToast } from './Toast'

interface AsyncAction<Args extends unknown[]> {
  /** Never rejects; resolves whether the action succeeded. */
  run(...args: Args): Promise<boolean>
  isPending: boolean
}

/** Tracks `action`, and shows any failure except `cancelled` as a toast until a retry succeeds. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>
): AsyncAction<Args> {
  const { t } = useTranslation()
  const showToast = useToast()
  const [pendingCount, setPendingCount] = useState(0)
  const dismissFailure = useRef<(() => void) | null>(null)

  async function run(...args: Args): Promise<boolean> {
    setPendingCount((count) => count + 1)
    try {
      await action(...args)
      dismissFailure.current?.()
      return true
    } catch (error) {
      const code = getErrorCode(error)
      if (code !== 'cancelled') {
        dismissFailure.current = showToast({
          tone: 'danger',
          title: t(`errors.${code}.title`),
          message: t(`errors.${code}.message`),
        })
      }
      return false
    } finally {
      setPendingCount((count) => count - 1)
    }
  }

  return { run, isPending: pendingCount > 0 }
}
