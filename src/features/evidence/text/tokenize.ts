import { matchLexicon } from '../vocabulary/lexicon'
import { splitLexemes, type Lexeme } from './lexemes'
import { matchNumber } from './numbers'
import { mergeQuantities } from './quantities'
import type { Token, TokenMatch } from './token'
import { matchUnlisted } from './unlistedWords'

function matchNumberToken(lexemes: Lexeme[], index: number): TokenMatch | null {
  const match = matchNumber(lexemes, index)
  if (!match) return null
  const { values, lexemeCount } = match
  const isInDigits = lexemes[index]?.type === 'digits'
  const quantity = { values, unit: null, isInDigits }
  return {
    concepts: [{ kind: 'number', key: String(values[0]), quantity }],
    lexemeCount,
  }
}

/** Splits English or Japanese text into concepts, cues and quantities, without stop words. */
export function tokenize(text: string): Token[] {
  const lexemes = splitLexemes(text)
  const tokens: Token[] = []
  let index = 0
  for (let lexeme = lexemes[0]; lexeme; lexeme = lexemes[index]) {
    const match: TokenMatch =
      matchLexicon(lexemes, index) ??
      matchNumberToken(lexemes, index) ??
      matchUnlisted(lexeme, lexemes, index, text)
    index += match.lexemeCount
    const end = lexemes[index - 1]?.end ?? lexeme.end
    for (const { kind, key, quantity = null } of match.concepts) {
      tokens.push({ kind, key, start: lexeme.start, end, quantity })
    }
  }
  return mergeQuantities(tokens, text)
}
