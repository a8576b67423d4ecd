import { ensureCachedFile } from './ensureCachedFile'

/** Downloads `url` to `outputPath`, unless a file with `sha256` is already there. */
export async function fetchVerifiedFile(
  url: string,
  sha256: string,
  outputPath: string
): Promise<void> {
  await ensureCachedFile(outputPath, sha256, async () => {
    const response = await fetch(url)
    if (!response.ok) throw new Error(`${url} returned HTTP ${response.status}`)
    return new Uint8Array(await response.arrayBuffer())
  })
}
