// The entry of the child process that `createNodeLanguageModel` starts.
import { createRequire } from 'node:module'
import type {
  LlamaCompletionResult,
  LlamaContext,
  LlamaModelOptions,
} from '@fugood/llama.node/lib/binding'
import type { Completion } from '@/services/languageModel'
import type { ChildMessage, LlamaMethods, ParentMessage } from './llamaProtocol'

const TEMPERATURE = 0.2

/** The library returns this field but does not declare it. */
type CompletionResult = LlamaCompletionResult & {
  stopped_eos?: boolean
}

// An import would type-check the package's TypeScript entry, which fails under our options.
const { loadModel } = createRequire(import.meta.url)('@fugood/llama.node') as {
  loadModel(options: LlamaModelOptions): Promise<LlamaContext>
}

let context: LlamaContext
let isCompleting = false

function sendMessage(message: ChildMessage): void {
  process.send?.(message)
}

function getStopReason(
  result: CompletionResult,
  maxTokenCount: number
): Completion['stopReason'] {
  if (result.interrupted) return 'cancelled'
  if (result.context_full || result.truncated) return 'contextFull'
  if (result.stopped_eos) return 'endOfText'
  // `stopped_limited` stays false when the last token ends inside a UTF-8 character,
  // and `tokens_predicted` leaves out the first token.
  return result.tokens_predicted + 1 >= maxTokenCount ? 'tokenLimit' : 'failed'
}

const methods: LlamaMethods = {
  async load(modelPath, contextTokenCount) {
    context = await loadModel({
      model: modelPath,
      n_ctx: contextTokenCount,
      n_threads: Number(process.argv[2]),
      n_parallel: 1,
      n_ubatch: 256,
      // Shifting the context would discard transcript text.
      ctx_shift: false,
      // A sliding-window cache cannot be rolled back to a changed prefix.
      swa_full: true,
    })
  },

  async countTokens(text) {
    return (await context.tokenize(text)).tokens.length
  },

  async complete({ messages, grammar, maxTokenCount }) {
    let text = ''
    isCompleting = true
    const result = await context
      .completion(
        {
          messages,
          grammar,
          n_predict: maxTokenCount,
          temperature: TEMPERATURE,
          enable_thinking: false,
        },
        ({ token }) => {
          text += token
          sendMessage({ type: 'text', text })
        }
      )
      .finally(() => (isCompleting = false))
    return {
      text: result.text,
      stopReason: getStopReason(result, maxTokenCount),
      promptTokenCount: result.tokens_evaluated - result.tokens_predicted,
      evaluatedTokenCount: result.timings.prompt_n,
    }
  },

  async clearCache() {
    context.clearCache(true)
  },
}

process.on('message', async (message: ParentMessage) => {
  if (message.type === 'stop') {
    if (isCompleting) context.stopCompletion()
    return
  }
  try {
    const method = methods[message.method]
    const value: unknown = await Reflect.apply(method, null, message.parameters)
    sendMessage({ type: 'result', value })
  } catch (error) {
    sendMessage({ type: 'error', message: String(error) })
  }
})
process.on('disconnect', () => process.exit())
