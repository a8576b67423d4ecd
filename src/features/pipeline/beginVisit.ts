import type { Visit, VisitOptions } from '@/features/recording/visit'
import {
  createVisitAudio,
  type VisitAudio,
} from '@/features/recording/visitAudio'
import type { Services } from '@/services'
import type { BackgroundNotification } from '@/services/appLifecycle'
import { getAudioDirectory } from '@/storage/noteDirectories'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import { waitUntilActive } from '@/utils/foreground'
import { addNewNote } from './addNewNote'
import type { NoteProcessor } from './noteProcessor'
import type { PipelineContext } from './pipelineContext'
import { withdrawNote } from './withdrawNote'

/** Creates the visit's note and starts its job, which follows the audio as it arrives. */
export async function beginVisit(
  context: PipelineContext,
  processor: NoteProcessor,
  { label, notification }: VisitOptions
): Promise<Visit> {
  const { notes, progress, services, settings } = context
  // Storing the note takes time, in which an earlier note must not open or be copied.
  progress.setState({ awaitedNoteId: null })
  const endBackgroundWork = await beginBackgroundWork(services, notification)
  const { id: noteId } = await addNewNote(context, (note) => ({
    ...note,
    label: label.trim(),
    status: 'recording',
    audioPath: getAudioDirectory(note),
  })).catch(async (error: unknown) => {
    await endBackgroundWork()
    throw error
  })

  const audio = createVisitAudio(notes.getState().getAudioFiles(noteId))
  context.audioByNoteId.set(noteId, audio)
  progress.setState({
    hasSilentVisitNotice: false,
    deliveryIssue: null,
    liveTranscript: settings.getState().settings.liveTranscription
      ? { noteId, segments: [], partialText: '', maskMap: [], hasFailed: false }
      : null,
  })
  void processor.processNote(noteId).then(endBackgroundWork)

  return {
    noteId,
    append: audio.append,
    flush: audio.flush,
    countUnwrittenSamples: audio.countUnwrittenSamples,
    addGap: (gap) =>
      notes.getState().forceUpdateNote(noteId, (note) => ({
        ...note,
        gaps: [...note.gaps, gap],
      })),

    async finish() {
      await finishVisit(context, noteId, audio)
      // The download can take hours, and does not run in the background.
      if (progress.getState().progressByNoteId[noteId]?.isWaiting)
        await endBackgroundWork()
    },

    async discard() {
      progress.setState({ liveTranscript: null })
      await withdrawNote(context, noteId)
    },
  }
}

async function finishVisit(
  { notes, progress, services }: PipelineContext,
  noteId: string,
  audio: VisitAudio
): Promise<void> {
  progress.setState({ awaitedNoteId: noteId, liveTranscript: null })
  notes.setState({ clipboardNoteId: null })
  // If clearing fails, the automatic copy still replaces the text or reports its own failure.
  void Promise.allSettled([clearClipboardWhenActive(services)])

  const durationSec = Math.round(audio.getSampleCount() / SAMPLE_RATE_HZ)
  const writes = [
    notes.getState().forceUpdateNote(noteId, (note) => ({
      ...note,
      status: 'transcribing',
      durationSec,
    })),
    audio.flush(),
  ]
  // The updates of a note run in order, so transcription can finish while these write.
  audio.close()
  // Audio that cannot be written stays in memory, and is transcribed from there.
  await Promise.allSettled(writes)
}

/** The previous patient's note must not be pasted for this one. iOS refuses in the background. */
async function clearClipboardWhenActive({
  appLifecycle,
  clipboard,
}: Services): Promise<void> {
  await waitUntilActive(appLifecycle, new AbortController().signal)
  await clipboard.clear()
}

/** Keeps the process alive in the background. Returns the function that ends this; it never rejects. */
async function beginBackgroundWork(
  { appLifecycle }: Services,
  notification: BackgroundNotification
): Promise<() => Promise<void>> {
  const backgroundTask = await appLifecycle.beginBackgroundTask(notification)
  let hasEnded = false

  return async () => {
    if (hasEnded) return
    hasEnded = true
    await Promise.allSettled([backgroundTask.end()])
  }
}
