import { countSharedContext, type Mention } from '../text/mentions'
import { isFinding } from '../text/token'
import {
  findSpokenMentions,
  type SpokenMention,
  type TranscriptIndex,
} from '../transcript/transcriptIndex'
import type { Fault } from './fault'

/** A clinician often names a finding without reporting it: `now, in terms of smoking`. */
const UNPROMPTED_MENTION_WEIGHT = 0.4
/** Each neighbouring word that a mention shares with the line multiplies its weight by this. */
const SHARED_CONTEXT_FACTOR = 3
/** In content tokens. */
const MAX_SHORT_LINE_LENGTH = 4

function isDecided({ polarity }: Mention): boolean {
  return polarity === 'affirmed' || polarity === 'negated'
}

/** Chest pain is not knee pain, and a mother's asthma is not the patient's. */
function isSameFinding(mention: Mention, spoken: Mention): boolean {
  if (Boolean(spoken.relative) !== Boolean(mention.relative)) return false
  if (mention.site === spoken.site) return true
  return mention.site
    ? spoken.context.some(({ key }) => key === mention.site)
    : countSharedContext(mention, spoken) > 0
}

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
    if (!isDecided(spoken) || !isSameFinding(mention, spoken)) continue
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

/** In a short line with no listed finding, such as `Lachman negative`, the words are the finding. */
function isUnlistedFinding(mention: Mention, lineMentions: Mention[]): boolean {
  return (
    mention.kind === 'word' &&
    mention.text.length > 1 &&
    lineMentions.length <= MAX_SHORT_LINE_LENGTH &&
    !lineMentions.some(isFinding)
  )
}

function findConflict(
  mention: Mention,
  index: TranscriptIndex,
  lineMentions: Mention[]
): SpokenMention | undefined {
  const spokenMentions = findSpokenMentions(index, mention)
  if (isFinding(mention)) return findMajorityConflict(mention, spokenMentions)
  if (mention.kind === 'drug' || mention.kind === 'intervention') {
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
