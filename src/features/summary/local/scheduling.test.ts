import { setImmediate } from 'node:timers/promises'
import { describe, expect, it, vi } from 'vitest'
import {
  buildJapaneseVisitNote,
  buildVisitNote,
} from '../../../../test/builders/buildVisitNote'
import {
  buildLongTranscript,
  createTestSummaryRouter,
} from '../../../../test/builders/createTestSummaryRouter'
import { waitForAbort } from '../../../../test/fakes/scriptedLanguageModel'

const note = buildVisitNote()
const otherNote = buildJapaneseVisitNote({ id: 'note-2' })

/** Starts a summary of `note` whose generation lasts until it is aborted. */
async function startBlockedSummary() {
  const fixture = await createTestSummaryRouter()
  const controller = new AbortController()
  fixture.model.answers.push(waitForAbort)
  const summary = fixture.summarise(note, { signal: controller.signal })
  await vi.waitUntil(() => fixture.model.calls.includes('generate'), {
    interval: 1,
  })
  return { ...fixture, summary, controller }
}

describe('scheduling', () => {
  it('starts the next note only after the running one is cancelled', async () => {
    const { model, summary, controller, summarise } =
      await startBlockedSummary()
    const nextSummary = summarise(otherNote)

    controller.abort()

    await expect(summary).rejects.toMatchObject({ code: 'cancelled' })
    expect((await nextSummary).soap.o).toContain('体温')
    expect(model.calls.join()).toBe(
      'load,generate,clearCache,generate,clearCache'
    )
  })

  it('cancels a queued note without waiting for the running one', async () => {
    const { summarise } = await startBlockedSummary()
    const controller = new AbortController()
    const queuedSummary = summarise(otherNote, { signal: controller.signal })

    controller.abort()

    await expect(queuedSummary).rejects.toMatchObject({ code: 'cancelled' })
  })

  it('stops while inactive and resumes on return', async () => {
    const { model, services, summary } = await startBlockedSummary()

    services.appLifecycle.setStatus('inactive')
    await setImmediate()
    expect(model.requests.map(({ signal }) => signal.aborted)).toEqual([true])
    services.appLifecycle.setStatus('active')

    expect((await summary).soap.s).toContain('cough')
  })

  it('resumes when leaving the foreground made the GPU fail', async () => {
    const { model, services, summarise } = await createTestSummaryRouter()
    model.answers.push(async () => {
      services.appLifecycle.setStatus('inactive')
      services.appLifecycle.setStatus('active')
      return { text: '', stopReason: 'failed' }
    })

    expect((await summarise(note)).soap.s).toContain('cough')
    expect(model.calls.join()).toBe(
      'load,generate,release,load,generate,clearCache'
    )
  })

  it('releases the model after a running summary, without blocking the caller', async () => {
    const { model, router, summary, controller } = await startBlockedSummary()

    await router.releaseModel()
    expect(model.calls).not.toContain('release')
    controller.abort()

    await expect(summary).rejects.toMatchObject({ code: 'cancelled' })
    await vi.waitFor(() => expect(model.calls).toContain('release'))
  })

  it("frees the model's memory in the background", async () => {
    const { model, services, prefill } = await createTestSummaryRouter()
    await prefill(note)

    services.appLifecycle.setStatus('background')

    await vi.waitFor(() => expect(model.calls.at(-1)).toBe('release'))
  })
})

describe('clearCache', () => {
  it('is not needed after a summary, which leaves no text in the context', async () => {
    const { model, summarise } = await createTestSummaryRouter()

    await summarise(note)

    expect(model.cachedPrompt).toBe('')
  })

  it("stops the note's prefill and erases its text", async () => {
    const { model, router, prefill } = await createTestSummaryRouter()
    model.answers.push(waitForAbort)
    void prefill(note)
    await vi.waitUntil(() => model.cachedPrompt, { interval: 1 })

    await router.clearCache(note.id)

    expect(model.cachedPrompt).toBe('')
  })

  it("drops the note's finished parts and token counts", async () => {
    const { model, router, prefill } = await createTestSummaryRouter()
    const longNote = { ...note, transcript: buildLongTranscript(300) }
    await prefill(longNote)
    const countedTexts = model.countedTexts.splice(0)

    await router.clearCache(note.id)
    await prefill(longNote)

    expect(model.calls.filter((call) => call === 'generate')).toHaveLength(2)
    expect(model.countedTexts).toEqual(countedTexts)
  })

  it("neither waits for nor disturbs another note's summary", async () => {
    const { model, router } = await startBlockedSummary()

    await router.clearCache(otherNote.id)

    expect(model.requests[0]?.signal.aborted).toBe(false)
  })

  it("keeps another note's prefill", async () => {
    const { model, router, prefill } = await createTestSummaryRouter()
    await prefill(note)

    await router.clearCache(otherNote.id)

    expect(model.cachedPrompt).toContain('cough')
  })
})
