import { createModelsStore } from '@/features/models/modelsStore'
import type { ModelId } from '@/features/models/modelCatalogue'
import { createSettingsStore } from '@/features/settings/settingsStore'
import { createVoiceprintStore } from '@/features/speakers/voiceprintStore'
import { openRecordStore } from '@/storage/recordStore'
import type { Settings } from '@/types/settings'
import {
  createStandInServices,
  type StandInServices,
} from '../standIns/createStandInServices'
import { installModels } from '../standIns/modelHost'
import { synthesizeVoiceSample } from './sampleAudio'

export interface DeviceSeed {
  modelIds: readonly ModelId[]
  /** The voiceprint is the scripted voice 0. It needs the speaker model. */
  hasVoiceprint: boolean
  settings: Partial<Settings>
}

/** A phone that has finished onboarding and can make a note offline. */
export const READY_DEVICE: DeviceSeed = {
  modelIds: ['qwen3Small', 'senseVoice', 'campplus'],
  hasVoiceprint: true,
  settings: { onboardingStep: null },
}

/** Writes `seed` through the app's own stores. Call it before the app starts. */
export async function seedDevice(
  device: Pick<StandInServices, 'fileSystem' | 'secretStore' | 'clock'>,
  seed: DeviceSeed
): Promise<void> {
  // Separate services keep these stores from reacting to the app's device events.
  const services = {
    ...createStandInServices(device.fileSystem, device.secretStore),
    clock: device.clock,
  }
  const recordStore = await openRecordStore(services)
  const settings = await createSettingsStore(recordStore)
  await settings.getState().updateSettings(seed.settings)
  await installModels(services.fileSystem, seed.modelIds)

  const models = await createModelsStore({ services, recordStore, settings })
  const { readyModels } = models.getState()
  if (!seed.hasVoiceprint || readyModels.speaker === null) return
  const voiceprint = await createVoiceprintStore({ services, recordStore })
  await voiceprint
    .getState()
    .registerVoice(synthesizeVoiceSample('en'), readyModels)
}
