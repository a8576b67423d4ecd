import type { ContextParams } from 'llama.rn'
import type { AppLifecycle } from '@/services/appLifecycle'
import type {
  Completion,
  CompletionRequest,
  LanguageModel,
} from '@/services/languageModel'
import { AppError } from '@/types/appError'
import type { PathResolver } from '../files/paths'
import { callNative } from '../nativeError'
import { createGpuGate } from './gpuGate'
import type { LlamaContext, LlamaInitializer } from './llamaLibrary'
import { createEmptyCompletion, runCompletion } from './runCompletion'

/** A completion stops only between batches, and must stop before the app is suspended. */
const BATCH_TOKEN_COUNT = 256
const ALL_LAYERS = 99

interface LanguageModelLibraries {
  initLlama: LlamaInitializer
  appLifecycle: Pick<AppLifecycle, 'getStatus' | 'subscribe'>
  resolvePath: PathResolver
  usesGpu: boolean
}

export function createLanguageModel({
  initLlama,
  appLifecycle,
  resolvePath,
  usesGpu,
}: LanguageModelLibraries): LanguageModel {
  const gpuGate = createGpuGate(appLifecycle, usesGpu)
  let parameters: ContextParams | null = null
  let context: LlamaContext | null = null
  let wasSuspended = false

  /** Recreates the context after a failure, which leaves the Metal backend unusable. */
  async function getContext(): Promise<LlamaContext> {
    if (!parameters) {
      throw new AppError('languageModelFailed', 'No language model is loaded')
    }
    if (!context) {
      await gpuGate.waitUntilOpen(new AbortController().signal)
      context = await initLlama(parameters)
      wasSuspended = false
    }
    return context
  }

  async function releaseContext(): Promise<void> {
    const releasedContext = context
    context = null
    await releasedContext?.release()
  }

  async function load(modelPath: string, tokenCount: number): Promise<void> {
    const model = resolvePath(modelPath)
    if (parameters?.model !== model || parameters.n_ctx !== tokenCount) {
      await releaseContext()
    }
    parameters = {
      model,
      n_ctx: tokenCount,
      n_batch: BATCH_TOKEN_COUNT,
      n_ubatch: BATCH_TOKEN_COUNT,
      n_gpu_layers: usesGpu ? ALL_LAYERS : 0,
      // Shifting would discard the start of the transcript.
      ctx_shift: false,
      // A sliding-window cache cannot roll back to an edit that is outside its window.
      swa_full: true,
    }
    await getContext()
  }

  /** Runs `request` until it ends, its signal aborts or the GPU gate closes. */
  async function runWhileOpen(request: CompletionRequest): Promise<Completion> {
    const loadedContext = await getContext()
    const attempt = new AbortController()
    const abortAttempt = (): void => attempt.abort()
    if (request.signal.aborted) abortAttempt()
    request.signal.addEventListener('abort', abortAttempt)
    const unsubscribe = gpuGate.subscribeToClose(() => {
      wasSuspended = true
      abortAttempt()
    })
    try {
      const { signal } = attempt
      return await runCompletion(loadedContext, { ...request, signal })
    } finally {
      unsubscribe()
      request.signal.removeEventListener('abort', abortAttempt)
    }
  }

  /** Leaving the foreground is not a failure: the completion runs again on return. */
  async function complete(request: CompletionRequest): Promise<Completion> {
    while (await gpuGate.waitUntilOpen(request.signal)) {
      const completion = await runWhileOpen(request)
      if (completion.stopReason === 'failed') {
        await releaseContext()
        if (!wasSuspended) return completion
      } else if (
        completion.stopReason !== 'cancelled' ||
        request.signal.aborted
      ) {
        return completion
      }
    }
    return createEmptyCompletion('cancelled')
  }

  const callLlama = <Result>(
    operationName: string,
    operation: () => Promise<Result>
  ): Promise<Result> =>
    callNative('languageModelFailed', operationName, operation)

  return {
    load: (modelPath, tokenCount) =>
      callLlama('initLlama', () => load(modelPath, tokenCount)),
    countTokens: (text) =>
      callLlama('tokenize', async () => {
        const { tokens } = await (await getContext()).tokenize(text)
        return tokens.length
      }),
    complete: (request) => callLlama('completion', () => complete(request)),
    clearCache: () =>
      callLlama('clearCache', async () => context?.clearCache(true)),
    release() {
      parameters = null
      return callLlama('release', releaseContext)
    },
  }
}
