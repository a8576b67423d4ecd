import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { SettingsStore } from '@/features/settings/settingsStore'
import type { Services } from '@/services'
import type { RecordStore } from '@/storage/recordStore'
import { AppError, getErrorCode } from '@/types/appError'
import type { ReadyModels } from '@/types/readyModels'
import { createSerialQueue } from '@/utils/serialQueue'
import {
  buildAiModel,
  loadAiModels,
  type AiModels,
  type ModelStatus,
} from './aiModel'
import { createDownloadQueue } from './downloadQueue'
import { MODEL_IDS, SPEECH_MODEL_IDS, type ModelId } from './modelCatalogue'
import { removeModelFiles } from './modelFiles'
import { findMemoryIssue, type DeviceCapacity } from './modelRequirements'
import { getReadyModels } from './readyModels'

export interface ModelsState {
  models: AiModels
  /** Keeps its identity while a download progresses. */
  readyModels: ReadyModels
  /** The result of the last `measureCapacity`, or null before the first. */
  capacity: DeviceCapacity | null
  measureCapacity(): Promise<DeviceCapacity>
  /** Resolves once the download is queued. Any failure becomes the model's `error` status. */
  downloadModel(modelId: ModelId): Promise<void>
  /** Also removes the bytes received so far. */
  cancelDownload(modelId: ModelId): Promise<void>
  deleteModel(modelId: ModelId): Promise<void>
  /** Call at launch. The store calls it on return to the foreground or to a network. */
  resumeDownloads(): void
  /** Rejects with `insufficientMemory` when the model is not offered. */
  chooseLanguageModel(modelId: ModelId): Promise<void>
}
export type ModelsStore = StoreApi<ModelsState>

interface ModelsDependencies {
  services: Services
  recordStore: RecordStore
  settings: SettingsStore
}

/** A wrong checksum would cost a whole download each time, so only the clinician repeats it. */
function isResumable(model: ModelStatus): boolean {
  if (model.status !== 'error') return model.status === 'downloading'
  return !['replyMalformed', 'insufficientMemory'].includes(model.errorCode)
}

export async function createModelsStore({
  services,
  recordStore,
  settings,
}: ModelsDependencies): Promise<ModelsStore> {
  const { deviceInfo, fileSystem } = services
  const requestedIdsRecord = await recordStore.openRecord({
    type: 'requestedModels',
    version: 1,
    schema: z.array(z.string()),
    defaultValue: [],
  })
  const initialModels = await loadAiModels(
    fileSystem,
    requestedIdsRecord.initialValue
  )
  const downloadQueue = createDownloadQueue(
    services,
    (modelId, status, progress) => {
      setModelStatus(modelId, status, progress)
      if (status.status === 'error' && !isResumable(status)) {
        // If this write fails, the next launch tries the download once more.
        void Promise.allSettled([removeRequest(modelId)])
      }
    }
  )
  const enqueueAction = createSerialQueue()

  function getChosenModelId(): string | null {
    return settings.getState().settings.languageModelId
  }

  async function removeRequest(modelId: ModelId): Promise<void> {
    await requestedIdsRecord.update((ids) => ids.filter((id) => id !== modelId))
  }

  function setModelStatus(
    modelId: ModelId,
    status: ModelStatus,
    progress?: number
  ): void {
    const state = store.getState()
    const previous = state.models[modelId]
    const model = buildAiModel(modelId, status, progress ?? previous.progress)
    if (shallow(model, previous)) return
    const models = { ...state.models, [modelId]: model }
    const readyModels = [model.status, previous.status].includes('ready')
      ? getReadyModels(models, getChosenModelId())
      : state.readyModels
    store.setState({ models, readyModels })
  }

  async function measureCapacity(): Promise<DeviceCapacity> {
    const capacity = {
      freeMemoryBytes: await deviceInfo.getFreeMemoryBytes(),
      totalMemoryBytes: await deviceInfo.getTotalMemoryBytes(),
      freeStorageBytes: await fileSystem.getFreeBytes(),
    }
    store.setState({ capacity })
    return capacity
  }

  async function assertOffered(modelId: ModelId): Promise<void> {
    const modelInUseId = store.getState().readyModels.language?.id
    const issue = findMemoryIssue(
      modelId,
      await measureCapacity(),
      modelInUseId
    )
    if (issue !== null) {
      throw new AppError(
        'insufficientMemory',
        `${modelId} exceeds the device's ${issue}`
      )
    }
  }

  async function requestModel(modelId: ModelId): Promise<void> {
    const { models, readyModels } = store.getState()
    if (['ready', 'downloading'].includes(models[modelId].status)) return
    await assertOffered(modelId)
    // Without a stored choice, a second model could displace the one in use.
    if (models[modelId].kind === 'llm' && getChosenModelId() === null) {
      const languageModelId = readyModels.language?.id ?? modelId
      await settings.getState().updateSettings({ languageModelId })
    }
    await requestedIdsRecord.update((ids) => [...new Set([...ids, modelId])])
    downloadQueue.start(modelId)
  }

  /** Removes the files before writing the record, so that it works on a full disk. */
  async function removeModel(modelId: ModelId): Promise<void> {
    await downloadQueue.stop(modelId)
    const { models } = store.getState()
    const isVoiceActivityNeeded = SPEECH_MODEL_IDS.some(
      (id) => id !== modelId && models[id].status !== 'absent'
    )
    await removeModelFiles(fileSystem, modelId, isVoiceActivityNeeded)
    setModelStatus(modelId, { status: 'absent' }, 0)
    await removeRequest(modelId)
  }

  const store: ModelsStore = createStore<ModelsState>()((_set, get) => ({
    models: initialModels,
    readyModels: getReadyModels(initialModels, getChosenModelId()),
    capacity: null,
    measureCapacity,
    downloadModel: (modelId) =>
      enqueueAction(() => requestModel(modelId)).catch((error: unknown) =>
        setModelStatus(modelId, {
          status: 'error',
          errorCode: getErrorCode(error),
        })
      ),
    cancelDownload: (modelId) =>
      enqueueAction(async () => {
        if (get().models[modelId].status !== 'ready') await removeModel(modelId)
      }),
    deleteModel: (modelId) => enqueueAction(() => removeModel(modelId)),
    resumeDownloads() {
      void enqueueAction(async () => {
        MODEL_IDS.filter((id) => isResumable(get().models[id])).forEach(
          downloadQueue.start
        )
      })
    },
    async chooseLanguageModel(modelId) {
      await assertOffered(modelId)
      await settings.getState().updateSettings({ languageModelId: modelId })
    },
  }))

  settings.subscribe(() => {
    const state = store.getState()
    const readyModels = getReadyModels(state.models, getChosenModelId())
    if (readyModels.language?.id !== state.readyModels.language?.id)
      store.setState({ readyModels })
  })
  services.appLifecycle.subscribe((status) => {
    if (status === 'active') store.getState().resumeDownloads()
  })
  services.networkMonitor.subscribe((isConnected) => {
    if (isConnected) store.getState().resumeDownloads()
  })
  return store
}
