import type { LanguageModel } from '@/services/languageModel'
import type { LanguageModelFile } from '@/types/readyModels'
import type { Soap } from '@/types/soap'
import type { SummaryRequest } from '@/types/summaryRequest'
import { throwIfAborted } from '@/utils/abort'
import { mergeSoaps } from '../prompt/mergeSoaps'
import { joinMessageContents } from '../prompt/messages'
import { buildPromptParts, type PromptPart } from '../prompt/promptParts'
import { prefillPart, summarisePart, type PartOptions } from './summarisePart'

/** The model work for one note. A later call reuses whatever is unchanged. */
export interface NoteSession {
  readonly model: LanguageModelFile
  /** Summarises the full parts, and evaluates the prompt of the last. */
  prefill(request: SummaryRequest, signal: AbortSignal): Promise<void>
  summarise(
    request: SummaryRequest,
    options: Omit<PartOptions, 'sections'>
  ): Promise<Soap>
}

/** `model` must be loaded during every call. */
export function createNoteSession(
  languageModel: LanguageModel,
  model: LanguageModelFile
): NoteSession {
  let tokenCountByText = new Map<string, number>()
  let soapByPrompt = new Map<string, Soap>()

  /** Also drops cached values of text that the transcript no longer has. */
  async function buildParts(
    request: SummaryRequest,
    signal: AbortSignal
  ): Promise<PromptPart[]> {
    const usedCounts = new Map<string, number>()
    const parts = await buildPromptParts(request, {
      contextTokenCount: model.contextTokenCount,
      async countTokens(text) {
        throwIfAborted(signal)
        const tokenCount =
          tokenCountByText.get(text) ?? (await languageModel.countTokens(text))
        usedCounts.set(text, tokenCount)
        return tokenCount
      },
    })
    const prompts = parts.map((part) => joinMessageContents(part.messages))
    tokenCountByText = usedCounts
    soapByPrompt = new Map(
      [...soapByPrompt].filter(([prompt]) => prompts.includes(prompt))
    )
    return parts
  }

  async function summariseParts(
    parts: PromptPart[],
    options: PartOptions
  ): Promise<Soap> {
    const soaps: Soap[] = []
    for (const part of parts) {
      const prompt = joinMessageContents(part.messages)
      const soap =
        soapByPrompt.get(prompt) ??
        (await summarisePart(languageModel, part, {
          ...options,
          onPartialSoap: (partialSoap) =>
            options.onPartialSoap?.(mergeSoaps([...soaps, partialSoap])),
        }))
      soapByPrompt.set(prompt, soap)
      soaps.push(soap)
    }
    return mergeSoaps(soaps)
  }

  return {
    model,
    async prefill(request, signal) {
      const parts = await buildParts(request, signal)
      const lastPart = parts.pop()
      await summariseParts(parts, { sections: request.preset.sections, signal })
      if (lastPart) await prefillPart(languageModel, lastPart, signal)
    },
    async summarise(request, options) {
      const parts = await buildParts(request, options.signal)
      const { sections } = request.preset
      return summariseParts(parts, { ...options, sections })
    },
  }
}
