import type {
  CompletionParams,
  ContextParams,
  NativeCompletionResult,
} from 'llama.rn'
import type { ChatMessage } from '@/services/languageModel'

export type LlamaResult = Pick<
  NativeCompletionResult,
  | 'text'
  | 'stopped_eos'
  | 'stopped_limit'
  | 'context_full'
  | 'interrupted'
  | 'tokens_evaluated'
> & { timings: { prompt_n: number } }

/** The part of llama.rn's `LlamaContext` that the adapter uses. */
export interface LlamaContext {
  getFormattedChat(
    messages: ChatMessage[],
    template: null,
    options: { jinja: boolean; enable_thinking: boolean }
  ): Promise<{ prompt: string }>
  completion(
    parameters: CompletionParams,
    onToken: (data: { token: string }) => void
  ): Promise<LlamaResult>
  stopCompletion(): unknown
  tokenize(text: string): Promise<{ tokens: number[] }>
  clearCache(shouldEraseData: boolean): Promise<void>
  release(): Promise<void>
}

export type LlamaInitializer = (
  parameters: ContextParams
) => Promise<LlamaContext>
