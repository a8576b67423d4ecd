import { describe, expect, it } from 'vitest'
import { DEFAULT_PRESET } from '@/types/preset'
import { EMPTY_SOAP, type Soap } from '@/types/soap'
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

  it('reloads the context, and keeps the finished parts until the cache is cleared', async () => {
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
