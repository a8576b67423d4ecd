import { expect, it } from 'vitest'
import { createPool } from './embeddingPool'
import { classifySpeaker } from './similarity'
import { createSpeakerClusters } from './speakerClusters'

const DIMENSION = 64

/** Returns a unit vector with `cosine` to axis 0, and the rest of its length on `axis`. */
function buildVector(cosine: number, axis: number) {
  const vector = new Float32Array(DIMENSION)
  vector[axis] = Math.sqrt(1 - cosine ** 2)
  vector[0] = cosine
  return vector
}

function arrangeClusters() {
  const clusters = createSpeakerClusters(buildVector(1, 1))
  function addTurn(cosine: number, axis: number, durationSec: number) {
    const turn = clusters.addTurn(
      createPool(buildVector(cosine, axis), durationSec)
    )
    clusters.refine()
    return turn
  }
  return { clusters, addTurn }
}

it.each([
  [0.5, 'clinician'],
  [0.499, 'patient'],
])('classifies a raw cosine of %d as %s', (cosine, expectedSpeaker) => {
  expect(classifySpeaker(cosine)).toBe(expectedSpeaker)
})

it('does not let the voiceprint raise the similarity of its own cluster', () => {
  const { addTurn } = arrangeClusters()

  expect(addTurn(0.4, 1, 0.5).getSpeaker()).toBe('patient')
})

it('labels short turns as clinician once their pool passes the threshold', () => {
  const { addTurn } = arrangeClusters()

  const turns = [1, 2, 3].map((axis) => addTurn(0.4, axis, 0.5))

  expect(turns.map((turn) => turn.getSpeaker())).toEqual([
    'clinician',
    'clinician',
    'clinician',
  ])
})

it('moves a doubtful turn to the patient once that voice is known', () => {
  const { addTurn } = arrangeClusters()
  addTurn(0.9, 1, 10)
  const doubtfulTurn = addTurn(0.35, 2, 0.5)
  expect(doubtfulTurn.getSpeaker()).toBe('clinician')

  addTurn(0.1, 2, 10)

  expect(doubtfulTurn.getSpeaker()).toBe('patient')
})

it('keeps few clusters and every label, however many voices speak', () => {
  const { clusters, addTurn } = arrangeClusters()
  const clinicianTurn = addTurn(0.9, 1, 2)

  const otherTurns = Array.from({ length: 50 }, (_, index) =>
    addTurn(0, index + 2, 5)
  )

  expect(clusters.getPools().length).toBeLessThanOrEqual(6)
  expect(clinicianTurn.getSpeaker()).toBe('clinician')
  expect(new Set(otherTurns.map((turn) => turn.getSpeaker()))).toEqual(
    new Set(['patient'])
  )
})
