import { maskTypeSchema, type MaskType } from '@/types/maskSpan'
import { anyOf, anyTerm } from '../patternParts'
import type { Line } from './detector'

const OWNER = "(?:your?|his|her|'s)[, ]{1,2}" // your, the baby's
const NAME_KIND = '(?:full|first|last|second|middle|family|maiden|given)'
const THING =
  anyTerm(`tablet pill inhaler cream drug medicine medication pharmacy
  chemist hospital surgery company dog cat`)
const PHONE_KIND = anyTerm(`(?:tele)?phone contact mobile cell home work best
  callback nhs hospital patient record insurance policy member security`)

export const ADDRESS_LABEL = anyOf(
  '(?<!\\b(?:to|will|can|me|we|ll) )address', // Not the verb.
  'post ?code|postal code|zip(?: code)?'
)

const ENGLISH_TOPICS: Record<MaskType, string> = {
  name: anyOf(
    `(?:${OWNER}|${NAME_KIND} |^(?:and )?(?:the )?)names?(?<!${THING}'s name)(?! of \\w+ ${THING})`,
    'surname|forename|next of kin|emergency contact',
    "who(?: am i| is|'s) (?:speaking|talking|calling|this)",
    '(?:like|prefer) to be called|(?:should|do|can) i call you(?=\\?)',
    'spell (?:that|it)'
  ),
  dob: 'date of birth|d\\.? ?o\\.? ?b|birth ?da(?:y|te)|(?:was|were)(?: \\w+){1,2} born|you born|^born',
  address: anyOf(
    ADDRESS_LABEL,
    'where(?:abouts)? (?:do|does|are) (?:you|s?he) (?:live|living|staying)'
  ),
  phone: anyOf(
    `(?:${OWNER}|${PHONE_KIND} |wh(?:at|ich) |a good )number(?! of)`,
    `(?:${OWNER}|^)(?:mobile|cell|landline|(?:tele)?phone|tel|mrn)`,
    'number (?:to|for|we|i) |(?:reach|contact) you'
  ),
}

const JAPANESE_TOPICS: Record<MaskType, string> = {
  name: '(?<!薬の)お?名前|氏名|フルネーム|[名苗]字|どなた|どちら様|フリガナ|本人確認|どんな漢?字|漢字[はで]',
  dob: '生年月日|誕生日|本人確認|(?:何年|何月|いつ)の?お?生まれ|生まれ(?:は|です|まし|た(?:日|年|の))',
  address:
    '住所|住まい|住んで|郵便番号|番地|自宅は|引っ?越|(?:マンション|アパート|建物)名|部屋番号|何号室',
  phone: '番号|電話|携帯|連絡先',
}

const TOPIC_PATTERNS = maskTypeSchema.options.map((type) => ({
  type,
  pattern: new RegExp(
    `\\b(?:${ENGLISH_TOPICS[type]})\\b|${JAPANESE_TOPICS[type]}`,
    'i'
  ),
}))

/** A question, a request, or a form label whose value is on the next line. */
const REQUEST_PATTERN = new RegExp(
  anyOf(
    '\\?|: *$',
    `\\b${anyTerm('your? confirm please what when where who which')}\\b`,
    '[すたうん]か|っけ|何年|ください|下さい|お願い|教え|確認|どうぞ',
    'お名前|ご住所|生年月日|お誕生日', // Polite forms, said only to ask.
    '[はをに]。?$'
  ),
  'i'
)

/** Asks for a missing part of the answer that was just given. */
export const FOLLOW_UP_PATTERN =
  /\b(?:what|which|the) year\b|\bwhich (?:town|city)\b|何年|何月|何丁目/i

/** Asks for a quantity, so the next number is not a late answer to an earlier question. */
export const QUANTITY_QUESTION_PATTERN =
  /\bhow (?:long|many|much|often)\b|いつから|ど[のれ][くぐ]らい|何[回度錠本]|血圧|体[温重]/i

/** Returns, for each type that `text` asks for, the offset at which its mention ends. */
export function findQuestions(text: string): Line['answerOffsets'] {
  const endOffsets: Line['answerOffsets'] = {}
  for (const { type, pattern } of TOPIC_PATTERNS) {
    const match = pattern.exec(text)
    if (!match) continue
    const endOffset = match.index + match[0].length
    // Without punctuation, a prompt is a line that ends in its topic: `and date of birth`.
    const isPrompt =
      endOffset === text.length || match[0].length >= text.length - 1
    if (isPrompt || REQUEST_PATTERN.test(text)) endOffsets[type] = endOffset
  }
  return endOffsets
}
