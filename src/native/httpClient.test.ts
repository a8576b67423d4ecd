import { describe, expect, it, vi } from 'vitest'
import { createPathResolver } from './files/paths'
import { createHttpClient } from './httpClient'

function createDeferred<Value>() {
  let resolve: (value: Value) => void = () => {}
  let reject: (error: unknown) => void = () => {}
  const promise = new Promise<Value>((onResolve, onReject) => {
    resolve = onResolve
    reject = onReject
  })
  return { promise, resolve, reject }
}

function setUp() {
  const reply = createDeferred<{ status: number; body: string }>()
  const httpPost = {
    sendRequest: vi.fn().mockReturnValue(reply.promise),
    cancelRequest: vi.fn(() => reply.reject({ code: 'cancelled' })),
  }
  const download = createDeferred<unknown>()
  // react-native-blob-util rejects with localised text and no code.
  const task = Object.assign(download.promise, {
    cancel: vi.fn(() => download.reject(new Error('canceled'))),
    progress: vi.fn(),
  })
  const fetch = vi.fn().mockReturnValue(task)
  const config = vi.fn().mockReturnValue({ fetch })
  const client = createHttpClient(
    httpPost,
    { config },
    createPathResolver('/data')
  )
  const controller = new AbortController()
  const shared = { url: 'https://clinic.test/', signal: controller.signal }
  const postRequest = () =>
    client.postJson({
      ...shared,
      headers: {},
      body: '{}',
      timeoutMs: 30_000,
      maxReplyBytes: 100,
    })
  const fetchRange = () =>
    client.fetchRangeToFile({
      ...shared,
      firstByte: 3_000_000_000,
      lastByte: 3_000_000_009,
      outputPath: 'chunk',
      onProgress: () => {},
    })
  const downloadParts = { download, task, fetch, config, fetchRange }
  return { reply, httpPost, controller, postRequest, ...downloadParts }
}

describe('postJson', () => {
  it('returns a redirect as its reply', async () => {
    const { reply, postRequest } = setUp()
    reply.resolve({ status: 307, body: '' })

    expect(await postRequest()).toEqual({ status: 307, body: '' })
  })

  it.each([
    ['timeout', 'timeout'],
    ['untrustedCertificate', 'untrustedCertificate'],
    ['replyTooLarge', 'replyTooLarge'],
    ['IllegalArgumentException', 'unreachable'],
  ])('maps the native code %s to %s', async (nativeCode, code) => {
    const { reply, postRequest } = setUp()
    reply.reject({ code: nativeCode })

    await expect(postRequest()).rejects.toMatchObject({
      name: 'AppError',
      code,
    })
  })

  it('cancels the native request on abort', async () => {
    const { httpPost, controller, postRequest } = setUp()
    const request = postRequest()

    controller.abort()

    await expect(request).rejects.toMatchObject({ code: 'cancelled' })
    expect(httpPost.cancelRequest).toHaveBeenCalledWith(
      httpPost.sendRequest.mock.lastCall?.[0]
    )
  })

  it('sends nothing when already aborted', async () => {
    const { httpPost, controller, postRequest } = setUp()
    controller.abort()

    await expect(postRequest()).rejects.toMatchObject({ code: 'cancelled' })
    expect(httpPost.sendRequest).not.toHaveBeenCalled()
  })
})

describe('fetchRangeToFile', () => {
  it.each(['Content-Range', 'content-range'])(
    'requests a range beyond 2 GiB and reads %s',
    async (headerName) => {
      const { download, fetch, config, fetchRange } = setUp()
      const headers = { [headerName]: 'bytes 1-2/3' }
      download.resolve({ info: () => ({ status: 206, headers }) })

      const reply = await fetchRange()

      expect(reply).toEqual({ status: 206, contentRange: 'bytes 1-2/3' })
      expect(config).toBeCalledWith({ path: '/data/chunk', overwrite: true })
      expect(fetch).toBeCalledWith('GET', 'https://clinic.test/', {
        Range: 'bytes=3000000000-3000000009',
        'Accept-Encoding': 'identity',
      })
    }
  )

  it('reports a dropped connection as unreachable', async () => {
    const { download, fetchRange } = setUp()
    download.reject(new Error('ネットワーク接続が切れました。'))

    await expect(fetchRange()).rejects.toMatchObject({ code: 'unreachable' })
  })

  it('cancels the download on abort', async () => {
    const { controller, fetchRange } = setUp()
    const request = fetchRange()

    controller.abort()

    await expect(request).rejects.toMatchObject({ code: 'cancelled' })
  })
})
