import type { ChatMessage } from '@/services/languageModel'
import { AppError } from '@/types/appError'
import type { SummaryRequest } from '@/types/summaryRequest'
import {
  buildMessages,
  formatTranscriptLine,
  joinMessageContents,
} from './messages'
import { splitLongText } from './splitLongText'

/** The share of the context that is always left for the output. */
const OUTPUT_SHARE = 0.25
/** An upper bound on what a chat template adds around two messages. */
const TEMPLATE_TOKEN_COUNT = 128
const MIN_TRANSCRIPT_TOKEN_COUNT = 256
/** A UTF-16 code unit is at most three bytes, and a token is at least one. */
const MAX_TOKENS_PER_CODE_UNIT = 3

export interface PromptPart {
  messages: ChatMessage[]
  /** The context that the prompt leaves free for the output. */
  maxTokenCount: number
}

interface ModelContext {
  contextTokenCount: number
  countTokens(text: string): Promise<number>
}

interface LineGroup {
  lines: string[]
  tokenCount: number
}

/** Returns lines of at most about half of `tokenLimit`, so that any line fits a part. */
function buildLines(request: SummaryRequest, tokenLimit: number): string[] {
  const maxLength = Math.floor(tokenLimit / 2 / MAX_TOKENS_PER_CODE_UNIT)
  return request.transcript
    .flatMap(({ speaker, text }) =>
      splitLongText(text, maxLength).map((chunk) => ({ speaker, text: chunk }))
    )
    .filter((turn) => turn.text.trim() !== '')
    .map((turn) => formatTranscriptLine(turn, request.language))
}

/**
 * Fills each group before it starts the next, so appending lines never changes
 * a full group. A group repeats the line before it, which keeps an answer with
 * its question.
 */
async function groupLines(
  lines: string[],
  tokenLimit: number,
  context: ModelContext
): Promise<LineGroup[]> {
  const groups: LineGroup[] = []
  let previousLine: LineGroup = { lines: [], tokenCount: 0 }
  for (const line of lines) {
    const tokenCount = await context.countTokens(`${line}\n`)
    let group = groups.at(-1)
    if (!group || group.tokenCount + tokenCount > tokenLimit) {
      const hasRoom = previousLine.tokenCount + tokenCount <= tokenLimit
      group = hasRoom ? previousLine : { lines: [], tokenCount: 0 }
      groups.push(group)
    }
    group.lines.push(line)
    group.tokenCount += tokenCount
    previousLine = { lines: [line], tokenCount }
  }
  return groups
}

/** Returns the prompts that together hold the whole transcript; none when it is empty. */
export async function buildPromptParts(
  request: SummaryRequest,
  context: ModelContext
): Promise<PromptPart[]> {
  const { preset, language } = request
  const instructionTokenCount = await context.countTokens(
    joinMessageContents(buildMessages([], preset, language))
  )
  const freeTokenCount =
    context.contextTokenCount - instructionTokenCount - TEMPLATE_TOKEN_COUNT
  const tokenLimit = freeTokenCount - context.contextTokenCount * OUTPUT_SHARE
  if (tokenLimit < MIN_TRANSCRIPT_TOKEN_COUNT) {
    throw new AppError(
      'languageModelFailed',
      `Instructions of ${instructionTokenCount} tokens leave no room for the transcript in a context of ${context.contextTokenCount} tokens`
    )
  }

  const lines = buildLines(request, tokenLimit)
  const groups = await groupLines(lines, tokenLimit, context)
  return groups.map((group) => ({
    messages: buildMessages(group.lines, preset, language),
    maxTokenCount: freeTokenCount - group.tokenCount,
  }))
}
