import { describe, expect, it, vi } from 'vitest'
import { createSettingsStore } from '@/features/settings/settingsStore'
import { createStandInServices } from '../../../dev/standIns/createStandInServices'
import { installModels } from '../../../dev/standIns/modelHost'
import { createTestRecordStore } from '../../../test/builders/createTestRecordStore'
import {
  createTestServices,
  type TestServices,
} from '../../../test/fakes/createTestServices'
import { RETRY_DELAYS_MS } from './downloadAsset'
import {
  MODEL_CATALOGUE,
  VOICE_ACTIVITY_ASSET,
  type ModelId,
} from './modelCatalogue'
import { createModelsStore } from './modelsStore'

const settleTasks = () => new Promise((resolve) => setTimeout(resolve, 5))

async function openStore(services: TestServices = createTestServices()) {
  const recordStore = await createTestRecordStore(services)
  const settings = await createSettingsStore(recordStore)
  const store = await createModelsStore({ services, recordStore, settings })
  store.getState().resumeDownloads()
  const waitForModel = (modelId: ModelId, expected: object) =>
    vi.waitFor(
      () => expect(store.getState().models[modelId]).toMatchObject(expected),
      { interval: 2, timeout: 20_000 }
    )
  return {
    ...{ services, store, waitForModel },
    actions: store.getState(),
    listFiles: () => services.fileSystem.listDirectory('models'),
    restart: () =>
      openStore({
        ...createStandInServices(services.fileSystem, services.secretStore),
        clock: services.clock,
      }),
    async download(modelId: ModelId, expected: object = { status: 'ready' }) {
      await store.getState().downloadModel(modelId)
      await waitForModel(modelId, expected)
    },
    async downloadUntilStalled(modelId: ModelId) {
      services.modelHost.fault = 'stall'
      await store.getState().downloadModel(modelId)
      await settleTasks()
    },
  }
}

async function openStoreWithModels(modelIds: ModelId[]) {
  const services = createTestServices()
  await installModels(services.fileSystem, modelIds)
  return openStore(services)
}

describe('downloading', () => {
  it('makes no request while nothing is downloading', async () => {
    const { services } = await openStoreWithModels(['qwen3Small'])

    services.appLifecycle.setStatus('active')
    services.networkMonitor.setConnected(true)
    await settleTasks()

    expect(services.modelHost.requests).toEqual([])
  })

  it('makes the recogniser ready at paths that exist', async () => {
    const { services, store, download, listFiles } = await openStore()

    await download('senseVoice')

    const { recognizer, voiceActivity } = store.getState().readyModels
    for (const path of [
      recognizer?.modelPath,
      recognizer?.tokensPath,
      voiceActivity?.path,
    ]) {
      expect(await services.fileSystem.getFileSize(path ?? '')).toBeGreaterThan(
        0
      )
    }
    expect(await listFiles()).toHaveLength(2)
  })

  it('downloads the VAD file once for both speech models', async () => {
    const { services, actions, download } = await openStore()

    await actions.downloadModel('campplus')
    await download('senseVoice')

    expect(
      services.modelHost.requests.filter(
        ({ url }) => url === VOICE_ACTIVITY_ASSET.url
      )
    ).toHaveLength(1)
  })

  it('does not install an archive that yielded no files', async () => {
    const { services, store, download } = await openStore()
    services.archiveExtractor.extractTarBz2 = async () => {}

    await download('senseVoice', {
      status: 'error',
      errorCode: 'storageFailed',
    })

    expect(store.getState().readyModels.recognizer).toBeNull()
  })

  it('does not make a speech model wait for a language model', async () => {
    const { services, store, download, downloadUntilStalled } =
      await openStore()
    await downloadUntilStalled('qwen3Small')
    services.modelHost.fault = null

    await download('campplus')

    expect(store.getState().models.qwen3Small.status).toBe('downloading')
  })

  it('holds a wake lock only while it downloads', async () => {
    const { services, actions, downloadUntilStalled } = await openStore()

    await downloadUntilStalled('qwen3Small')
    expect(services.displayController.wakeLockCount).toBe(1)

    await actions.cancelDownload('qwen3Small')
    expect(services.displayController.wakeLockCount).toBe(0)
  })

  it('keeps the identity of readyModels while a download progresses', async () => {
    const { store, downloadUntilStalled } = await openStore()
    const { readyModels } = store.getState()

    await downloadUntilStalled('qwen3Small')

    expect(store.getState().readyModels).toBe(readyModels)
  })

  it('refuses a model that exceeds free memory', async () => {
    const { services, download } = await openStore()

    await download('gemma4', {
      status: 'error',
      errorCode: 'insufficientMemory',
    })

    expect(services.modelHost.requests).toEqual([])
  })
})

