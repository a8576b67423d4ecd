import type { ContextParams } from 'llama.rn'
import type { LlamaContext, LlamaResult } from '@/native/llama/llamaLibrary'

const OUTPUT_TOKENS = ['{"s"', ':', '"cough"}']

/**
 * Copies llama.rn 0.12.9: a decode failure resolves with no stop flag and breaks the
 * context for good, an oversized prompt throws, and `completion` clears an earlier stop.
 */
export function createFakeLlamaLibrary(isGpuAvailable: () => boolean) {
  const state = {
    loadedParameters: [] as ContextParams[],
    releaseCount: 0,
    erasedCacheCount: 0,
    backgroundBatchCount: 0,
    isDecodeFailing: false,
    /** Runs while a batch is in flight. */
    onBatch: (() => {}) as () => void,
    onFormat: (() => {}) as () => void,
  }

  async function initLlama(parameters: ContextParams): Promise<LlamaContext> {
    state.loadedParameters.push(parameters)
    let isInterrupted = false
    let isBroken = false

    function buildResult(text: string, flags: Partial<LlamaResult>) {
      return {
        text,
        stopped_eos: false,
        stopped_limit: 0,
        context_full: false,
        interrupted: isInterrupted,
        tokens_evaluated: 12,
        timings: { prompt_n: 5 },
        ...flags,
      }
    }

    return {
      async getFormattedChat(messages) {
        state.onFormat()
        return { prompt: messages.map(({ content }) => content).join('\n') }
      },
      async completion({ prompt = '', n_predict: maxCount = 0 }, onToken) {
        isInterrupted = false
        if (prompt.length >= (parameters.n_ctx ?? 0)) {
          throw new Error('Context is full')
        }
        let text = ''
        for (const [index, token] of OUTPUT_TOKENS.entries()) {
          if (index === maxCount) return buildResult(text, { stopped_limit: 1 })
          const usesGpu = parameters.n_gpu_layers !== 0
          if (usesGpu && !isGpuAvailable()) state.backgroundBatchCount += 1
          await Promise.resolve()
          state.onBatch()
          isBroken ||= state.isDecodeFailing || (usesGpu && !isGpuAvailable())
          if (isBroken || isInterrupted) return buildResult(text, {})
          text += token
          onToken({ token })
        }
        return buildResult(text, { stopped_eos: true })
      },
      stopCompletion: () => void (isInterrupted = true),
      tokenize: async (text) => ({ tokens: Array.from(text, () => 1) }),
      async clearCache(shouldEraseData) {
        if (shouldEraseData) state.erasedCacheCount += 1
      },
      release: async () => void (state.releaseCount += 1),
    }
  }

  return { initLlama, state }
}
