import type { ComponentType, Ref } from 'react'
import type { Language } from '@/types/language'
import type { Permission } from './permission'

export interface Photo {
  /** Absolute path of an unencrypted temporary file. */
  absolutePath: string
  remove(): Promise<void>
}

export interface CameraHandle {
  capturePhoto(): Promise<Photo>
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>
  /** False turns the sensor off, as when the app is locked. */
  isActive: boolean
  onError(): void
}

export interface Camera extends Permission {
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>
}

export interface TextRecognizer {
  /** Returns the lines of text in reading order, joined by `\n`. */
  recognizeText(photo: Photo, language: Language): Promise<string>
}
