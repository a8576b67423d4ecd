import { z } from 'zod'

export const speakerSchema = z.enum(['clinician', 'patient', 'unknown'])
export type Speaker = z.infer<typeof speakerSchema>

export const segmentSchema = z.object({
  startMs: z.int().nonnegative(),
  endMs: z.int().nonnegative(),
  speaker: speakerSchema,
  text: z.string(),
})
export type Segment = z.infer<typeof segmentSchema>

/** A segment without its times, for rules that read only who said what. */
export type Turn = Pick<Segment, 'speaker' | 'text'>

/** Why the segments of a transcript have no speaker labels. */
export const labelIssueSchema = z.enum([
  'noVoiceprint',
  'speakerModelMissing',
  'labellingFailed',
])
export type LabelIssue = z.infer<typeof labelIssueSchema>
