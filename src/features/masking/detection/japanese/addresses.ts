import type { TextRange } from '../../matching/tokenize'
import {
  KANJI_NUMERAL,
  MEASURE_PREFIX_PATTERN,
  UNIT_PREFIX_PATTERN,
} from '../../numberParts'
import { anyOf, anyTerm, HIRAGANA, KANJI, KATAKANA } from '../../patternParts'
import { hasJapaneseTag } from '../../wordLists/japaneseWords'
import {
  findMatches,
  getTextAfter,
  getTextBefore,
  isExpected,
  isInAnswer,
  mergeRanges,
  type Detector,
  type Line,
  type Match,
} from '../detector'
import { isWholeLine, JAPANESE_PAUSE } from '../fillers'
import { startsWithTitle } from './nameContext'

const NUMBER = `(?:\\d{1,4}|${KANJI_NUMERAL}{1,5})`
const NAME_CHARACTER = `[${KANJI}${KATAKANA}]`

const AFTER_AREA = anyOf(
  `(?:の|[、 ])${JAPANESE_PAUSE}(?=${NAME_CHARACTER})`, // 横浜市の港北区
  `(?![にではがをへとか])[${HIRAGANA}]{2,7}(?=${NAME_CHARACTER}|\\d)` // 西区みなとみらい
)
const PLACE_UNIT = anyOf(
  NAME_CHARACTER,
  'が(?=[丘谷崎関浜])|の(?=[内門森宮])', // 自由が丘, 丸の内
  '\\d{1,2}(?=条)', // 北3条西
  `(?<=[都道府県市区郡町村])${AFTER_AREA}`
)
const HIRAGANA_CITY = anyTerm('さいたま つくば いわき ひたちなか うるま むつ')
const NOT_A_LABEL = '(?!現?住所|自宅|実家)(?<!住(?=所)|自(?=宅)|実(?=家))'
const PLACE = `${NOT_A_LABEL}(?:${HIRAGANA_CITY}|${NAME_CHARACTER})${PLACE_UNIT}{1,30}`

const BLOCK_SUFFIX = '(?:丁目|番地?|号室?)'
/** 090-0000-…, which can follow the last block number */
const PHONE_START = '(?:0\\d{1,3}[-ーの]\\d{2,4}[-ーの]|0\\d{9})'
const BLOCK_SEPARATOR = `(?:${BLOCK_SUFFIX}の?|[のー-])${JAPANESE_PAUSE}(?!${PHONE_START})`
/** 3丁目12番7号, 2-41-6, 2の9の14 */
const BLOCK = `[の、 ]?${NUMBER}?(?:${BLOCK_SEPARATOR}${NUMBER}){0,4}${BLOCK_SUFFIX}?`
const WING = `(?:${NUMBER}|[A-Z])号?[棟館]の?`
const ROOM = `(?:${WING})?(?:\\d{1,4}(?:号室?|階|F)?|${KANJI_NUMERAL}{1,4}号室?)(?![\\d年月-])`
/** グリーンハイツ203号室, or 山田方 (care of Yamada) */
const BUILDING = `[の、 ]{0,2}[${KANJI}${KATAKANA}A-Za-z]{2,20}(?:[の ]?${ROOM}|方)`

const CANDIDATE_PATTERN = new RegExp(
  [
    anyOf(PLACE, `${NUMBER}(?=丁目|番地|号室|[の-]${NUMBER})`),
    BLOCK,
    `(?:(?<=[\\d目番地号]|${KANJI_NUMERAL})${BUILDING})?`,
    '(?<![の、 ])',
  ].join(''),
  'g'
)
/** Rules out most lines before the costly pattern runs. */
const HINT_PATTERN = /[都県市区郡町村]|丁目|番地|号[室棟]|住所|家は/

/** Anything but punctuation and the particles that end a phrase. */
const PHRASE_CHARACTER = '(?:[^。、 ?^はがをでに]|が丘)'
const PHRASE_END = '(?=です|になり|に住|で[、ご]|[。、]|$)'
/** The rest of an address up to its last number, however it is written: 、さくら荘の二〇一. */
const REMAINDER_PATTERN = new RegExp(
  `^[、 ]?(?!電話|携帯|番号|[0〇]|ゼロ|ぜろ)${PHRASE_CHARACTER}{0,24}${NUMBER}(?:号室?|番地?|階)?${PHRASE_END}`
)
const PHRASE_PATTERN = new RegExp(
  `${NAME_CHARACTER}${PHRASE_CHARACTER}{2,40}${PHRASE_END}`,
  'g'
)
const BUILDING_WORD =
  anyTerm(`マンション アパート ハイツ ハイム コーポ メゾン レジデンス
  ハウス パレス タワー ヒルズ コート ビル 団地 住宅 荘 寮 号棟`)
