import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'

function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex')
}

/** Downloads `url` to `outputPath`, unless a file with `sha256` is already there. */
export async function fetchVerifiedFile(
  url: string,
  sha256: string,
  outputPath: string
): Promise<void> {
  const isPresent =
    existsSync(outputPath) &&
    computeSha256(await readFile(outputPath)) === sha256
  if (isPresent) return

  const response = await fetch(url)
  if (!response.ok) throw new Error(`${url} returned HTTP ${response.status}`)
  const bytes = new Uint8Array(await response.arrayBuffer())
  const actualSha256 = computeSha256(bytes)
  if (actualSha256 !== sha256) {
    throw new Error(`${url} has SHA-256 ${actualSha256}, expected ${sha256}`)
  }
  await mkdir(path.dirname(outputPath), { recursive: true })
  await writeFile(outputPath, bytes)
}
