import Check from 'lucide-react-native/icons/check'
import Minus from 'lucide-react-native/icons/minus'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { ThemedText, LimitedFontScale } from '@/components/ThemedText'
import { FREE_NOTES_PER_DAY } from '@/features/billing/freeTier'
import { spacing } from '@/theme/metrics'

interface TierRowProps {
  feature?: string
  /** What a screen reader says for the whole row. Without it, the row is hidden. */
  label?: string
  free: ReactNode
  full: ReactNode
}

const PAID_FEATURES = ['presets', 'remoteAi', 'export'] as const

function TierRow({ feature, label, free, full }: TierRowProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      aria-hidden={!label}
      style={styles.row}
    >
      <ThemedText variant="secondary" style={styles.feature}>
        {feature}
      </ThemedText>
      <LimitedFontScale>
        <View style={styles.freeCell}>{free}</View>
        <View style={styles.fullCell}>{full}</View>
      </LimitedFontScale>
    </View>
  )
}

function renderFreeText(text: string | number): ReactElement {
  return (
    <ThemedText variant="secondary" color="textMuted" align="center">
      {text}
    </ThemedText>
  )
}

function renderFullText(text: string): ReactElement {
  return (
    <ThemedText
      variant="secondary"
      weight="semibold"
      color="accentText"
      align="center"
    >
      {text}
    </ThemedText>
  )
}

export function TierTable(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'subscription.tiers' })
  return (
    <Card hasDividers>
      <TierRow
        free={renderFreeText(t('free'))}
        full={renderFullText(t('full'))}
      />
      <TierRow
        feature={t('notesPerDay')}
        label={t('rowLabel', {
          feature: t('notesPerDay'),
          free: FREE_NOTES_PER_DAY,
          full: t('noLimit'),
        })}
        free={renderFreeText(FREE_NOTES_PER_DAY)}
        full={renderFullText(t('noLimit'))}
      />
      {PAID_FEATURES.map((feature) => (
        <TierRow
          key={feature}
          feature={t(feature)}
          label={t('rowLabel', {
            feature: t(feature),
            free: t('notIncluded'),
            full: t('included'),
          })}
          free={<Icon icon={Minus} size={18} />}
          full={<Icon icon={Check} size={18} color="accent" />}
        />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 45,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.sm,
  },
  feature: { flex: 1 },
  freeCell: { width: '18%', alignItems: 'center' },
  fullCell: { width: '26%', alignItems: 'center' },
})
