import { noteSchema, type Note } from '@/types/note'
import {
  readEncryptedFile,
  removeStaleFiles,
  TEMPORARY_SUFFIX,
  writeEncryptedFile,
  type EncryptedFile,
  type StorageServices,
} from './encryptedFile'
import { createKey, readKey } from './encryptionKeys'
import {
  getAudioDirectory,
  getNoteDirectory,
  getNoteKeyName,
  type NoteAddress,
} from './noteDirectories'
import { readRecordFile, writeRecordFile, type RecordFile } from './recordFile'

const NOTE_SCHEMA_VERSION = 1

export interface AudioChunkRange {
  startSample: number
  sampleCount: number
}

/** A visit's audio, as encrypted chunks of little-endian 16-bit samples. */
export interface AudioChunkFiles {
  writeChunk(startSample: number, samples: Int16Array): Promise<void>
  readChunk(range: AudioChunkRange): Promise<Int16Array>
  /** Returns the ranges in order, and removes any chunk that was cut off mid-write. */
  listChunks(): Promise<AudioChunkRange[]>
  removeChunks(): Promise<void>
}

/** No method creates a directory, so a late write cannot restore a deleted note. */
export interface NoteFiles extends AudioChunkFiles {
  /** Resolves null when the app stopped before the note's first write. */
  readNote(): Promise<Note | null>
  writeNote(note: Note): Promise<void>
}

export async function createNoteFiles(
  services: StorageServices,
  note: Note
): Promise<NoteFiles> {
  // The directory comes before the key, so that every key can be found and deleted.
  await services.fileSystem.makeDirectory(
    note.audioPath ?? getNoteDirectory(note)
  )
  return bindNoteFiles(
    services,
    note,
    await createKey(services, getNoteKeyName(note))
  )
}

/** Resolves null when the directory holds no note record. */
export async function openNoteFiles(
  services: StorageServices,
  address: NoteAddress
): Promise<NoteFiles | null> {
  const fileNames = await services.fileSystem.listDirectory(
    getNoteDirectory(address)
  )
  if (!fileNames.some((fileName) => fileName.startsWith('note.'))) return null
  return bindNoteFiles(
    services,
    address,
    await readKey(services, getNoteKeyName(address))
  )
}

function bindNoteFiles(
  services: StorageServices,
  address: NoteAddress,
  key: Uint8Array
): NoteFiles {
  const audioDirectory = getAudioDirectory(address)
  const record: RecordFile<Note> = {
    directory: getNoteDirectory(address),
    name: 'note',
    identity: `note/${address.id}`,
    key,
    version: NOTE_SCHEMA_VERSION,
    schema: noteSchema,
  }

  function getChunkFile({
    startSample,
    sampleCount,
  }: AudioChunkRange): EncryptedFile {
    return {
      path: `${audioDirectory}/${startSample}_${sampleCount}`,
      identity: `audio/${address.id}/${startSample}`,
      key,
    }
  }

  return {
    readNote: () => readRecordFile(services, record),
    writeNote: (note) => writeRecordFile(services, record, note),
    removeChunks: () => services.fileSystem.remove(audioDirectory),

    writeChunk: (startSample, samples) =>
      writeEncryptedFile(
        services,
        getChunkFile({ startSample, sampleCount: samples.length }),
        new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength)
      ),

    async readChunk(range) {
      const bytes = await readEncryptedFile(services, getChunkFile(range))
      // The copy aligns the bytes, which an Int16Array requires.
      return new Int16Array(new Uint8Array(bytes).buffer)
    },

    async listChunks() {
      const fileNames = await services.fileSystem.listDirectory(audioDirectory)
      const isTemporary = (name: string): boolean =>
        name.endsWith(TEMPORARY_SUFFIX)
      await removeStaleFiles(
        services,
        fileNames.filter(isTemporary).map((name) => `${audioDirectory}/${name}`)
      )
      return fileNames
        .filter((name) => !isTemporary(name))
        .map(parseChunkName)
        .sort((first, second) => first.startSample - second.startSample)
    },
  }
}

function parseChunkName(fileName: string): AudioChunkRange {
  const [startSample, sampleCount] = fileName.split('_')
  return { startSample: Number(startSample), sampleCount: Number(sampleCount) }
}
