import type { Completion, CompletionRequest } from '@/services/languageModel'

export type LlamaCompletionRequest = Omit<
  CompletionRequest,
  'signal' | 'onText'
>

/** The methods that the llama.cpp process runs, one at a time. */
export interface LlamaMethods {
  load(modelPath: string, contextTokenCount: number): Promise<void>
  countTokens(text: string): Promise<number>
  complete(request: LlamaCompletionRequest): Promise<Completion>
  clearCache(): Promise<void>
}

export type ParentMessage =
  | { type: 'call'; method: keyof LlamaMethods; parameters: unknown[] }
  | { type: 'stop' }

export type ChildMessage =
  | { type: 'text'; text: string }
  | { type: 'result'; value: unknown }
  | { type: 'error'; message: string }