const NUMBERED_BUILDING_PATTERN = new RegExp(
  `${BUILDING_WORD}.*${NUMBER}(?:号室?)?$`
)
/** 八王子のめじろ台 */
const DISTRICT_PATTERN = new RegExp(`^(${NAME_CHARACTER}{2,4})の.+[${KANJI}]$`)

const AREA_PATTERN = /.[市区郡町村]|.{2}[都道府県]/
const CERTAIN_ADDRESS_PATTERN = new RegExp(
  anyOf(
    '丁目|\\S番地',
    `.[市区郡町村].*${NUMBER}(?:[のー-]${NUMBER}|番)`, // 船橋市本町1-2-3
    '.[市区郡].+[町村].*\\d' // 西多摩郡檜原村467
  )
)
/** Numbers alone, unless they start like a phone number. */
const BLOCK_NUMBERS_PATTERN = new RegExp(
  `^(?![0〇]).*${NUMBER}(?:[のー-]${NUMBER}|号室)`
)
/** 140の90, 血圧百四十の九十 */
const BLOOD_PRESSURE_PATTERN = new RegExp(
  `^(?:血圧)?(?:1\\d\\d|百${KANJI_NUMERAL}*)の(?:[5-9]\\d|1\\d\\d|[五六七八九]十.?|百.*)$`
)
const PREFIX_PATTERN = new RegExp(
  `(?:住所|(?:住まい|自宅|家)(?=[はが]))(?:は|が|ですが|:)?[ ^]*${JAPANESE_PAUSE}$`
)
const SUFFIX_PATTERN = /^(?:に(?:住んで|お住まい|引っ?越)|在住)/

/** 中村 and 市川 hold the characters of a village and a city. */
function isSurname(text: string, textAfter: string): boolean {
  return (
    startsWithTitle(textAfter) || hasJapaneseTag(text.slice(0, 2), 'likelyName')
  )
}

function isAddress(match: Match, line: Line): boolean {
  const { text } = match
  const textAfter = getTextAfter(line, match)
  if (CERTAIN_ADDRESS_PATTERN.test(text)) {
    return !UNIT_PREFIX_PATTERN.test(textAfter)
  }

  if (MEASURE_PREFIX_PATTERN.test(getTextBefore(line, match))) return false
  if (BLOOD_PRESSURE_PATTERN.test(text)) return false

  const isAddressLike =
    AREA_PATTERN.test(text) || BLOCK_NUMBERS_PATTERN.test(text)
  if (
    PREFIX_PATTERN.test(getTextBefore(line, match)) ||
    SUFFIX_PATTERN.test(textAfter)
  ) {
    return isAddressLike
  }
  if (isInAnswer(line, 'address', match.start)) {
    const isNameExpected = line.answerOffsets.name !== undefined
    if (isNameExpected && isSurname(text, textAfter)) return false
    return (
      isAddressLike ||
      (hasJapaneseTag(text, 'properNoun') && isWholeLine(line, match))
    )
  }
  return (
    line.continuedTypes.includes('address') &&
    (isAddressLike || /^\D+\d+$/.test(text)) && // コーポ青葉201
    isWholeLine(line, match)
  )
}

/** Whether a phrase with no city or block number is the address that was announced. */
function isInformalAddress(phrase: Match, line: Line): boolean {
  const isAnnounced =
    isInAnswer(line, 'address', phrase.start) ||
    PREFIX_PATTERN.test(getTextBefore(line, phrase))
  if (NUMBERED_BUILDING_PATTERN.test(phrase.text)) {
    return isAnnounced || line.continuedTypes.includes('address')
  }
  const town = DISTRICT_PATTERN.exec(phrase.text)?.[1] ?? ''
  return isAnnounced && hasJapaneseTag(town, 'properNoun')
}

function extendToLastNumber(range: TextRange, line: Line): TextRange {
  const remainder = REMAINDER_PATTERN.exec(getTextAfter(line, range))?.[0] ?? ''
  return { start: range.start, end: range.end + remainder.length }
}

function findAddresses(line: Line): TextRange[] {
  if (!isExpected(line, 'address') && !HINT_PATTERN.test(line.text)) return []
  return mergeRanges([
    ...findMatches(line.text, CANDIDATE_PATTERN)
      .filter((match) => isAddress(match, line))
      .map((match) => extendToLastNumber(match, line)),
    ...findMatches(line.text, PHRASE_PATTERN).filter((phrase) =>
      isInformalAddress(phrase, line)
    ),
  ])
}

export const japaneseAddressDetector: Detector = {
  type: 'address',
  findRanges: findAddresses,
}
