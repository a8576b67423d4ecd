import type { Mention } from '../text/mentions'
import type { Polarity } from '../text/polarity'
import { isContent, isFinding, type TokenKind } from '../text/token'
import { findRepliedAllergens, isAllergy } from './allergens'
import type { SpokenSentence } from './spokenSentences'

/**
 * Of the cues before a reply's first content, the first in this list decides:
 * `yeah, no` and `はい、ないです` are denials.
 */
const ANSWER_BY_CUE: [TokenKind, Polarity][] = [
  ['hypothesis', 'unclear'],
  ['trailingHypothesis', 'unclear'],
  ['denial', 'negated'],
  ['trailingNegation', 'negated'],
  ['yes', 'affirmed'],
  ['verbNegation', 'negated'],
  ['trailingAffirmation', 'affirmed'],
]

/** `白いのが出ます` and `毎晩あります` say yes at their end. */
const JAPANESE_REPORT_PATTERN = /(?:あり|出|出てい?)ま(?:す|した)[ねよ]?。?$/

function isJapaneseReport(reply: SpokenSentence | undefined): boolean {
  return (
    reply !== undefined &&
    !reply.mentions.some(isFinding) &&
    JAPANESE_REPORT_PATTERN.test(reply.text)
  )
}

function getAnswer({ tokens, mentions, replies }: SpokenSentence): Polarity {
  // An unpunctuated turn can hold both: `any fever no`.
  if (tokens.at(-1)?.kind === 'denial') return 'negated'
  // A reply may echo the question's verb before its cue: `混じっていません`.
  const replyTokens = replies
    .flatMap((reply) => reply.tokens)
    .filter(
      ({ kind, key }) =>
        kind !== 'word' || !mentions.some((asked) => asked.key === key)
    )
  const contentIndex = replyTokens.findIndex(isContent)
  const openingKinds = replyTokens
    .slice(0, contentIndex < 0 ? undefined : contentIndex)
    .map(({ kind }) => kind)
  const [, answer = 'unclear'] =
    ANSWER_BY_CUE.find(([kind]) => openingKinds.includes(kind)) ?? []
  return answer === 'unclear' && isJapaneseReport(replies[0])
    ? 'affirmed'
    : answer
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

/** Returns the polarity that the reply gives to a mention in a question. */
export function getAskedPolarity(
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
