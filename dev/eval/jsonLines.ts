import { readFileSync } from 'node:fs'
import { z, type ZodType } from 'zod'

/** Reads one record a line. The error for an invalid line names its number and cause. */
export function readJsonLines<Value>(
  filePath: string,
  schema: ZodType<Value>
): Value[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      if (line.trim() === '') return []
      try {
        return [schema.parse(JSON.parse(line))]
      } catch (error) {
        const reason =
          error instanceof z.ZodError ? z.prettifyError(error) : 'invalid JSON'
        throw new Error(`${filePath}:${index + 1}: ${reason}`)
      }
    })
}
