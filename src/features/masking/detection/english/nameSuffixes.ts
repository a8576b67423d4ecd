import { anyOf, anyTerm } from '../../patternParts'
import { RELATIVE_TERMS } from './vocabulary'

/** `the dr will see you` */
export const VERB_PATTERN = /^ (?!and\b|i\b|i'm\b)[a-z]/i

const AGE =
  '(?:\\d{1,3}|[a-z]+(?:[ -][a-z]+)?)[ -]{0,2}(?:years?|months?|y/?o)\\b'
/** Text that follows only a person's name. */
export const PERSON_SUFFIX_PATTERN = new RegExp(
  `^ ?,? ?${anyOf(
    `(?:is |who is |(?<=, ))an? (?:very )?(?:pleasant )?${AGE}`, // is a 50-year-old
    `\\(?${anyTerm(`date_of_birth dob born speaking spel(?:led|t)
      (?:i'm_|here,?_)?one_of_the_(?:doctors|nurses|gps) md rn`)}\\b`,
    `(?<=, )(?:my|our) ${anyTerm(RELATIVE_TERMS)}(?=[,.]|$)`, // , my wife.
    'さん|さま|ちゃん|くん|先生|医師|氏'
  )}`,
  'i'
)

/** Text that addresses the person just named: `, how are you`. */
export const ADDRESSEE_SUFFIX_PATTERN = new RegExp(
  `^ ?,? ${anyOf(
    '(?:how|what) (?:are|can|have|brings) (?:you|i)',
    '(?:nice|good|lovely) to (?:see|meet)',
    '(?:take|have) a seat|come (?:on )?in'
  )}\\b`,
  'i'
)

/** What a person does and a drug does not. */
export const PERSON_VERB_PATTERN = new RegExp(
  `^ (?:(?:usually|always|just|also) )?${anyTerm(`said says told tells phoned rang
    thinks thought reckons wants wanted asked drove drives lives noticed looks_after
    (?:from|at|in|on)_(?:hr|reception|the_front_desk|next_door)`)}\\b`,
  'i'
)
/** Follows `I'm` and a name. */
export const ROLE_SUFFIX_PATTERN =
  /^ (?:the|your|an?) (?:\w+ )?(?:nurse|doctor|physician|registrar|resident|midwife|gp|student)\b/i

/** Text that makes the word before it a drug, a test or an eponym. */
export const CLINICAL_SUFFIX_PATTERN = new RegExp(
  anyOf(
    "^(?:'s)? (?:is|was|are|were) (?:posi|nega)tive\\b(?! for)", // Patrick's is negative
    '^ ?\\d[\\d.]* ?(?:mg|mcg|ml|g)\\b', // Allegra 180 mg
    '^-\\d', // Jo-1
    '^ ?(?!先生|医師|氏|様)[一-鿿ァ-ヺ]' // Barrett食道
  ),
  'i'
)
