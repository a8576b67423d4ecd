import { z } from 'zod'
import { errorCodeSchema } from './appError'
import { languageSchema } from './language'
import { maskSpanSchema } from './maskSpan'
import { presetSchema } from './preset'
import { labelIssueSchema, segmentSchema } from './segment'
import {
  retentionHoursSchema,
  speechEngineSchema,
  summaryAiSchema,
} from './settings'
import { soapSchema } from './soap'

export const MAX_LABEL_LENGTH = 40

export const pipelineStepSchema = z.enum([
  'transcribing',
  'masking',
  'summarising',
])
export type PipelineStep = z.infer<typeof pipelineStepSchema>

const noteStatusSchema = z.enum([
  'recording',
  ...pipelineStepSchema.options,
  'ready',
  'failed',
])

/** A stretch of the visit that has no audio. */
export const recordingGapSchema = z.object({
  /** Offset in the recorded audio. */
  atMs: z.int().nonnegative(),
  durationSec: z.int().nonnegative(),
  reason: z.enum(['paused', 'interrupted', 'stalled', 'damaged']),
})
export type RecordingGap = z.infer<typeof recordingGapSchema>

/** A host that was sent text of this note. */
export const disclosureSchema = z.object({
  host: z.string(),
  isMasked: z.boolean(),
})
export type Disclosure = z.infer<typeof disclosureSchema>

/** Where the current summary was made; `host` is null for the built-in model. */
export const summaryOriginSchema = z.object({
  summaryAi: summaryAiSchema,
  host: z.string().nullable(),
})
export type SummaryOrigin = z.infer<typeof summaryOriginSchema>

/** The fields that Re-summarise replaces and Undo restores. */
export const summaryVersionSchema = z.object({
  /** A copy, so that the note still opens after its preset is deleted. */
  preset: presetSchema,
  /** Masked text, with placeholders. */
  soap: soapSchema,
  /** Null when no summariser wrote the sections. */
  summaryOrigin: summaryOriginSchema.nullable(),
  /** Masked lines that the clinician typed, captured or kept; never flagged. */
  acceptedLines: z.array(z.string()),
  hasEdits: z.boolean(),
})
export type SummaryVersion = z.infer<typeof summaryVersionSchema>

export const noteSchema = summaryVersionSchema.extend({
  id: z.string(),
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
  /** Replaces `expiresAt` while the device's clock reads earlier than `createdAt`. */
  setBackExpiresAt: z.iso.datetime().nullable(),
  retentionHours: retentionHoursSchema,
  /** Whether Note Result has shown this note since it became ready. */
  hasBeenOpened: z.boolean(),
  /** Shown on this phone only; empty when not given. */
  label: z.string(),
  language: languageSchema,
  durationSec: z.int().nonnegative(),
  gaps: z.array(recordingGapSchema),
  speechEngine: speechEngineSchema,
  summaryAi: summaryAiSchema,
  /** The cloud or custom address at recording time; null for the built-in model. */
  serverUrl: z.string().nullable(),
  noHistory: z.boolean(),

  status: noteStatusSchema,
  failedStep: pipelineStepSchema.nullable(),
  errorCode: errorCodeSchema.nullable(),
  /** Directory of the encrypted audio chunks; null after their deletion. */
  audioPath: z.string().nullable(),

  /** Unmasked text. Show or send it only through `maskMap`. */
  transcript: z.array(segmentSchema),
  /** Progress of an unfinished transcription, kept apart so that it never becomes a note. */
  partialTranscript: z.array(segmentSchema),
  /** How much of the audio `partialTranscript` covers. */
  transcribedUntilMs: z.int().nonnegative(),
  labelIssue: labelIssueSchema.nullable(),
  maskMap: z.array(maskSpanSchema),

  /** Masked lines from Document Capture; every summary keeps them in O. */
  capturedLines: z.array(z.string()),
  previousSummary: summaryVersionSchema.nullable(),
  disclosures: z.array(disclosureSchema),
  /** Lines that the evidence check flags, stored so that lists need not run it. */
  flagCount: z.int().nonnegative(),
  /** `outdated` means that the note changed after it was copied. */
  copyStatus: z.enum(['notCopied', 'copied', 'outdated']),
})
export type Note = z.infer<typeof noteSchema>
