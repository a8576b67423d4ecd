import { KANJI_NUMERAL, UNIT_PREFIX_PATTERN } from '../../numberParts'
import { anyOf, anyTerm, HIRAGANA, KANJI, KATAKANA } from '../../patternParts'
import {
  findMatches,
  getTextAfter,
  getTextBefore,
  isInAnswer,
  type Detector,
  type Line,
  type Match,
} from '../detector'
import { isWholeLine, JAPANESE_FILLER } from '../fillers'

const NUMBER = `(?:\\d{1,4}|${KANJI_NUMERAL}{1,5})`
const AREA_SUFFIX = '[都道府県市区郡町村]'
const NAME_CHARACTER = `[${KANJI}${KATAKANA}]`
const PAUSE = `[、 ]?(?:${JAPANESE_FILLER}[、 ]?){0,2}`

const PLACE_UNIT = anyOf(
  NAME_CHARACTER,
  `[${HIRAGANA}]{1,4}(?=[丘台野])(?<![はにでとを])`, // ひばりが丘
  'の(?=[内門])', // 丸の内
  `(?<=${AREA_SUFFIX})(?:の?${PAUSE}(?=${NAME_CHARACTER})|(?![にではがをへとか])[${HIRAGANA}]{2,7}(?=${NAME_CHARACTER}|\\d))`, // 横浜市の港北区, 西区みなとみらい
  `\\d{1,2}(?=条)` // 北3条西
)
const HIRAGANA_CITY = anyTerm('さいたま つくば いわき ひたちなか うるま むつ')
const PLACE = `(?!ご?住所|現住所|自宅|実家)(?<!住(?=所)|自(?=宅))(?:${HIRAGANA_CITY}|${NAME_CHARACTER})${PLACE_UNIT}{1,30}`

const BLOCK_SUFFIX = '(?:丁目|番地?|号室?)'
/** 3丁目12番7号, 2-41-6, 2の9の14 */
const BLOCK = `[の、 ]?${NUMBER}?(?:(?:${BLOCK_SUFFIX}[の、 ]?|[のー-])${PAUSE}${NUMBER}){0,4}${BLOCK_SUFFIX}?`
/** グリーンハイツ203号室 */
const BUILDING = `[の、 ]{0,2}[${KANJI}${KATAKANA}A-Za-z]{2,20}[の ]?(?:\\d{1,4}(?:号室?|階|F)?|${KANJI_NUMERAL}{1,4}号室?)(?![\\d年月-])`

const CANDIDATE_PATTERN = new RegExp(
  `(?:${PLACE}|${NUMBER}(?=丁目|番地|号室|[の-]\\d))${BLOCK}(?:(?<=[\\d目番地号〇一二三四五六七八九十])${BUILDING})?(?<![の、 ])`,
  'g'
)
/** Rules out most lines before the costly pattern runs. */
const HINT_PATTERN = /[都県市区郡町村]|丁目|番地|号室|住所/

const AREA_PATTERN = new RegExp(`.[市区郡町村]|.{2}[都道府県]`)
const NUMBERED_BLOCK_PATTERN = /丁目|\S番地/
const AREA_WITH_NUMBERS_PATTERN = new RegExp(
  `.[市区郡町村].*${NUMBER}(?:[のー-]${NUMBER}|番)|.[市区郡].+[町村].*\\d`
)
const ANY_NUMBERS_PATTERN = new RegExp(`${NUMBER}(?:[のー-]${NUMBER}|号室)`)
const PREFIX_PATTERN = new RegExp(
  `(?:住所|住まい|自宅|家)(?:は|が|ですが|:)[ ^]*${PAUSE}$|住所[ ^]*$`
)
const SUFFIX_PATTERN = /^(?:に(?:住んで|お住まい|引っ?越)|在住)/

function isAddress(match: Match, line: Line): boolean {
  const { text } = match
  const textAfter = getTextAfter(line, match)
  if (NUMBERED_BLOCK_PATTERN.test(text)) return true
  if (AREA_WITH_NUMBERS_PATTERN.test(text)) {
    return !UNIT_PREFIX_PATTERN.test(textAfter)
  }

  const hasArea = AREA_PATTERN.test(text)
  const isAddressLike =
    hasArea || (ANY_NUMBERS_PATTERN.test(text) && !/^0|\d{4}$/.test(text))
  if (PREFIX_PATTERN.test(getTextBefore(line, match))) return isAddressLike
  if (SUFFIX_PATTERN.test(textAfter)) return isAddressLike
  if (isInAnswer(line, 'address', match.start))
    return (
      isAddressLike &&
      !/^(?:さん|様|と申)/.test(textAfter) &&
      (hasArea
        ? !/^.[村町]/.test(text) || line.answerOffsets.name === undefined
        : true)
    )
  return (
    line.continuedTypes.includes('address') &&
    isWholeLine(line, match) &&
    (isAddressLike || /\d$/.test(text))
  )
}

function findAddresses(line: Line): Match[] {
  const isExpected =
    line.answerOffsets.address !== undefined ||
    line.continuedTypes.includes('address')
  if (!isExpected && !HINT_PATTERN.test(line.text)) return []
  return findMatches(line.text, CANDIDATE_PATTERN).filter((match) =>
    isAddress(match, line)
  )
}

export const japaneseAddressDetector: Detector = {
  type: 'address',
  findRanges: findAddresses,
}
