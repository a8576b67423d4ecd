import { anyOf, anyTerm } from './patternParts'

export const DIGIT_WORD = anyTerm(
  'zero nought oh one two three four five six seven eight nine'
)
export const TEEN_WORD = anyTerm(`ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`)
export const TENS_WORD = anyTerm(
  'twenty thirty forty fifty sixty seventy eighty ninety'
)
export const NUMBER_WORD = anyOf(
  TEEN_WORD,
  TENS_WORD,
  DIGIT_WORD,
  'hundred|thousand|double|triple|treble'
)
export const KANJI_NUMERAL = '[〇零一二三四五六七八九十百千]'

/** What follows a dose, a measurement, a count or a duration. */
export const ENGLISH_UNIT = anyOf(
  `${anyTerm(`mg mcg ug g kg mls? cc iu mm cm mmhg mmol bpm
    (?:milli|micro|kilo|centi)?(?:grams?|lit(?:re|er)s?|met(?:re|er)s?) kilos?
    units? percent degrees? pounds? lbs? stone beats tablets? pills? capsules?
    puffs? drops? doses? times once twice daily nightly od bd tds qds bid tid
    qid prn minutes? mins? hours? hrs? days? weeks? months? years? yrs? yo
    miles? steps cigarettes pints? o'?clock am pm a_day per over point
    out_of`)}\\b`,
  '%|°'
)
const JAPANESE_UNIT = anyTerm(`ミリ マイクロ グラム キロ センチ パーセント
  単位 錠 包 滴 回 度 歳 才 時 分 秒 日 週 [かヶカ]月 年 円 個 本 倍 点 人 万 [㎎㎏㎖㎝㍉℃]`)

const ENGLISH_MEASURE = anyTerm(`pressure bp pulse rate hr rr temp(?:erature)?
  sats? saturations? spo2 weight weighs? sugars? glucose readings? count levels?
  score dose over platelets`)
const JAPANESE_MEASURE = anyTerm(
  '血圧 脈拍? 体温 熱 体重 身長 血糖値? 酸素 血小板 白血球 [上下]'
)

/** Matches the end of text that introduces a measurement: `pulse is `, `血圧は`. */
export const MEASURE_PREFIX_PATTERN = new RegExp(
  anyOf(
    `\\b${ENGLISH_MEASURE}(?: (?:is|was|were|are|of|at|today|about)){0,3}[ :,]*$`,
    `${JAPANESE_MEASURE}[はがも、 :]{1,3}$`
  ),
  'i'
)

/** Matches the start of text that makes the preceding number a quantity. */
export const UNIT_PREFIX_PATTERN = new RegExp(
  `^[ -]{0,2}${anyOf(ENGLISH_UNIT, JAPANESE_UNIT)}`,
  'i'
)
