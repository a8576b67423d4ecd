import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import type { ReadinessIssue } from '@/features/pipeline/readiness'

/** The screen that resolves each issue, and whether the issue is resolving by itself. */
const RESOLUTION_BY_ISSUE = {
  speechModelMissing: { route: 'ModelManager', tone: 'caution' },
  speechModelOffline: { route: 'ModelManager', tone: 'caution' },
  speechModelDownloading: { route: 'ModelManager', tone: 'accent' },
  systemSpeechUnavailable: { route: 'SpeechEngine', tone: 'caution' },
  languageModelMissing: { route: 'ModelManager', tone: 'caution' },
  languageModelDownloading: { route: 'ModelManager', tone: 'accent' },
  serverNotConfigured: { route: 'SummaryAi', tone: 'caution' },
  serverOffline: { route: 'SummaryAi', tone: 'caution' },
  fullAccessRequired: { route: 'SummaryAi', tone: 'caution' },
} as const satisfies Record<ReadinessIssue, unknown>

interface ReadinessBannerProps {
  issues: ReadinessIssue[]
  /** Defaults to saying that recording still works. */
  message?: string
}

/** Names every issue, and links to the screen that resolves the first. */
export function ReadinessBanner({
  issues,
  message,
}: ReadinessBannerProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [firstIssue] = issues
  if (firstIssue === undefined) return null

  const { route } = RESOLUTION_BY_ISSUE[firstIssue]
  return (
    <Banner
      tone={
        issues.some((issue) => RESOLUTION_BY_ISSUE[issue].tone === 'caution')
          ? 'caution'
          : 'accent'
      }
      title={issues.map((issue) => t(`record.readiness.${issue}`)).join('\n')}
      message={message ?? t('record.readiness.canRecord')}
      action={{
        label: t(`record.readiness.open.${route}`),
        onPress: () => navigation.navigate(route),
      }}
    />
  )
}
