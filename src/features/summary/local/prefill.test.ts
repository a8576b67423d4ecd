import { expect, it, vi } from 'vitest'
import { buildVisitNote } from '../../../../test/builders/buildVisitNote'
import {
  buildLongTranscript,
  createTestSummaryRouter,
} from '../../../../test/builders/createTestSummaryRouter'
import { waitForAbort } from '../../../../test/fakes/scriptedLanguageModel'

const note = buildVisitNote()
const longNote = buildVisitNote({ transcript: buildLongTranscript(900) })

it('evaluates the prompt that the summary will use', async () => {
  const { model, prefill, summarise } = await createTestSummaryRouter()

  await prefill(note)
  await summarise(note)

  expect(model.calls).toEqual(['load', 'prefill', 'generate', 'clearCache'])
  expect(model.requests[0]?.maxTokenCount).toBe(1)
  expect(model.requests[0]?.messages).toEqual(model.requests[1]?.messages)
})

it('leaves one part of a long visit for Stop, with the same result', async () => {
  const cold = await createTestSummaryRouter()
  const { model, prefill, summarise } = await createTestSummaryRouter()
  await prefill({ ...longNote, transcript: longNote.transcript.slice(0, -2) })
  model.calls.length = 0

  const summary = await summarise(longNote)

  expect(model.calls).toEqual(['generate', 'clearCache'])
  expect(summary).toEqual(await cold.summarise(longNote))
  expect(cold.model.requests.length).toBeGreaterThan(3)
})

it('summarises a part again when its text has changed', async () => {
  const { prefill, summarise } = await createTestSummaryRouter()
  await prefill(longNote)
  const span = {
    type: 'name' as const,
    placeholder: '[NAME1]',
    original: 'Symptom',
    userUnmasked: false,
  }

  const { soap } = await summarise({ ...longNote, maskMap: [span] })

  expect(soap.s).toContain('[NAME1] number 0')
  expect(soap.s).not.toContain('Symptom')
})

it('tokenises only the turns that are new', async () => {
  const { model, prefill } = await createTestSummaryRouter()
  await prefill({ ...longNote, transcript: longNote.transcript.slice(0, -1) })
  model.countedTexts.length = 0

  await prefill(longNote)

  expect(model.countedTexts).toEqual([expect.stringContaining('number 899')])
})

it('masks earlier turns again when the map grows', async () => {
  const { model, prefill } = await createTestSummaryRouter()
  await prefill({ ...note, maskMap: [] })

  await prefill(note)

  expect(model.cachedPrompt).not.toContain('Okafor')
})

it('yields to a summary', async () => {
  const { model, prefill, summarise } = await createTestSummaryRouter()
  model.answers.push(waitForAbort)
  const runningPrefill = prefill(longNote)
  await vi.waitUntil(() => model.requests.length, { interval: 1 })

  const { soap } = await summarise({ ...note, id: 'note-2' })

  expect(soap.s).toContain('cough')
  await expect(runningPrefill).resolves.toBeUndefined()
})

it('is skipped while a summary runs', async () => {
  const { model, prefill, summarise } = await createTestSummaryRouter()

  await Promise.all([summarise(note), prefill({ ...note, id: 'note-2' })])

  expect(model.calls).not.toContain('prefill')
})

it('is skipped while the app is not active', async () => {
  const { model, services, prefill } = await createTestSummaryRouter()
  services.appLifecycle.setStatus('inactive')

  await prefill(note)

  expect(model.calls).toEqual([])
})

it('is skipped for a remote route', async () => {
  const { model, prefill } = await createTestSummaryRouter()

  await prefill({ ...note, summaryAi: 'cloud' })

  expect(model.calls).toEqual([])
})

it('is skipped until there is enough memory', async () => {
  const { model, services, prefill } = await createTestSummaryRouter()
  services.deviceInfo.freeMemoryBytes = 1
  await prefill(note)
  services.deviceInfo.freeMemoryBytes = 2e9

  await prefill(note)

  expect(model.calls).toEqual(['load', 'prefill'])
})

it('is not repeated for a note after the model failed', async () => {
  const { model, prefill } = await createTestSummaryRouter()
  model.answers.push(async () => ({ text: '', stopReason: 'failed' }))

  await prefill(note)
  await prefill(note)

  expect(model.calls).toEqual(['load', 'prefill', 'release'])
})
