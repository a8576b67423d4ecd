import type { SampleRange } from '@/services/speech'

/** Audio with its position. Offsets count from the first sample of the session. */
export interface AudioClip extends SampleRange {
  samples: Float32Array
}

export function getSampleCount(range: SampleRange): number {
  return range.endSample - range.startSample
}

/** Returns a view of the part of `clip` that lies inside `range`. */
export function sliceClip(clip: AudioClip, range: SampleRange): AudioClip {
  const clampToClip = (offset: number): number =>
    Math.min(Math.max(offset, clip.startSample), clip.endSample)
  const startSample = clampToClip(range.startSample)
  const endSample = Math.max(startSample, clampToClip(range.endSample))
  const samples = clip.samples.subarray(
    startSample - clip.startSample,
    endSample - clip.startSample
  )
  return { startSample, endSample, samples }
}

export function concatenateSamples(parts: Float32Array[]): Float32Array {
  const samples = new Float32Array(
    parts.reduce((sampleCount, part) => sampleCount + part.length, 0)
  )
  let offset = 0
  for (const part of parts) {
    samples.set(part, offset)
    offset += part.length
  }
  return samples
}

/** Returns consecutive views of `sampleCount` samples; the last can be shorter. */
export function splitSamples(
  samples: Float32Array,
  sampleCount: number
): Float32Array[] {
  return Array.from(
    { length: Math.ceil(samples.length / sampleCount) },
    (_, index) =>
      samples.subarray(index * sampleCount, (index + 1) * sampleCount)
  )
}
