import { createBillingStore } from '@/features/billing/billingStore'
import { createDictionaryStore } from '@/features/dictionary/dictionaryStore'
import {
  createImportExport,
  type ImportExport,
} from '@/features/importExport/importExport'
import { createLockStore } from '@/features/lock/lockStore'
import { createModelsStore } from '@/features/models/modelsStore'
import { createNotesStore } from '@/features/notes/notesStore'
import {
  createNoteActions,
  type NoteActions,
} from '@/features/pipeline/noteActions'
import type { PipelineDependencies } from '@/features/pipeline/pipelineContext'
import {
  createPipelineStore,
  type PipelineStore,
} from '@/features/pipeline/pipelineStore'
import { createNoteRestorer } from '@/features/pipeline/restoreNote'
import { createPresetsStore } from '@/features/presets/presetsStore'
import {
  createRecorderStore,
  type RecorderStore,
} from '@/features/recording/recorderStore'
import { createRetention, type Retention } from '@/features/retention/retention'
import { createSettingsStore } from '@/features/settings/settingsStore'
import { createVoiceprintStore } from '@/features/speakers/voiceprintStore'
import { createSummaryRouter } from '@/features/summary/summaryRouter'
import type { Services } from '@/services'
import { openRecordStore } from '@/storage/recordStore'
import {
  createRecordDamageStore,
  type RecordDamageStore,
} from './recordDamageStore'
import { startBackgroundWork } from './startBackgroundWork'

export interface AppStores extends PipelineDependencies {
  importExport: ImportExport
  noteActions: NoteActions
  pipeline: PipelineStore
  recorder: RecorderStore
  retention: Retention
  recordDamage: RecordDamageStore
}

/** Resolves as soon as a visit can be recorded; the stored notes load afterwards. */
export async function createAppStores(services: Services): Promise<AppStores> {
  const { clock } = services
  const recordStore = await openRecordStore(services)
  const settings = await createSettingsStore(recordStore)
  const [billing, dictionary, models, presets, voiceprint] = await Promise.all([
    createBillingStore({ services, recordStore, settings }),
    createDictionaryStore({ services, recordStore }),
    createModelsStore({ services, recordStore, settings }),
    createPresetsStore({ recordStore, settings }),
    createVoiceprintStore({ services, recordStore }),
  ])
  const notes = createNotesStore(services, createNoteRestorer(clock, billing))

  const dependencies: PipelineDependencies = {
    services,
    billing,
    dictionary,
    lock: createLockStore(services),
    models,
    notes,
    presets,
    settings,
    summaryRouter: createSummaryRouter({
      services,
      settings,
      getReadyModels: () => models.getState().readyModels,
    }),
    voiceprint,
  }
  const pipeline = createPipelineStore(dependencies)

  const appStores: AppStores = {
    ...dependencies,
    importExport: createImportExport({
      services,
      settings,
      dictionary,
      presets,
    }),
    noteActions: createNoteActions(dependencies),
    pipeline,
    recorder: createRecorderStore({
      services,
      beginVisit: pipeline.getState().beginVisit,
    }),
    retention: createRetention({ clock, notes, settings }),
    recordDamage: createRecordDamageStore(recordStore.getDamagedTypes()),
  }
  startBackgroundWork(appStores)
  return appStores
}
