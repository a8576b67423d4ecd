import { expect, it } from 'vitest'
import type { SpeakerRun } from '@/features/speakers/speakerTracker'
import { convertMsToSamples } from '@/types/audio'
import type { Speaker } from '@/types/segment'
import { createTextAligner } from './textAligner'

function buildRun(
  startMs: number,
  endMs: number,
  speaker: Speaker
): SpeakerRun {
  return {
    startSample: convertMsToSamples(startMs),
    endSample: convertMsToSamples(endMs),
    turn: { getSpeaker: () => speaker },
  }
}

it.each([
  ['the run that it overlaps most', 1800, 2600, 'patient'],
  ['a run that it just misses', 3200, 3400, 'patient'],
  ['no run when all are far away', 9000, 9500, undefined],
])('gives text %s', (_name, startMs, endMs, expectedSpeaker) => {
  const aligner = createTextAligner()
  aligner.addRuns([
    buildRun(0, 2000, 'clinician'),
    buildRun(2000, 3000, 'patient'),
  ])
  aligner.addTexts([{ startMs, endMs, text: 'no' }])

  const [phrase] = aligner.takePhrases(Infinity)

  expect(phrase?.text).toBe('no')
  expect(phrase?.turn?.getSpeaker()).toBe(expectedSpeaker)
})

it('holds text back until its runs are final', () => {
  const aligner = createTextAligner()
  aligner.addTexts([
    { startMs: 0, endMs: 500, text: 'good' },
    { startMs: 500, endMs: 1000, text: 'morning' },
  ])

  const phrases = aligner.takePhrases(700)

  expect(phrases.map(({ text }) => text)).toEqual(['good'])
  expect(aligner.getWaitingTexts().map(({ text }) => text)).toEqual(['morning'])
})
