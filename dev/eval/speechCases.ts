import { dirname, resolve } from 'node:path'
import { z } from 'zod'
import { readJsonLines } from './jsonLines'

/** Parsing drops every other field of a line, its reference turns included. */
const speechCaseSchema = z.object({
  id: z.string(),
  audio: z.string(),
  enrollment: z.string(),
})
type SpeechCase = z.infer<typeof speechCaseSchema>

/** Resolves each WAV path from the directory of `casesPath`. */
export function readSpeechCases(casesPath: string): SpeechCase[] {
  const directory = dirname(casesPath)
  return readJsonLines(casesPath, speechCaseSchema).map((speechCase) => ({
    id: speechCase.id,
    audio: resolve(directory, speechCase.audio),
    enrollment: resolve(directory, speechCase.enrollment),
  }))
}
