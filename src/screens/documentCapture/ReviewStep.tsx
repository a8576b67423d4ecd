import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { DiscardChangesDialog } from '@/components/DiscardChangesDialog'
import { Screen } from '@/components/Screen'
import type { ScreenHeaderProps } from '@/components/ScreenHeader'
import { TextField } from '@/components/TextField'
import { useAsyncAction } from '@/components/useAsyncAction'
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard'

export interface CaptureDestination {
  saveLabel: string
  /** Calls `allowLeaving` once `text` is saved, then navigates. */
  saveText(text: string, allowLeaving: () => void): Promise<void>
}

interface ReviewStepProps extends CaptureDestination {
  header: ScreenHeaderProps
  recognizedText: string
  onRetake(): void
}

export function ReviewStep({
  header,
  recognizedText,
  saveLabel,
  saveText,
  onRetake,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation()
  const [text, setText] = useState(recognizedText)
  const [isConfirmingRetake, setIsConfirmingRetake] = useState(false)
  const isEmpty = text.trim() === ''
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(!isEmpty)
  const save = useAsyncAction(() => saveText(text, allowLeaving))

  function requestRetake(): void {
    if (isEmpty || text === recognizedText) onRetake()
    else setIsConfirmingRetake(true)
  }

  return (
    <Screen
      {...header}
      footer={
        <ButtonRow>
          <Button
            label={t('capture.retake')}
            variant="neutral"
            isDisabled={save.isPending}
            onPress={requestRetake}
          />
          <Button
            label={saveLabel}
            isDisabled={isEmpty}
            isLoading={save.isPending}
            onPress={save.run}
          />
        </ButtonRow>
      }
    >
      <Banner message={t('capture.review.notice')} />
      <TextField
        label={t('capture.review.field')}
        hint={t('capture.review.hint')}
        value={text}
        onChangeText={setText}
        multiline
        autoCorrect={false}
        style={styles.field}
      />
      {discardDialog}
      <DiscardChangesDialog
        isVisible={isConfirmingRetake}
        onKeepEditing={() => setIsConfirmingRetake(false)}
        onDiscard={onRetake}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ field: { minHeight: 320 } })
