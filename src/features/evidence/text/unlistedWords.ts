import { DRUG_SUFFIXES } from '../vocabulary/drugs'
import { matchLexicon } from '../vocabulary/lexicon'
import type { Lexeme } from './lexemes'
import { matchNumber } from './numbers'
import type { TokenConcept, TokenMatch } from './token'

const COMMAS = new Set([',', '、', '(', ')', ' - ', '–', '—'])
/** At least two characters before a stem, so that `April` is not a drug. */
const DRUG_NAME_PATTERN = new RegExp(
  `..(?:${DRUG_SUFFIXES.trim().split(/\s+/).join('|')})$`
)
const CODE_PATTERN = /(?:[a-or-s]\d\d?|t\d)(-\d\d?)?(?!\d|\.\d)/iy
/** `Zorvexa 500 mg` */
const DOSED_NAME = String.raw`(?:[A-Z][a-z]{3,}|[ァ-ヺー]{3,}) ?[\d.]+ ?(?:mg(?!/)|mcg|μg|m\w+gram)`
/** `ゾルベキサを5ミリ`, `ゾルベキサ継続` */
const PRESCRIBED_KATAKANA = String.raw`[ァ-ヺー]{4,}(?<!ング)を?(?:[\d.]+ミリ|処方|内服|頓服|継続|併用|追加|[坐座]薬|錠)`
const DRUG_USAGE_PATTERN = new RegExp(
  `${DOSED_NAME}|${PRESCRIBED_KATAKANA}`,
  'y'
)
/** Unlisted words are compared by prefix, so that `allergen` matches `allergenic`. */
const WORD_KEY_LENGTH = 6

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

/** Makes a drug of an unlisted word that is written like one. */
function promoteDrugName(
  match: TokenMatch,
  lexeme: Lexeme,
  text: string
): TokenMatch {
  if (match.concepts[0]?.kind !== 'word') return match
  DRUG_USAGE_PATTERN.lastIndex = lexeme.start
  if (!DRUG_USAGE_PATTERN.test(text)) return match
  return {
    ...match,
    concepts: match.concepts.map(({ key }) => ({ kind: 'drug', key })),
  }
}

/** Matches the word, code or punctuation at `index`, which the lexicon lacks. */
export function matchUnlisted(
  lexeme: Lexeme,
  lexemes: Lexeme[],
  index: number,
  text: string
): TokenMatch {
  const match = matchCode(lexemes, index, text) ??
    matchJapaneseWord(lexemes, index) ?? {
      concepts: getUnlistedConcepts(lexeme),
      lexemeCount: 1,
    }
  return promoteDrugName(match, lexeme, text)
}
