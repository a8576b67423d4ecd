import { checkDrug } from './checks/checkDrug'
import { checkFrequency } from './checks/checkFrequency'
import { checkNegation } from './checks/checkNegation'
import { checkNumber } from './checks/checkNumber'
import { checkRelative } from './checks/checkRelative'
import { checkSide } from './checks/checkSide'
import type { Fault } from './checks/fault'
import { findKanjiConflicts } from './checks/findKanjiConflicts'
import { hasUnspokenDrugRole } from './checks/hasUnspokenDrugRole'
import { isUnsupported } from './checks/isUnsupported'
import type { LineEvidence } from './evidenceTypes'
import { findHighlightTerms } from './highlights'
import { expandChartShorthand } from './text/chartShorthand'
import { parseText, type Mention, type ParsedSentence } from './text/mentions'
import { findEvidenceSentences } from './transcript/retrieval'
import type { SpokenSentence } from './transcript/spokenSentences'
import type { TranscriptIndex } from './transcript/transcriptIndex'

export interface CheckedLine extends Omit<LineEvidence, 'soapKey' | 'text'> {
  mentions: Mention[]
}

const MENTION_CHECKS = [
  checkDrug,
  checkNumber,
  checkFrequency,
  checkSide,
  checkNegation,
  checkRelative,
]

function findMentionFaults(
  mentions: Mention[],
  index: TranscriptIndex
): Fault[] {
  const faultByFlag = new Map<string, Fault>()
  for (const check of MENTION_CHECKS) {
    for (const mention of mentions) {
      const fault = check(mention, index, mentions)
      if (fault) faultByFlag.set(JSON.stringify(fault.flag), fault)
    }
  }
  return [...faultByFlag.values()]
}

/** A line gets the flags of the most specific check that finds any. */
function findFaults(
  text: string,
  sentences: ParsedSentence[],
  mentions: Mention[],
  index: TranscriptIndex
): Fault[] {
  const mentionFaults = findMentionFaults(mentions, index)
  if (mentionFaults.length > 0) return mentionFaults
  const kanjiConflicts = findKanjiConflicts(text, mentions, index)
  if (kanjiConflicts.length > 0) return kanjiConflicts
  const lacksSupport =
    isUnsupported(mentions, index) ||
    sentences.some((sentence) => hasUnspokenDrugRole(sentence, text, index))
  return lacksSupport ? [{ flag: { kind: 'unsupported' } }] : []
}

/** Returns the turns of `sentences`, with the reply to each question among them. */
function getSegmentIndexes(sentences: SpokenSentence[]): number[] {
  const segmentIndexes = sentences
    .flatMap((sentence) => [sentence, ...sentence.replies])
    .map(({ segmentIndex }) => segmentIndex)
  return [...new Set(segmentIndexes)].sort((first, second) => first - second)
}

/** Returns the flags of a line, and the turns that support or contradict it. */
export function checkLine(line: string, index: TranscriptIndex): CheckedLine {
  const text = expandChartShorthand(line)
  const lineSentences = parseText(text)
  const mentions = lineSentences.flatMap((sentence) => sentence.mentions)
  const faults = findFaults(text, lineSentences, mentions, index)
  const sentences = [
    ...findEvidenceSentences(mentions, index),
    ...faults.flatMap(({ spoken }) => spoken?.sentence ?? []),
  ]
  return {
    mentions,
    flags: faults.map(({ flag }) => flag),
    segmentIndexes: getSegmentIndexes(sentences),
    highlightTerms: findHighlightTerms(mentions, sentences, faults),
  }
}
