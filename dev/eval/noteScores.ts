import { z } from 'zod'
import { checkNoteEvidence } from '@/features/evidence/noteEvidence'
import { toMaskedText } from '@/features/masking/maskedText'
import { extendMaskMap } from '@/features/masking/maskMap'
import type { SummaryRouter } from '@/features/summary/summaryRouter'
import { getErrorCode, type ErrorCode } from '@/types/appError'
import { languageSchema, type Language } from '@/types/language'
import { DEFAULT_PRESET } from '@/types/preset'
import { segmentSchema } from '@/types/segment'
import { maskSummary } from './evidenceCases'
import { computeRouge, type RougeScores } from './rouge'

export const consultationSchema = z.object({
  id: z.string(),
  language: languageSchema,
  segments: z.array(segmentSchema),
  referenceNote: z.string(),
})
export type Consultation = z.infer<typeof consultationSchema>

interface NoteScores extends RougeScores {
  lineCount: number
  flaggedLineCount: number
  omissionCount: number
}

export interface NoteResult {
  id: string
  language: Language
  /** Null when the summary failed with `errorCode`. */
  scores: NoteScores | null
  errorCode: ErrorCode | null
}

interface NoteTotals {
  noteCount: number
  failedCount: number
  /** Each is null when every summary failed. */
  flaggedLineRate: number | null
  omissionsPerNote: number | null
  meanRouge1: number | null
  meanRouge2: number | null
  meanRougeL: number | null
}

type Summariser = Pick<SummaryRouter, 'summariseNote'>

/** Masks, summarises and checks a consultation as the app does. */
export async function scoreConsultation(
  { id, language, segments, referenceNote }: Consultation,
  router: Summariser
): Promise<NoteResult> {
  const maskMap = extendMaskMap([], segments, language)
  const visit = { id, language, maskMap, transcript: segments }
  const summary = await router
    .summariseNote(
      { ...visit, preset: DEFAULT_PRESET, summaryAi: 'local', serverUrl: null },
      { signal: new AbortController().signal }
    )
    .catch((error: unknown) => getErrorCode(error))
  if (typeof summary === 'string') {
    return { id, language, scores: null, errorCode: summary }
  }

  const note = maskSummary({ ...visit, soap: summary.soap })
  const { lines, omissions } = checkNoteEvidence(note)
  const scores = {
    lineCount: lines.length,
    flaggedLineCount: lines.filter(({ flags }) => flags.length > 0).length,
    omissionCount: omissions.length,
    ...computeRouge(
      lines.map(({ text }) => text).join('\n'),
      toMaskedText(referenceNote, note.maskMap)
    ),
  }
  return { id, language, scores, errorCode: null }
}

/** Averages over the notes that were written; `failedCount` holds the rest. */
export function computeTotals(results: NoteResult[]): NoteTotals {
  const scoresList = results.flatMap(({ scores }) => scores ?? [])
  const sumScores = (name: keyof NoteScores): number =>
    scoresList.reduce((sum, scores) => sum + scores[name], 0)
  const divideSum = (name: keyof NoteScores, divisor: number): number | null =>
    divisor === 0 ? null : sumScores(name) / divisor
  return {
    noteCount: results.length,
    failedCount: results.length - scoresList.length,
    flaggedLineRate: divideSum('flaggedLineCount', sumScores('lineCount')),
    omissionsPerNote: divideSum('omissionCount', scoresList.length),
    meanRouge1: divideSum('rouge1', scoresList.length),
    meanRouge2: divideSum('rouge2', scoresList.length),
    meanRougeL: divideSum('rougeL', scoresList.length),
  }
}
