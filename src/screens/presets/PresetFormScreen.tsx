import { zodResolver } from '@hookform/resolvers/zod'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { useAsyncAction } from '@/components/useAsyncAction'
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard'
import {
  MAX_CUSTOM_PRESET_COUNT,
  presetInputSchema,
  type PresetInput,
} from '@/features/presets/presetInput'
import type { RootStackParamList } from '@/navigation/routes'
import { useAppStores } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import { DEFAULT_PRESET } from '@/types/preset'
import { DeletePresetDialog } from './DeletePresetDialog'
import { PresetFields } from './PresetFields'

export function PresetFormScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'PresetForm'>): ReactElement {
  const { t } = useTranslation()
  const { presets, addPreset, updatePreset } = useAppStores().presets.getState()
  // Read once, so that the screen does not change while it leaves after a deletion.
  const [preset] = useState(() =>
    presets.find(({ id }) => id === route.params.presetId)
  )
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  const { control, formState, handleSubmit, setError } = useForm<PresetInput>({
    resolver: zodResolver(presetInputSchema),
    defaultValues: {
      name: preset?.name ?? '',
      instructions: preset?.instructions ?? '',
      sections: preset?.sections ?? DEFAULT_PRESET.sections,
    },
  })
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(
    formState.isDirty
  )

  function leaveForm(): void {
    allowLeaving()
    navigation.goBack()
  }

  const saving = useAsyncAction(
    handleSubmit(async (input) => {
      const result = await (preset
        ? updatePreset(preset.id, input)
        : addPreset(input))
      if (result === 'saved') return leaveForm()
      const message = t(`presets.form.${result}`, {
        limit: MAX_CUSTOM_PRESET_COUNT,
      })
      setError('name', { message }, { shouldFocus: true })
    })
  )

  return (
    <Screen
      title={t(preset ? 'presets.form.editTitle' : 'presets.form.addTitle')}
      onBack={navigation.goBack}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saving.isPending}
          onPress={saving.run}
        />
      }
    >
      <PresetFields control={control} isDefault={preset?.isDefault ?? false} />
      {preset && !preset.isDefault && (
        <Button
          label={t('presets.form.delete')}
          variant="dangerTinted"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {preset && isConfirmingDeletion && (
        <DeletePresetDialog
          preset={preset}
          onDeleted={leaveForm}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      {discardDialog}
    </Screen>
  )
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } })
