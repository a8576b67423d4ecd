import { describe, expect, it, vi } from 'vitest'
import type { CompletionRequest } from '@/services/languageModel'
import { createAppLifecycleStandIn } from '../../../dev/standIns/appLifecycle'
import { createFakeLlamaLibrary } from '../../../test/native/fakeLlamaLibrary'
import { createPathResolver } from '../files/paths'
import { createLanguageModel } from './languageModel'

async function setUp({ usesGpu = true } = {}) {
  const appLifecycle = createAppLifecycleStandIn()
  const { initLlama, state } = createFakeLlamaLibrary(
    () => appLifecycle.getStatus() !== 'background'
  )
  const model = createLanguageModel({
    initLlama,
    appLifecycle,
    resolvePath: createPathResolver('/data'),
    usesGpu,
  })
  await model.load('models/small.gguf', 64)
  const controller = new AbortController()
  const complete = (overrides: Partial<CompletionRequest> = {}) =>
    model.complete({
      messages: [{ role: 'user', content: 'I have a cough.' }],
      maxTokenCount: 10,
      signal: controller.signal,
      ...overrides,
    })
  return { model, state, appLifecycle, controller, complete }
}

const flushTasks = () => new Promise((resolve) => setImmediate(resolve))

it('streams the text so far and reports a whole output', async () => {
  const { complete } = await setUp()
  const onText = vi.fn()

  const completion = await complete({ onText })

  expect(completion).toEqual({
    text: '{"s":"cough"}',
    stopReason: 'endOfText',
    promptTokenCount: 12,
    evaluatedTokenCount: 5,
  })
  expect(onText).toHaveBeenNthCalledWith(2, '{"s":')
})

it('bounds the context and never shifts it', async () => {
  const { state } = await setUp()

  expect(state.loadedParameters).toMatchObject([
    { model: '/data/models/small.gguf', n_ctx: 64, ctx_shift: false },
  ])
})

it('keeps the context for the same model and releases it for another', async () => {
  const { model, state } = await setUp()

  await model.load('models/small.gguf', 64)
  await model.load('models/large.gguf', 64)

  expect(state.loadedParameters).toHaveLength(2)
  expect(state.releaseCount).toBe(1)
})

it('erases the cached data, not only its index', async () => {
  const { model, state } = await setUp()

  await model.clearCache()

  expect(state.erasedCacheCount).toBe(1)
})

it('rejects a completion after release', async () => {
  const { model, complete } = await setUp()
  await model.release()

  await expect(complete()).rejects.toMatchObject({
    code: 'languageModelFailed',
  })
})

describe('stop reasons', () => {
  it('reports the token limit', async () => {
    const { complete } = await setUp()

    expect((await complete({ maxTokenCount: 1 })).stopReason).toBe('tokenLimit')
  })

  it('reports an oversized prompt, for which the library throws', async () => {
    const { complete } = await setUp()
    const messages = [{ role: 'user' as const, content: 'a'.repeat(64) }]

    expect((await complete({ messages })).stopReason).toBe('contextFull')
  })

  it('reports a silent decode failure, then recreates the context', async () => {
    const { complete, state } = await setUp()
    state.isDecodeFailing = true
    const failedCompletion = await complete()
    state.isDecodeFailing = false

    const nextCompletion = await complete()

    expect(failedCompletion.stopReason).toBe('failed')
    expect(nextCompletion.stopReason).toBe('endOfText')
  })

  it.each(['onFormat', 'onBatch'] as const)(
    'honours an abort during %s',
    async (hookName) => {
      const { complete, state, controller } = await setUp()
      state[hookName] = () => controller.abort()

      expect((await complete()).stopReason).toBe('cancelled')
    }
  )
})

describe('outside the foreground', () => {
  it.each(['inactive', 'background'] as const)(
    'stops GPU work when %s and completes on return',
    async (status) => {
      const { complete, state, appLifecycle } = await setUp()
      state.onBatch = () => appLifecycle.setStatus(status)
      const completion = complete()
      await flushTasks()

      state.onBatch = () => {}
      appLifecycle.setStatus('active')

      expect((await completion).text).toBe('{"s":"cough"}')
      expect(state.backgroundBatchCount).toBe(0)
    }
  )

  it('can be cancelled while it waits', async () => {
    const { complete, appLifecycle, controller } = await setUp()
    appLifecycle.setStatus('background')
    const completion = complete()

    controller.abort()

    expect((await completion).stopReason).toBe('cancelled')
  })

  it('retries only once when decoding still fails on return', async () => {
    const { complete, state, appLifecycle } = await setUp()
    state.onBatch = () => appLifecycle.setStatus('background')
    const completion = complete()
    await flushTasks()

    state.onBatch = () => {}
    state.isDecodeFailing = true
    appLifecycle.setStatus('active')

    expect((await completion).stopReason).toBe('failed')
    expect(state.loadedParameters).toHaveLength(2)
  })

  it('keeps working on the CPU', async () => {
    const { complete, appLifecycle } = await setUp({ usesGpu: false })
    appLifecycle.setStatus('background')

    expect((await complete()).stopReason).toBe('endOfText')
  })
})
