import { KANJI_NUMERAL } from '../../numberParts'
import { anyOf, anyTerm } from '../../patternParts'
import { NUMERIC_DATE, type DateGrammar } from '../birthDates'
import { JAPANESE_PAUSE } from '../fillers'

const KANA_NUMERAL = anyTerm(`いち に さん よん よ しち し ご ろく なな はち
  きゅう く じゅう ひゃく せん`)
const NUMBER = anyOf(`\\d{1,4}|${KANJI_NUMERAL}{1,7}`)
const KANA_NUMBER = `${KANA_NUMERAL}{1,7}`
const OLD_ERA = '(?:明治|大正|昭和|たいしょう|しょうわ)'
const ERA = anyOf(OLD_ERA, '平成|令和|西暦|へいせい|れいわ')
const PAUSE = `の?${JAPANESE_PAUSE}`

const YEAR = anyOf(
  `(?:${ERA}${PAUSE}|[TSHR])?(?:${NUMBER}|元) ?年(?![前間後]|生(?!ま))`, // 昭和32年
  `(?:${ERA}の?)?(?:${KANA_NUMBER}|がん)ねん`, // しょうわさんじゅうねん
  `(?:去年|一?昨年|今年|おととし)(?=の?${NUMBER}月)` // 去年の五月
)
const MONTH = `(?:${NUMBER} ?月|${KANA_NUMBER}がつ)`
const DAY = anyOf(
  `${NUMBER} ?日(?![前間後目分\\d])|${KANA_NUMBER}にち|元日|元旦`,
  anyTerm(`ついたち ふつか みっか (?:に?じゅう)?よっか いつか むいか なのか ようか
    ここのか とおか はつか`)
)
const ABBREVIATED_DATE = `(?:${ERA}|[TSHR])[. ]?\\d\\d?[./-]\\d\\d?[./-]\\d\\d?` // S32.4.18
const DATE_PART = anyOf(YEAR, MONTH, DAY)

const EVENT_SUFFIX_PATTERN =
  /^ ?(?:に(?!なり)|から|より|まで|頃|ごろ|以[降来]|の|で予約)/
const EVENT_PREFIX_PATTERN =
  /(?:次回|前回|予約|手術|発症|入院|退院|予定|[診査付行]日)[はがの: ]*$/
/** A date that is stated on its own ends its clause. */
const CLAUSE_END_PATTERN =
  /^ ?(?:$|[。()]|[、,](?![一-鿿])|、.{1,3}[歳都道府県市区]|で|になり)/

export const JAPANESE_DATE_GRAMMAR: DateGrammar = {
  hintPattern: new RegExp(`生|うまれ|日で|19\\d\\d|${OLD_ERA}`),
  candidatePattern: new RegExp(
    anyOf(
      ABBREVIATED_DATE,
      NUMERIC_DATE,
      `${DATE_PART}(?:${PAUSE}${DATE_PART}){0,5}`,
      '(?<!\\d)(?:19|20)\\d{6}(?!\\d)' // 19850412
    ),
    'g'
  ),
  datePattern: new RegExp(
    `${ERA}|[TSHR]\\d|${NUMERIC_DATE}|(?:\\d{4}|${KANJI_NUMERAL}{4})年|月|がつ`
  ),
  fragmentPattern: /[年日]|\d{8}/,
  oldDatePattern: new RegExp(`^(?:${OLD_ERA}|19\\d\\d).*月.*日$`),
  birthPrefixPattern: new RegExp(
    `(?:生年月日|誕生日|生まれ(?:たの)?(?=[はが])|生年)(?:は|が|ですが|ですね)?[:、 ]{0,3}${PAUSE}$`
  ),
  birthSuffixPattern: new RegExp(
    anyOf(
      '^[ 、]?[のに]?(?:お?[生う]まれ|出生|が誕生日|生(?![一-鿿]))',
      `^で${NUMBER}[歳才]?にな[りるっ]` // 一月十八日で八十になります
    )
  ),
  isEventContext: (textBefore, textAfter) =>
    EVENT_PREFIX_PATTERN.test(textBefore) ||
    EVENT_SUFFIX_PATTERN.test(textAfter) ||
    !CLAUSE_END_PATTERN.test(textAfter),
}
