import type { z } from 'zod'

/**
 * Returns null unless `text` is JSON that matches `schema`. The parser's own
 * error is not passed on, because it quotes `text`.
 */
export function parseJson<Value>(
  text: string,
  schema: z.ZodType<Value>
): Value | null {
  try {
    return schema.parse(JSON.parse(text))
  } catch {
    return null
  }
}
