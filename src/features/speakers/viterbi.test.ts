import fc from 'fast-check'
import { expect, it } from 'vitest'
import { findBestPath, type ViterbiStep } from './viterbi'

const STATES = [0, 1, 2]

function scorePath(steps: ViterbiStep[], path: number[]) {
  return steps.reduce((total, { scores, switchCost }, index) => {
    const isSwitch = index > 0 && path[index] !== path[index - 1]
    return (
      total + (scores[path[index] ?? -1] ?? NaN) - (isSwitch ? switchCost : 0)
    )
  }, 0)
}

function listPaths(length: number): number[][] {
  return length === 0
    ? [[]]
    : listPaths(length - 1).flatMap((path) =>
        STATES.map((state) => [...path, state])
      )
}

it('finds a path that scores as well as exhaustive search', () => {
  const score = fc.integer({ min: -9, max: 9 })
  const step = fc.record({
    scores: fc.tuple(score, score, score),
    switchCost: fc.nat(6),
  })

  fc.assert(
    fc.property(fc.array(step, { maxLength: 5 }), (steps) => {
      const totals = listPaths(steps.length).map((path) =>
        scorePath(steps, path)
      )

      expect(scorePath(steps, findBestPath(steps))).toBe(Math.max(...totals))
    }),
    { seed: 1 }
  )
})
