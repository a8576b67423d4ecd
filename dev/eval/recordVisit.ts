import { setImmediate } from 'node:timers/promises'
import { splitSamples } from '@/features/speakers/audioClip'
import { convertSamplesToMs } from '@/types/audio'
import type { Note } from '@/types/note'
import { waitUntil } from '@/utils/abort'
import { MICROPHONE_BUFFER_SAMPLE_COUNT } from '../standIns/microphone'
import type { HeadlessApp } from './headlessApp'

interface RecordedVisit {
  /** Null when the audio held no speech. */
  note: Note | null
  timings: {
    /** From Stop until the masked transcript is stored. */
    stopToTranscriptMs: number
    stopToNoteMs: number
    /** The time from the first buffer to the masked transcript, over the audio's duration. */
    realTimeFactor: number
  }
}

const TRANSCRIBING_STATUSES: (Note['status'] | undefined)[] = [
  'recording',
  'transcribing',
  'masking',
]

function waitForApp(
  app: HeadlessApp,
  isSatisfied: () => boolean
): Promise<void> {
  return waitUntil(
    isSatisfied,
    (listener) => {
      const unsubscribers = [app.notes, app.pipeline].map((store) =>
        store.subscribe(listener)
      )
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
    },
    new AbortController().signal
  )
}

function isReadyForAudio({ pipeline, recorder }: HeadlessApp): boolean {
  const { liveTranscript, progressByNoteId } = pipeline.getState()
  if (!liveTranscript || liveTranscript.hasFailed) return true
  const recordedMs = convertSamplesToMs(recorder.getState().meter.sampleCount)
  const progress = progressByNoteId[liveTranscript.noteId]
  return !progress || progress.processedMs >= recordedMs
}

/** Records `samples`, each buffer once the engines are ready for it, and waits for the note. */
export async function recordVisit(
  app: HeadlessApp,
  samples: Float32Array
): Promise<RecordedVisit> {
  const { microphone, notes, pipeline, recorder } = app
  await recorder
    .getState()
    .startRecording({ label: '', notification: { title: '', text: '' } })
  const { noteId } = recorder.getState()
  if (!noteId) throw new Error('The recording did not start')
  const getNote = (): Note | undefined => notes.getState().notesById[noteId]

  const startTimeMs = performance.now()
  for (const buffer of splitSamples(samples, MICROPHONE_BUFFER_SAMPLE_COUNT)) {
    microphone.emitSamples(buffer)
    await waitForApp(app, () => isReadyForAudio(app))
    // Lets the audio chunks be written, as they are between a microphone's buffers.
    await setImmediate()
  }

  const stopTimeMs = performance.now()
  const [transcriptTimeMs] = await Promise.all([
    waitForApp(
      app,
      () => !TRANSCRIBING_STATUSES.includes(getNote()?.status)
    ).then(() => performance.now()),
    recorder.getState().stopRecording(),
  ])
  await waitForApp(app, () => !(noteId in pipeline.getState().progressByNoteId))

  const durationMs = convertSamplesToMs(samples.length)
  return {
    note: getNote() ?? null,
    timings: {
      stopToTranscriptMs: Math.round(transcriptTimeMs - stopTimeMs),
      stopToNoteMs: Math.round(performance.now() - stopTimeMs),
      realTimeFactor:
        durationMs === 0 ? 0 : (transcriptTimeMs - startTimeMs) / durationMs,
    },
  }
}
