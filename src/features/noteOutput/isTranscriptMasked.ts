import type { Note } from '@/types/note'

/** Until the masking step has run, `maskMap` does not cover the transcript, so it is not shown. */
export function isTranscriptMasked({ status, failedStep }: Note): boolean {
  const step = status === 'failed' ? failedStep : status
  return step === 'summarising' || step === 'ready'
}
