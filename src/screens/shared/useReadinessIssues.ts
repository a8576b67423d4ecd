import { useEffect, useState } from 'react'
import {
  findReadinessIssues,
  type ReadinessIssue,
} from '@/features/pipeline/readiness'
import { useAppState, useAppStores } from '@/stores/useAppStores'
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

function useIsConnected(): boolean {
  const { networkMonitor } = useAppStores().services
  const [isConnected, setIsConnected] = useState(true)
  useEffect(() => {
    networkMonitor
      .isConnected()
      .then(setIsConnected, () => setIsConnected(false))
    return networkMonitor.subscribe(setIsConnected)
  }, [networkMonitor])
  return isConnected
}
