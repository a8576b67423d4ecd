import type { TextRange } from '../matching/tokenize'
import { anyOf, anyTerm } from '../patternParts'
import { getTextAfter, getTextBefore, type Line } from './detector'

/** Hesitations and the words that start a self-correction. */
export const ENGLISH_FILLER = `${anyTerm(
  'u+[hm]+ e+r+m* a+h+ eh ohh+ m+h*m+ h+m+ sorry no i_mean actually wait'
)}\\b`
export const JAPANESE_FILLER = anyTerm(
  'え[ーえっ]{1,3}と? あの[ーう]? うーん あっ? い[やえ] 違う 違いました 間違えました じゃなくて じゃない ではなく すみません ごめんなさい'
)

export const JAPANESE_PAUSE = `[、 ]{0,2}(?:${JAPANESE_FILLER}[、 ]{0,2}){0,3}`

const ENGLISH_ACKNOWLEDGEMENT = `${anyTerm(`yes yeah yep yup ok(?:ay)? sure
  (?:al)?right all oh huh well so and then it'?s that'?s it that is was i can
  of course got go on ahead carry fine good great lovely perfect correct thanks
  thank you please doctor the rest ends? ending in with`)}\\b`
const JAPANESE_ACKNOWLEDGEMENT = anyTerm(`はい ええ うん どうぞ そう それから
  ありがとうございます お願いします になります でした です ね よ か で の`)

const EMPTY_WORD_PATTERN = new RegExp(
  anyOf(
    `\\b${ENGLISH_FILLER}`,
    `\\b${ENGLISH_ACKNOWLEDGEMENT}`,
    JAPANESE_ACKNOWLEDGEMENT,
    JAPANESE_FILLER,
    '[ -/:-@^、。]'
  ),
  'gi'
)
const MAX_BACKCHANNEL_LENGTH = 60

/** Whether `text` holds only fillers, acknowledgements, punctuation and blanks. */
export function isBackchannel(text: string): boolean {
  return (
    text.length <= MAX_BACKCHANNEL_LENGTH &&
    text.replace(EMPTY_WORD_PATTERN, '') === ''
  )
}

/** Whether the line says nothing besides `range`. */
export function isWholeLine(line: Line, range: TextRange): boolean {
  return (
    isBackchannel(getTextBefore(line, range)) &&
    isBackchannel(getTextAfter(line, range))
  )
}
