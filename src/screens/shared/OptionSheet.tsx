import type { ReactElement } from 'react'
import { Card } from '@/components/Card'
import { OptionRow } from '@/components/OptionRow'
import { Sheet } from '@/components/Sheet'

interface OptionSheetProps<Value> {
  title: string
  options: { value: Value; title: string; subtitle?: string }[]
  selectedValue: Value
  /** Called after `onClose`. */
  onSelect(value: Value): void
  onClose(): void
}

export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card hasDividers role="radiogroup" aria-label={title}>
        {options.map(({ value, ...texts }) => (
          <OptionRow
            key={String(value)}
            {...texts}
            isSelected={value === selectedValue}
            onPress={() => {
              onClose()
              onSelect(value)
            }}
          />
        ))}
      </Card>
    </Sheet>
  )
}
