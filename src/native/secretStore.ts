import type * as Keychain from 'react-native-keychain'
import type { SecretStore } from '@/services/cipher'
import { AppError } from '@/types/appError'
import { callNative } from './nativeError'

const SERVICE_PREFIX = 'app.shinroku.'
/** The library requires an account name; the service name identifies the item. */
const ACCOUNT_NAME = 'shinroku'

type KeychainLibrary = Pick<
  typeof Keychain,
  | 'ACCESSIBLE'
  | 'STORAGE_TYPE'
  | 'getAllGenericPasswordServices'
  | 'getGenericPassword'
  | 'resetGenericPassword'
  | 'setGenericPassword'
>

export function createSecretStore(keychain: KeychainLibrary): SecretStore {
  async function readSecret(service: string): Promise<string | null> {
    const item = await keychain.getGenericPassword({ service })
    return item === false ? null : item.password
  }

  // No access control: a recording is written while the device is locked.
  async function writeSecret(service: string, secret: string): Promise<void> {
    const result = await keychain.setGenericPassword(ACCOUNT_NAME, secret, {
      service,
      accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    })
    if (result === false) {
      throw new AppError('keychainFailed', `${service} was not stored`)
    }
  }

  async function removeSecret(service: string): Promise<void> {
    await keychain.resetGenericPassword({ service })
  }

  async function removeAllSecrets(): Promise<void> {
    for (const service of await keychain.getAllGenericPasswordServices()) {
      if (service.startsWith(SERVICE_PREFIX)) await removeSecret(service)
    }
  }

  return {
    read: (name) =>
      callNative('keychainFailed', `Reading ${name}`, () =>
        readSecret(SERVICE_PREFIX + name)
      ),
    write: (name, secret) =>
      callNative('keychainFailed', `Writing ${name}`, () =>
        writeSecret(SERVICE_PREFIX + name, secret)
      ),
    remove: (name) =>
      callNative('keychainFailed', `Removing ${name}`, () =>
        removeSecret(SERVICE_PREFIX + name)
      ),
    removeAll: () =>
      callNative('keychainFailed', 'Removing all secrets', removeAllSecrets),
  }
}
