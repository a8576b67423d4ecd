import { once } from 'node:events'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { createServer, type RequestListener } from 'node:http'
import { createServer as createTlsServer } from 'node:https'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { describe, expect, it, onTestFinished } from 'vitest'
import { createTestCertificate } from '../../test/builders/createTestCertificate'
import { createNodeHttpClient } from './httpClient'

const tls = await createTestCertificate()
const { signal } = new AbortController()

async function startServer(
  scheme: 'http' | 'https',
  listener: RequestListener
) {
  const server =
    scheme === 'http' ? createServer(listener) : createTlsServer(tls, listener)
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => server.close().closeAllConnections())
  return `${scheme}://127.0.0.1:${(server.address() as AddressInfo).port}/`
}

describe('postJson', () => {
  async function postToListener(listener: RequestListener, timeoutMs = 30_000) {
    const url = await startServer('https', listener)
    const request = {
      url,
      headers: {},
      body: '{}',
      timeoutMs,
      maxReplyBytes: 10,
      signal,
    }
    return createNodeHttpClient('.', tls.cert).postJson(request)
  }

  it('returns a redirect without following it', async () => {
    const reply = await postToListener((request, response) =>
      response
        .writeHead(request.url === '/' ? 307 : 200, { Location: '/next' })
        .end()
    )

    expect(reply.status).toBe(307)
  })

  it('rejects a reply above maxReplyBytes before it ends', async () => {
    const reply = postToListener((_, response) =>
      response.write('a'.repeat(11))
    )

    await expect(reply).rejects.toMatchObject({ code: 'replyTooLarge' })
  })

  it.each<[string, RequestListener]>([
    ['before the headers', () => {}],
    ['in the body', (_, response) => response.write('a')],
  ])('times out when the server stalls %s', async (_, listener) => {
    await expect(postToListener(listener, 200)).rejects.toMatchObject({
      code: 'timeout',
    })
  })

  it('reports a dropped connection as unreachable', async () => {
    const reply = postToListener((request) => request.socket.destroy())

    await expect(reply).rejects.toMatchObject({ code: 'unreachable' })
  })
})

describe('fetchRangeToFile', () => {
  it('keeps the range across a redirect, and writes inside the data directory', async () => {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'shinroku-http-'))
    onTestFinished(() => rm(dataDirectory, { recursive: true }))
    const url = await startServer('http', (request, response) =>
      request.url === '/'
        ? response.writeHead(302, { Location: '/file' }).end()
        : response
            .writeHead(206, { 'Content-Range': 'bytes 1-9/20' })
            .end(request.headers.range)
    )
    const progress: number[] = []

    const reply = await createNodeHttpClient(dataDirectory).fetchRangeToFile({
      url,
      firstByte: 1,
      lastByte: 9,
      outputPath: 'range',
      signal,
      onProgress: (receivedBytes) => progress.push(receivedBytes),
    })

    expect(reply).toEqual({ status: 206, contentRange: 'bytes 1-9/20' })
    expect(await readFile(path.join(dataDirectory, 'range'), 'utf8')).toBe(
      'bytes=1-9'
    )
    expect(progress.at(-1)).toBe(9)
  })
})
