import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { OptionRow } from '@/components/OptionRow'
import { Tag } from '@/components/Tag'
import type { AiModel } from '@/features/models/aiModel'
import {
  findMemoryIssue,
  type DeviceCapacity,
} from '@/features/models/modelRequirements'
import { useModelTexts } from '@/screens/shared/models/useModelTexts'

interface LanguageModelOptionProps {
  model: AiModel
  capacity: DeviceCapacity | null
  isSelected: boolean
  isRecommended: boolean
  onSelect(): void
}

export function LanguageModelOption({
  model,
  capacity,
  isSelected,
  isRecommended,
  onSelect,
}: LanguageModelOptionProps): ReactElement {
  const { t } = useTranslation()
  const memoryIssue = capacity && findMemoryIssue(model.id, capacity)
  const { name, details, statusLine } = useModelTexts(model, memoryIssue)
  return (
    <OptionRow
      title={name}
      subtitle={statusLine === null ? details : `${details}\n${statusLine}`}
      isSelected={isSelected}
      isDisabled={memoryIssue !== null}
      onPress={onSelect}
    >
      {isRecommended && <Tag tone="accent" label={t('models.recommended')} />}
    </OptionRow>
  )
}
