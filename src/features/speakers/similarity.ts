import type { Speaker } from '@/types/segment'

const CLINICIAN_MIN_SIMILARITY = 0.75
/** The calibration of CAM++, which makes the threshold equal to a raw cosine of 0.5. */
const CALIBRATION_OFFSET = 0.5

/** `cosine` is between the voiceprint and the pooled embedding of a speaker cluster. */
export function classifySpeaker(cosine: number): Speaker {
  const similarity = CALIBRATION_OFFSET + (1 - CALIBRATION_OFFSET) * cosine
  return similarity >= CLINICIAN_MIN_SIMILARITY ? 'clinician' : 'patient'
}
