import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement, ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Sheet } from '@/components/Sheet'
import { useAsyncAction } from '@/components/useAsyncAction'
import {
  MAX_TERM_COUNT,
  termInputSchema,
  type TermInput,
} from '@/features/dictionary/termInput'
import { useAppStores } from '@/stores/useAppStores'
import type { DictionaryTerm } from '@/types/dictionaryTerm'
import { TermField } from './TermField'

interface TermFormSheetProps {
  /** The term to edit. Without it, the form adds one. */
  term?: DictionaryTerm
  title?: string
  initialHeard?: string
  /** Returns a message that refuses one field of `input`, or null to accept it. */
  findFieldIssue?(input: TermInput, fieldName: keyof TermInput): string | null
  /** Called after the term is stored, before `onClose`. */
  onSaved?(input: TermInput): void
  /** Shows a Delete button. */
  onDelete?(): void
  onClose(): void
  /** Shown above the fields, such as the turn that is being corrected. */
  children?: ReactNode
}

/** Mount it only while it is open. */
export function TermFormSheet({
  term,
  title,
  initialHeard = '',
  findFieldIssue,
  onSaved,
  onDelete,
  onClose,
  children,
}: TermFormSheetProps): ReactElement {
  const { t } = useTranslation()
  const { addTerm, updateTerm } = useAppStores().dictionary.getState()
  const { control, formState, handleSubmit, setError, setFocus } =
    useForm<TermInput>({
      resolver: zodResolver(termInputSchema),
      defaultValues: {
        heard: term?.heard ?? initialHeard,
        corrected: term?.corrected ?? '',
      },
    })

  const saving = useAsyncAction(
    handleSubmit(async (input) => {
      for (const fieldName of ['heard', 'corrected'] as const) {
        const message = findFieldIssue?.(input, fieldName)
        if (message) return setError(fieldName, { message })
      }
      const result = await (term ? updateTerm(term.id, input) : addTerm(input))
      if (result === 'saved') {
        onSaved?.(input)
        onClose()
      } else {
        const message = t(`dictionary.form.${result}`, {
          limit: MAX_TERM_COUNT,
        })
        setError(result === 'duplicate' ? 'heard' : 'root', { message })
      }
    })
  )
  const formError = formState.errors.root?.message

  return (
    <Sheet
      title={title ?? t(term ? 'dictionary.form.editTitle' : 'dictionary.add')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          {onDelete && (
            <Button
              label={t('common.delete')}
              variant="dangerTinted"
              onPress={onDelete}
            />
          )}
          <Button
            label={t('common.save')}
            isLoading={saving.isPending}
            onPress={saving.run}
          />
        </ButtonRow>
      }
    >
      {formError ? <Banner tone="danger" message={formError} /> : null}
      {children}
      <TermField
        control={control}
        name="heard"
        onSubmit={() => setFocus('corrected')}
      />
      <TermField
        control={control}
        name="corrected"
        onSubmit={() => saving.run()}
      />
    </Sheet>
  )
}
