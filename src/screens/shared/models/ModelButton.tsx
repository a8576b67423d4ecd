import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '@/components/Button'

/** A compact button whose screen reader label names its model. */
export function ModelButton({
  name,
  ...buttonProps
}: ButtonProps & { name: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <Button
      isCompact
      variant="neutral"
      accessibilityLabel={t('models.actionLabel', {
        action: buttonProps.label,
        name,
      })}
      {...buttonProps}
    />
  )
}
