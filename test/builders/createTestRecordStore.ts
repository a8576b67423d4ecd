import type { StorageServices } from '@/storage/encryptedFile'
import { openRecordStore, type RecordStore } from '@/storage/recordStore'

/** Opens the real record store. A second call on the same services acts as a restart. */
export function createTestRecordStore(
  services: StorageServices
): Promise<RecordStore> {
  return openRecordStore(services)
}
