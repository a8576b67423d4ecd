import { buildBlankNote } from '@/features/notes/buildBlankNote'
import { selectPreset } from '@/features/presets/selectPreset'
import { computeExpiresAt } from '@/features/retention/retentionRules'
import { getVisitLanguage } from '@/features/settings/languages'
import { getSummaryRoute } from '@/features/summary/summaryRoute'
import { AppError } from '@/types/appError'
import type { Note } from '@/types/note'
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

  const note = prepare(buildNoteFromSettings(context))
  await notes.getState().addNote(note)
  try {
    await billing.getState().countNote(note.id, note.createdAt)
  } catch (error) {
    await notes.getState().deleteNote(note.id)
    throw error
  }
  return note
}

/** Copies the settings that hold now, so that a later change cannot upload or delete the visit. */
function buildNoteFromSettings({
  services,
  presets,
  ...context
}: PipelineDependencies): Note {
  const { settings } = context.settings.getState()
  const { summaryAi, serverUrl } = getSummaryRoute(settings)
  const now = services.clock.getNow()
  return buildBlankNote({
    id: createId(),
    createdAt: now.toISOString(),
    expiresAt: computeExpiresAt(now, settings),
    retentionHours: settings.retentionHours,
    noHistory: settings.noHistory,
    language: getVisitLanguage(settings, services.deviceInfo.getLanguageTags()),
    speechEngine: settings.speechEngine,
    summaryAi,
    serverUrl,
    preset: selectPreset(presets.getState().presets, settings),
  })
}
