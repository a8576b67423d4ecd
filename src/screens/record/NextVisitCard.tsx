import Mic from 'lucide-react-native/icons/mic'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { FloatingCard } from '@/components/FloatingCard'
import { ThemedText } from '@/components/ThemedText'

/** The button appears where Stop was, so a double tap must not start a visit. */
const DOUBLE_TAP_INTERVAL_MS = 400

export function NextVisitCard({ onStart }: { onStart(): void }): ReactElement {
  const { t } = useTranslation()
  const [isEnabled, setIsEnabled] = useState(false)
  useEffect(() => {
    const timerId = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timerId)
  }, [])

  return (
    <FloatingCard>
      <Button
        variant="tinted"
        icon={Mic}
        label={t('record.processing.next')}
        isDisabled={!isEnabled}
        onPress={onStart}
      />
      <ThemedText variant="caption" color="textMuted" align="center">
        {t('record.processing.nextHint')}
      </ThemedText>
    </FloatingCard>
  )
}
