import { checkDrug } from './checks/checkDrug'
import { checkFrequency } from './checks/checkFrequency'
import { checkNegation } from './checks/checkNegation'
import { checkNumber } from './checks/checkNumber'
import { checkRelative } from './checks/checkRelative'
import { checkSide } from './checks/checkSide'
import type { Fault } from './checks/fault'
import { hasUnspokenDrugRole } from './checks/hasUnspokenDrugRole'
import { isUnsupported } from './checks/isUnsupported'
import type { LineEvidence } from './evidenceTypes'
import { findHighlightTerms } from './highlights'
import { expandChartShorthand } from './text/chartShorthand'
import { parseText, type Mention } from './text/mentions'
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

function findFaults(mentions: Mention[], index: TranscriptIndex): Fault[] {
  const faultByFlag = new Map<string, Fault>()
  for (const check of MENTION_CHECKS) {
    for (const mention of mentions) {
      const fault = check(mention, index, mentions)
      if (fault) faultByFlag.set(JSON.stringify(fault.flag), fault)
    }
  }
  return [...faultByFlag.values()]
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
  const faults = findFaults(mentions, index)
  if (
    faults.length === 0 &&
    (isUnsupported(mentions, index) ||
      lineSentences.some((sentence) =>
        hasUnspokenDrugRole(sentence, text, index)
      ))
  ) {
    faults.push({ flag: { kind: 'unsupported' } })
  }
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
