import type { StorageServices } from '@/storage/encryptedFile'
import {
  listNoteDirectories,
  type NoteAddress,
} from '@/storage/noteDirectories'
import { openNoteFiles, type NoteFiles } from '@/storage/noteFiles'
import { getErrorCode, type ErrorCode } from '@/types/appError'
import type { Note } from '@/types/note'

/** Notes read at once, and published together. */
const BATCH_SIZE = 40

export interface UnreadableNote extends NoteAddress {
  errorCode: ErrorCode
}

export interface StoredNoteBatch {
  notes: { note: Note; files: NoteFiles }[]
  unreadableNotes: UnreadableNote[]
  /** Notes to delete without showing them. */
  obsoleteNotes: NoteAddress[]
}

/** Returns a stored note as it should be shown now, or null when it is to be deleted. */
export type RestoreNote = (note: Note, files: NoteFiles) => Promise<Note | null>

interface ReadOptions {
  isKnown(id: string): boolean
  restoreNote: RestoreNote
  onBatch(batch: StoredNoteBatch): void
}

/** Rejects only when the notes directory cannot be listed. */
export async function readStoredNotes(
  services: StorageServices,
  { isKnown, restoreNote, onBatch }: ReadOptions
): Promise<void> {
  const { storedNotes, partlyDeletedNotes } =
    await listNoteDirectories(services)
  onBatch({ notes: [], unreadableNotes: [], obsoleteNotes: partlyDeletedNotes })

  const addresses = storedNotes.filter(({ id }) => !isKnown(id))
  for (let index = 0; index < addresses.length; index += BATCH_SIZE) {
    onBatch(
      await readBatch(
        services,
        addresses.slice(index, index + BATCH_SIZE),
        restoreNote
      )
    )
  }
}

async function readBatch(
  services: StorageServices,
  addresses: NoteAddress[],
  restoreNote: RestoreNote
): Promise<StoredNoteBatch> {
  const batch: StoredNoteBatch = {
    notes: [],
    unreadableNotes: [],
    obsoleteNotes: [],
  }

  async function readNote(address: NoteAddress): Promise<void> {
    try {
      const files = await openNoteFiles(services, address)
      const storedNote = files && (await files.readNote())
      const note = storedNote && (await restoreNote(storedNote, files))
      if (files && note) {
        batch.notes.push({ note, files })
      } else {
        batch.obsoleteNotes.push(address)
      }
    } catch (error) {
      batch.unreadableNotes.push({
        ...address,
        errorCode: getErrorCode(error, 'recordDamaged'),
      })
    }
  }

  await Promise.all(addresses.map(readNote))
  return batch
}
