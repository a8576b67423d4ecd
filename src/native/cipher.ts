import { TAG_SIZE_BYTES, type Cipher } from '@/services/cipher'

const ALGORITHM = 'aes-256-gcm'

interface GcmStream {
  setAAD(associatedData: Uint8Array): unknown
  update(bytes: Uint8Array): Uint8Array
  final(): Uint8Array
}

/** The part of the API that react-native-quick-crypto shares with `node:crypto`. */
interface CryptoLibrary {
  randomBytes(sizeBytes: number): Uint8Array
  createCipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    nonce: Uint8Array
  ): GcmStream & { getAuthTag(): Uint8Array }
  createDecipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    nonce: Uint8Array
  ): GcmStream & { setAuthTag(tag: Uint8Array): unknown }
}

/** Returns a plain `Uint8Array`; the library's `Buffer` shares memory on `slice`. */
function concatenateBytes(...parts: Uint8Array[]): Uint8Array {
  const sizeBytes = parts.reduce((sum, part) => sum + part.length, 0)
  const bytes = new Uint8Array(sizeBytes)
  let offset = 0
  for (const part of parts) {
    bytes.set(part, offset)
    offset += part.length
  }
  return bytes
}

export function createCipher(crypto: CryptoLibrary): Cipher {
  return {
    generateRandomBytes: (sizeBytes) =>
      new Uint8Array(crypto.randomBytes(sizeBytes)),

    async encrypt(plaintext, { key, nonce, associatedData }) {
      const stream = crypto.createCipheriv(ALGORITHM, key, nonce)
      stream.setAAD(associatedData)
      return concatenateBytes(
        stream.update(plaintext),
        stream.final(),
        stream.getAuthTag()
      )
    },

    async decrypt(ciphertext, { key, nonce, associatedData }) {
      // OpenSSL accepts a shortened tag, which would weaken authentication.
      if (ciphertext.length < TAG_SIZE_BYTES) {
        throw new RangeError(
          `ciphertext has ${ciphertext.length} bytes; the tag alone needs ${TAG_SIZE_BYTES}`
        )
      }
      const stream = crypto.createDecipheriv(ALGORITHM, key, nonce)
      stream.setAAD(associatedData)
      stream.setAuthTag(ciphertext.subarray(-TAG_SIZE_BYTES))
      return concatenateBytes(
        stream.update(ciphertext.subarray(0, -TAG_SIZE_BYTES)),
        stream.final()
      )
    },
  }
}
