import type {
  Cipher,
  CipherParameters,
  Codec,
  SecretStore,
} from '@/services/cipher'
import { AppError } from '@/types/appError'

/** Real AES-256-GCM, on the Web Crypto API of the browser or Node. */
export function createWebCipher(): Cipher {
  async function transform(
    operation: 'encrypt' | 'decrypt',
    input: Uint8Array,
    { key, nonce, associatedData }: CipherParameters
  ): Promise<Uint8Array> {
    const cryptoKey = await crypto.subtle.importKey(
      'raw',
      key.slice(),
      'AES-GCM',
      false,
      [operation]
    )
    const algorithm = {
      name: 'AES-GCM',
      iv: nonce.slice(),
      additionalData: associatedData.slice(),
    }
    return new Uint8Array(
      await crypto.subtle[operation](algorithm, cryptoKey, input.slice())
    )
  }

  return {
    generateRandomBytes: (sizeBytes) =>
      crypto.getRandomValues(new Uint8Array(sizeBytes)),
    encrypt: (plaintext, parameters) =>
      transform('encrypt', plaintext, parameters),
    decrypt: (ciphertext, parameters) =>
      transform('decrypt', ciphertext, parameters),
  }
}

export const webCodec: Codec = {
  encodeBase64: (bytes) =>
    btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')),
  decodeBase64: (text) =>
    Uint8Array.from(atob(text), (character) => character.charCodeAt(0)),
  encodeUtf8: (text) => new TextEncoder().encode(text),
  // The phone's conversion keeps a byte-order mark.
  decodeUtf8: (bytes) =>
    new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes),
}

export interface SecretStoreStandIn extends SecretStore {
  secrets: Map<string, string>
  /** True makes every call reject, as a keychain that is unavailable does. */
  isFailing: boolean
}

export function createSecretStoreStandIn(
  secrets = new Map<string, string>()
): SecretStoreStandIn {
  function getSecrets(): Map<string, string> {
    if (secretStore.isFailing) {
      throw new AppError('keychainFailed', 'The keychain is unavailable')
    }
    return secrets
  }

  const secretStore: SecretStoreStandIn = {
    secrets,
    isFailing: false,
    read: async (name) => getSecrets().get(name) ?? null,
    write: async (name, secret) => void getSecrets().set(name, secret),
    remove: async (name) => void getSecrets().delete(name),
    removeAll: async () => getSecrets().clear(),
  }
  return secretStore
}
