import { createHash, randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'

function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex')
}

/**
 * Returns `path` once it holds bytes with `expectedSha256`, calling `createBytes` when
 * it is absent or damaged. The rename is atomic, so processes can share the cache.
 */
export async function ensureCachedFile(
  path: string,
  expectedSha256: string,
  createBytes: () => Promise<Uint8Array>
): Promise<string> {
  const isCached =
    existsSync(path) && computeSha256(await readFile(path)) === expectedSha256
  if (isCached) return path

  const bytes = await createBytes()
  const actualSha256 = computeSha256(bytes)
  if (actualSha256 !== expectedSha256) {
    throw new Error(
      `SHA-256 mismatch for ${path}: expected ${expectedSha256}, got ${actualSha256}`
    )
  }
  await mkdir(dirname(path), { recursive: true })
  const temporaryPath = `${path}.${randomUUID()}.tmp`
  await writeFile(temporaryPath, bytes)
  await rename(temporaryPath, path)
  return path
}
