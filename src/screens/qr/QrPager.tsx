import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'

interface QrPagerProps {
  partIndex: number
  partCount: number
  onChange(partIndex: number): void
}

export function QrPager({
  partIndex,
  partCount,
  onChange,
}: QrPagerProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (partCount <= 1) {
    return <Button label={t('common.done')} onPress={navigation.goBack} />
  }
  return (
    <ButtonRow>
      <Button
        label={t('qr.previous')}
        icon={ChevronLeft}
        variant="neutral"
        isDisabled={partIndex === 0}
        onPress={() => onChange(partIndex - 1)}
      />
      {/* Not "Done" on the last part: one tap too many would skip that code. */}
      <Button
        label={t('qr.next')}
        icon={ChevronRight}
        iconPosition="end"
        isDisabled={partIndex === partCount - 1}
        onPress={() => onChange(partIndex + 1)}
      />
    </ButtonRow>
  )
}
