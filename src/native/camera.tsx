import { unlink } from '@dr.pogodin/react-native-fs'
import { useImperativeHandle, useMemo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import {
  Camera as CameraView,
  usePhotoOutput,
  VisionCamera,
  type PermissionStatus as CameraPermissionStatus,
} from 'react-native-vision-camera'
import type { Camera, CameraPreviewProps } from '@/services/camera'
import type { PermissionStatus } from '@/services/permission'

const PERMISSION_STATUSES: Record<CameraPermissionStatus, PermissionStatus> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
}

function CameraPreview({
  ref,
  isActive,
  onError,
}: CameraPreviewProps): ReactElement {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    qualityPrioritization: 'quality',
  })
  const outputs = useMemo(() => [photoOutput], [photoOutput])

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {})
        return { absolutePath: filePath, remove: () => unlink(filePath) }
      },
    }),
    [photoOutput]
  )

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={outputs}
      isActive={isActive}
      // A tablet held flat over a page has no reliable device orientation.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onError={onError}
    />
  )
}

export const camera: Camera = {
  Preview: CameraPreview,
  getPermission: async () =>
    PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
}
