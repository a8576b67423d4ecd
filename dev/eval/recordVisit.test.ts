import { fileURLToPath } from 'node:url'
import { describe, expect, it } from 'vitest'
import { convertMsToSamples } from '@/types/audio'
import { createNoise } from '../../test/builders/scriptedTranscription'
import { readWavFile } from '../node/readWavFile'
import { createNodeSpeechEngines } from '../node/speechEngines'
import { startHeadlessApp } from './headlessApp'
import { recordVisit } from './recordVisit'

/** Five turns of two synthetic voices; the last one is the clinician's. */
const CONSULTATION = await readWavFile(
  fileURLToPath(
    new URL('../../test/fixtures/consultation.wav', import.meta.url)
  )
)
const LAST_TURN_START = convertMsToSamples(13_000)
const LAST_WORD_END = convertMsToSamples(21_000)

const engines = createNodeSpeechEngines()

describe('with real speech engines', () => {
  it('makes a note that keeps the words spoken up to Stop', async () => {
    const app = await startHeadlessApp({ engines, isLive: true })

    const { note } = await recordVisit(
      app,
      CONSULTATION.subarray(0, LAST_WORD_END)
    )

    expect(note?.status).toBe('ready')
    expect(note?.transcript.map(({ text }) => text).join(' ')).toMatch(
      /cough and a sore throat.*pain in your chest.*come back in one week\.?$/i
    )
  })

  it('makes no note from room noise', async () => {
    const app = await startHeadlessApp({ engines, isLive: false })

    const { note } = await recordVisit(app, createNoise(5000, 0.005))

    expect(note).toBeNull()
  })

  // The speaker model is in no package registry, so it has to be supplied.
  it.runIf(process.env.SPEAKER_MODEL_PATH)('labels two voices', async () => {
    const enrollmentSamples = CONSULTATION.subarray(LAST_TURN_START)
    const app = await startHeadlessApp({
      engines,
      isLive: false,
      enrollmentSamples,
    })

    const { note } = await recordVisit(
      app,
      CONSULTATION.subarray(0, LAST_TURN_START)
    )

    expect(note?.transcript.map(({ speaker }) => speaker)).toEqual([
      'clinician',
      'patient',
      'clinician',
      'patient',
    ])
  })
})
