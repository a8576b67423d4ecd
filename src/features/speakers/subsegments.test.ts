import fc from 'fast-check'
import { expect, it } from 'vitest'
import { findSubsegments, getFrameCount } from './subsegments'

function buildLevels(...levelRuns: [levelDb: number, frameCount: number][]) {
  return levelRuns.flatMap(([levelDb, frameCount]) =>
    Array<number>(frameCount).fill(levelDb)
  )
}

it('splits at a pause and leaves out the silence', () => {
  const levels = buildLevels([-60, 10], [-20, 20], [-60, 10], [-20, 15])

  expect(findSubsegments(levels)).toEqual([
    { startFrame: 10, endFrame: 30 },
    { startFrame: 40, endFrame: 55 },
  ])
})

it('splits unbroken speech at its quietest point', () => {
  const levels = buildLevels([-60, 10], [-20, 30], [-35, 5], [-20, 40])

  expect(findSubsegments(levels).map(({ endFrame }) => endFrame)).toEqual([
    42, 85,
  ])
})

it('returns ordered ranges of at most a second for any levels', () => {
  const levels = fc.array(fc.integer({ min: -100, max: 0 }), {
    minLength: 1,
    maxLength: 500,
    size: 'max',
  })

  fc.assert(
    fc.property(levels, (frameLevels) => {
      const ranges = findSubsegments(frameLevels)

      const offsets = ranges.flatMap(({ startFrame, endFrame }) => [
        startFrame,
        endFrame,
      ])
      expect(offsets).toEqual(
        [...offsets].sort((first, second) => first - second)
      )
      expect(offsets.at(-1)).toBeLessThanOrEqual(frameLevels.length)
      expect(Math.min(...ranges.map(getFrameCount))).toBeGreaterThan(0)
      expect(Math.max(...ranges.map(getFrameCount))).toBeLessThanOrEqual(50)
    }),
    { seed: 1 }
  )
})
