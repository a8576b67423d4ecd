import { useEffect, useState } from 'react'
import type { PermissionStatus } from '@/services/permission'
import { useAppStores } from '@/stores/useAppStores'

interface MicrophonePermission {
  status: PermissionStatus
  /** Resolves whether recording is allowed. */
  requestPermission(): Promise<boolean>
}

/** Notices a change made in the system's settings. */
export function useMicrophonePermission(): MicrophonePermission {
  const { appLifecycle, microphone } = useAppStores().services
  const [status, setStatus] = useState<PermissionStatus>('undetermined')

  useEffect(() => {
    async function refreshStatus(): Promise<void> {
      // Only a request is definite on Android, so an unclear answer changes nothing.
      const answer = await microphone
        .getPermission()
        .catch(() => 'undetermined' as const)
      if (answer !== 'undetermined') setStatus(answer)
    }
    void refreshStatus()
    return appLifecycle.subscribe((appStatus) => {
      if (appStatus === 'active') void refreshStatus()
    })
  }, [appLifecycle, microphone])

  return {
    status,
    async requestPermission() {
      const isGranted = (await microphone.requestPermission()) === 'granted'
      setStatus(isGranted ? 'granted' : 'denied')
      return isGranted
    },
  }
}
