import type { Services } from '@/services'
import { createAppStores, type AppStores } from '@/stores/createAppStores'
import { READY_DEVICE, seedDevice } from '../preview/seedDevice'
import { createStandInServices } from '../standIns/createStandInServices'
import type { MicrophoneStandIn } from '../standIns/microphone'

/** The app's own stores with no screens, and the microphone that feeds them. */
export interface HeadlessApp extends AppStores {
  microphone: MicrophoneStandIn
}

interface HeadlessAppOptions {
  /** These replace the stand-ins. */
  engines: Partial<Services>
  isLive: boolean
  /** The clinician's voice; without it the transcript has no labels. */
  enrollmentSamples?: Float32Array
}

/** Starts an unlocked, English installation whose files are in memory. */
export async function startHeadlessApp({
  engines,
  isLive,
  enrollmentSamples,
}: HeadlessAppOptions): Promise<HeadlessApp> {
  const standIns = createStandInServices()
  // Audio does not arrive in real time, so no timer may fire.
  const clock = { ...standIns.clock, startTimer: () => () => {} }
  await seedDevice(standIns, {
    modelIds: READY_DEVICE.modelIds,
    hasVoiceprint: false,
    settings: {
      ...READY_DEVICE.settings,
      liveTranscription: isLive,
      visitLanguage: 'en',
    },
  })

  const stores = await createAppStores({ ...standIns, clock, ...engines })
  await stores.lock.getState().unlock('Unlock')
  await stores.notes.getState().loadNotes()
  const registration =
    enrollmentSamples &&
    (await stores.pipeline.getState().registerVoice(enrollmentSamples))
  if (registration === 'tooLittleSpeech') {
    throw new Error('The enrolment audio holds too little speech')
  }
  return { ...stores, microphone: standIns.microphone }
}
