import { readFileSync } from 'node:fs'
import { z } from 'zod'

const MIN_KEY_LENGTH = 16
const MIN_CONTEXT_TOKEN_COUNT = 4096

export interface RuntimeConfig {
  /** The base of an OpenAI-compatible API, such as `http://127.0.0.1:8080/v1`. */
  url: string
  model: string
  key?: string
  contextTokenCount: number
}

export interface ServerConfig {
  host: string
  port: number
  key: string
  tls: { cert: string; key: string }
  maxConcurrentCount: number
  runtime: RuntimeConfig
}

const fileContentSchema = z.string().transform((path, context) => {
  try {
    return readFileSync(path, 'utf8')
  } catch (error) {
    context.addIssue(String(error))
    return z.NEVER
  }
})

const environmentSchema = z.object({
  SERVER_KEY: z
    .string()
    .min(MIN_KEY_LENGTH)
    .regex(/^[!-~]*$/, 'Expected ASCII with no spaces'),
  SERVER_HOST: z.string().min(1).default('127.0.0.1'),
  SERVER_PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
  SERVER_MAX_CONCURRENT: z.coerce.number().int().positive().default(2),
  TLS_CERTIFICATE_PATH: fileContentSchema,
  TLS_KEY_PATH: fileContentSchema,
  RUNTIME_URL: z.url({ protocol: /^https?$/ }),
  RUNTIME_MODEL: z.string().min(1),
  RUNTIME_KEY: z.string().optional(),
  // No default: a runtime with a smaller context may cut the prompt without an error.
  RUNTIME_CONTEXT_TOKENS: z.coerce.number().int().min(MIN_CONTEXT_TOKEN_COUNT),
})

/** Throws an error that names each variable that is missing or invalid. */
export function readConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const { data, error } = environmentSchema.safeParse(environment)
  if (error) {
    const lines = error.issues.map(({ path, message }) => {
      const name = String(path[0])
      return `  ${name}: ${name in environment ? message : 'Not set'}`
    })
    throw new Error(
      ['Invalid environment (see docs/summary-server.md):', ...lines].join('\n')
    )
  }
  return {
    host: data.SERVER_HOST,
    port: data.SERVER_PORT,
    key: data.SERVER_KEY,
    tls: { cert: data.TLS_CERTIFICATE_PATH, key: data.TLS_KEY_PATH },
    maxConcurrentCount: data.SERVER_MAX_CONCURRENT,
    runtime: {
      url: data.RUNTIME_URL.replace(/\/$/, ''),
      model: data.RUNTIME_MODEL,
      key: data.RUNTIME_KEY,
      contextTokenCount: data.RUNTIME_CONTEXT_TOKENS,
    },
  }
}
