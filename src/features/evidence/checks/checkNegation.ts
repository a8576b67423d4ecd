import { countSharedContext, isDecided, type Mention } from '../text/mentions'
import { isFinding } from '../text/token'
import {
  findSpokenMentions,
  type SpokenMention,
  type TranscriptIndex,
} from '../transcript/transcriptIndex'
import type { Fault } from './fault'
import { findSameFindings } from './findSameFindings'

/** A clinician often names a finding without reporting it: `now, in terms of smoking`. */
const UNPROMPTED_MENTION_WEIGHT = 0.4
/** Each neighbouring word that a mention shares with the line multiplies its weight by this. */
const SHARED_CONTEXT_FACTOR = 3
/** In content tokens. */
const MAX_SHORT_LINE_LENGTH = 4
/** `問題ない` and `正常` agree, and `test` names nothing in particular. */
const UNSPECIFIC_KEYS = ['normal', 'test']

function isHistorical({ context }: Mention): boolean {
  return context.some(({ kind }) => kind === 'history')
}

function getWeight(mention: Mention, spoken: SpokenMention): number {
  const { speaker, questionType } = spoken.sentence
  const isDeliberate =
    spoken.polarity === 'negated' || speaker === 'patient' || questionType
  // `I've never had it before` says little about today.
  const isOfOtherTime =
    spoken.polarity === 'negated' &&
    isHistorical(spoken) &&
    !isHistorical(mention)
  return (
    (isDeliberate ? 1 : UNPROMPTED_MENTION_WEIGHT) *
    SHARED_CONTEXT_FACTOR **
      (isOfOtherTime ? -1 : countSharedContext(mention, spoken))
  )
}

/** Returns the strongest contradiction, when the contradictions outweigh the agreements. */
function findMajorityConflict(
  mention: Mention,
  spokenMentions: SpokenMention[]
): SpokenMention | undefined {
  let balance = 0
  let strongest: { spoken?: SpokenMention; weight: number } = { weight: 0 }
  for (const spoken of spokenMentions) {
    const weight = getWeight(mention, spoken)
    const isAgreement = spoken.polarity === mention.polarity
    balance += isAgreement ? weight : -weight
    if (!isAgreement && weight > strongest.weight)
      strongest = { spoken, weight }
  }
  return balance < 0 ? strongest.spoken : undefined
}

/** Returns a contradiction when nothing agrees: a treatment can be denied and then proposed. */
function findUnanimousConflict(
  mention: Mention,
  spokenMentions: SpokenMention[]
): SpokenMention | undefined {
  const hasAgreement = spokenMentions.some(
    ({ polarity }) =>
      polarity === mention.polarity || polarity === 'hypothetical'
  )
  return hasAgreement ? undefined : spokenMentions.find(isDecided)
}

/** In a short line with no listed finding, such as `Lachman negative`, the words are the finding. `No change in sleep` denies none. */
function isUnlistedFinding(mention: Mention, lineMentions: Mention[]): boolean {
  return (
    mention.kind === 'word' &&
    mention.text.length > 1 &&
    !UNSPECIFIC_KEYS.includes(mention.key) &&
    !lineMentions.some(({ key }) => key === 'change') &&
    lineMentions.length <= MAX_SHORT_LINE_LENGTH &&
    !lineMentions.some(isFinding)
  )
}

/** `Any surgery? No` contradicts `had surgery`, but not a long plan or `CT negative for bleeding`. */
function isInterventionClaim(
  mention: Mention,
  lineMentions: Mention[]
): boolean {
  if (mention.kind !== 'intervention') return false
  return (
    mention.polarity === 'negated' ||
    (lineMentions.length <= MAX_SHORT_LINE_LENGTH &&
      lineMentions.every(({ polarity }) => polarity !== 'negated'))
  )
}

function findConflict(
  mention: Mention,
  index: TranscriptIndex,
  lineMentions: Mention[]
): SpokenMention | undefined {
  const spokenMentions = findSpokenMentions(index, mention)
  if (isFinding(mention)) {
    return findMajorityConflict(
      mention,
      findSameFindings(mention, spokenMentions)
    )
  }
  if (mention.kind === 'drug' || isInterventionClaim(mention, lineMentions)) {
    return findUnanimousConflict(mention, spokenMentions)
  }
  if (!isUnlistedFinding(mention, lineMentions)) return undefined
  // An answer is about the point of a question, which an everyday word seldom is.
  const spoken = findUnanimousConflict(mention, spokenMentions)
  return spoken?.sentence.questionType ? undefined : spoken
}

/** Finds what the line denies and the visit reported, or the reverse. */
export function checkNegation(
  mention: Mention,
  index: TranscriptIndex,
  lineMentions: Mention[]
): Fault | null {
  const spoken =
    isDecided(mention) && findConflict(mention, index, lineMentions)
  if (!spoken) return null
  return {
    flag: {
      kind: 'negationConflict',
      finding: mention.phrase,
      isNegatedInNote: mention.polarity === 'negated',
    },
    spoken,
  }
}
