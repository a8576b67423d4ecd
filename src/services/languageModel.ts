export interface ChatMessage {
  role: 'system' | 'user'
  content: string
}

export interface CompletionRequest {
  messages: ChatMessage[]
  /** GBNF that constrains the output. */
  grammar?: string
  /** At least 1; a request for 1 token fills the prompt cache. */
  maxTokenCount: number
  signal: AbortSignal
  /** Receives all text generated so far. */
  onText?: (text: string) => void
}

export interface Completion {
  text: string
  /** Only `endOfText` is a whole output. */
  stopReason:
    'endOfText' | 'tokenLimit' | 'contextFull' | 'cancelled' | 'failed'
  promptTokenCount: number
  /** Prompt tokens that the cache did not cover. */
  evaluatedTokenCount: number
}

/** One global llama.cpp context; callers make one call at a time. */
export interface LanguageModel {
  /** `modelPath` is relative to the data directory. */
  load(modelPath: string, contextTokenCount: number): Promise<void>
  countTokens(text: string): Promise<number>
  complete(request: CompletionRequest): Promise<Completion>
  /** Erases the prompt cache, which holds transcript text. */
  clearCache(): Promise<void>
  release(): Promise<void>
}
