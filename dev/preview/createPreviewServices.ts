import { addHours } from 'date-fns/addHours'
import type { Services } from '@/services'
import type { Clipboard } from '@/services/device'
import { systemClock } from '@/utils/systemClock'
import { remoteEngines } from '../engineServer/remoteEngines'
import { createSecretStoreStandIn } from '../standIns/cipher'
import {
  createStandInServices,
  type StandInServices,
} from '../standIns/createStandInServices'
import {
  createMemoryFileSystem,
  type FileSystemEntry,
} from '../standIns/fileSystem'
import { createLanguageModelStandIn } from '../standIns/languageModel'
import { applyConditions } from './applyConditions'
import { browserDocumentPicker, browserShareSheet } from './browserDocuments'
import { hasRealSpeechEngines } from './conditions'
import { openPersistentMap } from './persistentMap'
import { addSampleDocument } from './previewCamera'
import { createPreviewMicrophone } from './previewMicrophone'
import { getConditions, previewStore } from './previewStore'
import { findPreparedSoap } from './sampleSummary'
import { READY_DEVICE, seedDevice, type DeviceSeed } from './seedDevice'
import { readSettings, readVisitLanguage } from './storedSettings'

const SUMMARY_CHUNK_DELAY_MS = 80
const MODEL_REQUEST_DELAY_MS = 150

/** Writes to the panel, because a browser refuses a copy that no click started. */
const panelClipboard: Clipboard = {
  writeLocal: async (text) => previewStore.setState({ clipboardText: text }),
  writeShared: async (text) => previewStore.setState({ clipboardText: text }),
  clear: async () => previewStore.setState({ clipboardText: '' }),
}

function getSeed(hasRealSpeech: boolean, isNewInstall: boolean): DeviceSeed {
  if (isNewInstall) return { modelIds: [], hasVoiceprint: false, settings: {} }
  if (!hasRealSpeech) return READY_DEVICE
  return {
    modelIds: READY_DEVICE.modelIds.filter(
      (id) => id !== 'campplus' || import.meta.env.HAS_SPEAKER_MODEL
    ),
    hasVoiceprint: false,
    settings: { ...READY_DEVICE.settings, visitLanguage: 'en' },
  }
}

/** Real and scripted engines have a device each, because their voiceprints are not comparable. */
async function openDevice(hasRealSpeech: boolean): Promise<StandInServices> {
  const deviceName = hasRealSpeech ? 'real' : 'scripted'
  const files = await openPersistentMap<FileSystemEntry>(`${deviceName}-files`)
  const secrets = await openPersistentMap<string>(`${deviceName}-secrets`)
  const services = createStandInServices(
    createMemoryFileSystem(files),
    createSecretStoreStandIn(secrets)
  )
  const { pendingReset } = previewStore.getState()
  if (pendingReset !== null || files.size === 0) {
    files.clear()
    await seedDevice(
      services,
      getSeed(hasRealSpeech, pendingReset === 'newInstall')
    )
    previewStore.setState({ pendingReset: null, clipboardText: '' })
  }
  // The app store remembers a purchase across launches.
  const { entitlement } = await readSettings(services)
  services.billing.setEntitlement(entitlement)
  return services
}

export async function createPreviewServices(): Promise<Services> {
  const hasRealSpeech = hasRealSpeechEngines(getConditions())
  const standIns = await openDevice(hasRealSpeech)
  standIns.modelHost.requestDelayMs = MODEL_REQUEST_DELAY_MS
  applyConditions(standIns)

  return {
    ...standIns,
    ...(hasRealSpeech && remoteEngines),
    ...createPreviewMicrophone(standIns),
    ...addSampleDocument(standIns.camera, await readVisitLanguage(standIns)),
    languageModel: import.meta.env.HAS_LANGUAGE_MODEL
      ? remoteEngines.languageModel
      : createLanguageModelStandIn(
          hasRealSpeech ? undefined : findPreparedSoap,
          SUMMARY_CHUNK_DELAY_MS
        ),
    clipboard: panelClipboard,
    clock: {
      ...systemClock,
      getNow: () =>
        addHours(new Date(), Number(getConditions().clockOffsetHours)),
    },
    documentPicker: browserDocumentPicker,
    shareSheet: browserShareSheet,
  }
}
