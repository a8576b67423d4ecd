import { z } from 'zod'
import type { Services } from '@/services'
import { errorCodeSchema } from '@/types/appError'
import { webCodec } from '../standIns/cipher'

export type RemoteEngines = Pick<
  Services,
  | 'voiceActivityDetector'
  | 'speechRecognizer'
  | 'speakerEmbedder'
  | 'languageModel'
>

export const engineCallSchema = z.object({
  engine: z.enum([
    'voiceActivityDetector',
    'speechRecognizer',
    'speakerEmbedder',
    'languageModel',
  ]),
  method: z.string(),
  parameters: z.array(z.unknown()),
})
export type EngineCall = z.infer<typeof engineCallSchema>

/** A reply is one message a line: any number of `text`, then `result` or `error`. */
export const engineMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({ type: z.literal('result'), value: z.unknown().optional() }),
  z.object({
    type: z.literal('error'),
    code: errorCodeSchema,
    message: z.string(),
  }),
])
export type EngineMessage = z.infer<typeof engineMessageSchema>

const encodedSamplesSchema = z.object({ float32Base64: z.string() })

/** JSON in which a `Float32Array` survives. */
export function encodeMessage(message: EngineCall | EngineMessage): string {
  return JSON.stringify(message, (_key, value: unknown) =>
    value instanceof Float32Array
      ? {
          float32Base64: webCodec.encodeBase64(
            new Uint8Array(value.slice().buffer)
          ),
        }
      : value
  )
}

export function decodeMessage(json: string): unknown {
  return JSON.parse(json, (_key, value: unknown) => {
    const { data } = encodedSamplesSchema.safeParse(value)
    return data
      ? new Float32Array(webCodec.decodeBase64(data.float32Base64).buffer)
      : value
  })
}
