import { getTotalMemory, getVersion, isTablet } from 'react-native-device-info'
import { getLocales } from 'react-native-localize'
import type { DeviceInfo } from '@/services/device'
import NativeAvailableMemory from './specs/NativeAvailableMemory'

export const deviceInfo: DeviceInfo = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getAppVersion: getVersion,
  isTablet,
  getFreeMemoryBytes: () => NativeAvailableMemory.getAvailableBytes(),
  getTotalMemoryBytes: getTotalMemory,
}
