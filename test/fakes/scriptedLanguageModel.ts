import type {
  Completion,
  CompletionRequest,
  LanguageModel,
} from '@/services/languageModel'
import { createLanguageModelStandIn } from '../../dev/standIns/languageModel'

type ScriptedResult = Pick<Completion, 'text' | 'stopReason'>
type Answer = (request: CompletionRequest) => Promise<ScriptedResult>

interface ScriptedLanguageModel extends LanguageModel {
  /** Every call but `countTokens`, in order. A completion is `generate` or `prefill`. */
  calls: string[]
  requests: CompletionRequest[]
  countedTexts: string[]
  /** The last prompt, until the cache is cleared or the model is released. */
  cachedPrompt: string
  /** Answers for the next completions. When it is empty, the stand-in answers. */
  answers: Answer[]
}

/** An answer that lasts until its request is aborted. */
export function waitForAbort({
  signal,
}: CompletionRequest): Promise<ScriptedResult> {
  return new Promise((resolve) =>
    signal.addEventListener('abort', () =>
      resolve({ text: '', stopReason: 'cancelled' })
    )
  )
}

/** Records its calls, and throws on concurrent completions as llama.cpp does. */
export function createScriptedLanguageModel(): ScriptedLanguageModel {
  const standIn = createLanguageModelStandIn()
  let isCompleting = false

  function startCall(name: string): void {
    if (isCompleting) throw new Error('Context is busy')
    model.calls.push(name)
    model.cachedPrompt = ''
  }

  const model: ScriptedLanguageModel = {
    calls: [],
    requests: [],
    countedTexts: [],
    cachedPrompt: '',
    answers: [],
    async load(modelPath, contextTokenCount) {
      startCall('load')
      await standIn.load(modelPath, contextTokenCount)
    },
    countTokens(text) {
      model.countedTexts.push(text)
      return standIn.countTokens(text)
    },
    async complete(request) {
      startCall(request.grammar ? 'generate' : 'prefill')
      model.requests.push(request)
      model.cachedPrompt = request.messages.map(({ content }) => content).join()
      const answer = model.answers.shift() ?? standIn.complete
      isCompleting = true
      const result = await answer(request).finally(() => (isCompleting = false))
      return { promptTokenCount: 0, evaluatedTokenCount: 0, ...result }
    },
    async clearCache() {
      startCall('clearCache')
    },
    async release() {
      startCall('release')
      await standIn.release()
    },
  }
  return model
}
