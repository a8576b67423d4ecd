import { createSettingsStore } from '@/features/settings/settingsStore'
import {
  createSummaryRouter,
  type SummariseNoteOptions,
  type SummaryNote,
} from '@/features/summary/summaryRouter'
import type { Services } from '@/services'
import type { ReadyModels } from '@/types/readyModels'
import type { Segment } from '@/types/segment'
import { createTestRecordStore } from './createTestRecordStore'
import { createTestServices } from '../fakes/createTestServices'
import { createScriptedLanguageModel } from '../fakes/scriptedLanguageModel'

/** Returns `turnCount` distinct turns that last 90 minutes together. */
export function buildLongTranscript(
  turnCount: number,
  buildText = (index: number) => `Symptom number ${index} began last week.`
): Segment[] {
  const turnMs = Math.floor((90 * 60_000) / turnCount)
  return Array.from({ length: turnCount }, (_, index) => ({
    startMs: index * turnMs,
    endMs: (index + 1) * turnMs,
    speaker: index % 2 === 0 ? 'clinician' : 'patient',
    text: buildText(index),
  }))
}

/** Returns a router with full access and a ready model whose context is 4,096 tokens. */
export async function createTestSummaryRouter(
  overrides: Partial<Pick<Services, 'httpClient' | 'languageModel'>> = {}
) {
  const services = createTestServices()
  const model = createScriptedLanguageModel()
  const settings = await createSettingsStore(
    await createTestRecordStore(services)
  )
  await settings.getState().updateSettings({ entitlement: 'full' })
  const readyModels: ReadyModels = {
    voiceActivity: null,
    recognizer: null,
    speaker: null,
    language: {
      id: 'small',
      path: 'small.gguf',
      contextTokenCount: 4096,
      minFreeMemBytes: 1e9,
    },
  }
  const router = createSummaryRouter({
    services: { ...services, languageModel: model, ...overrides },
    settings,
    getReadyModels: () => readyModels,
  })
  const { signal } = new AbortController()
  return {
    services,
    model,
    settings,
    readyModels,
    router,
    summarise: (note: SummaryNote, options?: Partial<SummariseNoteOptions>) =>
      router.summariseNote(note, { signal, ...options }),
    prefill: (note: SummaryNote) => router.prefillNote(note, signal),
  }
}
