import { DRUG_SUFFIXES } from '../vocabulary/drugs'
import { matchLexicon } from '../vocabulary/lexicon'
import { splitLexemes, type Lexeme } from './lexemes'
import { matchNumber } from './numbers'
import { mergeQuantities } from './quantities'
import type { Quantity, Token, TokenKind } from './token'

interface TokenConcept {
  kind: TokenKind
  key: string
  quantity?: Quantity
}

interface TokenMatch {
  concepts: TokenConcept[]
  lexemeCount: number
}

const COMMAS = new Set([',', '、', '(', ')', ' - ', '–', '—'])
/** At least two characters before a stem, so that `April` is not a drug. */
const DRUG_NAME_PATTERN = new RegExp(
  `..(?:${DRUG_SUFFIXES.trim().split(/\s+/).join('|')})$`
)
const CODE_PATTERN = /(?:[a-or-s]\d\d?|t\d)(-\d\d?)?(?!\d|\.\d)/iy
/** Unlisted words are compared by prefix, so that `allergen` matches `allergenic`. */
const WORD_KEY_LENGTH = 6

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

function getWordConcept(word: string, stem: string): TokenConcept {
  return DRUG_NAME_PATTERN.test(word)
    ? { kind: 'drug', key: word }
    : { kind: 'word', key: stem.slice(0, WORD_KEY_LENGTH) }
}

/** Matches a run of katakana, or a run of kanji up to the next listed term or number. */
function matchJapaneseWord(
  lexemes: Lexeme[],
  startIndex: number
): TokenMatch | null {
  const type = lexemes[startIndex]?.type
  if (type !== 'katakana' && type !== 'kanji') return null
  let word = ''
  let index = startIndex
  do {
    word += lexemes[index++]?.word
  } while (
    lexemes[index]?.type === type &&
    (type === 'katakana' ||
      !(matchLexicon(lexemes, index) ?? matchNumber(lexemes, index)))
  )
  return {
    concepts: [getWordConcept(word, word)],
    lexemeCount: index - startIndex,
  }
}

/** Matches `B12`, `T4` or `C5-6`, whose digits are not a quantity, unlike those of `T37` or `q6h`. */
function matchCode(
  lexemes: Lexeme[],
  index: number,
  text: string
): TokenMatch | null {
  CODE_PATTERN.lastIndex = lexemes[index]?.start ?? 0
  const [code, rangeEnd] = CODE_PATTERN.exec(text) ?? []
  if (!code) return null
  const concepts = [{ kind: 'word' as const, key: code.toLowerCase() }]
  return { concepts, lexemeCount: rangeEnd ? 3 : 2 }
}

function getUnlistedConcepts({ type, word, stem }: Lexeme): TokenConcept[] {
  if (type === 'latin')
    return word.length > 1 ? [getWordConcept(word, stem)] : []
  if (type === 'placeholder') return [{ kind: 'placeholder', key: word }]
  if (word === ';') return [{ kind: 'contrast', key: word }]
  return COMMAS.has(word) ? [{ kind: 'comma', key: word }] : []
}

/** Splits English or Japanese text into concepts, cues and quantities, without stop words. */
export function tokenise(text: string): Token[] {
  const lexemes = splitLexemes(text)
  const tokens: Token[] = []
  let index = 0
  for (let lexeme = lexemes[0]; lexeme; lexeme = lexemes[index]) {
    const match: TokenMatch = matchLexicon(lexemes, index) ??
      matchNumberToken(lexemes, index) ??
      matchCode(lexemes, index, text) ??
      matchJapaneseWord(lexemes, index) ?? {
        concepts: getUnlistedConcepts(lexeme),
        lexemeCount: 1,
      }
    index += match.lexemeCount
    const end = lexemes[index - 1]?.end ?? lexeme.end
    for (const { kind, key, quantity = null } of match.concepts) {
      tokens.push({ kind, key, start: lexeme.start, end, quantity })
    }
  }
  return mergeQuantities(tokens, text)
}
