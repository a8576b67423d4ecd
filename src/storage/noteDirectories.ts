import type { StorageServices } from './encryptedFile'

const NOTES_DIRECTORY = 'notes'
const DELETED_SUFFIX = '.deleted'

/** What the name of a note's directory tells, without its key. */
export interface NoteAddress {
  id: string
  createdAt: string
}

export function getNoteDirectory({ id, createdAt }: NoteAddress): string {
  return `${NOTES_DIRECTORY}/${Date.parse(createdAt)}_${id}`
}

export function getAudioDirectory(address: NoteAddress): string {
  return `${getNoteDirectory(address)}/audio`
}

/** Each note has its own key, so that deleting the key erases the note. */
export function getNoteKeyName({ id }: NoteAddress): string {
  return `note.${id}`
}

/** Returns stored notes, newest first, and notes whose deletion did not finish. */
export async function listNoteDirectories({
  fileSystem,
}: StorageServices): Promise<{
  storedNotes: NoteAddress[]
  partlyDeletedNotes: NoteAddress[]
}> {
  const names = (await fileSystem.listDirectory(NOTES_DIRECTORY))
    .sort()
    .reverse()
  const isDeleted = (name: string): boolean => name.endsWith(DELETED_SUFFIX)
  return {
    storedNotes: names
      .filter((name) => !isDeleted(name))
      .flatMap(parseDirectoryName),
    partlyDeletedNotes: names.filter(isDeleted).flatMap(parseDirectoryName),
  }
}

/**
 * Removes a note's key and files. The rename records the decision first, so that
 * a second call or the next launch finishes a deletion that stopped partway.
 */
export async function deleteNoteDirectory(
  { fileSystem, secretStore }: StorageServices,
  address: NoteAddress
): Promise<void> {
  const directory = getNoteDirectory(address)
  const deletedDirectory = directory + DELETED_SUFFIX

  if ((await fileSystem.listDirectory(directory)).length > 0) {
    // A full disk can refuse the rename, and deletion is what frees it.
    await Promise.allSettled([fileSystem.move(directory, deletedDirectory)])
  }
  await secretStore.remove(getNoteKeyName(address))
  await fileSystem.remove(deletedDirectory)
  await fileSystem.remove(directory)
}

function parseDirectoryName(name: string): NoteAddress[] {
  const [, createdAtMs, id] = /^(\d+)_([^.]+)/.exec(name) ?? []
  if (createdAtMs === undefined || id === undefined) return []
  return [{ id, createdAt: new Date(Number(createdAtMs)).toISOString() }]
}
