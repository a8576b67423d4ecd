import type { IncomingMessage, ServerResponse } from 'node:http'
import { text as readText } from 'node:stream/consumers'
import type { LanguageModel } from '@/services/languageModel'
import { getErrorCode } from '@/types/appError'
import { createSerialQueue } from '@/utils/serialQueue'
import { createNodeLanguageModel } from '../node/languageModel'
import { createNodeSpeechEngines } from '../node/speechEngines'
import {
  decodeMessage,
  encodeMessage,
  engineCallSchema,
  type EngineCall,
  type EngineMessage,
  type RemoteEngines,
} from './engineProtocol'

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1']

/** Loads `LLM_MODEL_PATH`, whatever path the browser names. */
function createLanguageModel(): LanguageModel {
  const languageModel = createNodeLanguageModel(process.cwd(), 2)
  return {
    ...languageModel,
    async load(_modelPath, contextTokenCount) {
      const modelPath = process.env.LLM_MODEL_PATH
      if (!modelPath) throw new Error('LLM_MODEL_PATH is not set')
      await languageModel.load(modelPath, contextTokenCount)
    },
  }
}

const engines: RemoteEngines = {
  ...createNodeSpeechEngines(),
  languageModel: createLanguageModel(),
}
// After an abort the browser sends its next call at once, while this one is still stopping.
const enqueueLanguageModelCall = createSerialQueue()

function invokeMethod({ engine, method, parameters }: EngineCall): unknown {
  const [, implementation] =
    Object.entries(engines[engine]).find(([name]) => name === method) ?? []
  if (typeof implementation !== 'function') {
    throw new Error(`${engine} has no method named ${method}`)
  }
  return implementation(...parameters)
}

async function runCall(
  call: EngineCall,
  signal: AbortSignal,
  onText: (text: string) => void
): Promise<unknown> {
  if (call.engine !== 'languageModel') return invokeMethod(call)
  const parameters =
    call.method === 'complete'
      ? [Object.assign({}, call.parameters[0], { signal, onText })]
      : call.parameters
  return enqueueLanguageModelCall(async () =>
    invokeMethod({ ...call, parameters })
  )
}

/** A page of another origin cannot send the JSON content type without a CORS preflight. */
function isAllowed({ socket, headers }: IncomingMessage): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    headers['content-type'] === 'application/json'
  )
}

export async function handleEngineRequest(
  request: IncomingMessage,
  response: ServerResponse
): Promise<void> {
  if (!isAllowed(request)) {
    response.writeHead(403).end('Engines accept JSON from loopback only')
    return
  }
  const abortController = new AbortController()
  response.on('close', () => abortController.abort())
  const sendMessage = (message: EngineMessage): void =>
    void response.write(`${encodeMessage(message)}\n`)

  try {
    const call = engineCallSchema.parse(decodeMessage(await readText(request)))
    const value = await runCall(call, abortController.signal, (text) =>
      sendMessage({ type: 'text', text })
    )
    sendMessage({ type: 'result', value })
  } catch (error) {
    console.error(`Engine call failed: ${String(error)}`)
    sendMessage({
      type: 'error',
      code: getErrorCode(error),
      message: String(error),
    })
  }
  response.end()
}
