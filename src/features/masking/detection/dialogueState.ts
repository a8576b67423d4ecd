import { maskTypeSchema, type MaskType } from '@/types/maskSpan'
import type { Line } from './detector'
import { isBackchannel } from './fillers'
import { FOLLOW_UP_PATTERN, QUANTITY_QUESTION_PATTERN } from './questions'

/** How many lines, backchannels aside, can hold the answer to a question. */
const ANSWER_LINE_COUNTS = { name: 3, dob: 3, address: 3, phone: 2 }

export interface DialogueState {
  /** The lines left for answering each open question. */
  remainingLineCounts: Partial<Record<MaskType, number>>
  continuedTypes: MaskType[]
}

export const INITIAL_DIALOGUE_STATE: DialogueState = {
  remainingLineCounts: {},
  continuedTypes: [],
}

export interface LineOutcome {
  /** The line with its identifiers blanked. */
  remainder: string
  questions: Line['answerOffsets']
  /** The offset at which the last identifier or placeholder of each type ends. */
  identifierEnds: Partial<Record<MaskType, number>>
}

export function getAnswerOffsets(
  state: DialogueState,
  questions: Line['answerOffsets']
): Line['answerOffsets'] {
  const answerOffsets = { ...questions }
  for (const type of maskTypeSchema.options) {
    if (state.remainingLineCounts[type]) answerOffsets[type] = 0
  }
  return answerOffsets
}

export function advanceDialogue(
  state: DialogueState,
  { remainder, questions, identifierEnds }: LineOutcome
): DialogueState {
  const hasTopic = Object.keys({ ...questions, ...identifierEnds }).length > 0
  const isIdle =
    state.continuedTypes.length === 0 &&
    !Object.values(state.remainingLineCounts).some(Boolean)
  if (!hasTopic && (isIdle || QUANTITY_QUESTION_PATTERN.test(remainder))) {
    return INITIAL_DIALOGUE_STATE
  }

  // One question often asks for several things, which arrive a line each.
  const isOnTopic =
    hasTopic || isBackchannel(remainder) || FOLLOW_UP_PATTERN.test(remainder)
  const nextState: DialogueState = {
    remainingLineCounts: {},
    continuedTypes: [],
  }

  for (const type of maskTypeSchema.options) {
    const lineCount = state.remainingLineCounts[type] ?? 0
    const identifierEnd = identifierEnds[type]
    const wasContinued = state.continuedTypes.includes(type)
    if ((questions[type] ?? -1) > (identifierEnd ?? -1)) {
      nextState.remainingLineCounts[type] = ANSWER_LINE_COUNTS[type]
    } else if (identifierEnd !== undefined) {
      // A name in passing ("Hi Tom") is not the start of a longer one.
      if (type !== 'name' || lineCount > 0) nextState.continuedTypes.push(type)
    } else if (lineCount > 0) {
      nextState.remainingLineCounts[type] = lineCount - (isOnTopic ? 0 : 1)
    } else if (wasContinued && isOnTopic) {
      nextState.continuedTypes.push(type)
    }
  }
  return nextState
}
