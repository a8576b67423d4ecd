import type { Speaker, Turn } from '@/types/segment'
import { isDose, isPerson, isSubject } from '../text/attachments'
import { parseText, type Mention, type ParsedSentence } from '../text/mentions'
import { isFinding } from '../text/token'
import { getAskedPolarity } from './answers'

export interface SpokenSentence extends ParsedSentence {
  segmentIndex: number
  speaker: Speaker
  /** The sentence as spoken, with its stop words. */
  text: string
  /** The masked text of the whole turn, which token offsets refer to. */
  turnText: string
  /** The sentences that reply to this one; empty unless it is a question. */
  replies: SpokenSentence[]
}

/** How many sentences after a question are searched for its reply. */
const MAX_REPLY_DISTANCE = 6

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

/** A recogniser may write `joint pains? headaches?` with no mark; the `no` after it shows the question. */
function isUnmarkedQuestion(
  { tokens, segmentIndex }: SpokenSentence,
  next: SpokenSentence | undefined
): boolean {
  return (
    next !== undefined &&
    next.segmentIndex > segmentIndex &&
    next.tokens[0]?.kind === 'denial' &&
    tokens.every(
      (token) =>
        isFinding(token) ||
        token.kind === 'bodyPart' ||
        token.kind === 'conjunction'
    )
  )
}

function hasWords({ tokens }: ParsedSentence): boolean {
  return tokens.some(
    ({ kind }) => kind !== 'sentenceEnd' && kind !== 'questionEnd'
  )
}

function parseTurn(
  { speaker, text }: Turn,
  segmentIndex: number
): SpokenSentence[] {
  return parseText(text)
    .map(
      (
        { tokens, questionType, mentions },
        index,
        sentences
      ): SpokenSentence => ({
        text: text.slice(
          sentences[index - 1]?.tokens.at(-1)?.end,
          index + 1 < sentences.length ? tokens.at(-1)?.end : undefined
        ),
        tokens,
        questionType,
        mentions,
        segmentIndex,
        speaker,
        turnText: text,
        replies: [],
      })
    )
    .filter(hasWords)
}

/** Parses every turn, and gives what a question asks about the polarity of its answer. */
export function parseTurns(turns: Turn[]): SpokenSentence[] {
  const sentences = turns.flatMap(parseTurn)
  sentences.forEach((sentence, index) => {
    if (isUnmarkedQuestion(sentence, sentences[index + 1]))
      sentence.questionType ??= 'yesNo'
    if (sentence.questionType) {
      const following = sentences.slice(index + 1, index + MAX_REPLY_DISTANCE)
      sentence.replies = findReplies(sentence, following)
      passRelativeToReplies(sentence)
    }
    sentence.mentions = sentence.mentions.map((mention) =>
      resolveMention(mention, sentence, sentences[index - 1])
    )
  })
  if (isChildThePatient(sentences)) {
    for (const sentence of sentences) {
      sentence.mentions = sentence.mentions.map(removeChildRelative)
    }
  }
  return sentences
}
