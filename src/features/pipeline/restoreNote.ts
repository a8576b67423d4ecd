import type { BillingStore } from '@/features/billing/billingStore'
import type { RestoreNote } from '@/features/notes/readStoredNotes'
import { getEndSample } from '@/features/recording/visitAudio'
import { isDueForDeletion } from '@/features/retention/retentionRules'
import type { Clock } from '@/services/clock'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import type { Note } from '@/types/note'
import { getCurrentStep } from './noteProcessor'

export function isWaitingForSpeechModel(note: Note): boolean {
  return (
    note.status === 'transcribing' && note.errorCode === 'speechModelMissing'
  )
}

/**
 * Decides what becomes of each stored note at launch. A note that was in a step is
 * offered for Retry and never retried by itself, since that step may crash again.
 */
export function createNoteRestorer(
  clock: Clock,
  billing: BillingStore
): RestoreNote {
  return async (note, files) => {
    if (isDueForDeletion(note, clock.getNow(), null)) return null
    const failedStep = getCurrentStep(note)
    if (failedStep === null) return note

    const sampleCount = getEndSample((await files.listChunks()).at(-1))
    if (isWaitingForSpeechModel(note)) return note
    if (note.status === 'recording' && sampleCount === 0) {
      // On a full disk the note stays counted, which must not keep it from being deleted.
      await Promise.allSettled([billing.getState().uncountNote(note.id)])
      return null
    }

    const durationSec =
      note.durationSec || Math.round(sampleCount / SAMPLE_RATE_HZ)
    return {
      ...note,
      status: 'failed',
      failedStep,
      errorCode: 'appTerminated',
      durationSec,
    }
  }
}
