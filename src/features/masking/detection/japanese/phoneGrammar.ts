import { KANJI_NUMERAL } from '../../numberParts'
import { anyOf, splitTerms } from '../../patternParts'
import { JAPANESE_PAUSE } from '../fillers'
import type { PhoneGrammar } from '../phoneNumbers'

/** The ways to say each digit from 0 to 9, longest first. */
const DIGIT_NAMES = splitTerms(`ゼロ|ぜろ|レイ|れい|マル|まる|〇|零 イチ|いち|一
  ニー|ニイ|にー|にい|ニ|に|二 サン|さん|三 ヨン|よん|四 ゴー|ゴウ|ごー|ゴ|ご|五
  ロク|ろく|六 ナナ|なな|シチ|七 ハチ|はち|八 キュー|キュウ|きゅう|きゅー|九`)
const DIGIT_NAME_PATTERNS = DIGIT_NAMES.map((names) => new RegExp(names, 'g'))

/** に and ご after a written digit are a particle and a prefix. */
const DIGIT = `(?!(?<=[\\d〇一二三四五六七八九][、 ]?)[にご])${anyOf('[\\d十百千]', ...DIGIT_NAMES)}`
/** A dose or a duration that follows the number is not its last group: 、2錠. */
const QUANTITY = `[、 ](?:\\d|${KANJI_NUMERAL}){1,3}(?:ミリ|mg|錠|単位|回|日|週)`
const SEPARATOR = `(?!${QUANTITY})[のー・()-]?${JAPANESE_PAUSE}`
const MAX_DIGIT_COUNT = 24

export const JAPANESE_DIGITS = `${DIGIT}(?:${SEPARATOR}${DIGIT}){1,${MAX_DIGIT_COUNT}}`

function parseDigits(text: string): string {
  return DIGIT_NAME_PATTERNS.reduce(
    (result, pattern, digit) => result.replace(pattern, String(digit)),
    text
  ).replace(/\D/g, '')
}

export const JAPANESE_PHONE_GRAMMAR: PhoneGrammar = {
  // A final の announces that the number goes on in the next turn.
  candidatePattern: new RegExp(
    `\\+?(?<!\\d[./:])${JAPANESE_DIGITS}(?:の(?=[、。]?$))?`,
    'g'
  ),
  parseDigits,
  prefixPattern: new RegExp(
    `(?:番号|電話|携帯|連絡先|自宅|内線|ファックス|TEL|FAX)(?:[はがでの]|ですが)?[:、. ]{0,3}${SEPARATOR}$`,
    'i'
  ),
}
