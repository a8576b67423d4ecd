import type { PermissionsAndroid } from 'react-native'
import type { Permission, PermissionStatus } from '@/services/permission'
import type { AudioManagerLibrary } from './audioLibrary'

const PERMISSION_STATUSES = {
  Granted: 'granted',
  Denied: 'denied',
  Undetermined: 'undetermined',
} as const satisfies Record<string, PermissionStatus>

const RECORD_AUDIO = 'android.permission.RECORD_AUDIO'
const POST_NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS'

export type AndroidPermissions = Pick<PermissionsAndroid, 'requestMultiple'>

export function createMicrophonePermission(
  audioManager: AudioManagerLibrary,
  androidPermissions: AndroidPermissions,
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
      if (!isAndroid) {
        return PERMISSION_STATUSES[
          await audioManager.requestRecordingPermissions()
        ]
      }
      // Each request locks the app, so a second one would collide with the unlock prompt.
      // Refusing notifications hides the recording notification; the service still runs.
      const results = await androidPermissions.requestMultiple([
        RECORD_AUDIO,
        POST_NOTIFICATIONS,
      ])
      return results[RECORD_AUDIO] === 'granted' ? 'granted' : 'denied'
    },
  }
}
