import type { Speaker, Turn } from '@/types/segment'
import { isDose, isPerson, isSubject } from '../text/attachments'
import { parseText, type Mention, type ParsedSentence } from '../text/mentions'
import type { Polarity } from '../text/polarity'
import { isContent, isFinding, type TokenKind } from '../text/token'
import { findRepliedAllergens, isAllergy } from './allergens'

export interface SpokenSentence extends ParsedSentence {
  segmentIndex: number
  speaker: Speaker
  /** The masked text of the whole turn, which token offsets refer to. */
  turnText: string
  /** The sentences that reply to this one; empty unless it is a question. */
  replies: SpokenSentence[]
}

/** How many sentences after a question are searched for its reply. */
const MAX_REPLY_DISTANCE = 6

/** The first kind that opens a reply decides: `yeah, no` and `はい、ないです` are denials. */
const ANSWER_BY_CUE: [TokenKind, Polarity][] = [
  ['hypothesis', 'unclear'],
  ['trailingHypothesis', 'unclear'],
  ['denial', 'negated'],
  ['trailingNegation', 'negated'],
  ['yes', 'affirmed'],
  ['verbNegation', 'negated'],
  ['trailingAffirmation', 'affirmed'],
]

function findReplies(
  question: SpokenSentence,
  following: SpokenSentence[]
): SpokenSentence[] {
  const isReply = (sentence: SpokenSentence): boolean =>
    !sentence.questionType &&
    (sentence.speaker !== question.speaker || sentence.speaker === 'unknown')
  const segmentIndex = following.find(isReply)?.segmentIndex
  return following.filter(
    (sentence) => sentence.segmentIndex === segmentIndex && isReply(sentence)
  )
}

function getAnswer({ tokens, replies }: SpokenSentence): Polarity {
  // An unpunctuated turn can hold both: `any fever no`.
  if (tokens.at(-1)?.kind === 'denial') return 'negated'
  const replyTokens = replies.flatMap((reply) => reply.tokens)
  const contentIndex = replyTokens.findIndex(isContent)
  const openingKinds = replyTokens
    .slice(0, contentIndex < 0 ? undefined : contentIndex)
    .map(({ kind }) => kind)
  const [, answer = 'unclear'] =
    ANSWER_BY_CUE.find(([kind]) => openingKinds.includes(kind)) ?? []
  return answer
}

/** Whether the reply to a list of findings reports others of them, and not this one. */
function isPassedOver(mention: Mention, question: SpokenSentence): boolean {
  const reports = question.replies
    .flatMap(({ mentions }) => mentions)
    .filter(isFinding)
  const isReported = ({ key }: Mention): boolean =>
    reports.some(
      (report) => report.key === key && report.polarity === 'affirmed'
    )
  return (
    isFinding(mention) &&
    !isReported(mention) &&
    question.mentions.some(isReported)
  )
}

function getAskedPolarity(
  mention: Mention,
  question: SpokenSentence
): Polarity {
  if (isAllergy(mention) && findRepliedAllergens(question).length > 0) {
    return 'affirmed'
  }
  if (question.questionType === 'open' || mention.isDefinite) return 'unclear'
  if (isPassedOver(mention, question)) return 'negated'
  const answer = getAnswer(question)
  // `Yes` to a list or to a negative question does not say what is present.
  const isAmbiguous =
    mention.polarity !== 'affirmed' ||
    question.mentions.filter(isFinding).length > 1
  return answer === 'affirmed' && isAmbiguous ? 'unclear' : answer
}

/** Attaches the `20 mg` that follows `how much lisinopril?` to that drug. */
function attachToPrevious(value: Mention, previous: SpokenSentence): Mention {
  const [subject, ...otherSubjects] = previous.mentions.filter(isSubject)
  if (!subject || otherSubjects.length > 0) return value
  const isValue =
    subject.kind === 'drug'
      ? isDose(value)
      : previous.questionType !== null && !value.quantity?.unit
  return isValue ? { ...value, subject } : value
}

function resolveMention(
  mention: Mention,
  sentence: SpokenSentence,
  previous: SpokenSentence | undefined
): Mention {
  if (sentence.questionType) {
    return { ...mention, polarity: getAskedPolarity(mention, sentence) }
  }
  return mention.quantity && !mention.subject && previous
    ? attachToPrevious(mention, previous)
    : mention
}

/** When a visit opens with a child's complaint, a parent is speaking and the child is the patient. */
function isChildThePatient(sentences: SpokenSentence[]): boolean {
  const firstFinding = sentences
    .find(({ mentions }) => mentions.some(isFinding))
    ?.mentions.find(isFinding)
  return firstFinding?.relative?.key === 'child'
}

function removeChildRelative(mention: Mention): Mention {
  return mention.relative?.key === 'child'
    ? { ...mention, relative: null }
    : mention
}

/** The `diabetes` that answers `any illness in the family?` is the family's. */
function passRelativeToReplies({ mentions, replies }: SpokenSentence): void {
  const relative = mentions.at(-1)?.relative
  const [reply] = replies
  if (relative && reply && !reply.tokens.some(isPerson)) {
    reply.mentions = reply.mentions.map((mention) => ({ ...mention, relative }))
  }
}

/** Parses every turn, and gives what a question asks about the polarity of its answer. */
export function parseTurns(turns: Turn[]): SpokenSentence[] {
  const sentences = turns.flatMap(({ speaker, text }, segmentIndex) =>
    parseText(text)
      .filter(({ tokens }) =>
        tokens.some(
          ({ kind }) => kind !== 'sentenceEnd' && kind !== 'questionEnd'
        )
      )
      .map((sentence): SpokenSentence => ({
        ...sentence,
        segmentIndex,
        speaker,
        turnText: text,
        replies: [],
      }))
  )
  if (isChildThePatient(sentences)) {
    for (const sentence of sentences) {
      sentence.mentions = sentence.mentions.map(removeChildRelative)
    }
  }
  sentences.forEach((sentence, index) => {
    if (sentence.questionType) {
      const following = sentences.slice(index + 1, index + MAX_REPLY_DISTANCE)
      sentence.replies = findReplies(sentence, following)
      passRelativeToReplies(sentence)
    }
    sentence.mentions = sentence.mentions.map((mention) =>
      resolveMention(mention, sentence, sentences[index - 1])
    )
  })
  return sentences
}
