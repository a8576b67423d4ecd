import type { Server } from 'node:https'
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify'
import { SUMMARY_TIMEOUT_MS } from '@/types/summaryRequest'
import type { ServerConfig } from './config'
import { toHttpError } from './httpError'
import { registerSummaryEndpoint } from './summaryEndpoint'

/** About four times the request of a 90-minute visit. */
export const MAX_BODY_BYTES = 1024 * 1024

type WriteLog = (entry: Record<string, string | number>) => void

/** Fastify's own logger stays off, because it writes URLs and error messages. */
export function buildServer(
  config: ServerConfig,
  writeLog: WriteLog
): FastifyInstance<Server> {
  const server = Fastify({
    https: config.tls,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: SUMMARY_TIMEOUT_MS,
  })

  server.setErrorHandler((error: FastifyError, _, reply) => {
    const { statusCode, message } = toHttpError(error)
    writeLog({ status: statusCode, error: message })
    return reply.code(statusCode).send({ error: message })
  })
  server.addHook('onRequest', async (_, reply) => {
    reply.header('Cache-Control', 'no-store')
  })
  server.addHook('onResponse', async (request, reply) => {
    writeLog({
      route: request.routeOptions.url ?? 'unknown',
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    })
  })

  server.get('/health', async () => ({ status: 'ok' }))
  server.register(registerSummaryEndpoint, { config })
  return server
}
