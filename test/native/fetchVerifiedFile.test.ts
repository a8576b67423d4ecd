import { createHash } from 'node:crypto'
import { once } from 'node:events'
import fs from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { fetchVerifiedFile } from '../../scripts/fetchVerifiedFile'

const SHA256 = createHash('sha256').update('language data').digest('hex')

async function setUp(body: string) {
  const state = { requestCount: 0 }
  const server = createServer((_request, response) => {
    state.requestCount += 1
    response.end(body)
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const directory = fs.mkdtempSync(path.join(tmpdir(), 'shinroku-'))
  onTestFinished(() => {
    server.close()
    fs.rmSync(directory, { recursive: true })
  })
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`
  return { state, url, outputPath: path.join(directory, 'tessdata/jpn') }
}

it('downloads a file once', async () => {
  const { state, url, outputPath } = await setUp('language data')

  await fetchVerifiedFile(url, SHA256, outputPath)
  await fetchVerifiedFile(url, SHA256, outputPath)

  expect(fs.readFileSync(outputPath, 'utf8')).toBe('language data')
  expect(state.requestCount).toBe(1)
})

it('writes nothing when the checksum differs', async () => {
  const { url, outputPath } = await setUp('a captive portal')

  await expect(fetchVerifiedFile(url, SHA256, outputPath)).rejects.toThrow(
    `expected ${SHA256}`
  )

  expect(fs.existsSync(outputPath)).toBe(false)
})
