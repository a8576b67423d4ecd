import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import type { SystemSpeechStatus } from '@/services/speech'
import { useAppStores } from '@/stores/useAppStores'
import type { Language } from '@/types/language'

/** Null until the system answers. It asks again on focus and when `refreshKey` changes. */
export function useSystemSpeechStatus(
  language: Language,
  refreshKey?: unknown
): SystemSpeechStatus | null {
  const { systemSpeechEngine } = useAppStores().services
  const isFocused = useIsFocused()
  const [status, setStatus] = useState<SystemSpeechStatus | null>(null)

  useEffect(() => {
    if (!isFocused) return
    let isCurrent = true
    void systemSpeechEngine
      .getStatus(language)
      .catch(() => 'unavailable' as const)
      .then((answer) => isCurrent && setStatus(answer))
    return () => {
      isCurrent = false
    }
  }, [systemSpeechEngine, language, isFocused, refreshKey])

  return status
}
