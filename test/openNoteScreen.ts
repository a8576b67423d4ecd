import type { Note } from '@/types/note'
import type { AppSetup } from './arrangeApp'
import { renderApp } from './renderApp'

/** Starts the app with `note` stored, and opens it on `route`. */
export async function openNoteScreen(
  route: 'NoteResult' | 'MaskReview' | 'Qr' | 'DocumentCapture',
  note: Note,
  setup: AppSetup = {}
) {
  const app = await renderApp({ ...setup, notes: [note] })
  await app.navigate(route, { noteId: note.id })
  return {
    ...app,
    getNote: () => app.stores.notes.getState().notesById[note.id],
  }
}
