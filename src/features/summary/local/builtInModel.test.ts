import { describe, expect, it, vi } from 'vitest'
import { DEFAULT_PRESET } from '@/types/preset'
import { EMPTY_SOAP, type Soap } from '@/types/soap'
import {
  buildJapaneseVisitNote,
  buildVisitNote,
} from '../../../../test/fakes/buildVisitNote'
import {
  buildLongTranscript,
  createTestSummaryRouter,
} from '../../../../test/fakes/createTestSummaryRouter'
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

describe('a summary', () => {
  it('gives the model masked text, also of a span that the user unmasked', async () => {
    const { model, summarise } = await createTestSummaryRouter()
    const maskMap = note.maskMap.map((span) => ({
      ...span,
      userUnmasked: true,
    }))

    const { summaryOrigin } = await summarise({ ...note, maskMap })

    expect(JSON.stringify(model.requests)).toContain('[NAME1], born [DOB1]')
    expect(JSON.stringify(model.requests)).not.toMatch(/Okafor|Grace|Ticket/)
    expect(summaryOrigin).toEqual({ summaryAi: 'local', host: null })
  })

  it("fills only the preset's sections", async () => {
    const { summarise } = await createTestSummaryRouter()
    const preset = { ...DEFAULT_PRESET, sections: ['P' as const] }

    const { soap } = await summarise({ ...note, preset })

    expect(soap).toEqual({
      ...EMPTY_SOAP,
      p: expect.stringContaining('review'),
    })
  })

  it('streams growing sections that end as the result', async () => {
    const { summarise } = await createTestSummaryRouter()
    const partialSoaps: Soap[] = []

    const { soap } = await summarise(otherNote, {
      onPartialSoap: (partialSoap) => partialSoaps.push(partialSoap),
    })

    expect(partialSoaps[1]?.p).toBe('')
    expect(partialSoaps.at(-1)).toEqual(soap)
    expect(soap.o).toContain('37.8')
  })

  it('generates nothing for an empty transcript', async () => {
    const { model, summarise } = await createTestSummaryRouter()

    const { soap } = await summarise({ ...note, transcript: [] })

    expect(soap).toEqual(EMPTY_SOAP)
    expect(model.requests).toEqual([])
  })

  it('loads the newly chosen model', async () => {
    const { model, readyModels, summarise } = await createTestSummaryRouter()
    await summarise(note)
    model.calls.length = 0
    readyModels.language &&= { ...readyModels.language, path: 'large.gguf' }

    await summarise(note)

    expect(model.calls).toEqual(['release', 'load', 'generate', 'clearCache'])
  })
})

describe('a failure', () => {
  it('is languageModelMissing with no ready model', async () => {
    const { readyModels, summarise } = await createTestSummaryRouter()
    readyModels.language = null

    await expect(summarise(note)).rejects.toMatchObject({
      code: 'languageModelMissing',
    })
  })

  it('is insufficientMemory before loading', async () => {
    const { model, services, summarise } = await createTestSummaryRouter()
    services.deviceInfo.freeMemoryBytes = 1e9 - 1

    await expect(summarise(note)).rejects.toMatchObject({
      code: 'insufficientMemory',
    })
    expect(model.calls).toEqual([])
  })

  it('is not caused by the memory that the loaded model itself uses', async () => {
    const { services, prefill, summarise } = await createTestSummaryRouter()
    await prefill(note)
    services.deviceInfo.freeMemoryBytes = 1

    expect((await summarise(note)).soap.s).toContain('cough')
  })

  it.each(['tokenLimit', 'contextFull'] as const)(
    'is outputIncomplete for the stop reason %s, even with valid JSON',
    async (stopReason) => {
      const { model, summarise } = await createTestSummaryRouter()
      const text = '{"s": [], "o": [], "a": [], "p": []}'
      model.answers.push(async () => ({ text, stopReason }))

      await expect(summarise(note)).rejects.toMatchObject({
        code: 'outputIncomplete',
      })
    }
  )

  it('is outputIncomplete as soon as the output loops', async () => {
    const { model, summarise } = await createTestSummaryRouter()
    model.answers.push((request) => {
      const result = waitForAbort(request)
      request.onText?.(`{"s": [${'"Cough", '.repeat(4)}`)
      return result
    })

    await expect(summarise(note)).rejects.toMatchObject({
      code: 'outputIncomplete',
    })
  })

  it("quotes nothing of the library's error", async () => {
    const { model, summarise } = await createTestSummaryRouter()
    model.answers.push(() => Promise.reject(new Error('bad token in "cough"')))

    await expect(summarise(note)).rejects.toMatchObject({
      code: 'languageModelFailed',
      message: expect.not.stringContaining('cough'),
    })
  })

  it('reloads the context, and Retry continues from the failed part', async () => {
    const { model, summarise } = await createTestSummaryRouter()
    const longNote = { ...note, transcript: buildLongTranscript(300) }
    model.answers.push(
      async () => ({
        text: '{"s":["First"],"o":[],"a":[],"p":[]}',
        stopReason: 'endOfText',
      }),
      async () => ({ text: '', stopReason: 'failed' })
    )
    await expect(summarise(longNote)).rejects.toMatchObject({
      code: 'languageModelFailed',
    })

    const { soap } = await summarise(longNote)

    expect(model.calls.slice(3)).toEqual([
      'release',
      'load',
      'generate',
      'clearCache',
    ])
    expect(soap.s).toMatch(/^First\nSymptom/)
  })
})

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
    const { model, services, summary, router } = await startBlockedSummary()

    services.appLifecycle.setStatus('inactive')
    await router.releaseModel()
    expect(model.calls).toEqual(['load', 'generate', 'release'])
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
