import { selectPreset } from '@/features/presets/selectPreset'
import { calculateExpiresAt } from '@/features/retention/retentionRules'
import { getVisitLanguage } from '@/features/settings/languages'
import { getSummaryRoute } from '@/features/summary/summaryRoute'
import { AppError } from '@/types/appError'
import type { Note } from '@/types/note'
import { EMPTY_SOAP } from '@/types/soap'
import { createId } from '@/utils/createId'
import type { PipelineDependencies } from './pipelineContext'

/** Stores a new note, after `prepare` has completed it, and counts it against the free tier. */
export async function addNewNote(
  context: PipelineDependencies,
  prepare: (blankNote: Note) => Note
): Promise<Note> {
  const { billing, notes } = context
  if (billing.getState().getRemainingNoteCount() === 0) {
    throw new AppError('fullAccessRequired', 'The daily note limit is reached')
  }

  const note = prepare(buildBlankNote(context))
  await notes.getState().addNote(note)
  try {
    await billing.getState().countNote(note.id, note.createdAt)
  } catch (error) {
    await notes.getState().deleteNote(note.id)
    throw error
  }
  return note
}

/**
 * Deletes a note that never held a visit, and returns it to the free tier's count.
 * Never rejects: the sweep repeats a failed deletion, and on a full disk the note stays counted.
 */
export async function withdrawNote(
  { billing, notes }: Pick<PipelineDependencies, 'billing' | 'notes'>,
  noteId: string
): Promise<void> {
  // The deletion comes first, because it frees the space that the count's write needs.
  await Promise.allSettled([notes.getState().deleteNote(noteId)])
  await Promise.allSettled([billing.getState().uncountNote(noteId)])
}

/** Copies the settings that hold now, so that a later change cannot upload or delete the visit. */
function buildBlankNote({
  services,
  presets,
  ...context
}: PipelineDependencies): Note {
  const { settings } = context.settings.getState()
  const { summaryAi, serverUrl } = getSummaryRoute(settings)
  const now = services.clock.getNow()
  return {
    id: createId(),
    createdAt: now.toISOString(),
    expiresAt: calculateExpiresAt(now, settings),
    setBackExpiresAt: null,
    retentionHours: settings.retentionHours,
    noHistory: settings.noHistory,
    hasBeenOpened: false,
    label: '',
    language: getVisitLanguage(settings, services.deviceInfo.getLanguageTags()),
    durationSec: 0,
    gaps: [],
    speechEngine: settings.speechEngine,
    summaryAi,
    serverUrl,
    status: 'ready',
    failedStep: null,
    errorCode: null,
    audioPath: null,
    transcript: [],
    partialTranscript: [],
    transcribedUntilMs: 0,
    labelIssue: null,
    maskMap: [],
    preset: selectPreset(presets.getState().presets, settings),
    soap: EMPTY_SOAP,
    summaryOrigin: null,
    acceptedLines: [],
    hasEdits: false,
    capturedLines: [],
    previousSummary: null,
    disclosures: [],
    flagCount: 0,
    copyStatus: 'notCopied',
  }
}
