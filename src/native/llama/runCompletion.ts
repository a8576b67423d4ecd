import type { Completion, CompletionRequest } from '@/services/languageModel'
import type { LlamaContext, LlamaResult } from './llamaLibrary'

const TEMPERATURE = 0.2

/** llama.rn throws this for a prompt that is longer than the context. */
const CONTEXT_FULL_MESSAGE = 'Context is full'

export function createEmptyCompletion(
  stopReason: Completion['stopReason']
): Completion {
  return { text: '', stopReason, promptTokenCount: 0, evaluatedTokenCount: 0 }
}

function getStopReason(result: LlamaResult): Completion['stopReason'] {
  if (result.stopped_eos) return 'endOfText'
  if (result.interrupted) return 'cancelled'
  if (result.context_full) return 'contextFull'
  // A decode failure ends the completion with no flag set.
  return result.stopped_limit ? 'tokenLimit' : 'failed'
}

/** Runs one completion, which `request.signal` stops between batches. */
export async function runCompletion(
  context: LlamaContext,
  { messages, grammar, maxTokenCount, signal, onText }: CompletionRequest
): Promise<Completion> {
  // Given messages, `completion` awaits the template first and forgets a stop meanwhile.
  const { prompt } = await context.getFormattedChat(messages, null, {
    jinja: true,
    enable_thinking: false,
  })
  if (signal.aborted) return createEmptyCompletion('cancelled')

  const stopCompletion = (): unknown => context.stopCompletion()
  signal.addEventListener('abort', stopCompletion)
  let text = ''
  try {
    const result = await context.completion(
      { prompt, grammar, n_predict: maxTokenCount, temperature: TEMPERATURE },
      ({ token }) => {
        text += token
        onText?.(text)
      }
    )
    return {
      text: result.text,
      stopReason: getStopReason(result),
      promptTokenCount: result.tokens_evaluated,
      evaluatedTokenCount: result.timings.prompt_n,
    }
  } catch (error) {
    if (error instanceof Error && error.message === CONTEXT_FULL_MESSAGE) {
      return createEmptyCompletion('contextFull')
    }
    throw error
  } finally {
    signal.removeEventListener('abort', stopCompletion)
  }
}
