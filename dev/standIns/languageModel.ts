import { joinMessageContents } from '@/features/summary/prompt/messages'
import type {
  Completion,
  CompletionRequest,
  LanguageModel,
} from '@/services/languageModel'
import { SOAP_KEYS, splitLines, type Soap } from '@/types/soap'
import { sortSentences } from './languageModelSentences'

const BYTES_PER_TOKEN = 4
const CHUNK_LENGTH = 12
const TRANSCRIPT_PATTERN = /<transcript>\n(.*)\n<\/transcript>/s

function estimateTokenCount(text: string): number {
  return Math.ceil(new TextEncoder().encode(text).length / BYTES_PER_TOKEN)
}

/** Writes the sections that `grammar` names, in its order. */
function formatOutput(soap: Soap, grammar: string): string {
  const findKeyIndex = (key: string): number => grammar.indexOf(`\\"${key}\\"`)
  const entries = SOAP_KEYS.filter((key) => findKeyIndex(key) >= 0)
    .sort((first, second) => findKeyIndex(first) - findKeyIndex(second))
    .map((key) => [key, splitLines(soap[key])])
  return JSON.stringify(Object.fromEntries(entries))
}

async function streamOutput(
  output: string,
  { signal, maxTokenCount, onText }: CompletionRequest,
  chunkDelayMs: number
): Promise<Pick<Completion, 'text' | 'stopReason'>> {
  let text = ''
  while (text !== output) {
    await (chunkDelayMs > 0
      ? new Promise((resolve) => setTimeout(resolve, chunkDelayMs))
      : Promise.resolve())
    if (signal.aborted) return { text, stopReason: 'cancelled' }
    if (estimateTokenCount(text) >= maxTokenCount) {
      return { text, stopReason: 'tokenLimit' }
    }
    text = output.slice(0, text.length + CHUNK_LENGTH)
    onText?.(text)
  }
  return { text, stopReason: 'endOfText' }
}

/**
 * Answers with the note that `findPreparedSoap` returns for the masked,
 * labelled transcript, or else with the transcript's own sentences. With the
 * default `chunkDelayMs` it uses no timer; about 30 makes streaming visible.
 */
export function createLanguageModelStandIn(
  findPreparedSoap?: (transcriptText: string) => Soap | undefined,
  chunkDelayMs = 0
): LanguageModel {
  let isLoaded = false

  function assertLoaded(): void {
    if (!isLoaded) throw new Error('No language model is loaded')
  }

  return {
    async load() {
      isLoaded = true
    },
    async countTokens(text) {
      assertLoaded()
      return estimateTokenCount(text)
    },
    async complete(request) {
      assertLoaded()
      const prompt = joinMessageContents(request.messages)
      const promptTokenCount = estimateTokenCount(prompt)
      const counts = { promptTokenCount, evaluatedTokenCount: promptTokenCount }
      if (request.grammar === undefined) {
        return { ...counts, text: '', stopReason: 'tokenLimit' }
      }
      const transcriptText = TRANSCRIPT_PATTERN.exec(prompt)?.[1] ?? ''
      const soap =
        findPreparedSoap?.(transcriptText) ?? sortSentences(transcriptText)
      const output = formatOutput(soap, request.grammar)
      return {
        ...counts,
        ...(await streamOutput(output, request, chunkDelayMs)),
      }
    },
    async clearCache() {
      assertLoaded()
    },
    async release() {
      isLoaded = false
    },
  }
}
