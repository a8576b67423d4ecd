import bearerAuth from '@fastify/bearer-auth'
import type { FastifyInstance } from 'fastify'
import {
  SUMMARY_TIMEOUT_MS,
  summaryRequestSchema,
} from '@/types/summaryRequest'
import type { ServerConfig } from './config'
import { HttpError } from './httpError'
import { summariseWithRuntime } from './runtime'

/** Registers `POST /` behind the key, which is checked before the body is read. */
export async function registerSummaryEndpoint(
  server: FastifyInstance,
  { config }: { config: ServerConfig }
): Promise<void> {
  await server.register(bearerAuth, {
    keys: [config.key],
    verifyErrorLogLevel: 'debug',
  })
  let runningCount = 0

  server.post('/', async (request, reply) => {
    const { data, error } = summaryRequestSchema.safeParse(request.body)
    if (error) {
      const [field] = error.issues.map((issue) => issue.path.join('.'))
      throw new HttpError(400, `Missing or invalid field: ${field || 'body'}`)
    }
    if (runningCount >= config.maxConcurrentCount) {
      throw new HttpError(503, `${runningCount} summaries are already running`)
    }

    // The runtime stops working when the client leaves or would have given up.
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), SUMMARY_TIMEOUT_MS)
    reply.raw.on('close', () => controller.abort())
    runningCount += 1
    try {
      return await summariseWithRuntime(config.runtime, data, controller.signal)
    } catch (runtimeError) {
      if (!controller.signal.aborted) throw runtimeError
      throw new HttpError(504, 'The runtime did not finish in time')
    } finally {
      clearTimeout(timer)
      runningCount -= 1
    }
  })
}
