import type { AppStores } from '@/stores/createAppStores'
import type { Language } from '@/types/language'
import type { Note } from '@/types/note'
import {
  READY_DEVICE,
  seedDevice,
  type DeviceSeed,
} from '../dev/preview/seedDevice'
import {
  createTestServices,
  type TestServices,
} from './fakes/createTestServices'

/**
 * The state of the phone before the first render. The default is `READY_DEVICE`, unlocked,
 * in English and on the free tier. A new installation is
 * `{ modelIds: [], settings: { onboardingStep: 'microphone' } }`.
 */
export interface AppSetup extends Partial<DeviceSeed> {
  /** The device's language. */
  language?: Language
  isTablet?: boolean
  /** Cancels the unlock prompt. */
  isLocked?: boolean
  notes?: Note[]
  /** Sets device conditions before the app starts. */
  prepareServices?(services: TestServices): Promise<unknown> | void
  /** Adds terms, presets and the like after the app starts. */
  prepareStores?(stores: AppStores): Promise<unknown> | void
}

export async function arrangeServices(setup: AppSetup): Promise<TestServices> {
  const services = createTestServices()
  if (setup.language) services.deviceInfo.languageTags = [setup.language]
  if (setup.isTablet) services.deviceInfo.deviceType = 'tablet'
  if (setup.isLocked) services.authenticator.result = 'cancelled'
  services.billing.setEntitlement(setup.settings?.entitlement ?? 'free')
  await seedDevice(services, {
    modelIds: setup.modelIds ?? READY_DEVICE.modelIds,
    hasVoiceprint: setup.hasVoiceprint ?? READY_DEVICE.hasVoiceprint,
    settings: { ...READY_DEVICE.settings, ...setup.settings },
  })
  await setup.prepareServices?.(services)
  return services
}

export async function arrangeStores(
  stores: AppStores,
  setup: AppSetup
): Promise<void> {
  const { loadNotes, addNote } = stores.notes.getState()
  await loadNotes()
  for (const note of setup.notes ?? []) await addNote(note)
  await setup.prepareStores?.(stores)
}
