import { createHash } from 'node:crypto'
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { ensureCachedFile } from '../../scripts/ensureCachedFile'

const BYTES = Buffer.from('weights')
const SHA256 = createHash('sha256').update(BYTES).digest('hex')
const createBytes = async () => BYTES

let directory: string
let path: string

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'model-cache-'))
  path = join(directory, 'model.onnx')
})
afterEach(() => rm(directory, { recursive: true }))

it('does not fetch a cached file again', async () => {
  const fetchBytes = vi.fn(createBytes)

  await ensureCachedFile(path, SHA256, fetchBytes)
  await ensureCachedFile(path, SHA256, fetchBytes)

  expect(fetchBytes).toHaveBeenCalledOnce()
})

it('replaces a damaged file', async () => {
  await writeFile(path, 'weigh')

  await ensureCachedFile(path, SHA256, createBytes)

  expect(await readFile(path)).toEqual(BYTES)
})

it('stores nothing when the checksum differs', async () => {
  const result = ensureCachedFile(path, SHA256, async () =>
    Buffer.from('other')
  )

  await expect(result).rejects.toThrow('SHA-256 mismatch')
  expect(await readdir(directory)).toEqual([])
})

it('leaves one whole file after concurrent fills', async () => {
  await Promise.all(
    [1, 2, 3].map(() => ensureCachedFile(path, SHA256, createBytes))
  )

  expect(await readdir(directory)).toEqual(['model.onnx'])
  expect(await readFile(path)).toEqual(BYTES)
})
