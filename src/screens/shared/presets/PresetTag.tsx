import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Tag } from '@/components/Tag'
import type { Preset } from '@/types/preset'

export function PresetTag({
  preset,
  isLocked,
}: {
  preset: Preset
  isLocked: boolean
}): ReactElement | null {
  const { t } = useTranslation()
  if (isLocked) return <Tag label={t('presets.locked')} icon={Lock} />
  return preset.isDefault ? (
    <Tag label={t('presets.default')} tone="accent" />
  ) : null
}
