import { useEffect, useRef, useState } from 'react'
import type { ServerForm } from '@/features/summary/remote/serverForm'
import type { RemoteAi } from '@/features/summary/summaryRoute'
import { useAppStores } from '@/stores/useAppStores'
import { getErrorCode, type ErrorCode } from '@/types/appError'

export type ConnectionStatus = 'untested' | 'testing' | 'passed' | ErrorCode

interface ConnectionTest {
  status: ConnectionStatus
  startTest(form: ServerForm): Promise<void>
  /** Cancels a running test and drops the result, which an edit makes untrue. */
  resetTest(): void
}

export function useConnectionTest(remoteAi: RemoteAi): ConnectionTest {
  const { summaryRouter } = useAppStores()
  const [status, setStatus] = useState<ConnectionStatus>('untested')
  const controllerRef = useRef<AbortController>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  return {
    status,
    async startTest(form) {
      const controller = new AbortController()
      controllerRef.current = controller
      setStatus('testing')
      const result = await summaryRouter
        .testConnection(remoteAi, form, controller.signal)
        .then(() => 'passed' as const, getErrorCode)
      if (!controller.signal.aborted) setStatus(result)
    },
    resetTest() {
      controllerRef.current?.abort()
      setStatus('untested')
    },
  }
}
