import { z, type ZodType } from 'zod'
import { AppError, getErrorCode } from '@/types/appError'
import {
  readEncryptedFile,
  removeStaleFiles,
  TEMPORARY_SUFFIX,
  writeEncryptedFile,
  type EncryptedFile,
  type StorageServices,
} from './encryptedFile'

/**
 * A JSON record stored as `<directory>/<name>.<generation>`. A write adds a
 * generation before it removes the last, because iOS cannot rename over a file.
 */
export interface RecordFile<Value> {
  directory: string
  name: string
  key: Uint8Array
  identity: string
  version: number
  schema: ZodType<Value>
}

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() })

/** Returns null when the record was never written, and removes stale files. */
export async function readRecordFile<Value>(
  services: StorageServices,
  record: RecordFile<Value>
): Promise<Value | null> {
  const { generations, paths } = await listRecordFiles(services, record)

  for (const generation of generations) {
    const file = getGenerationFile(record, generation)
    const bytes = await readUnlessDamaged(services, file)
    if (bytes === null) continue

    const value = parseRecord(record, services.codec.decodeUtf8(bytes))
    await removeStaleFiles(
      services,
      paths.filter((path) => path !== file.path)
    )
    return value
  }

  if (generations.length > 0) {
    throw new AppError(
      'recordDamaged',
      `No readable generation of ${record.identity}`
    )
  }
  await removeStaleFiles(services, paths)
  return null
}

export async function writeRecordFile<Value>(
  services: StorageServices,
  record: RecordFile<Value>,
  value: Value
): Promise<void> {
  // A value that fails its schema could never be read back.
  if (!record.schema.safeParse(value).success) {
    throw new AppError('unexpected', `Invalid value for ${record.identity}`)
  }

  const { generations, paths } = await listRecordFiles(services, record)
  await writeEncryptedFile(
    services,
    getGenerationFile(record, (generations[0] ?? 0) + 1),
    services.codec.encodeUtf8(
      JSON.stringify({ version: record.version, value })
    )
  )
  await removeStaleFiles(services, paths)
}

/** Returns the record's generations, newest first, and the paths of all its files. */
async function listRecordFiles<Value>(
  { fileSystem }: StorageServices,
  record: RecordFile<Value>
): Promise<{ generations: number[]; paths: string[] }> {
  const prefix = `${record.name}.`
  const fileNames = (await fileSystem.listDirectory(record.directory)).filter(
    (fileName) => fileName.startsWith(prefix)
  )
  return {
    generations: fileNames
      .filter((fileName) => !fileName.endsWith(TEMPORARY_SUFFIX))
      .map((fileName) => Number(fileName.slice(prefix.length)))
      .sort((first, second) => second - first),
    paths: fileNames.map((fileName) => `${record.directory}/${fileName}`),
  }
}

function getGenerationFile<Value>(
  { directory, name, key, identity }: RecordFile<Value>,
  generation: number
): EncryptedFile {
  return { path: `${directory}/${name}.${generation}`, key, identity }
}

async function readUnlessDamaged(
  services: StorageServices,
  file: EncryptedFile
): Promise<Uint8Array | null> {
  try {
    return await readEncryptedFile(services, file)
  } catch (error) {
    if (getErrorCode(error) === 'recordDamaged') return null
    throw error
  }
}

function parseRecord<Value>(record: RecordFile<Value>, json: string): Value {
  const envelope = envelopeSchema.parse(JSON.parse(json))
  const result = record.schema.safeParse(envelope.value)
  if (envelope.version !== record.version || !result.success) {
    throw new AppError(
      'recordDamaged',
      `${record.identity} has version ${envelope.version} and does not match schema version ${record.version}`
    )
  }
  return result.data
}
