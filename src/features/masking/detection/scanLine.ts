import type { Language } from '@/types/language'
import { maskTypeSchema } from '@/types/maskSpan'
import type { Identifier } from '../appendSpans'
import type { TextRange } from '../matching/tokenize'
import { PLACEHOLDER_PATTERN } from '../placeholders'
import { BLANK, findMatches, type Line, type Match } from './detector'
import { selectDetectors } from './detectors'
import {
  advanceDialogue,
  getAnswerOffsets,
  type DialogueState,
  type LineOutcome,
} from './dialogueState'
import { findQuestions } from './questions'

/** `ranges` must be ordered and disjoint. */
function blankRanges(text: string, ranges: TextRange[]): string {
  let blankedText = ''
  for (const { start, end } of ranges) {
    blankedText += text.slice(blankedText.length, start)
    blankedText += BLANK.repeat(end - start)
  }
  return blankedText + text.slice(blankedText.length)
}

const MAX_WIDENING_LENGTH = 20
const RUN_PATTERNS = [/\d/, /[A-Za-z]/]

function splitsRun(text: string, offset: number): boolean {
  return RUN_PATTERNS.some(
    (pattern) =>
      pattern.test(text.charAt(offset - 1)) && pattern.test(text.charAt(offset))
  )
}

/** Originals match whole words and numbers, so one cut from inside them would never match. */
function readOriginal(text: string, range: TextRange): string {
  let { start, end } = range
  while (range.start - start < MAX_WIDENING_LENGTH && splitsRun(text, start))
    start -= 1
  while (end - range.end < MAX_WIDENING_LENGTH && splitsRun(text, end)) end += 1
  return text.slice(start, end)
}

function getPlaceholderEnds(
  placeholders: Match[]
): LineOutcome['identifierEnds'] {
  const endOffsets: LineOutcome['identifierEnds'] = {}
  for (const { text, end } of placeholders) {
    const type = maskTypeSchema.options.find((option) =>
      text.startsWith(`[${option.toUpperCase()}`)
    )
    if (type) endOffsets[type] = end
  }
  return endOffsets
}

/** Runs the detectors in order, and hides what each finds from the later ones. */
export function scanLine(
  text: string,
  language: Language,
  state: DialogueState
): { identifiers: Identifier[]; state: DialogueState } {
  const placeholders = findMatches(text, PLACEHOLDER_PATTERN)
  const identifierEnds = getPlaceholderEnds(placeholders)
  const blankedText = blankRanges(text, placeholders)
  const questions = findQuestions(blankedText)
  let line: Line = {
    text: blankedText,
    language,
    answerOffsets: getAnswerOffsets(state, questions),
    continuedTypes: state.continuedTypes,
  }
  const identifiers: (Identifier & TextRange)[] = []
  for (const { type, findRanges } of selectDetectors(text)) {
    const ranges = findRanges(line)
    if (ranges.length === 0) continue
    for (const { start, end } of ranges) {
      const original = readOriginal(text, { start, end })
      identifiers.push({ type, original, start, end })
      identifierEnds[type] = Math.max(end, identifierEnds[type] ?? 0)
    }
    line = { ...line, text: blankRanges(line.text, ranges) }
  }

  return {
    identifiers: identifiers.sort((left, right) => left.start - right.start),
    state: advanceDialogue(state, {
      remainder: line.text,
      questions,
      identifierEnds,
    }),
  }
}
