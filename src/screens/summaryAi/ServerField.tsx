import type { ComponentProps, ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextField } from '@/components/TextField'
import {
  SERVER_FORM_ISSUES,
  type ServerForm,
} from '@/features/summary/remote/serverForm'

interface ServerFieldProps extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<ServerForm>
  name: keyof ServerForm
  onEdit(): void
}

export function ServerField({
  control,
  name,
  onEdit,
  ...fieldProps
}: ServerFieldProps): ReactElement {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  const issue = SERVER_FORM_ISSUES.find((code) => code === error?.message)
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text)
        onEdit()
      }}
      onBlur={onBlur}
      error={issue && t(`summaryAi.form.issues.${issue}`)}
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  )
}
