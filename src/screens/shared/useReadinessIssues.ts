import {
  findReadinessIssues,
  type ReadinessIssue,
} from '@/features/pipeline/readiness'
import { useAppState } from '@/stores/useAppStores'
import { useSystemSpeechStatus } from './speechEngine/useSystemSpeechStatus'
import { useIsConnected } from './useIsConnected'
import { useSettings } from './useSettings'

export function useReadinessIssues(): ReadinessIssue[] {
  const { settings, visitLanguage } = useSettings()
  const { models, readyModels } = useAppState('models', (state) => state)
  const systemSpeechStatus = useSystemSpeechStatus(visitLanguage)
  const isConnected = useIsConnected()
  return findReadinessIssues({
    settings,
    models,
    readyModels,
    isConnected,
    systemSpeechStatus,
  })
}
