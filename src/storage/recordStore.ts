import type { ZodType } from 'zod'
import { getErrorCode } from '@/types/appError'
import { createSerialQueue } from '@/utils/serialQueue'
import type { StorageServices } from './encryptedFile'
import { loadAppKey } from './encryptionKeys'
import { readRecordFile, writeRecordFile, type RecordFile } from './recordFile'

const RECORDS_DIRECTORY = 'records'

export interface RecordDefinition<Value> {
  /** The record's file name; one record exists for each type. */
  type: string
  version: number
  schema: ZodType<Value>
  /** Used when the record is absent or damaged. */
  defaultValue: Value
}

export interface StoredRecord<Value> {
  initialValue: Value
  /** Runs after earlier updates, and resolves the new value once it is written. */
  update(change: (value: Value) => Value): Promise<Value>
}

/** The app's encrypted records other than notes. */
export interface RecordStore {
  openRecord<Value>(
    definition: RecordDefinition<Value>
  ): Promise<StoredRecord<Value>>
  /** Returns the types of the opened records that were found damaged. */
  getDamagedTypes(): string[]
}

export async function openRecordStore(
  services: StorageServices
): Promise<RecordStore> {
  const key = await loadAppKey(services)
  await services.fileSystem.makeDirectory(RECORDS_DIRECTORY)
  const damagedTypes: string[] = []

  async function readValue<Value>(
    file: RecordFile<Value>
  ): Promise<Value | null> {
    try {
      return await readRecordFile(services, file)
    } catch (error) {
      if (getErrorCode(error) !== 'recordDamaged') throw error
      damagedTypes.push(file.name)
      return null
    }
  }

  return {
    getDamagedTypes: () => damagedTypes,

    async openRecord({ type, version, schema, defaultValue }) {
      const file = {
        directory: RECORDS_DIRECTORY,
        name: type,
        identity: type,
        key,
        version,
        schema,
      }
      const enqueue = createSerialQueue()
      let currentValue = (await readValue(file)) ?? defaultValue

      return {
        initialValue: currentValue,
        update: (change) =>
          enqueue(async () => {
            const nextValue = change(currentValue)
            await writeRecordFile(services, file, nextValue)
            currentValue = nextValue
            return nextValue
          }),
      }
    },
  }
}
