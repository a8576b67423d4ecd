import { getVisitLanguage } from '@/features/settings/languages'
import { createSettingsStore } from '@/features/settings/settingsStore'
import { openRecordStore } from '@/storage/recordStore'
import type { Language } from '@/types/language'
import type { Settings } from '@/types/settings'
import type { StandInServices } from '../standIns/createStandInServices'
import { createMemoryFileSystem } from '../standIns/fileSystem'

/** Reads a copy of the files, because opening a record removes the app's unfinished writes. */
export async function readSettings(
  services: StandInServices
): Promise<Settings> {
  const fileSystem = createMemoryFileSystem(
    new Map(services.fileSystem.entries)
  )
  const recordStore = await openRecordStore({ ...services, fileSystem })
  return (await createSettingsStore(recordStore)).getState().settings
}

export async function readVisitLanguage(
  services: StandInServices
): Promise<Language> {
  return getVisitLanguage(
    await readSettings(services),
    services.deviceInfo.getLanguageTags()
  )
}
