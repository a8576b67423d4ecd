import type { Services } from '@/services'
import { NONCE_SIZE_BYTES } from '@/services/cipher'
import { AppError } from '@/types/appError'

// File layout: format version (1 byte), nonce, AES-256-GCM ciphertext, tag.
const FILE_FORMAT_VERSION = 1
const HEADER_SIZE_BYTES = 1 + NONCE_SIZE_BYTES

export const TEMPORARY_SUFFIX = '.tmp'

export type StorageServices = Pick<
  Services,
  'cipher' | 'codec' | 'fileSystem' | 'secretStore'
>

export interface EncryptedFile {
  path: string
  key: Uint8Array
  /** Authenticated with the content, so that one file cannot stand in for another. */
  identity: string
}

/** Creates `file.path` whole or not at all. The path must not exist. */
export async function writeEncryptedFile(
  { cipher, codec, fileSystem }: StorageServices,
  file: EncryptedFile,
  plaintext: Uint8Array
): Promise<void> {
  const nonce = cipher.generateRandomBytes(NONCE_SIZE_BYTES)
  const ciphertext = await cipher.encrypt(plaintext, {
    key: file.key,
    nonce,
    associatedData: codec.encodeUtf8(file.identity),
  })

  const bytes = new Uint8Array(HEADER_SIZE_BYTES + ciphertext.length)
  bytes[0] = FILE_FORMAT_VERSION
  bytes.set(nonce, 1)
  bytes.set(ciphertext, HEADER_SIZE_BYTES)

  const temporaryPath = file.path + TEMPORARY_SUFFIX
  try {
    await fileSystem.writeFile(temporaryPath, bytes)
    await fileSystem.move(temporaryPath, file.path)
  } catch (error) {
    await removeStaleFiles({ fileSystem }, [temporaryPath])
    throw error
  }
}

/** Rejects with `recordDamaged` when the content does not authenticate. */
export async function readEncryptedFile(
  { cipher, codec, fileSystem }: StorageServices,
  file: EncryptedFile
): Promise<Uint8Array> {
  const bytes = await fileSystem.readFile(file.path)
  if (bytes[0] !== FILE_FORMAT_VERSION) {
    throw new AppError(
      'recordDamaged',
      `Unknown format version in ${file.path}`
    )
  }

  try {
    return await cipher.decrypt(bytes.subarray(HEADER_SIZE_BYTES), {
      key: file.key,
      nonce: bytes.subarray(1, HEADER_SIZE_BYTES),
      associatedData: codec.encodeUtf8(file.identity),
    })
  } catch {
    throw new AppError(
      'recordDamaged',
      `Authentication failed for ${file.path}`
    )
  }
}

/** Never rejects: a stale file changes no result, and the next launch tries again. */
export async function removeStaleFiles(
  { fileSystem }: Pick<StorageServices, 'fileSystem'>,
  paths: string[]
): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileSystem.remove(path)))
}
