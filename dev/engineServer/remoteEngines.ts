import type { Completion, CompletionRequest } from '@/services/languageModel'
import { AppError } from '@/types/appError'
import {
  decodeMessage,
  encodeMessage,
  engineMessageSchema,
  type EngineCall,
  type RemoteEngines,
} from './engineProtocol'

async function* readLines(response: Response): AsyncGenerator<string> {
  const reader = response.body?.pipeThrough(new TextDecoderStream()).getReader()
  let remainder = ''
  for (
    let chunk = await reader?.read();
    chunk?.value !== undefined;
    chunk = await reader?.read()
  ) {
    const lines = (remainder + chunk.value).split('\n')
    remainder = lines.pop() ?? ''
    yield* lines
  }
}

async function callEngine<Result>(
  call: EngineCall,
  { signal, onText }: Partial<CompletionRequest> = {}
): Promise<Result> {
  const response = await fetch('/engines', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: encodeMessage(call),
    signal,
  })
  for await (const line of response.ok ? readLines(response) : []) {
    const message = engineMessageSchema.parse(decodeMessage(line))
    if (message.type === 'text') onText?.(message.text)
    // The value crossed the network as the result of `call.method`.
    else if (message.type === 'result') return message.value as Result
    else if (message.code === 'unexpected') throw new Error(message.message)
    else throw new AppError(message.code, message.message)
  }
  throw new Error(`${call.method} got no result, status=${response.status}`)
}

function bindMethod(engine: EngineCall['engine'], method: string) {
  return <Result>(...parameters: unknown[]): Promise<Result> =>
    callEngine({ engine, method, parameters })
}

async function requestCompletion({
  signal,
  onText,
  ...request
}: CompletionRequest): Promise<Completion> {
  try {
    return await callEngine(
      { engine: 'languageModel', method: 'complete', parameters: [request] },
      { signal, onText }
    )
  } catch (error) {
    if (!signal.aborted) throw error
    return {
      text: '',
      stopReason: 'cancelled',
      promptTokenCount: 0,
      evaluatedTokenCount: 0,
    }
  }
}

/** The browser's side of the engines that the dev server runs. */
export const remoteEngines: RemoteEngines = {
  voiceActivityDetector: {
    load: bindMethod('voiceActivityDetector', 'load'),
    acceptSamples: bindMethod('voiceActivityDetector', 'acceptSamples'),
    reset: bindMethod('voiceActivityDetector', 'reset'),
  },
  speechRecognizer: {
    load: bindMethod('speechRecognizer', 'load'),
    recognize: bindMethod('speechRecognizer', 'recognize'),
  },
  speakerEmbedder: {
    load: bindMethod('speakerEmbedder', 'load'),
    computeEmbedding: bindMethod('speakerEmbedder', 'computeEmbedding'),
  },
  languageModel: {
    load: bindMethod('languageModel', 'load'),
    countTokens: bindMethod('languageModel', 'countTokens'),
    complete: requestCompletion,
    clearCache: bindMethod('languageModel', 'clearCache'),
    release: bindMethod('languageModel', 'release'),
  },
}
