import type { Completion, LanguageModel } from '@/services/languageModel'
import { AppError, type ErrorCode } from '@/types/appError'
import type { SectionName, Soap } from '@/types/soap'
import { subscribeToAbort, throwIfAborted } from '@/utils/abort'
import {
  isPartialOutputLooping,
  parseOutput,
  parsePartialOutput,
} from '../prompt/modelOutput'
import { buildOutputGrammar } from '../prompt/outputFormat'
import type { PromptPart } from '../prompt/promptParts'

export interface PartOptions {
  sections: SectionName[]
  signal: AbortSignal
  onPartialSoap?: (soap: Soap) => void
}

function createStopError({ stopReason }: Completion): AppError {
  const code: ErrorCode =
    stopReason === 'failed' ? 'languageModelFailed' : 'outputIncomplete'
  return new AppError(code, `Generation ended with stopReason ${stopReason}`)
}

/** Generates the sections of one part, and stops early when the output loops. */
export async function summarisePart(
  languageModel: LanguageModel,
  part: PromptPart,
  { sections, signal, onPartialSoap }: PartOptions
): Promise<Soap> {
  throwIfAborted(signal)
  const controller = new AbortController()
  const unsubscribe = subscribeToAbort(signal, () => controller.abort())
  const completion = await languageModel
    .complete({
      ...part,
      grammar: buildOutputGrammar(sections),
      signal: controller.signal,
      onText(text) {
        if (controller.signal.aborted) return
        const partialSoap = parsePartialOutput(text)
        if (isPartialOutputLooping(partialSoap)) controller.abort()
        else onPartialSoap?.(partialSoap)
      },
    })
    .finally(unsubscribe)

  if (completion.stopReason === 'cancelled') throwIfAborted(signal)
  if (completion.stopReason !== 'endOfText') throw createStopError(completion)
  return parseOutput(completion.text, sections)
}

/** Evaluates the prompt of `part` into the model's cache. */
export async function prefillPart(
  languageModel: LanguageModel,
  part: PromptPart,
  signal: AbortSignal
): Promise<void> {
  throwIfAborted(signal)
  const completion = await languageModel.complete({
    messages: part.messages,
    maxTokenCount: 1,
    signal,
  })
  if (completion.stopReason === 'failed') throw createStopError(completion)
}
