import { summaryRequestSchema } from '@/types/summaryRequest'
import { waitUntil } from '@/utils/abort'
import type { StandInServices } from '../standIns/createStandInServices'
import {
  conditionsSchema,
  hasRealSpeechEngines,
  type ConditionName,
  type Conditions,
} from './conditions'
import { getConditions, previewStore } from './previewStore'
import { summariseRequest } from './sampleSummary'

const GIGABYTE = 1e9
const PROMPT_DURATION_MS = 600

type ConditionEffects = Partial<
  Record<ConditionName, (conditions: Conditions) => void>
>

function createEffects(services: StandInServices): ConditionEffects {
  const { authenticator, deviceInfo, microphone } = services
  return {
    display: ({ display }) =>
      (deviceInfo.deviceType = display === 'tablet' ? 'tablet' : 'phone'),
    deviceLanguage: ({ deviceLanguage }) =>
      (deviceInfo.languageTags =
        deviceLanguage === 'browser'
          ? [...navigator.languages]
          : [deviceLanguage]),
    appStatus: ({ appStatus }) => services.appLifecycle.setStatus(appStatus),
    phoneCall: ({ phoneCall }) =>
      phoneCall === 'in progress' && microphone.interrupt(),
    bluetooth: ({ bluetooth }) =>
      (microphone.isBluetoothConnected = bluetooth === 'connected'),
    network: ({ network }) =>
      services.networkMonitor.setConnected(network === 'online'),
    // A phone's clock is changed in its own settings, so the app leaves and returns.
    clockOffsetHours({ appStatus }) {
      services.appLifecycle.setStatus('background')
      services.appLifecycle.setStatus(appStatus)
    },
    microphonePermission: ({ microphonePermission }) =>
      (microphone.permission.status = microphonePermission),
    cameraPermission: ({ cameraPermission }) =>
      (services.camera.permission.status = cameraPermission),
    unlockMethod: ({ unlockMethod }) => (authenticator.method = unlockMethod),
    freeMemoryGb: ({ freeMemoryGb }) =>
      (deviceInfo.freeMemoryBytes = Number(freeMemoryGb) * GIGABYTE),
    freeStorageGb: ({ freeStorageGb }) =>
      (services.fileSystem.freeBytes = Number(freeStorageGb) * GIGABYTE),
    // The system engine's stand-in understands only scripted audio.
    systemSpeech: (conditions) =>
      services.systemSpeechEngine.setStatus(
        hasRealSpeechEngines(conditions)
          ? 'unavailable'
          : conditions.systemSpeech
      ),
    appStore: ({ appStore }) => services.billing.setBehaviour(appStore),
  }
}

/** Sets the answers that are read from the panel at the moment of each request. */
function setAnswers({ authenticator, httpClient }: StandInServices): void {
  authenticator.authenticate = async () => {
    await new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS))
    return getConditions().unlockResult
  }
  httpClient.answerPost = async ({ body, signal }) => {
    const request = summaryRequestSchema.parse(JSON.parse(body))
    previewStore.setState({
      serverText: request.transcript.map(({ text }) => text).join('\n'),
    })
    await waitUntil(
      () => getConditions().summaryServer !== 'silent',
      previewStore.subscribe,
      signal
    )
    return getConditions().summaryServer === 'answering'
      ? { status: 200, body: JSON.stringify(summariseRequest(request)) }
      : { status: 401, body: '' }
  }
}

/** Applies the panel's conditions to the stand-ins, now and whenever one changes. */
export function applyConditions(services: StandInServices): void {
  const effects = createEffects(services)
  const names = conditionsSchema.keyof().options
  setAnswers(services)
  names.forEach((name) => effects[name]?.(getConditions()))

  const unsubscribe = previewStore.subscribe(({ conditions }, previous) =>
    names
      .filter((name) => conditions[name] !== previous.conditions[name])
      .forEach((name) => effects[name]?.(conditions))
  )
  window.addEventListener('pagehide', unsubscribe)
}
