import { createHash } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, vi } from 'vitest'
import { STALL_TIMEOUT_MS } from '@/features/models/downloadChunk'
import { installAsset } from '@/features/models/installAsset'
import { createNodeFileSystem } from '../../dev/node/fileSystem'
import { createNodeHttpClient } from '../../dev/node/httpClient'
import { createNetworkMonitorStandIn } from '../../dev/standIns/device'
import { createManualClock } from '../fakes/clock'
import {
  beginRangeReply,
  startModelServer,
  wrapBuffer,
  type RequestHandler,
  type ServedFile,
} from '../fakes/modelServer'

export const BYTES = Buffer.from(
  Array.from({ length: 5000 }, (_, index) => index % 251)
)
export const FILE = wrapBuffer(BYTES)
export const PARTIAL_PATH = 'models/model.bin.part'

export const hashBytes = (bytes: Buffer) =>
  createHash('sha256').update(bytes).digest('hex')

export const dropConnection: RequestHandler = (request, response) =>
  response.write(
    beginRangeReply(FILE, request, response).subarray(0, 100),
    () => response.destroy()
  )

export const stallConnection: RequestHandler = (request, response) =>
  response.write(beginRangeReply(FILE, request, response).subarray(0, 100))

/** Real HTTP and real files. Retry delays pass at once, and the stall timer waits for `stallClock`. */
export async function setUpDownload(
  file: ServedFile = FILE,
  sha256 = hashBytes(BYTES)
) {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'shinroku-models-'))
  const server = await startModelServer(file)
  onTestFinished(async () => {
    await server.close()
    await rm(dataDirectory, { recursive: true })
  })
  const fileSystem = createNodeFileSystem(dataDirectory)
  await fileSystem.makeDirectory('models')
  const stallClock = createManualClock()
  const services = {
    fileSystem,
    httpClient: createNodeHttpClient(dataDirectory),
    networkMonitor: createNetworkMonitorStandIn(),
    archiveExtractor: { extractTarBz2: vi.fn() },
    clock: {
      getNow: stallClock.getNow,
      startTimer(callback: () => void, delayMs: number) {
        if (delayMs === STALL_TIMEOUT_MS)
          return stallClock.startTimer(callback, delayMs)
        const timerId = setTimeout(callback)
        return () => clearTimeout(timerId)
      },
    },
  }
  const controller = new AbortController()
  const request = {
    asset: {
      name: 'model.bin',
      url: server.url,
      sizeBytes: file.sizeBytes,
      sha256,
    },
    signal: controller.signal,
    onProgress: vi.fn(),
    onVerify: vi.fn(),
  }
  return {
    ...{
      dataDirectory,
      server,
      fileSystem,
      services,
      request,
      controller,
      stallClock,
    },
    install: () => installAsset(services, request),
    writePartial: (bytes = BYTES.subarray(0, 2000)) =>
      fileSystem.writeFile(PARTIAL_PATH, bytes),
    waitForProgress: (sizeBytes: number) =>
      vi.waitFor(
        () => expect(request.onProgress).toHaveBeenCalledWith(sizeBytes),
        { timeout: 20_000 }
      ),
    async expectInstalled() {
      expect(await fileSystem.listDirectory('models')).toEqual(['model.bin'])
      expect(await fileSystem.hashFile('models/model.bin')).toBe(sha256)
    },
    async expectPartialUnchanged() {
      expect(await fileSystem.listDirectory('models')).toEqual([
        'model.bin.part',
      ])
      expect(await fileSystem.readFile(PARTIAL_PATH)).toEqual(
        BYTES.subarray(0, 2000)
      )
    },
  }
}
