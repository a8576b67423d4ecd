import type { ReactElement } from 'react'
import { Controller, type Control, type FieldError } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextField } from '@/components/TextField'
import type { TermInput } from '@/features/dictionary/termInput'
import { MAX_TERM_LENGTH } from '@/types/dictionaryTerm'

interface TermFieldProps {
  control: Control<TermInput>
  name: keyof TermInput
  onSubmit(): void
}

export function TermField({
  control,
  name,
  onSubmit,
}: TermFieldProps): ReactElement {
  const { t } = useTranslation()

  function describeError(error: FieldError | undefined): string | undefined {
    if (error?.type === 'too_small') return t('dictionary.form.required')
    if (error?.type === 'too_big')
      return t('dictionary.form.tooLong', { limit: MAX_TERM_LENGTH })
    return error?.message
  }

  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t(`dictionary.form.${name}`)}
          hint={t(`dictionary.form.${name}Hint`)}
          error={describeError(fieldState.error)}
          characterLimit={MAX_TERM_LENGTH}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={onSubmit}
          autoCapitalize="none"
          // Autocorrect would replace the misheard spelling, or swap one drug name for another.
          autoCorrect={false}
          enterKeyHint={name === 'heard' ? 'next' : 'done'}
          submitBehavior="submit"
        />
      )}
    />
  )
}
