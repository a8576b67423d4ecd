import type { Token } from './token'

export type QuestionType = 'yesNo' | 'open'

/** A sentence, or the statement or question that makes up part of one. */
export interface Sentence {
  tokens: Token[]
  questionType: QuestionType | null
}

/** `right?` after a statement does not make it a question. */
const TAG_QUESTION_PATTERN = /\b(?:right|you know)\s*\?$/i
/** `吐き気は。` and `お薬は何か。` are questions. */
const TOPIC_QUESTION_PATTERN = /[はか]。?$/
/** A polite verb ending that no connective follows ends an unpunctuated Japanese sentence. */
const POLITE_ENDING_PATTERN =
  /(?<=ます|です|ました|でした|ません|ください|ましょう)(?![がしけのかでらねよ、。？?])/y

function getOpenedQuestionType(
  token: Token,
  isAfterNegation: boolean
): QuestionType | null {
  if (token.kind === 'openQuestionStart') return 'open'
  if (token.kind === 'questionStart') return 'yesNo'
  return token.kind === 'indefinite' && !isAfterNegation ? 'yesNo' : null
}

/** Without a question mark, a question ends where the speaker goes on with `I` or `we`. */
function findQuestionEnd(tokens: Token[], startIndex: number): number {
  if (tokens.at(-1)?.kind === 'questionEnd') return tokens.length
  const endIndex = tokens.findIndex(
    ({ kind }, index) => index > startIndex && kind === 'firstPerson'
  )
  return endIndex < 0 ? tokens.length : endIndex
}

/** Separates `you have asthma` from `do you use an inhaler`. */
function splitAtQuestion(tokens: Token[], text: string): Sentence[] {
  let isAfterNegation = false
  for (const [index, token] of tokens.entries()) {
    const questionType = getOpenedQuestionType(token, isAfterNegation)
    if (questionType) {
      const endIndex = findQuestionEnd(tokens, index)
      return [
        { tokens: tokens.slice(0, index), questionType: null },
        { tokens: tokens.slice(index, endIndex), questionType },
        ...splitAtQuestion(tokens.slice(endIndex), ''),
      ]
    }
    isAfterNegation ||= ['denial', 'verbNegation', 'hypothesis'].includes(
      token.kind
    )
  }
  const isQuestion =
    tokens.at(-1)?.kind === 'questionEnd'
      ? !TAG_QUESTION_PATTERN.test(text)
      : TOPIC_QUESTION_PATTERN.test(text)
  return [{ tokens, questionType: isQuestion ? 'yesNo' : null }]
}

function isSentenceEnd(token: Token, text: string): boolean {
  if (token.kind === 'sentenceEnd' || token.kind === 'questionEnd') return true
  POLITE_ENDING_PATTERN.lastIndex = token.end
  return POLITE_ENDING_PATTERN.test(text)
}

export function splitSentences(tokens: Token[], text: string): Sentence[] {
  const sentences: Sentence[] = []
  let startIndex = 0
  tokens.forEach((token, index) => {
    const isLast = index === tokens.length - 1
    if (!isLast && !isSentenceEnd(token, text)) return
    const sentenceText = text.slice(
      tokens[startIndex]?.start,
      isLast ? text.length : token.end
    )
    sentences.push(
      ...splitAtQuestion(tokens.slice(startIndex, index + 1), sentenceText)
    )
    startIndex = index + 1
  })
  return sentences.filter((sentence) => sentence.tokens.length > 0)
}
