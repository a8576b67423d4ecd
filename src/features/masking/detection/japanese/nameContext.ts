import type { TextRange } from '../../matching/tokenize'
import { isExpected, isInAnswer, type Line } from '../detector'
import { isWholeLine } from '../fillers'
import {
  ANY_CUE_PATTERN,
  COMPOUND_PATTERN,
  COPULA_PATTERN,
  HONORIFIC_PATTERN,
  KU_VERB_PATTERN,
  LABEL_PATTERN,
  MEDICATION_PATTERN,
  NON_PERSON_PATTERN,
  NON_PERSON_PREDICATE_PATTERN,
  PERSON_SUBJECT_PATTERN,
  PHRASE_END_PATTERN,
  PREDICATE_PATTERN,
  RELATION_PATTERN,
  ROLE_PATTERN,
  SUBJECT_PATTERN,
  TEST_RESULT_PATTERN,
} from './nameCues'
import type { NameCandidate } from './nameForm'
import { COMMON_ADDRESSEES } from './vocabulary'

const CONTEXT_LENGTH = 16

/** What each kind of context adds to the score of a name's form. */
const CONTEXT_SCORES = {
  honorific: 3,
  label: 3,
  answer: 2.5,
  role: 2.25,
  relation: 2,
  repeatedSurname: 2,
  subject: 0.5,
  compound: -1.25,
}

/** Whether anything in the line could support a name that its form alone does not. */
export function hasNameCue(line: Line): boolean {
  return isExpected(line, 'name') || ANY_CUE_PATTERN.test(line.text)
}

export function getMaxContextScore(hasCue: boolean): number {
  return hasCue
    ? CONTEXT_SCORES.honorific + CONTEXT_SCORES.label
    : CONTEXT_SCORES.subject
}

export function startsWithTitle(text: string): boolean {
  return HONORIFIC_PATTERN.test(text) || ROLE_PATTERN.test(text)
}

function scoreSuffix(name: string, textAfter: string): number {
  if (KU_VERB_PATTERN.test(name + textAfter)) return -Infinity
  if (HONORIFIC_PATTERN.test(textAfter)) return CONTEXT_SCORES.honorific
  if (ROLE_PATTERN.test(textAfter)) return CONTEXT_SCORES.role
  if (NON_PERSON_PATTERN.test(textAfter)) return -Infinity
  const isDrugOrTest =
    /^[ァ-ヺ]/.test(name) &&
    (MEDICATION_PATTERN.test(textAfter) || TEST_RESULT_PATTERN.test(textAfter))
  if (isDrugOrTest) return -Infinity
  return NON_PERSON_PREDICATE_PATTERN.test(textAfter) ||
    COMPOUND_PATTERN.test(name.slice(-1) + textAfter)
    ? CONTEXT_SCORES.compound
    : 0
}

function scorePrefix(line: Line, range: TextRange, textAfter: string): number {
  if (!PHRASE_END_PATTERN.test(textAfter) && !startsWithTitle(textAfter)) {
    return 0
  }
  const contextStart = Math.max(0, range.start - CONTEXT_LENGTH)
  const textBefore = line.text.slice(contextStart, range.start)
  if (LABEL_PATTERN.test(textBefore)) return CONTEXT_SCORES.label

  const isAnswer = line.continuedTypes.includes('name')
    ? isWholeLine(line, range)
    : isInAnswer(line, 'name', range.start) && PREDICATE_PATTERN.test(textAfter)
  if (isAnswer) return CONTEXT_SCORES.answer
  const isRelation =
    RELATION_PATTERN.test(textBefore) ||
    (COPULA_PATTERN.test(textAfter) && PERSON_SUBJECT_PATTERN.test(textBefore))
  if (isRelation) return CONTEXT_SCORES.relation
  return SUBJECT_PATTERN.test(textAfter) ? CONTEXT_SCORES.subject : 0
}

/** People often give a surname and then the full name: 林田です。林田明。 */
function repeatsSurname(
  line: Line,
  { start, surnameLength = 0 }: NameCandidate
): boolean {
  const textBefore = line.text.slice(Math.max(0, start - CONTEXT_LENGTH), start)
  const surname = line.text.slice(start, start + surnameLength)
  return surnameLength > 1 && textBefore.includes(`${surname}です`)
}

/** Scores how strongly the surrounding text says that `range` is a person's name. */
export function scoreNameContext(line: Line, range: NameCandidate): number {
  const name = line.text.slice(range.start, range.end)
  if (COMMON_ADDRESSEES.has(name)) return -Infinity
  const textAfter = line.text.slice(range.end, range.end + CONTEXT_LENGTH)
  return (
    scoreSuffix(name, textAfter) +
    scorePrefix(line, range, textAfter) +
    (repeatsSurname(line, range) ? CONTEXT_SCORES.repeatedSurname : 0)
  )
}
