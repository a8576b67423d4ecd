import { anyOf } from '../patternParts'
import {
  findMatches,
  getTextAfter,
  getTextBefore,
  isExpected,
  isInAnswer,
  type Detector,
  type Line,
  type Match,
} from './detector'
import { isBackchannel, isWholeLine } from './fillers'

const DATE_SEPARATOR = ' ?[/.-] ?'
/** 上杉5-3-36 is a block number. */
export const NOT_AFTER_PLACE = '(?<![一-鿿](?<![日生暦和成正]))'
export const NUMERIC_DATE =
  NOT_AFTER_PLACE +
  anyOf(
    `\\d{4}${DATE_SEPARATOR}\\d\\d?${DATE_SEPARATOR}\\d\\d?`, // 1985/04/12
    `\\d\\d?${DATE_SEPARATOR}\\d\\d?${DATE_SEPARATOR}\\d{2,4}` // 12.4.85
  )

const THREE_PART_PATTERN = /\w\W+\w+\W+\w/

export interface DateGrammar {
  /** Matches every line that can hold a birth date which nobody asked for. */
  hintPattern: RegExp
  /** Global; finds anything that could be a date or a part of one. */
  candidatePattern: RegExp
  /** Matches a candidate that is certainly a date or a year. */
  datePattern: RegExp
  /** Matches a candidate that is a date only if it was asked for. */
  fragmentPattern: RegExp
  /** Matches a day, month and year from before 2000. */
  oldDatePattern: RegExp
  /** Match the text before and after a birth date. */
  birthPrefixPattern: RegExp
  birthSuffixPattern: RegExp
  /** Whether the words around a date tie it to an onset, a test or an appointment. */
  isEventContext(textBefore: string, textAfter: string): boolean
}

function isBirthDate(match: Match, line: Line, grammar: DateGrammar): boolean {
  const isDate = grammar.datePattern.test(match.text)
  if (!isDate && !grammar.fragmentPattern.test(match.text)) return false

  const textBefore = getTextBefore(line, match)
  const textAfter = getTextAfter(line, match)
  if (grammar.birthPrefixPattern.test(textBefore)) return true
  if (isDate && grammar.birthSuffixPattern.test(textAfter)) return true

  const isAnswer = isInAnswer(line, 'dob', match.start)
  if (isExpected(line, 'dob') && isWholeLine(line, match)) return true
  // `twelve, three, eighty four` at the end of a reply.
  const isFullReply =
    isDate ||
    (isBackchannel(textBefore) && textAfter.startsWith('です')) ||
    (THREE_PART_PATTERN.test(match.text) && isBackchannel(textAfter))
  return (
    ((isAnswer && isFullReply) || grammar.oldDatePattern.test(match.text)) &&
    !grammar.isEventContext(textBefore, textAfter)
  )
}

export function createBirthDateDetector(grammar: DateGrammar): Detector {
  return {
    type: 'dob',
    findRanges: (line) =>
      isExpected(line, 'dob') || grammar.hintPattern.test(line.text)
        ? findMatches(line.text, grammar.candidatePattern).filter((match) =>
            isBirthDate(match, line, grammar)
          )
        : [],
  }
}
