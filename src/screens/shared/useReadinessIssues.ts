import {
  findReadinessIssues,
  type ReadinessIssue,
} from '@/features/pipeline/readiness'
import { useAppState } from '@/stores/useAppStores'
import { useIsConnected } from './useIsConnected'
import { useSettings } from './useSettings'
import { useSystemSpeechStatus } from './useSystemSpeechStatus'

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
