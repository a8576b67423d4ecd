/** A Latin word, a run of digits, a placeholder, or one other character. */
export interface Lexeme {
  type: 'latin' | 'digits' | 'katakana' | 'kanji' | 'placeholder' | 'other'
  /** Lower case and half width, with a contraction reduced to its first word or `not`. */
  word: string
  stem: string
  start: number
  end: number
}

const LETTER = '[A-Za-zＡ-Ｚａ-ｚµμ]'
const DIGIT = '[0-9０-９₂]'
const KANJI = '[一-鿿々]'
/** `[NAME1]` */
const PLACEHOLDER = String.raw`\[[A-Z]+\d+\]`
/** `cough`, `don't` */
const LATIN_WORD = `${LETTER}+(?:['’]${LETTER}+)?`
/** `5`, `1,000`, `37.8` */
const DECIMAL = `${DIGIT}+(?:,${DIGIT}{3}(?!${DIGIT}))*(?:[.．]${DIGIT}+)?`
/** `.5`, but not the full stop of `daily.5 days` */
const BARE_FRACTION = String.raw`(?<!\S)\.\d+`
/** A spaced dash separates clauses. Any other hyphen is a space: `x-ray`. */
const CHARACTER = String.raw` - |[^\s-]`

const LEXEME_PATTERN = new RegExp(
  `(${PLACEHOLDER})|(${LATIN_WORD})|(${DECIMAL}|${BARE_FRACTION})|${CHARACTER}`,
  'y'
)
const KANJI_PATTERN = new RegExp(KANJI, 'g')
const TYPE_BY_GROUP = ['placeholder', 'latin', 'digits'] as const

const NORMALISED_PATTERN = /^[a-z0-9.,?/、。・]+$/

const MIN_STEM_LENGTH = 4
/** The stem of each of these is a different word. */
const UNSTEMMED_WORDS = new Set([
  'bloods',
  'temperatures',
  'evening',
  'quite',
  'pounding',
])

function removeSuffix(word: string, suffix: RegExp): string {
  const stem = word.replace(suffix, '')
  return stem.length >= MIN_STEM_LENGTH ? stem : word
}

/** Folds plurals, `-ed`, `-ing` and British spellings: `oedema` and `edema` share a stem. */
function stemWord(word: string): string {
  if (word.length < MIN_STEM_LENGTH || UNSTEMMED_WORDS.has(word)) return word
  const singular = word
    .replace(/[ao]e(?=..)|oe(?=a$)/g, 'e')
    .replace(/ie[sd]$/, 'y')
    .replace(/([^su])s$/, '$1')
  return removeSuffix(singular, /(?:ing|ed|e)$/)
    .replace(/([bgmnpt])\1$/, '$1')
    .replace(/(...)iz$/, '$1is')
}

function normalizeWord(text: string): string {
  if (NORMALISED_PATTERN.test(text)) return text
  const word = text.normalize('NFKC').toLowerCase()
  return /n['’]t$/.test(word) ? 'not' : word.replace(/(.)['’].*/, '$1')
}

/** After a noun, は and も stand for が, so that `食欲はない` matches `食欲がない`. */
function stemCharacter(
  character: string,
  previous: Lexeme | undefined
): string {
  const isParticle = character === 'は' || character === 'も'
  return isParticle && previous?.type === 'kanji' ? 'が' : character
}

/** Returns the type of a kana or kanji, and null for any other character. */
function getJapaneseType(character: string): Lexeme['type'] | null {
  if (character < '々' || character > '鿿') return null
  if (character >= '一' || character === '々') return 'kanji'
  if ((character >= 'ァ' && character <= 'ヺ') || character === 'ー')
    return 'katakana'
  return character >= 'ぁ' && character <= 'ゖ' ? 'other' : null
}

/** Returns the lexeme at `start`, or null for a space or a hyphen. */
function readLexeme(
  text: string,
  start: number,
  previous: Lexeme | undefined
): Lexeme | null {
  const character = text.charAt(start)
  const japaneseType = getJapaneseType(character)
  if (japaneseType) {
    const stem = stemCharacter(character, previous)
    return { type: japaneseType, word: character, stem, start, end: start + 1 }
  }
  LEXEME_PATTERN.lastIndex = start
  const match = LEXEME_PATTERN.exec(text)
  if (!match) return null
  const type = TYPE_BY_GROUP.find((_, index) => match[index + 1]) ?? 'other'
  const word = normalizeWord(match[0])
  const stem = type === 'latin' ? stemWord(word) : word
  return { type, word, stem, start, end: start + match[0].length }
}

export function splitLexemes(text: string): Lexeme[] {
  const lexemes: Lexeme[] = []
  for (let offset = 0; offset < text.length;) {
    const lexeme = readLexeme(text, offset, lexemes.at(-1))
    if (lexeme) lexemes.push(lexeme)
    offset = lexeme?.end ?? offset + 1
  }
  return lexemes
}

export function findKanji(text: string): string[] {
  return text.match(KANJI_PATTERN) ?? []
}
