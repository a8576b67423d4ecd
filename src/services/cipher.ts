export const KEY_SIZE_BYTES = 32
export const NONCE_SIZE_BYTES = 12
export const TAG_SIZE_BYTES = 16

export interface CipherParameters {
  key: Uint8Array
  nonce: Uint8Array
  associatedData: Uint8Array
}

/** AES-256-GCM. A ciphertext ends with its tag. */
export interface Cipher {
  generateRandomBytes(sizeBytes: number): Uint8Array
  encrypt(
    plaintext: Uint8Array,
    parameters: CipherParameters
  ): Promise<Uint8Array>
  /** Rejects when the tag does not authenticate. */
  decrypt(
    ciphertext: Uint8Array,
    parameters: CipherParameters
  ): Promise<Uint8Array>
}

/** Conversions that Hermes lacks or runs slowly in JavaScript. */
export interface Codec {
  encodeBase64(bytes: Uint8Array): string
  decodeBase64(text: string): Uint8Array
  encodeUtf8(text: string): Uint8Array
  decodeUtf8(bytes: Uint8Array): string
}

/** The keychain. Each method rejects with `keychainFailed`. */
export interface SecretStore {
  /** Resolves null only when the item definitely does not exist. */
  read(name: string): Promise<string | null>
  write(name: string, secret: string): Promise<void>
  remove(name: string): Promise<void>
  removeAll(): Promise<void>
}
