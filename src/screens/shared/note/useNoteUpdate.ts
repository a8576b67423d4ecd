import { useAsyncAction } from '@/components/useAsyncAction'
import { useAppStores } from '@/stores/useAppStores'
import type { Note } from '@/types/note'

interface NoteUpdate {
  /** Resolves whether the change was saved; a failure is shown as a toast. */
  updateNote(change: (note: Note) => Note): Promise<boolean>
  isSaving: boolean
}

export function useNoteUpdate(noteId: string): NoteUpdate {
  const { notes } = useAppStores()
  const { run, isPending } = useAsyncAction((change: (note: Note) => Note) =>
    notes.getState().updateNote(noteId, change)
  )
  return { updateNote: run, isSaving: isPending }
}
