import { createLiveMaskMapBuilder } from '@/features/masking/liveMaskMap'
import { extendMaskMap } from '@/features/masking/maskMap'
import { getErrorCode, type ErrorCode } from '@/types/appError'
import { pipelineStepSchema, type Note, type PipelineStep } from '@/types/note'
import type { Preset } from '@/types/preset'
import { deliverNote } from './deliverNote'
import { getNote, type NoteJob, type PipelineContext } from './pipelineContext'
import { clearNoteProgress, setNoteProgress } from './progressState'
import { runSummariseStep } from './summariseStep'
import { runTranscribeStep } from './transcribeStep'

const STEP_FAILURE_CODES: Record<PipelineStep, ErrorCode> = {
  transcribing: 'transcriptionFailed',
  masking: 'maskingFailed',
  summarising: 'unexpected',
}

/** Runs at most one job for each note. */
export interface NoteProcessor {
  /** Runs the note's remaining steps. A failure is stored on the note, so it never rejects. */
  processNote(noteId: string): Promise<void>
  /** Rejects on failure, and leaves the note as it was. */
  resummariseNote(noteId: string, preset: Preset): Promise<void>
  abortJob(noteId: string): void
}

/** A recording note is already being transcribed. */
export function getCurrentStep({ status }: Note): PipelineStep | null {
  if (status === 'recording') return 'transcribing'
  return pipelineStepSchema.safeParse(status).data ?? null
}

export function createNoteProcessor(context: PipelineContext): NoteProcessor {
  const controllers = new Map<string, AbortController>()

  async function runJob(
    noteId: string,
    task: (job: NoteJob) => Promise<void>
  ): Promise<void> {
    const note = context.notes.getState().notesById[noteId]
    if (note === undefined || controllers.has(noteId)) return

    const controller = new AbortController()
    controllers.set(noteId, controller)
    setNoteProgress(context.progress, noteId, {
      step: getCurrentStep(note) ?? 'summarising',
    })
    try {
      await task({
        ...context,
        noteId,
        signal: controller.signal,
        buildMaskMap: createLiveMaskMapBuilder(note.language),
      })
    } finally {
      controller.abort()
      controllers.delete(noteId)
      void context.summaryRouter.clearCache(noteId)
      clearNoteProgress(context.progress, noteId)
    }
  }

  return {
    processNote: (noteId) => runJob(noteId, runRemainingSteps),
    resummariseNote: (noteId, preset) =>
      runJob(noteId, (job) => runSummariseStep(job, preset)),
    abortJob: (noteId) => controllers.get(noteId)?.abort(),
  }
}

async function runRemainingSteps(job: NoteJob): Promise<void> {
  try {
    const firstStep = getCurrentStep(getNote(job, job.noteId))
    // The note was finished manually while its Retry was being stored.
    if (firstStep === null) return
    if (firstStep === 'transcribing') await runTranscribeStep(job)
    if (getNote(job, job.noteId).status === 'masking') await runMaskStep(job)
    await runSummariseStep(job, getNote(job, job.noteId).preset)
    await deliverNote(job)
  } catch (error) {
    // A deleted note also ends here, and the update then does nothing.
    await job.notes
      .getState()
      .forceUpdateNote(job.noteId, (note) => markFailed(note, error))
  }
}

async function runMaskStep(job: NoteJob): Promise<void> {
  setNoteProgress(job.progress, job.noteId, { step: 'masking' })
  await job.notes.getState().updateNote(job.noteId, (note) => ({
    ...note,
    status: 'summarising',
    maskMap:
      note.maskMap.length === 0
        ? job.buildMaskMap(note.transcript)
        : extendMaskMap(note.maskMap, note.transcript, note.language),
  }))
}

function markFailed(note: Note, error: unknown): Note {
  const failedStep = getCurrentStep(note)
  if (failedStep === null) return note
  const errorCode = getErrorCode(error, STEP_FAILURE_CODES[failedStep])
  return { ...note, status: 'failed', failedStep, errorCode }
}
