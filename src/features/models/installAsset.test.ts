import { open, truncate } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import {
  wrapBuffer,
  type RequestHandler,
} from '../../../test/fakes/modelServer'
import {
  BYTES,
  FILE,
  PARTIAL_PATH,
  dropConnection,
  hashBytes,
  setUpDownload,
  stallConnection,
} from '../../../test/builders/setUpDownload'
import { RETRY_DELAYS_MS, downloadAsset } from './downloadAsset'
import { CHUNK_SIZE_BYTES, STALL_TIMEOUT_MS } from './downloadChunk'

describe('ranges', () => {
  it('downloads a file larger than a chunk in consecutive ranges', async () => {
    const bytes = Buffer.alloc(CHUNK_SIZE_BYTES + 10, BYTES)
    const { server, install, expectInstalled } = await setUpDownload(
      wrapBuffer(bytes),
      hashBytes(bytes)
    )

    await install()

    await expectInstalled()
    expect(server.requests.map(({ range }) => range)).toEqual([
      'bytes=0-16777215',
      'bytes=16777216-16777225',
    ])
  })

  it('resumes from the end of the partial file', async () => {
    const { server, install, writePartial, expectInstalled } =
      await setUpDownload()
    await writePartial()

    await install()

    await expectInstalled()
    expect(server.requests.map(({ range }) => range)).toEqual([
      'bytes=2000-4999',
    ])
  })

  it('makes no request when the partial file is complete', async () => {
    const { server, install, writePartial, expectInstalled } =
      await setUpDownload()
    await writePartial(BYTES)

    await install()

    await expectInstalled()
    expect(server.requests).toEqual([])
  })

  it.each([2 ** 31, 2 ** 32])(
    'resumes a sparse file beyond offset %i',
    async (boundary) => {
      const offset = boundary + 7
      const { dataDirectory, server, services, request, writePartial } =
        await setUpDownload({
          sizeBytes: offset + BYTES.length,
          readRange: (firstByte, lastByte) =>
            FILE.readRange(firstByte - offset, lastByte - offset),
        })
      services.fileSystem.getFreeBytes = async () => 1e9
      await writePartial()
      await truncate(join(dataDirectory, PARTIAL_PATH), offset)

      await downloadAsset(services, request)

      const handle = await open(join(dataDirectory, PARTIAL_PATH))
      const { buffer, bytesRead } = await handle.read({ position: offset })
      await handle.close()
      expect(buffer.subarray(0, bytesRead)).toEqual(BYTES)
      expect(server.requests[0]?.range).toBe(`bytes=${offset}-${offset + 4999}`)
      expect(request.onProgress).toHaveBeenLastCalledWith(offset + BYTES.length)
    }
  )

  it('keeps the range across a redirect, and repeats from the original address', async () => {
    const { server, install, writePartial, expectInstalled } =
      await setUpDownload()
    await writePartial()
    server.handlers.push(
      (_request, response) =>
        response.writeHead(307, { Location: '/signed' }).end(),
      dropConnection
    )

    await install()

    await expectInstalled()
    expect(server.requests).toEqual(
      ['/model.bin', '/signed', '/model.bin'].map((path) => ({
        path,
        range: 'bytes=2000-4999',
      }))
    )
  })

  it('takes the whole file from a server that ignores Range', async () => {
    const { server, install, writePartial, expectInstalled } =
      await setUpDownload()
    await writePartial()
    server.handlers.push((_request, response) => response.end(BYTES))

    await install()

    await expectInstalled()
  })
})

describe('interruptions', () => {
  it.each<[string, RequestHandler]>([
    ['a dropped connection', dropConnection],
    ['status 503', (_request, response) => response.writeHead(503).end('Busy')],
    [
      'a body shorter than its range',
      (_request, response) =>
        response
          .writeHead(206, { 'Content-Range': 'bytes 0-4999/5000' })
          .end('short'),
    ],
  ])('repeats the range after %s', async (_name, handler) => {
    const { server, install, expectInstalled } = await setUpDownload()
    server.handlers.push(handler)

    await install()

    await expectInstalled()
    expect(server.requests).toHaveLength(2)
  })

  it('repeats the range after a stall', async () => {
    const { server, stallClock, install, waitForProgress, expectInstalled } =
      await setUpDownload()
    server.handlers.push(stallConnection)

    const installation = install()
    await waitForProgress(100)
    stallClock.advance(STALL_TIMEOUT_MS)
    await installation

    await expectInstalled()
  })

  it('gives up after the last retry and keeps the partial file', async () => {
    const { server, install, writePartial, expectPartialUnchanged } =
      await setUpDownload()
    await writePartial()
    server.handlers.push(
      dropConnection,
      ...RETRY_DELAYS_MS.map(() => dropConnection)
    )

    await expect(install()).rejects.toMatchObject({ code: 'unreachable' })

    await expectPartialUnchanged()
  })

  it('stops a stalled request when it is cancelled', async () => {
    const {
      server,
      controller,
      install,
      writePartial,
      waitForProgress,
      expectPartialUnchanged,
    } = await setUpDownload()
    await writePartial()
    server.handlers.push(stallConnection)

    const installation = install()
    await waitForProgress(2100)
    controller.abort()

    await expect(installation).rejects.toMatchObject({ code: 'cancelled' })
    await expectPartialUnchanged()
  })
})

describe('wrong replies', () => {
  it.each<[string, RequestHandler]>([
    [
      'status 416',
      (_request, response) =>
        response.writeHead(416, { 'Content-Range': 'bytes */1000' }).end(),
    ],
    [
      'status 404',
      (_request, response) => response.writeHead(404).end('Not found'),
    ],
    [
      'a sign-in page',
      (_request, response) => response.end('<html>Sign in to Wi-Fi</html>'),
    ],
    [
      'a body larger than the file',
      (_request, response) => response.write(Buffer.alloc(6000)),
    ],
    [
      'another range',
      (_request, response) =>
        response
          .writeHead(206, { 'Content-Range': 'bytes 0-2999/5000' })
          .end(BYTES.subarray(0, 3000)),
    ],
  ])('refuses %s without touching the partial file', async (_name, handler) => {
    const { server, install, writePartial, expectPartialUnchanged } =
      await setUpDownload()
    await writePartial()
    server.handlers.push(handler)

    await expect(install()).rejects.toMatchObject({ code: 'requestRefused' })

    await expectPartialUnchanged()
  })

  it('removes a file whose bytes are wrong', async () => {
    const { fileSystem, install } = await setUpDownload(
      wrapBuffer(Buffer.alloc(5000))
    )

    await expect(install()).rejects.toMatchObject({ code: 'replyMalformed' })

    expect(await fileSystem.listDirectory('models')).toEqual([])
  })
})

describe('storage', () => {
  it('makes no request with one byte less than the size plus 10%', async () => {
    const { server, fileSystem, install } = await setUpDownload()
    fileSystem.getFreeBytes = async () => 5499

    await expect(install()).rejects.toMatchObject({ code: 'storageFull' })

    expect(server.requests).toEqual([])
  })

  it('counts the bytes already downloaded towards the space needed', async () => {
    const { fileSystem, install, writePartial, expectInstalled } =
      await setUpDownload()
    await writePartial()
    fileSystem.getFreeBytes = async () => 3500

    await install()

    await expectInstalled()
  })

  it('reports an append that silently wrote nothing', async () => {
    const { fileSystem, install } = await setUpDownload()
    fileSystem.appendFile = async () => {}

    await expect(install()).rejects.toMatchObject({ code: 'storageFull' })
  })
})
