import type { AiModels } from '@/features/models/aiModel'
import {
  LANGUAGE_MODEL_IDS,
  RECOGNIZER_MODEL_ID,
} from '@/features/models/modelCatalogue'
import { findRouteIssue } from '@/features/summary/summaryRoute'
import { canTranscribe } from '@/features/transcription/canTranscribe'
import type { SystemSpeechStatus } from '@/services/speech'
import type { ReadyModels } from '@/types/readyModels'
import type { Settings } from '@/types/settings'

export type ReadinessIssue =
  | 'speechModelMissing'
  | 'speechModelDownloading'
  | 'speechModelOffline'
  | 'systemSpeechUnavailable'
  | 'languageModelMissing'
  | 'languageModelDownloading'
  | 'serverNotConfigured'
  | 'serverOffline'
  | 'fullAccessRequired'

interface ReadinessInputs {
  settings: Settings
  models: AiModels
  readyModels: ReadyModels
  isConnected: boolean
  /** Null until the system has answered. */
  systemSpeechStatus: SystemSpeechStatus | null
}

/** Returns what would keep a visit recorded now from becoming a note. */
export function findReadinessIssues(inputs: ReadinessInputs): ReadinessIssue[] {
  return [findSpeechIssue(inputs), findSummaryIssue(inputs)].filter(
    (issue) => issue !== null
  )
}

export function isDownloadingLanguageModel(models: AiModels): boolean {
  return LANGUAGE_MODEL_IDS.some((id) => models[id].status === 'downloading')
}

function findSpeechIssue({
  settings,
  models,
  readyModels,
  isConnected,
  systemSpeechStatus,
}: ReadinessInputs): ReadinessIssue | null {
  if (settings.speechEngine === 'system') {
    return (systemSpeechStatus ?? 'available') === 'available'
      ? null
      : 'systemSpeechUnavailable'
  }
  if (canTranscribe(settings.speechEngine, readyModels)) return null
  if (!isConnected) return 'speechModelOffline'
  return models[RECOGNIZER_MODEL_ID].status === 'downloading'
    ? 'speechModelDownloading'
    : 'speechModelMissing'
}

function findSummaryIssue({
  settings,
  models,
  readyModels,
  isConnected,
}: ReadinessInputs): ReadinessIssue | null {
  switch (findRouteIssue(settings, readyModels)) {
    case null:
      return settings.summaryAi === 'local' || isConnected
        ? null
        : 'serverOffline'
    case 'languageModelMissing':
      return isDownloadingLanguageModel(models)
        ? 'languageModelDownloading'
        : 'languageModelMissing'
    case 'fullAccessRequired':
      return 'fullAccessRequired'
    default:
      return 'serverNotConfigured'
  }
}
