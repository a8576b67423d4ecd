import MicOff from 'lucide-react-native/icons/mic-off'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { StatusContent } from '@/components/EmptyState'
import { FloatingCard } from '@/components/FloatingCard'
import { IconButton } from '@/components/IconButton'
import { useAsyncAction } from '@/components/useAsyncAction'
import { useOpenSettingsAction } from '@/screens/shared/useOpenSettingsAction'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import { RecordButton } from './RecordButton'
import { RecordCaption } from './RecordCaption'
import type { VisitStarter } from './useStartVisit'

interface RecordCardProps {
  isRecording: boolean
  visitStarter: VisitStarter
}

export function RecordCard({
  isRecording,
  visitStarter,
}: RecordCardProps): ReactElement {
  const { t } = useTranslation()
  const { pauseRecording, resumeRecording, stopRecording } =
    useAppStores().recorder.getState()
  const isPaused = useAppState(
    'recorder',
    ({ status }) => status === 'paused' || status === 'interrupted'
  )
  const togglePause = useAsyncAction(
    isPaused ? resumeRecording : pauseRecording
  )
  const stop = useAsyncAction(stopRecording)
  if (visitStarter.isMicrophoneDenied && !isRecording)
    return <MicrophoneDeniedCard />

  const recordingState = isPaused ? 'paused' : 'recording'
  return (
    <FloatingCard style={styles.card}>
      <View style={styles.controls}>
        {isRecording && (
          <IconButton
            variant="filled"
            icon={isPaused ? Play : Pause}
            label={t(isPaused ? 'record.resume' : 'record.pause')}
            onPress={togglePause.run}
          />
        )}
        <RecordButton
          label={t(isRecording ? 'record.stop' : 'record.start')}
          isRecording={isRecording}
          isBusy={visitStarter.isStarting || stop.isPending}
          onPress={isRecording ? stop.run : visitStarter.startVisit}
        />
        {isRecording && <DiscardButton />}
      </View>
      <RecordCaption state={isRecording ? recordingState : 'idle'} />
    </FloatingCard>
  )
}

function DiscardButton(): ReactElement {
  const { t } = useTranslation()
  const discard = useAsyncAction(
    useAppStores().recorder.getState().discardRecording
  )
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <IconButton
        variant="filled"
        icon={Trash}
        color="textMuted"
        label={t('record.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon={Trash}
        title={t('record.discardDialog.title')}
        message={t('record.discardDialog.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('record.discardDialog.keep')}
        isPending={discard.isPending}
        onConfirm={discard.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}

function MicrophoneDeniedCard(): ReactElement {
  const { t } = useTranslation()
  const openSettingsAction = useOpenSettingsAction()
  return (
    <FloatingCard>
      <StatusContent
        icon={MicOff}
        tone="caution"
        title={t('errors.microphoneDenied.title')}
        message={t('errors.microphoneDenied.message')}
      >
        <Button {...openSettingsAction} />
      </StatusContent>
    </FloatingCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
})
