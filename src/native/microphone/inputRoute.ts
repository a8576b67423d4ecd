import type { AudioDevicesInfo } from 'react-native-audio-api'

const BUILT_IN_CATEGORIES = ['MicrophoneBuiltIn', 'Built-in Mic']

/** Android's hearing aid, LE Audio headset and LE Audio speaker device types. */
const UNNAMED_BLUETOOTH_CATEGORIES = ['Other (23)', 'Other (26)', 'Other (27)']

function isBluetoothCategory(category: string): boolean {
  return (
    category.startsWith('Bluetooth') ||
    UNNAMED_BLUETOOTH_CATEGORIES.includes(category)
  )
}

/** Outputs count too: iOS lists no Bluetooth input unless the session allows one. */
export function hasBluetoothDevice(devices: AudioDevicesInfo): boolean {
  return [...devices.availableInputs, ...devices.availableOutputs].some(
    (device) => isBluetoothCategory(device.category)
  )
}

export function findBuiltInInputId(devices: AudioDevicesInfo): string | null {
  const input = devices.availableInputs.find((device) =>
    BUILT_IN_CATEGORIES.includes(device.category)
  )
  return input?.id ?? null
}
