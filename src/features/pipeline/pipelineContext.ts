import type { BillingStore } from '@/features/billing/billingStore'
import type { DictionaryStore } from '@/features/dictionary/dictionaryStore'
import type { LockStore } from '@/features/lock/lockStore'
import type { ModelsStore } from '@/features/models/modelsStore'
import type { NotesStore } from '@/features/notes/notesStore'
import type { PresetsStore } from '@/features/presets/presetsStore'
import type { VisitAudio } from '@/features/recording/visitAudio'
import type { SettingsStore } from '@/features/settings/settingsStore'
import type { VoiceprintStore } from '@/features/speakers/voiceprintStore'
import type { SummaryRouter } from '@/features/summary/summaryRouter'
import type { Services } from '@/services'
import { AppError } from '@/types/appError'
import type { MaskSpan } from '@/types/maskSpan'
import type { Note } from '@/types/note'
import type { Turn } from '@/types/segment'
import type { ProgressStore } from './progressState'
import type { SpeechQueue } from './speechQueue'

export interface PipelineDependencies {
  services: Services
  billing: BillingStore
  dictionary: DictionaryStore
  lock: LockStore
  models: ModelsStore
  notes: NotesStore
  presets: PresetsStore
  settings: SettingsStore
  summaryRouter: SummaryRouter
  voiceprint: VoiceprintStore
}

export interface PipelineContext extends PipelineDependencies {
  progress: ProgressStore
  speechQueue: SpeechQueue
  /** Audio of this launch that is not yet transcribed, some of which may be unwritten. */
  audioByNoteId: Map<string, VisitAudio>
}

/** One run of the pipeline for one note. */
export interface NoteJob extends PipelineContext {
  noteId: string
  /** Aborts when the note is deleted or its summary is cancelled. */
  signal: AbortSignal
  /** Scans only the turns that changed since its last call. */
  buildMaskMap(turns: Turn[]): MaskSpan[]
}

/** Throws `cancelled` when the note has been deleted. */
export function getNote(
  { notes }: Pick<PipelineContext, 'notes'>,
  noteId: string
): Note {
  const note = notes.getState().notesById[noteId]
  if (note === undefined)
    throw new AppError('cancelled', `Note ${noteId} was deleted`)
  return note
}
