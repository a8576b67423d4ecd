import { checkDrug } from './checks/checkDrug'
import { checkNegation } from './checks/checkNegation'
import { checkNumber } from './checks/checkNumber'
import { checkRelative } from './checks/checkRelative'
import { checkSide } from './checks/checkSide'
import type { Fault } from './checks/fault'
import { isUnsupported } from './checks/isUnsupported'
import type { LineEvidence } from './evidenceTypes'
import { parseText, type Mention } from './text/mentions'
import { isClinical } from './text/token'
import { findEvidenceSentences } from './transcript/retrieval'
import type { SpokenSentence } from './transcript/spokenSentences'
import type { TranscriptIndex } from './transcript/transcriptIndex'

export interface CheckedLine extends Omit<LineEvidence, 'soapKey' | 'text'> {
  mentions: Mention[]
}

const MENTION_CHECKS = [
  checkDrug,
  checkNumber,
  checkSide,
  checkNegation,
  checkRelative,
]

function findFaults(mentions: Mention[], index: TranscriptIndex): Fault[] {
  const faults = MENTION_CHECKS.flatMap((check) =>
    mentions.flatMap((mention) => check(mention, index, mentions) ?? [])
  )
  if (faults.length === 0 && isUnsupported(mentions, index)) {
    return [{ flag: { kind: 'unsupported' } }]
  }
  const faultByFlag = new Map(
    faults.map((fault) => [JSON.stringify(fault.flag), fault])
  )
  return [...faultByFlag.values()]
}

/** Whether `spoken` is the value that the line's `mention` repeats or should have had. */
function isCounterpartValue(mention: Mention, spoken: Mention): boolean {
  if (!mention.quantity || !spoken.quantity) return false
  if (mention.subject) return spoken.subject?.key === mention.subject.key
  const { unit } = mention.quantity
  return mention.key === spoken.key || (!!unit && unit === spoken.quantity.unit)
}

/** Returns what to embolden: the words behind a flag, or else the clinical terms and values. */
function findHighlightTerms(
  mentions: Mention[],
  sentences: SpokenSentence[],
  faults: Fault[]
): string[] {
  const spokenMentions = sentences.flatMap((sentence) => sentence.mentions)
  const findCounterparts = (mention: Mention): Mention[] =>
    spokenMentions.filter((spoken) =>
      isClinical(mention)
        ? spoken.key === mention.key
        : isCounterpartValue(mention, spoken)
    )
  const flaggedMentions = faults.flatMap(({ flag, spoken }) => {
    if (flag.kind !== 'numberNotSpoken') return spoken ?? []
    return mentions
      .filter(({ text }) => text === flag.number)
      .flatMap(findCounterparts)
  })
  const highlighted =
    flaggedMentions.length > 0
      ? flaggedMentions
      : mentions.flatMap(findCounterparts)
  return [...new Set(highlighted.map(({ phrase }) => phrase))]
}

/** Returns the turns of `sentences`, with the reply to each question among them. */
function getSegmentIndexes(sentences: SpokenSentence[]): number[] {
  const segmentIndexes = sentences
    .flatMap((sentence) => [sentence, ...sentence.replies])
    .map(({ segmentIndex }) => segmentIndex)
  return [...new Set(segmentIndexes)].sort((first, second) => first - second)
}

/** Returns the flags of a line, and the turns that support or contradict it. */
export function checkLine(text: string, index: TranscriptIndex): CheckedLine {
  const mentions = parseText(text).flatMap((sentence) => sentence.mentions)
  const faults = findFaults(mentions, index)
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
