/** Offsets into a list of frame levels; the end is exclusive. */
export interface FrameRange {
  startFrame: number
  endFrame: number
}

// The quietest point is judged over a short and a long window together, so that a real
// pause beats the brief closure of a stop consonant. Radii are in frames.
const SHORT_RADIUS = 2
const LONG_RADIUS = 5

/** Returns for each frame the mean level around it; the lower, the likelier a pause. */
export function smoothLevels(levels: number[]): number[] {
  const prefixSums = [0]
  for (const level of levels) prefixSums.push((prefixSums.at(-1) ?? 0) + level)

  function getMean(index: number, radius: number): number {
    const start = Math.max(0, index - radius)
    const end = Math.min(levels.length, index + radius + 1)
    return ((prefixSums[end] ?? 0) - (prefixSums[start] ?? 0)) / (end - start)
  }

  return levels.map(
    (_, index) =>
      (getMean(index, SHORT_RADIUS) + getMean(index, LONG_RADIUS)) / 2
  )
}

export function findQuietestFrame(
  smoothedLevels: number[],
  { startFrame, endFrame }: FrameRange
): number {
  const candidates = smoothedLevels.slice(startFrame, endFrame)
  const minLevel = Math.min(...candidates)
  const firstIndex = candidates.indexOf(minLevel)
  // Digital silence gives a stretch of equal levels; take its middle.
  let lastIndex = firstIndex
  while (candidates[lastIndex + 1] === minLevel) lastIndex++
  return startFrame + Math.floor((firstIndex + lastIndex) / 2)
}
