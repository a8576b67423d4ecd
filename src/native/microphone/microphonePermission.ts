import type { Permission, PermissionStatus } from '@/services/permission'
import type { AudioManagerLibrary } from './audioLibrary'

const PERMISSION_STATUSES = {
  Granted: 'granted',
  Denied: 'denied',
  Undetermined: 'undetermined',
} as const satisfies Record<string, PermissionStatus>

export function createMicrophonePermission(
  audioManager: AudioManagerLibrary,
  isAndroid: boolean
): Permission {
  return {
    async getPermission() {
      const status = await audioManager.checkRecordingPermissions()
      // Android's check answers `Denied` only while the system would still prompt.
      if (isAndroid && status === 'Denied') return 'undetermined'
      return PERMISSION_STATUSES[status]
    },
    async requestPermission() {
      const earlierStatus = await audioManager.checkRecordingPermissions()
      if (earlierStatus === 'Granted') return 'granted'
      const status = await audioManager.requestRecordingPermissions()
      if (isAndroid && status === 'Granted') {
        // A refusal hides the recording notification; the service still runs.
        await audioManager.requestNotificationPermissions()
      }
      return PERMISSION_STATUSES[status]
    },
  }
}
