import { createStore, type StoreApi } from 'zustand'
import { assertFullAccess } from '@/features/billing/freeTier'
import { isCustomised } from '@/features/presets/selectPreset'
import type { BeginVisit } from '@/features/recording/visit'
import type { Note } from '@/types/note'
import type { Preset } from '@/types/preset'
import { beginVisit } from './beginVisit'
import { holdWakeLockDuringJobs } from './holdWakeLockDuringJobs'
import { createNoteProcessor } from './noteProcessor'
import type { PipelineContext, PipelineDependencies } from './pipelineContext'
import { INITIAL_PROGRESS_STATE, type ProgressState } from './progressState'
import { isWaitingForSpeechModel } from './restoreNote'
import { createSpeechQueue } from './speechQueue'

export type RetryChanges = Partial<
  Pick<Note, 'summaryAi' | 'serverUrl' | 'language' | 'speechEngine'>
>

export interface PipelineState extends ProgressState {
  beginVisit: BeginVisit
  /** Runs a failed note again from its failed step, and resolves when the run ends. */
  retryNote(noteId: string, changes?: RetryChanges): Promise<void>
  /** Rejects on failure, and leaves the note as it was. */
  resummariseNote(noteId: string, preset: Preset): Promise<void>
  cancelSummary(noteId: string): void
  /** Continues the notes that an earlier launch left waiting for the speech model. */
  resumeWaitingNotes(): void
  /** Writes the audio of stopped visits that full storage left in memory. */
  flushUnwrittenAudio(): Promise<void>
  /** The awaited note then neither opens nor replaces the clipboard by itself. */
  stopAwaitingNote(): void
  dismissSilentVisitNotice(): void
  /** Runs between two transcriptions, since they share the speaker model. */
  registerVoice(
    samples: Float32Array
  ): Promise<'registered' | 'tooLittleSpeech'>
}
export type PipelineStore = StoreApi<PipelineState>

export function createPipelineStore(
  dependencies: PipelineDependencies
): PipelineStore {
  const { models, notes, services, settings, voiceprint } = dependencies

  return createStore<PipelineState>()((set, get, store) => {
    const context: PipelineContext = {
      ...dependencies,
      progress: store,
      speechQueue: createSpeechQueue(),
      audioByNoteId: new Map(),
    }
    const processor = createNoteProcessor(context)
    holdWakeLockDuringJobs(store, services.displayController)

    notes.subscribe(({ notesById }) => {
      const activeIds = [
        ...Object.keys(get().progressByNoteId),
        ...context.audioByNoteId.keys(),
      ]
      for (const deletedId of activeIds.filter((id) => !(id in notesById))) {
        processor.abortJob(deletedId)
        context.audioByNoteId.delete(deletedId)
      }
    })

    return {
      ...INITIAL_PROGRESS_STATE,
      beginVisit: (options) => beginVisit(context, processor, options),
      stopAwaitingNote: () => set({ awaitedNoteId: null, deliveryIssue: null }),
      dismissSilentVisitNotice: () => set({ hasSilentVisitNotice: false }),

      async retryNote(noteId, changes = {}) {
        if (notes.getState().notesById[noteId]?.status !== 'failed') return
        await notes
          .getState()
          .updateNote(noteId, (note) => prepareRetry(note, changes))
        await processor.processNote(noteId)
      },

      async resummariseNote(noteId, preset) {
        if (isCustomised(preset)) assertFullAccess(settings.getState().settings)
        await processor.resummariseNote(noteId, preset)
      },

      cancelSummary(noteId) {
        if (get().progressByNoteId[noteId]?.step === 'summarising')
          processor.abortJob(noteId)
      },

      resumeWaitingNotes() {
        Object.values(notes.getState().notesById)
          .filter(isWaitingForSpeechModel)
          .forEach(({ id }) => void processor.processNote(id))
      },

      async flushUnwrittenAudio() {
        await Promise.all(
          [...context.audioByNoteId.values()]
            .filter((audio) => audio.isClosed())
            .map((audio) => audio.flush())
        )
      },

      registerVoice: (samples) =>
        context.speechQueue.run(
          () =>
            voiceprint
              .getState()
              .registerVoice(samples, models.getState().readyModels),
          true
        ),
    }
  })
}

function prepareRetry(note: Note, changes: RetryChanges): Note {
  if (note.failedStep === null) return note
  const retriedNote: Note = {
    ...note,
    ...changes,
    status: note.failedStep,
    failedStep: null,
    errorCode: null,
  }
  return retriedNote.language === note.language
    ? retriedNote
    : { ...retriedNote, partialTranscript: [], transcribedUntilMs: 0 }
}
