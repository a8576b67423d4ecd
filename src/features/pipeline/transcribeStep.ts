import {
  openVisitAudio,
  type VisitAudio,
} from '@/features/recording/visitAudio'
import { canTranscribe } from '@/features/transcription/canTranscribe'
import type { TranscriptionResult } from '@/features/transcription/transcriptionSession'
import { AppError } from '@/types/appError'

import { throwIfAborted, waitUntil } from '@/utils/abort'
import { withdrawNote } from './withdrawNote'
import { getNote, type NoteJob } from './pipelineContext'
import { setNoteProgress } from './progressState'
import { runTranscriptionPass } from './transcriptionPass'

/** Stores the transcript, or deletes the note when the recording held no speech. */
export async function runTranscribeStep(job: NoteJob): Promise<void> {
  const { noteId, notes, audioByNoteId } = job
  const audio =
    audioByNoteId.get(noteId) ??
    (await openVisitAudio(notes.getState().getAudioFiles(noteId)))

  const liveResult = await transcribeLive(job, audio)
  await audio.waitUntilClosed(job.signal)
  const { segments, hasSpeech, labelIssue } =
    liveResult ?? (await transcribeToEnd(job, audio))
  throwIfAborted(job.signal)

  if (segments.length === 0) return handleEmptyTranscript(job, hasSpeech)
  await notes.getState().updateNote(noteId, (note) => ({
    ...note,
    status: 'masking',
    transcript: segments,
    labelIssue,
    partialTranscript: [],
    transcribedUntilMs: 0,
  }))
  audioByNoteId.delete(noteId)
}

/** Resolves null when live transcription is off or fails; the recording goes on either way. */
async function transcribeLive(
  job: NoteJob,
  audio: VisitAudio
): Promise<TranscriptionResult | null> {
  const { noteId, progress } = job
  if (progress.getState().liveTranscript?.noteId !== noteId) return null
  try {
    return await transcribeToEnd(job, audio)
  } catch {
    // The pass after Stop reports the error, if it happens again.
    throwIfAborted(job.signal)
    const { liveTranscript } = progress.getState()
    if (liveTranscript?.noteId === noteId) {
      progress.setState({
        liveTranscript: { ...liveTranscript, partialText: '', hasFailed: true },
      })
    }
    return null
  }
}

async function transcribeToEnd(
  job: NoteJob,
  audio: VisitAudio
): Promise<TranscriptionResult> {
  for (;;) {
    await waitForSpeechModels(job)
    setNoteProgress(job.progress, job.noteId, { step: 'transcribing' })
    const result = await job.speechQueue.run(
      () => runTranscriptionPass(job, audio),
      !audio.isClosed()
    )
    if (result !== null) return result
  }
}

async function waitForSpeechModels(job: NoteJob): Promise<void> {
  const { noteId, notes, models, progress } = job
  const { speechEngine } = getNote(job, noteId)
  const areModelsReady = (): boolean =>
    canTranscribe(speechEngine, models.getState().readyModels)

  // The stored code tells the next launch that this note was waiting, and did not crash.
  async function setWaiting(isWaiting: boolean): Promise<void> {
    const errorCode = isWaiting ? 'speechModelMissing' : null
    setNoteProgress(progress, noteId, { isWaiting })
    await notes
      .getState()
      .forceUpdateNote(noteId, (note) =>
        note.errorCode === errorCode ? note : { ...note, errorCode }
      )
  }

  if (!areModelsReady()) {
    await setWaiting(true)
    await waitUntil(areModelsReady, models.subscribe, job.signal)
  }
  await setWaiting(false)
}

async function handleEmptyTranscript(
  job: NoteJob,
  hasSpeech: boolean
): Promise<void> {
  const { noteId, progress } = job
  if (hasSpeech) {
    throw new AppError(
      'noTextRecognised',
      'The engine returned no text for detected speech'
    )
  }
  if (getNote(job, noteId).gaps.some(({ reason }) => reason === 'damaged')) {
    throw new AppError('recordDamaged', 'No readable audio chunk holds speech')
  }

  progress.setState({ hasSilentVisitNotice: true })
  await withdrawNote(job, noteId)
}
