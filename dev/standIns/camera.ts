import { useImperativeHandle } from 'react'
import type {
  Camera,
  CameraPreviewProps,
  TextRecognizer,
} from '@/services/camera'
import { createPermissionStandIn, type PermissionStandIn } from './permission'

interface CameraStandIn extends Camera, PermissionStandIn {
  /** Photos that were captured and not yet removed. */
  photoCount: number
}

/** Its preview draws nothing. */
export function createCameraStandIn(): CameraStandIn {
  const camera: CameraStandIn = {
    ...createPermissionStandIn(),
    photoCount: 0,
    Preview: function Preview({ ref }: CameraPreviewProps): null {
      useImperativeHandle(ref, () => ({
        async capturePhoto() {
          camera.photoCount++
          return {
            absolutePath: '/photo.jpg',
            remove: async () => void camera.photoCount--,
          }
        },
      }))
      return null
    },
  }
  return camera
}

interface TextRecognizerStandIn extends TextRecognizer {
  /** The text that is found in any photo. */
  text: string
}

export function createTextRecognizerStandIn(): TextRecognizerStandIn {
  const textRecognizer: TextRecognizerStandIn = {
    text: '',
    recognizeText: async () => textRecognizer.text,
  }
  return textRecognizer
}
