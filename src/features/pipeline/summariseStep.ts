import { toMaskedText } from '@/features/masking/maskedText'
import { applySummary } from '@/features/noteEditing/applySummary'
import type { Disclosure, Note } from '@/types/note'
import type { Preset } from '@/types/preset'
import { mapSoap } from '@/types/soap'
import { throwIfAborted } from '@/utils/abort'
import { getNote, type NoteJob } from './pipelineContext'
import { setNoteProgress } from './progressState'

export const READY_FIELDS = {
  status: 'ready',
  failedStep: null,
  errorCode: null,
  audioPath: null,
} satisfies Partial<Note>

/** Stores a summary in `preset`'s form, deletes the audio and makes the note ready. */
export async function runSummariseStep(
  job: NoteJob,
  preset: Preset
): Promise<void> {
  const { noteId, notes, progress, signal, summaryRouter } = job
  const note = { ...getNote(job, noteId), preset }
  setNoteProgress(progress, noteId, { step: 'summarising' })

  const summary = await summaryRouter.summariseNote(note, {
    signal,
    onPartialSoap(soap) {
      if (signal.aborted) return
      const partialSoap = mapSoap(soap, (text) =>
        toMaskedText(text, note.maskMap)
      )
      setNoteProgress(progress, noteId, { partialSoap })
    },
    onBeforeSend: ({ disclosure, maskMap }) =>
      notes.getState().updateNote(noteId, (current) => ({
        ...current,
        // The router's map extends the note's; spans that the note has already stay as they are.
        maskMap: [...current.maskMap, ...maskMap.slice(current.maskMap.length)],
        disclosures: addDisclosure(current.disclosures, disclosure),
      })),
  })
  throwIfAborted(signal)

  await deleteAudio(job, noteId)
  await notes.getState().updateNote(noteId, (current) => ({
    ...applySummary(current, { ...summary, preset }),
    ...READY_FIELDS,
  }))
}

/** Runs before the note is marked ready, so that no crash leaves a ready note with audio. */
export async function deleteAudio(
  context: Pick<NoteJob, 'notes'>,
  noteId: string
): Promise<void> {
  if (getNote(context, noteId).audioPath === null) return
  await context.notes.getState().getAudioFiles(noteId).removeChunks()
}

function addDisclosure(
  disclosures: Disclosure[],
  disclosure: Disclosure
): Disclosure[] {
  const isKnown = disclosures.some(
    ({ host, isMasked }) =>
      host === disclosure.host && isMasked === disclosure.isMasked
  )
  return isKnown ? disclosures : [...disclosures, disclosure]
}
