import type { ReactElement } from 'react'
import { Controller, type Control, type FieldError } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { TextField } from '@/components/TextField'
import type { PresetInput } from '@/features/presets/presetInput'
import {
  MAX_PRESET_INSTRUCTIONS_LENGTH,
  MAX_PRESET_NAME_LENGTH,
} from '@/types/preset'
import { SectionsField } from './SectionsField'

interface PresetFieldsProps {
  control: Control<PresetInput>
  isDefault: boolean
}

const CHARACTER_LIMITS = {
  name: MAX_PRESET_NAME_LENGTH,
  instructions: MAX_PRESET_INSTRUCTIONS_LENGTH,
}

export function PresetFields({
  control,
  isDefault,
}: PresetFieldsProps): ReactElement {
  const { t } = useTranslation()

  function describeError(
    error: FieldError | undefined,
    limit: number
  ): string | undefined {
    if (error?.type === 'too_small') return t('presets.form.nameRequired')
    if (error?.type === 'too_big') return t('presets.form.tooLong', { limit })
    return error?.message
  }

  function renderTextField(name: 'name' | 'instructions'): ReactElement {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t(`presets.form.${name}`)}
            placeholder={t(`presets.form.${name}Placeholder`)}
            hint={
              name === 'instructions'
                ? t('presets.form.instructionsHint')
                : undefined
            }
            error={describeError(fieldState.error, CHARACTER_LIMITS[name])}
            characterLimit={CHARACTER_LIMITS[name]}
            multiline={name === 'instructions'}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
    )
  }

  return (
    <>
      {isDefault ? (
        <Banner message={t('presets.form.defaultNotice')} />
      ) : (
        renderTextField('name')
      )}
      {renderTextField('instructions')}
      <Controller
        control={control}
        name="sections"
        render={({ field, fieldState }) => (
          <SectionsField
            sections={field.value}
            hasError={fieldState.invalid}
            onChange={field.onChange}
          />
        )}
      />
    </>
  )
}
