import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import type { AiModel } from '@/features/models/aiModel'
import { MODEL_CATALOGUE } from '@/features/models/modelCatalogue'
import {
  getRequiredStorageBytes,
  type MemoryIssue,
} from '@/features/models/modelRequirements'
import { joinDetails, type Formatters } from '@/i18n/formatters'
import { useFormatters } from '@/i18n/useFormatters'
import type { ErrorCode } from '@/types/appError'

interface ModelTexts {
  name: string
  /** `Qwen3 4B · 1.5 GB of 2.5 GB` */
  details: string
  /** What the download is doing, or why the model is not offered. */
  statusLine: string | null
  failure: string | null
}

function describeFailure(
  model: AiModel,
  errorCode: ErrorCode,
  t: TFunction,
  { formatBytes }: Formatters
): string {
  switch (errorCode) {
    case 'offline':
      return t(`models.failures.${model.kind}Offline`)
    case 'storageFull': {
      const { asset } = MODEL_CATALOGUE[model.id]
      const requiredBytes = getRequiredStorageBytes(
        asset,
        model.progress * asset.sizeBytes
      )
      return t('models.failures.storageFull', {
        size: formatBytes(requiredBytes),
      })
    }
    case 'timeout':
    case 'unreachable':
      return t('models.failures.interrupted')
    case 'requestRefused':
    case 'untrustedCertificate':
      return t('models.failures.refused')
    case 'replyMalformed':
      return t('models.failures.damaged')
    case 'insufficientMemory':
      return t('models.failures.insufficientMemory')
    default:
      return t('models.failures.other')
  }
}

export function useModelTexts(
  model: AiModel,
  memoryIssue: MemoryIssue | null
): ModelTexts {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const { formatBytes } = formatters
  const total = formatBytes(model.sizeBytes)
  const downloaded = formatBytes(model.progress * model.sizeBytes)
  const isPartial = model.progress > 0 && model.progress < 1

  function getStatusLine(): string | null {
    if (memoryIssue !== null) {
      return t(`models.memoryIssues.${memoryIssue}`, {
        size: formatBytes(model.minFreeMemBytes),
      })
    }
    if (model.status !== 'downloading' || model.phase === 'transferring')
      return null
    return t(`models.phases.${model.phase}`)
  }

  return {
    name: t(`models.names.${model.id}`),
    details: joinDetails([
      MODEL_CATALOGUE[model.id].productName,
      isPartial ? t('models.downloadedSize', { downloaded, total }) : total,
    ]),
    statusLine: getStatusLine(),
    failure:
      model.status === 'error'
        ? describeFailure(model, model.errorCode, t, formatters)
        : null,
  }
}
