import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { afterAll, beforeAll, expect, it, vi } from 'vitest'
import { decodeMessage, encodeMessage } from './engineProtocol'
import { handleEngineRequest } from './handleEngineRequest'

const server = createServer(handleEngineRequest)

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening')
})
afterAll(() => void server.close())

function postCall(method: string, contentType: string) {
  const { port } = server.address() as AddressInfo
  return fetch(`http://127.0.0.1:${port}`, {
    method: 'POST',
    headers: { 'Content-Type': contentType },
    body: encodeMessage({
      engine: 'voiceActivityDetector',
      method,
      parameters: [],
    }),
  })
}

it('refuses a content type that another origin can send without a preflight', async () => {
  expect((await postCall('reset', 'text/plain')).status).toBe(403)
})

it('names a method that the engine does not have', async () => {
  vi.spyOn(console, 'error').mockImplementationOnce(() => {})

  const response = await postCall('toString', 'application/json')

  expect(await response.json()).toMatchObject({
    type: 'error',
    message: expect.stringContaining('no method named toString'),
  })
})

it('carries a view of a sample buffer exactly', () => {
  const value = Float32Array.of(1, -0.25, 0.1, 1).subarray(1, 3)

  const message = decodeMessage(encodeMessage({ type: 'result', value }))

  expect(message).toEqual({ type: 'result', value })
})
