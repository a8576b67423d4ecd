import type { Language } from '@/types/language'
import type { MaskType } from '@/types/maskSpan'
import type { TextRange } from '../matching/tokenize'

/** Stands for each character of a placeholder or of an earlier detection. */
export const BLANK = '^'

export interface Line {
  /** Width-normalised, and blanked where it is already masked. */
  text: string
  language: Language
  /** For each type that was just asked for, the offset from which the answer can start. */
  answerOffsets: Partial<Record<MaskType, number>>
  /** Types that the previous line gave, and that this line can continue or read back. */
  continuedTypes: MaskType[]
}

export interface Detector {
  type: MaskType
  findRanges(line: Line): TextRange[]
}

const CONTEXT_LENGTH = 60
const ANSWER_LENGTH = 140

/** Cues are matched against bounded context, which keeps detection linear. */
export function getTextBefore(line: Line, range: TextRange): string {
  return line.text.slice(Math.max(0, range.start - CONTEXT_LENGTH), range.start)
}

export function getTextAfter(line: Line, range: TextRange): string {
  return line.text.slice(range.end, range.end + CONTEXT_LENGTH)
}

export function isInAnswer(
  line: Line,
  type: MaskType,
  offset: number
): boolean {
  const answerOffset = line.answerOffsets[type]
  return (
    answerOffset !== undefined &&
    offset >= answerOffset &&
    offset < answerOffset + ANSWER_LENGTH
  )
}

/** Whether `type` was just asked for or just given. */
export function isExpected(line: Line, type: MaskType): boolean {
  return (
    line.answerOffsets[type] !== undefined || line.continuedTypes.includes(type)
  )
}

export interface Match extends TextRange {
  text: string
}

/** `pattern` must be global and must not match the empty string. */
export function findMatches(text: string, pattern: RegExp): Match[] {
  const matches: Match[] = []
  pattern.lastIndex = 0
  let match: RegExpExecArray | null
  while ((match = pattern.exec(text))) {
    matches.push({ text: match[0], start: match.index, end: pattern.lastIndex })
  }
  return matches
}

/** Returns ordered, disjoint ranges that cover the same text as `ranges`. */
export function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = []
  const sortedRanges = [...ranges].sort(
    (left, right) => left.start - right.start
  )
  for (const { start, end } of sortedRanges) {
    const lastRange = mergedRanges.at(-1)
    if (lastRange && start < lastRange.end) {
      lastRange.end = Math.max(lastRange.end, end)
    } else {
      mergedRanges.push({ start, end })
    }
  }
  return mergedRanges
}
