import { createStore, type StoreApi } from 'zustand'
import type { StorageServices } from '@/storage/encryptedFile'
import {
  deleteNoteDirectory,
  type NoteAddress,
} from '@/storage/noteDirectories'
import {
  createNoteFiles,
  type AudioChunkFiles,
  type NoteFiles,
} from '@/storage/noteFiles'
import { AppError } from '@/types/appError'
import type { Note } from '@/types/note'
import { createSerialQueue, type SerialQueue } from '@/utils/serialQueue'
import {
  readStoredNotes,
  type RestoreNote,
  type StoredNoteBatch,
  type UnreadableNote,
} from './readStoredNotes'

export interface NotesState {
  notesById: Record<string, Note>
  isLoaded: boolean
  /** True while the notes directory cannot be listed. */
  hasLoadFailed: boolean
  unreadableNotes: UnreadableNote[]
  /** The note that Note Result shows. */
  openNoteId: string | null
  /** The note that this launch last copied whole, until Stop or another copy replaces it. */
  clipboardNoteId: string | null
  /** Reads the stored notes once, newest first. A call after a failure tries again. */
  loadNotes(): Promise<void>
  reloadUnreadableNotes(): Promise<void>
  addNote(note: Note): Promise<void>
  /** Changes the state only after the write succeeds. Does nothing for a deleted note. */
  updateNote(id: string, change: (note: Note) => Note): Promise<void>
  /** Like `updateNote`, but changes the state even when the write fails. */
  forceUpdateNote(id: string, change: (note: Note) => Note): Promise<void>
  getAudioFiles(id: string): AudioChunkFiles
  /** Hides the note before it returns. A failed deletion waits for `retryDeletions`. */
  deleteNote(id: string): Promise<void>
  /** Like `deleteNote`, with one change of the state for all of `ids`. */
  deleteNotes(ids: string[]): Promise<void>
  /** Deletes the note from storage and keeps it in memory. */
  deleteStoredCopy(id: string): Promise<void>
  retryDeletions(): Promise<void>
}
export type NotesStore = StoreApi<NotesState>

interface NoteEntry {
  address: NoteAddress
  /** Null for a note that is unreadable or only in memory. */
  files: NoteFiles | null
  enqueue: SerialQueue
}

export function createNotesStore(
  services: StorageServices,
  restoreNote: RestoreNote
): NotesStore {
  const entries = new Map<string, NoteEntry>()
  const failedDeletions = new Set<NoteAddress>()
  // Loading skips these: the half-made directory of a new note would look abandoned.
  const knownIds = new Set<string>()
  let loading: Promise<void> | null = null

  function addEntry(
    { id, createdAt }: NoteAddress,
    files: NoteFiles | null
  ): void {
    knownIds.add(id)
    entries.set(id, {
      address: { id, createdAt },
      files,
      enqueue: createSerialQueue(),
    })
  }

  async function deleteFiles(address: NoteAddress): Promise<void> {
    try {
      await deleteNoteDirectory(services, address)
    } catch (error) {
      failedDeletions.add(address)
      throw error
    }
  }

  return createStore<NotesState>()((set, get) => {
    function publishNotes(notes: Note[]): void {
      const changedNotes = Object.fromEntries(
        notes.map((note) => [note.id, note])
      )
      set({ notesById: { ...get().notesById, ...changedNotes } })
    }

    function publishBatch(batch: StoredNoteBatch): void {
      batch.notes.forEach(({ note, files }) => addEntry(note, files))
      batch.unreadableNotes.forEach((note) => addEntry(note, null))
      batch.obsoleteNotes.forEach((address) => failedDeletions.add(address))
      publishNotes(batch.notes.map(({ note }) => note))
      set({
        unreadableNotes: [...get().unreadableNotes, ...batch.unreadableNotes],
      })
    }

    async function changeNote(
      id: string,
      change: (note: Note) => Note,
      isForced: boolean
    ): Promise<void> {
      const entry = entries.get(id)
      await entry?.enqueue(async () => {
        const note = get().notesById[id]
        if (note === undefined) return
        const changedNote = change(note)
        if (changedNote === note) return
        try {
          await entry.files?.writeNote(changedNote)
        } catch (error) {
          if (!isForced) throw error
        }
        if (entries.has(id)) publishNotes([changedNote])
      })
    }

    return {
      notesById: {},
      isLoaded: false,
      hasLoadFailed: false,
      unreadableNotes: [],
      openNoteId: null,
      clipboardNoteId: null,

      loadNotes() {
        loading ??= readStoredNotes(services, {
          isKnown: (id) => knownIds.has(id),
          restoreNote,
          onBatch: publishBatch,
        }).then(
          () => set({ isLoaded: true, hasLoadFailed: false }),
          (error: unknown) => {
            loading = null
            set({ hasLoadFailed: true })
            throw error
          }
        )
        return loading
      },

      async reloadUnreadableNotes() {
        await get().loadNotes()
        get().unreadableNotes.forEach(({ id }) => knownIds.delete(id))
        set({ unreadableNotes: [] })
        loading = null
        await get().loadNotes()
      },

      async addNote(note) {
        knownIds.add(note.id)
        try {
          const files = await createNoteFiles(services, note)
          await files.writeNote(note)
          addEntry(note, files)
        } catch (error) {
          failedDeletions.add(note)
          throw error
        }
        publishNotes([note])
      },

      updateNote: (id, change) => changeNote(id, change, false),
      forceUpdateNote: (id, change) => changeNote(id, change, true),

      getAudioFiles(id) {
        const files = entries.get(id)?.files
        if (!files) throw new AppError('cancelled', `Note ${id} has no files`)
        return files
      },

      deleteNote: (id) => get().deleteNotes([id]),

      async deleteNotes(ids) {
        const deletedEntries = ids.flatMap((id) => entries.get(id) ?? [])
        if (deletedEntries.length === 0) return
        const notesById = { ...get().notesById }
        for (const id of ids) {
          entries.delete(id)
          delete notesById[id]
        }
        set({
          notesById,
          unreadableNotes: get().unreadableNotes.filter(({ id }) =>
            entries.has(id)
          ),
        })
        await Promise.all(
          deletedEntries.map(({ address, enqueue }) =>
            enqueue(() => deleteFiles(address))
          )
        )
      },

      async deleteStoredCopy(id) {
        const entry = entries.get(id)
        await entry?.enqueue(() => {
          entry.files = null
          return deleteFiles(entry.address)
        })
      },

      async retryDeletions() {
        const addresses = [...failedDeletions]
        failedDeletions.clear()
        await Promise.all(addresses.map(deleteFiles))
      },
    }
  })
}
