import { KEY_SIZE_BYTES } from '@/services/cipher'
import { AppError } from '@/types/appError'
import type { StorageServices } from './encryptedFile'

const APP_KEY_NAME = 'records'
const INSTALL_MARKER_PATH = 'installed'

export async function createKey(
  { cipher, codec, secretStore }: StorageServices,
  keyName: string
): Promise<Uint8Array> {
  const key = cipher.generateRandomBytes(KEY_SIZE_BYTES)
  await secretStore.write(keyName, codec.encodeBase64(key))
  return key
}

export async function readKey(
  { codec, secretStore }: StorageServices,
  keyName: string
): Promise<Uint8Array> {
  const encodedKey = await secretStore.read(keyName)
  if (encodedKey === null) {
    throw new AppError('keychainFailed', `The keychain has no item ${keyName}`)
  }
  return codec.decodeBase64(encodedKey)
}

/**
 * Returns the key of the app's own records. A key is created only on a new
 * installation, because a second key would make the existing records unreadable.
 */
export async function loadAppKey(
  services: StorageServices
): Promise<Uint8Array> {
  const { fileSystem, secretStore } = services
  await fileSystem.makeDirectory('')
  if ((await fileSystem.getFileSize(INSTALL_MARKER_PATH)) !== null) {
    return readKey(services, APP_KEY_NAME)
  }

  // iOS keeps keychain items after the app is uninstalled.
  await secretStore.removeAll()
  const key = await createKey(services, APP_KEY_NAME)
  await fileSystem.writeFile(INSTALL_MARKER_PATH, new Uint8Array(1))
  return key
}
