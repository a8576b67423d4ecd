import { fork, type ChildProcess } from 'node:child_process'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import type { LanguageModel } from '@/services/languageModel'
import type { ChildMessage, LlamaMethods, ParentMessage } from './llamaProtocol'

const PROCESS_PATH = fileURLToPath(new URL('llamaProcess.ts', import.meta.url))

/** The child process keeps Node running only during a call. */
function callMethod<Method extends keyof LlamaMethods>(
  child: ChildProcess | null,
  method: Method,
  parameters: Parameters<LlamaMethods[Method]>,
  onText?: (text: string) => void
): Promise<Awaited<ReturnType<LlamaMethods[Method]>>> {
  if (!child?.connected) {
    return Promise.reject(new Error(`${method} needs a loaded language model`))
  }
  return new Promise<never>((resolve, reject) => {
    child.on('exit', (code, signal) =>
      reject(new Error(`llama.cpp exited with ${signal ?? code} in ${method}`))
    )
    child.on('message', (message: ChildMessage) => {
      if (message.type === 'text') onText?.(message.text)
      // The value crossed a process boundary as the result of `method`.
      else if (message.type === 'result') resolve(message.value as never)
      else reject(new Error(`${method} failed: ${message.message}`))
    })
    child.ref()
    child.send({ type: 'call', method, parameters } satisfies ParentMessage)
  }).finally(() => {
    child.removeAllListeners('exit').removeAllListeners('message').unref()
  })
}

/**
 * Runs llama.cpp in a child process whose output is discarded, because the
 * library prints every prompt token and has no option against it. A relative
 * model path is resolved from `dataDirectory`.
 */
export function createNodeLanguageModel(
  dataDirectory: string,
  threadCount = 1
): LanguageModel {
  let child: ChildProcess | null = null

  async function release(): Promise<void> {
    child?.kill()
    child = null
  }

  return {
    async load(modelPath, contextTokenCount) {
      await release()
      child = fork(PROCESS_PATH, [String(threadCount)], {
        execArgv: ['--import', 'tsx'],
        cwd: path.dirname(PROCESS_PATH),
        stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      })
      child.channel?.unref()
      const absolutePath = path.resolve(dataDirectory, modelPath)
      await callMethod(child, 'load', [absolutePath, contextTokenCount])
    },

    async complete({ signal, onText, ...request }) {
      const stopCompletion = (): void => {
        if (child?.connected)
          child.send({ type: 'stop' } satisfies ParentMessage)
      }
      const completion = callMethod(child, 'complete', [request], onText)
      if (signal.aborted) stopCompletion()
      signal.addEventListener('abort', stopCompletion)
      return completion.finally(() =>
        signal.removeEventListener('abort', stopCompletion)
      )
    },

    countTokens: (text) => callMethod(child, 'countTokens', [text]),
    clearCache: () => callMethod(child, 'clearCache', []),
    release,
  }
}
