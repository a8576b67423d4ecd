import { describe, expect, it } from 'vitest'
import { maskNewLines } from '@/features/noteEditing/noteMasking'
import { pauseSummaries } from '../../../test/fakes/pausedSummaries'
import { startTestApp, waitUntilIdle } from '../../../test/startTestApp'

const COUGH = [['patient', 'I have had a cough for five days.']]
const RASH = [['patient', 'I have had a rash since Monday.']]

describe('the automatic copy', () => {
  it('puts the awaited note on the local clipboard', async () => {
    const app = await startTestApp()

    const noteId = await app.recordVisit(COUGH)

    expect(app.services.clipboard.content).toEqual({
      text: expect.stringContaining('cough'),
      isShared: false,
    })
    expect(app.getNote(noteId).copyStatus).toBe('copied')
    expect(app.notes.getState().clipboardNoteId).toBe(noteId)
  })

  it('leaves the clipboard alone once the next visit has started', async () => {
    const app = await startTestApp()
    const resumeSummaries = pauseSummaries(app.services.languageModel)
    const noteId = await app.recordVisit(COUGH)
    await app.startVisit()

    resumeSummaries()
    await waitUntilIdle()

    expect(app.getNote(noteId)).toMatchObject({
      status: 'ready',
      copyStatus: 'notCopied',
    })
    expect(app.services.clipboard.content).toBeNull()
  })

  it('waits until the app is active and unlocked', async () => {
    const settings = {
      entitlement: 'full',
      summaryAi: 'custom',
      customServerUrl: 'https://ai.example.org/',
    }
    const app = await startTestApp({ settings })
    await app.startVisit()
    await app.speak(COUGH)
    await app.goToBackground()
    await app.stopVisit()
    app.services.appLifecycle.setStatus('active')
    await waitUntilIdle()
    expect(app.services.clipboard.content).toBeNull()

    await app.goToForeground()

    expect(app.services.clipboard.content).not.toBeNull()
  })

  it('keeps a no-history note stored when it fails', async () => {
    const app = await startTestApp({ settings: { noHistory: true } })
    app.services.clipboard.isFailing = true

    await app.recordVisit(COUGH)

    expect(app.pipeline.getState().deliveryIssue).toBe('clipboardFailed')
    expect(app.listNoteData()).not.toEqual([])
  })
})

describe('an unmasked span', () => {
  async function copyUnmaskedName(appOnlyStorage) {
    const app = await startTestApp({ settings: { appOnlyStorage } })
    const noteId = await app.recordVisit(COUGH)
    await app.notes.getState().updateNote(noteId, (note) => {
      const { maskMap } = maskNewLines(note, ['Seen with Mrs Okafor.'])
      const soap = { ...note.soap, s: 'Seen with Mrs [NAME1].' }
      return {
        ...note,
        soap,
        maskMap: maskMap.map((span) => ({ ...span, userUnmasked: true })),
      }
    })
    await app.noteActions.copyNote(noteId)
    return app.services.clipboard.content
  }

  it('is shown on the local clipboard', async () => {
    expect(await copyUnmaskedName(true)).toEqual({
      text: expect.stringContaining('Okafor'),
      isShared: false,
    })
  })

  it('stays masked on the shared clipboard', async () => {
    expect(await copyUnmaskedName(false)).toEqual({
      text: expect.not.stringContaining('Okafor'),
      isShared: true,
    })
  })
})

describe('the next visit', () => {
  it('clears the previous note from the clipboard at Stop', async () => {
    const app = await startTestApp()
    await app.recordVisit(COUGH)
    pauseSummaries(app.services.languageModel)

    await app.recordVisit(RASH)

    expect(app.services.clipboard.content).toBeNull()
    expect(app.notes.getState().clipboardNoteId).toBeNull()
  })

  it('gets its own summary while an earlier one is being written', async () => {
    const app = await startTestApp()
    const resumeSummaries = pauseSummaries(app.services.languageModel)
    const coughId = await app.recordVisit(COUGH)
    const rashId = await app.recordVisit(RASH)

    resumeSummaries()
    await waitUntilIdle()

    expect(app.getNote(coughId).soap.s).toBe(COUGH[0][1])
    expect(app.getNote(rashId).soap.s).toBe(RASH[0][1])
    expect(app.services.clipboard.content.text).toContain('rash')
  })

  it('displaces a long transcription, which later continues where it stopped', async () => {
    const app = await startTestApp({
      settings: { liveTranscription: false },
    })
    const turns = Array.from({ length: 20 }, (_, index) => [
      'patient',
      `This is sentence ${index}.`,
    ])
    const { recognize } = app.services.speechRecognizer
    let continueRecognition
    app.services.speechRecognizer.recognize = async (samples) => {
      const text = await recognize(samples)
      if (text.includes('3.') && !continueRecognition)
        await new Promise((resolve) => (continueRecognition = resolve))
      return text
    }
    const longId = await app.recordVisit(turns)
    await app.settings.getState().updateSettings({ liveTranscription: true })

    await app.startVisit()
    continueRecognition()
    await app.speak(RASH)
    expect(app.pipeline.getState().liveTranscript.segments).toHaveLength(1)
    expect(app.getNote(longId).status).toBe('transcribing')
    await app.stopVisit()

    const text = app
      .getNote(longId)
      .transcript.map((segment) => segment.text)
      .join(' ')
    expect(text).toBe(turns.map(([, sentence]) => sentence).join(' '))
  })

  it('is refused after five free notes, even when they were deleted', async () => {
    const app = await startTestApp()
    for (let count = 0; count < 5; count++) await app.recordVisit(COUGH)
    await app.noteActions.deleteAllNotes()

    await expect(app.startVisit()).rejects.toMatchObject({
      code: 'fullAccessRequired',
    })
    expect(app.services.appLifecycle.backgroundTaskCount).toBe(0)
  })
})
