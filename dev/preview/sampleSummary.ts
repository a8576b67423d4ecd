import { mapSoap, splitLines, type Soap } from '@/types/soap'
import type { SummaryRequest } from '@/types/summaryRequest'
import { sortSentences } from '../standIns/languageModelSentences'
import { SAMPLE_VISITS } from './sampleVisits'

/**
 * Returns the lines of a sample visit's prepared note that `transcriptText` supports,
 * or undefined when it has not reached the patient's complaint.
 */
export function findPreparedSoap(transcriptText: string): Soap | undefined {
  const isHeard = (cue?: string): boolean =>
    cue !== undefined && transcriptText.includes(cue)
  const visit = Object.values(SAMPLE_VISITS).find(({ soapCues }) =>
    isHeard(soapCues.s[0])
  )
  return (
    visit &&
    mapSoap(visit.soap, (text, key) =>
      splitLines(text)
        .filter((_, index) => isHeard(visit.soapCues[key][index]))
        .join('\n')
    )
  )
}

/** Answers as the stand-in for the built-in model does. */
export function summariseRequest({ transcript }: SummaryRequest): Soap {
  const transcriptText = transcript
    .map(({ speaker, text }) => `${speaker}: ${text}`)
    .join('\n')
  return findPreparedSoap(transcriptText) ?? sortSentences(transcriptText)
}
