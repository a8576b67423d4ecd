import { insertCapturedText } from '@/features/noteEditing/insertCapturedText'
import { maskNewTurns } from '@/features/noteEditing/noteMasking'
import { isDeletedOnLeave } from '@/features/retention/retentionRules'
import { AppError } from '@/types/appError'
import type { SoapKey } from '@/types/soap'
import { addNewNote } from './addNewNote'
import { copyNote } from './copyNote'
import { getNote, type PipelineDependencies } from './pipelineContext'
import { deleteAudio, READY_FIELDS } from './summariseStep'

/** What the clinician does with a note, other than edit it. */
export interface NoteActions {
  /** Without `soapKey`, copies the whole note. */
  copyNote(noteId: string, soapKey?: SoapKey): Promise<void>
  deleteNote(noteId: string): Promise<void>
  /** Keeps only a recording that is in progress. */
  deleteAllNotes(): Promise<void>
  /** Call when Note Result starts to show the note. */
  openNote(noteId: string): void
  /** Call on going back from Note Result. Never rejects: the sweep repeats a failed deletion. */
  leaveNote(noteId: string): Promise<void>
  /** Makes a failed note that has a transcript ready, with no summary. */
  finishManually(noteId: string): Promise<void>
  /** Resolves the id of a new note that has `text` in O. */
  createDocumentNote(text: string): Promise<string>
}

export function createNoteActions(context: PipelineDependencies): NoteActions {
  const { lock, notes } = context

  function markOpenNoteAsOpened(): void {
    const { notesById, openNoteId, forceUpdateNote } = notes.getState()
    const note = openNoteId === null ? undefined : notesById[openNoteId]
    if (note?.status !== 'ready' || note.hasBeenOpened) return
    if (lock.getState().isLocked) return
    void forceUpdateNote(note.id, (current) =>
      current.hasBeenOpened ? current : { ...current, hasBeenOpened: true }
    )
  }

  // An open note can become ready later, and nobody sees it behind the lock.
  notes.subscribe(markOpenNoteAsOpened)
  lock.subscribe(markOpenNoteAsOpened)

  return {
    copyNote: (noteId, soapKey) => copyNote(context, noteId, soapKey),
    deleteNote: (noteId) => notes.getState().deleteNote(noteId),
    openNote: (noteId) => notes.setState({ openNoteId: noteId }),

    async deleteAllNotes() {
      await notes.getState().loadNotes()
      const { notesById, unreadableNotes, deleteNotes } = notes.getState()
      const storedNotes = Object.values(notesById).filter(
        ({ status }) => status !== 'recording'
      )
      await deleteNotes(
        [...storedNotes, ...unreadableNotes].map(({ id }) => id)
      )
    },

    async leaveNote(noteId) {
      const { notesById, openNoteId, deleteNote } = notes.getState()
      if (openNoteId === noteId) notes.setState({ openNoteId: null })
      // Nobody goes back while the app is locked: Android has unmounted the screen.
      if (lock.getState().isLocked) return
      const note = notesById[noteId]
      if (note && isDeletedOnLeave(note))
        await Promise.allSettled([deleteNote(noteId)])
    },

    async finishManually(noteId) {
      const { status, failedStep } = getNote(context, noteId)
      if (status !== 'failed' || failedStep === 'transcribing') {
        throw new AppError(
          'unexpected',
          `Note ${noteId} is not a failed note with a transcript`
        )
      }
      await deleteAudio(context, noteId)
      // A Retry may have started during the deletion.
      await notes
        .getState()
        .updateNote(noteId, (note) =>
          note.status === 'failed'
            ? { ...maskNewTurns(note, note.transcript), ...READY_FIELDS }
            : note
        )
    },

    async createDocumentNote(text) {
      const { id } = await addNewNote(context, (note) =>
        insertCapturedText(note, text)
      )
      return id
    },
  }
}
