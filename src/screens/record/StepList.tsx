import type { TFunction } from 'i18next'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { ZoomIn } from 'react-native-reanimated'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { Spinner } from '@/components/Spinner'
import {
  PROGRESS_STEPS,
  type NoteProgress,
  type ProgressStep,
} from '@/features/pipeline/progressState'
import { parseServerAddress } from '@/features/summary/remote/serverAddress'
import { joinDetails } from '@/i18n/formatters'
import { MOTION_DURATION_MS, radius } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'
import type { Note } from '@/types/note'

type StepState = 'done' | 'current' | 'upcoming'

interface StepListProps {
  note: Note
  progress: NoteProgress
}

export function StepList({ note, progress }: StepListProps): ReactElement {
  const { t } = useTranslation()
  const currentIndex = PROGRESS_STEPS.indexOf(progress.step)
  return (
    <Card hasDividers>
      {PROGRESS_STEPS.map((step, index) => {
        const state = getStepState(index, currentIndex)
        const title = t(`record.processing.steps.${step}`)
        const detail =
          state === 'upcoming'
            ? undefined
            : describeStep(step, { note, progress }, t)
        return (
          <ListRow
            key={step}
            accessible
            role="group"
            aria-label={joinDetails([
              title,
              t(`record.processing.states.${state}`),
              detail,
            ])}
            leading={<StepIndicator state={state} />}
            title={title}
            titleColor={state === 'upcoming' ? 'textMuted' : 'text'}
            titleWeight={state === 'current' ? 'semibold' : 'regular'}
            value={detail}
          />
        )
      })}
    </Card>
  )
}

function getStepState(index: number, currentIndex: number): StepState {
  if (index === currentIndex) return 'current'
  return index < currentIndex ? 'done' : 'upcoming'
}

function describeStep(
  step: ProgressStep,
  { note, progress }: StepListProps,
  t: TFunction
): string | undefined {
  const hasTranscript = note.transcript.length > 0
  switch (step) {
    case 'transcribing':
      if (progress.isWaiting) return t('record.processing.waiting')
      if (hasTranscript)
        return t('record.processing.turns', { count: note.transcript.length })
      return `${Math.min(Math.floor(progress.processedMs / 10 / Math.max(note.durationSec, 1)), 100)}%`
    case 'labelling':
      if (!hasTranscript) return undefined
      return t(
        note.labelIssue === null
          ? 'record.processing.labelled'
          : 'record.processing.notLabelled'
      )
    case 'masking':
      return progress.step === step
        ? undefined
        : t('record.processing.masked', { total: note.maskMap.length })
    case 'summarising':
      return note.summaryAi === 'local'
        ? t('record.processing.onThisPhone')
        : parseServerAddress(note.serverUrl ?? '').address?.host
    default:
      return undefined
  }
}

function StepIndicator({ state }: { state: StepState }): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.indicator, styles[state]]}>
      {state === 'current' && <Spinner isDecorative />}
      {state === 'done' && (
        <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)}>
          <Icon icon={Check} size={16} color="success" />
        </Animated.View>
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  indicator: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  done: { backgroundColor: colors.successTint },
  current: { backgroundColor: colors.accentTint },
  upcoming: { borderWidth: 2, borderColor: colors.border },
}))
