import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http'
import type { AddressInfo } from 'node:net'

export type RequestHandler = (
  request: IncomingMessage,
  response: ServerResponse
) => void

interface ModelServer {
  url: string
  /** Each answers one request, in order. Once they are used up, ranges are served correctly. */
  handlers: RequestHandler[]
  requests: { path: string | undefined; range: string | undefined }[]
  close(): Promise<void>
}

/** A file that need not fit in memory. */
export interface ServedFile {
  sizeBytes: number
  readRange(firstByte: number, lastByte: number): Buffer
}

export function wrapBuffer(bytes: Buffer): ServedFile {
  return {
    sizeBytes: bytes.length,
    readRange: (firstByte, lastByte) => bytes.subarray(firstByte, lastByte + 1),
  }
}

/** Writes the headers of a correct 206 reply, and returns its body. */
export function beginRangeReply(
  file: ServedFile,
  request: IncomingMessage,
  response: ServerResponse
): Buffer {
  const [firstByte = 0, lastByte = 0] = (
    request.headers.range?.match(/\d+/g) ?? []
  ).map(Number)
  const body = file.readRange(firstByte, lastByte)
  response.writeHead(206, {
    'Content-Range': `bytes ${firstByte}-${lastByte}/${file.sizeBytes}`,
    'Content-Length': body.length,
  })
  return body
}

/** Starts a loopback server for one file. */
export async function startModelServer(file: ServedFile): Promise<ModelServer> {
  const handlers: ModelServer['handlers'] = []
  const requests: ModelServer['requests'] = []
  const serveRange: RequestHandler = (request, response) =>
    response.end(beginRangeReply(file, request, response))
  const server = createServer((request, response) => {
    requests.push({ path: request.url, range: request.headers.range })
    const handleRequest = handlers.shift() ?? serveRange
    handleRequest(request, response)
  })
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve))
  // A TCP server's address is never a string.
  const { port } = server.address() as AddressInfo

  return {
    url: `http://127.0.0.1:${port}/model.bin`,
    handlers,
    requests,
    close() {
      server.closeAllConnections()
      return new Promise((resolve) => server.close(() => resolve()))
    },
  }
}
