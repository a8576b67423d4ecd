import type { VisitAudio } from '@/features/recording/visitAudio'
import {
  startTranscriptionSession,
  type TranscriptionResult,
  type TranscriptionSession,
} from '@/features/transcription/transcriptionSession'
import { convertMsToSamples, convertSamplesToMs } from '@/types/audio'
import type { RecordingGap } from '@/types/note'
import { throwIfAborted } from '@/utils/abort'
import { createLiveWork, type LiveWork } from './liveWork'
import { getNote, type NoteJob } from './pipelineContext'
import { setNoteProgress } from './progressState'
import { createTranscriptDraft, type TranscriptDraft } from './transcriptDraft'

/** Audio between two saves of the partial transcript. */
const CHECKPOINT_INTERVAL_MS = 60_000

/** With no more audio left than this, finishing is quicker than yielding. */
const MIN_DISPLACED_BACKLOG_MS = 15_000

interface TranscriptionPass {
  job: NoteJob
  audio: VisitAudio
  draft: TranscriptDraft
  liveWork: LiveWork
}

/**
 * Transcribes from the note's checkpoint to the end of `audio`, following it
 * while it grows. Resolves null when it yielded to an urgent job.
 */
export async function runTranscriptionPass(
  job: NoteJob,
  audio: VisitAudio
): Promise<TranscriptionResult | null> {
  const note = getNote(job, job.noteId)
  const draft = createTranscriptDraft(note, job.dictionary.getState().terms)
  const pass = { job, audio, draft, liveWork: createLiveWork(job) }

  const session = await startTranscriptionSession({
    services: job.services,
    speechEngine: note.speechEngine,
    language: note.language,
    readyModels: job.models.getState().readyModels,
    voiceProfile: job.voiceprint.getState().voiceProfile,
    startMs: note.transcribedUntilMs,
    onUpdate({ segments, partialText, transcribedUntilMs }) {
      draft.setSessionSegments(segments, transcribedUntilMs)
      pass.liveWork.showTranscript(draft.segments, partialText)
    },
  })

  let result: TranscriptionResult | null = null
  try {
    if ((await feedAudio(pass, session)) === 'displaced') return null
    setNoteProgress(job.progress, job.noteId, { step: 'labelling' })
    result = await session.finish()
    draft.setSessionSegments(
      result.segments,
      convertSamplesToMs(audio.getSampleCount())
    )
    return { ...result, segments: draft.segments }
  } finally {
    if (result === null) {
      await saveCheckpoint(pass)
      await session.cancel()
    }
  }
}

async function feedAudio(
  pass: TranscriptionPass,
  session: TranscriptionSession
): Promise<'complete' | 'displaced'> {
  const { job, audio, draft, liveWork } = pass
  let nextSample = convertMsToSamples(draft.transcribedUntilMs)
  let checkpointMs = draft.transcribedUntilMs

  for (;;) {
    const block = await audio.read(nextSample, job.signal)
    if (block === null) return 'complete'
    if (block.isDamaged)
      await addDamagedGap(job, nextSample, block.samples.length)
    await session.append(block.samples)
    throwIfAborted(job.signal)

    nextSample += block.samples.length
    const processedMs = convertSamplesToMs(nextSample)
    const backlogMs = convertSamplesToMs(audio.getSampleCount()) - processedMs
    setNoteProgress(job.progress, job.noteId, { processedMs })

    if (!audio.isClosed()) {
      liveWork.prefillIfDue(draft.segments, processedMs, backlogMs)
    } else if (
      backlogMs > MIN_DISPLACED_BACKLOG_MS &&
      job.speechQueue.isUrgentJobWaiting()
    ) {
      return 'displaced'
    }
    if (processedMs - checkpointMs >= CHECKPOINT_INTERVAL_MS) {
      checkpointMs = processedMs
      await saveCheckpoint(pass)
    }
  }
}

/** Audio that gave no text yet is not skipped, so a later pass still notices its speech. */
async function saveCheckpoint({
  job,
  draft,
}: TranscriptionPass): Promise<void> {
  const { segments, transcribedUntilMs } = draft
  if (segments.length === 0) return
  await job.notes.getState().forceUpdateNote(job.noteId, (note) => ({
    ...note,
    partialTranscript: segments,
    transcribedUntilMs,
  }))
}

function addDamagedGap(
  job: NoteJob,
  startSample: number,
  sampleCount: number
): Promise<void> {
  const gap: RecordingGap = {
    reason: 'damaged',
    atMs: convertSamplesToMs(startSample),
    durationSec: Math.ceil(convertSamplesToMs(sampleCount) / 1000),
  }
  const isSameGap = ({ reason, atMs }: RecordingGap): boolean =>
    reason === gap.reason && atMs === gap.atMs
  return job.notes
    .getState()
    .forceUpdateNote(job.noteId, (note) =>
      note.gaps.some(isSameGap) ? note : { ...note, gaps: [...note.gaps, gap] }
    )
}