describe('resuming', () => {
  it('continues from the same byte after a restart', async () => {
    const { services, downloadUntilStalled, restart } = await openStore()
    await downloadUntilStalled('qwen3Small')
    const stalledRequest = services.modelHost.requests.at(-1)

    const restarted = await restart()

    await restarted.waitForModel('qwen3Small', { status: 'ready' })
    expect(stalledRequest?.firstByte).toBeGreaterThan(8e8)
    expect(restarted.services.modelHost.requests[0]).toEqual(stalledRequest)
  })

  it('starts by itself when the network returns', async () => {
    const { services, download, waitForModel } = await openStore()
    services.networkMonitor.setConnected(false)
    await download('senseVoice', { status: 'error', errorCode: 'offline' })

    services.networkMonitor.setConnected(true)

    await waitForModel('senseVoice', { status: 'ready' })
  })

  it('stops after the last retry, and continues on return to the foreground', async () => {
    const { services, actions, waitForModel } = await openStore()
    services.modelHost.fault = 'drop'
    await actions.downloadModel('qwen3Small')
    for (const delayMs of RETRY_DELAYS_MS) {
      await settleTasks()
      services.clock.advance(delayMs)
    }
    await waitForModel('qwen3Small', {
      status: 'error',
      errorCode: 'unreachable',
      progress: 0.615,
    })

    services.modelHost.fault = null
    services.appLifecycle.setStatus('active')

    await waitForModel('qwen3Small', { status: 'ready' })
  })

  it('does not repeat a download that had a wrong checksum', async () => {
    const { services, download, restart } = await openStore()
    services.modelHost.fault = 'wrongBytes'
    await download('campplus', { status: 'error', errorCode: 'replyMalformed' })
    const requestCount = services.modelHost.requests.length

    services.appLifecycle.setStatus('active')
    await settleTasks()

    expect(services.modelHost.requests).toHaveLength(requestCount)
    await vi.waitFor(async () =>
      expect((await restart()).store.getState().models.campplus.status).toBe(
        'absent'
      )
    )
  })
})

describe('cancelling and deleting', () => {
  it('removes a cancelled download and does not resume it', async () => {
    const { actions, downloadUntilStalled, listFiles, restart } =
      await openStore()
    await downloadUntilStalled('qwen3Small')

    await actions.cancelDownload('qwen3Small')

    expect(await listFiles()).toEqual([])
    expect((await restart()).store.getState().models.qwen3Small).toMatchObject({
      status: 'absent',
      progress: 0,
    })
  })

  it('cancels a queued model without waiting for the one ahead of it', async () => {
    const { store, actions, downloadUntilStalled } = await openStore()
    await downloadUntilStalled('qwen3Small')
    await actions.downloadModel('qwen3Medium')

    await actions.cancelDownload('qwen3Medium')

    expect(store.getState().models.qwen3Medium.status).toBe('absent')
    expect(store.getState().models.qwen3Small.status).toBe('downloading')
  })

  it('keeps the VAD file until the last speech model is deleted', async () => {
    const { actions, listFiles } = await openStoreWithModels([
      'senseVoice',
      'campplus',
    ])

    await actions.deleteModel('senseVoice')
    expect(await listFiles()).toEqual([
      VOICE_ACTIVITY_ASSET.name,
      MODEL_CATALOGUE.campplus.asset.name,
    ])

    await actions.deleteModel('campplus')
    expect(await listFiles()).toEqual([])
  })
})

describe('the language model in use', () => {
  it('follows the choice', async () => {
    const { store, actions } = await openStoreWithModels([
      'qwen3Small',
      'qwen3Medium',
    ])

    await actions.chooseLanguageModel('qwen3Medium')

    expect(store.getState().readyModels.language?.id).toBe('qwen3Medium')
  })

  it('stays the same when another model is downloaded', async () => {
    const { store, download } = await openStoreWithModels(['qwen3Medium'])

    await download('qwen3Small')

    expect(store.getState().readyModels.language?.id).toBe('qwen3Medium')
  })

  it('falls back to another ready model when it is deleted', async () => {
    const { store, actions } = await openStoreWithModels([
      'qwen3Small',
      'qwen3Medium',
    ])
    await actions.chooseLanguageModel('qwen3Medium')

    await actions.deleteModel('qwen3Medium')

    expect(store.getState().readyModels.language?.id).toBe('qwen3Small')
  })
})
