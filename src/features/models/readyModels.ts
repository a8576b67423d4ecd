import type { LanguageModelFile, ReadyModels } from '@/types/readyModels'
import type { AiModels } from './aiModel'
import { getAssetPaths } from './modelAssets'
import {
  CONTEXT_TOKEN_COUNT,
  LANGUAGE_MODEL_IDS,
  MODEL_CATALOGUE,
  RECOGNIZER_FILE_NAMES,
  RECOGNIZER_MODEL_ID,
  SPEAKER_MODEL_ID,
  VOICE_ACTIVITY_ASSET,
  type ModelId,
} from './modelCatalogue'

function getModelPath(modelId: ModelId): string {
  return getAssetPaths(MODEL_CATALOGUE[modelId].asset).installed
}

/** Returns the chosen model when it is ready, else the smallest one that is. */
function selectLanguageModel(
  models: AiModels,
  chosenModelId: string | null
): LanguageModelFile | null {
  const readyIds = LANGUAGE_MODEL_IDS.filter(
    (id) => models[id].status === 'ready'
  )
  const modelId = readyIds.find((id) => id === chosenModelId) ?? readyIds[0]
  if (modelId === undefined) return null
  return {
    id: modelId,
    path: getModelPath(modelId),
    contextTokenCount: CONTEXT_TOKEN_COUNT,
    minFreeMemBytes: models[modelId].minFreeMemBytes,
  }
}

export function getReadyModels(
  models: AiModels,
  chosenLanguageModelId: string | null
): ReadyModels {
  const hasRecognizer = models[RECOGNIZER_MODEL_ID].status === 'ready'
  const hasSpeakerModel = models[SPEAKER_MODEL_ID].status === 'ready'
  const recognizerDirectory = getModelPath(RECOGNIZER_MODEL_ID)
  return {
    voiceActivity:
      hasRecognizer || hasSpeakerModel
        ? {
            id: 'sileroVad',
            path: getAssetPaths(VOICE_ACTIVITY_ASSET).installed,
          }
        : null,
    recognizer: hasRecognizer
      ? {
          modelPath: `${recognizerDirectory}/${RECOGNIZER_FILE_NAMES.model}`,
          tokensPath: `${recognizerDirectory}/${RECOGNIZER_FILE_NAMES.tokens}`,
        }
      : null,
    speaker: hasSpeakerModel
      ? { id: SPEAKER_MODEL_ID, path: getModelPath(SPEAKER_MODEL_ID) }
      : null,
    language: selectLanguageModel(models, chosenLanguageModelId),
  }
}
