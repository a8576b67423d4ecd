import type { LucideIcon } from 'lucide-react-native'
import Cake from 'lucide-react-native/icons/cake'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import User from 'lucide-react-native/icons/user'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/Button'
import { IconTile } from '@/components/IconTile'
import { ThemedText } from '@/components/ThemedText'
import type { SpanWithContext } from '@/features/noteEditing/spanContexts'
import { joinDetails } from '@/i18n/formatters'
import { spacing } from '@/theme/metrics'
import type { MaskType } from '@/types/maskSpan'

const TYPE_ICONS: Record<MaskType, LucideIcon> = {
  name: User,
  address: MapPin,
  dob: Cake,
  phone: Phone,
}

/** With less room, the button moves below the text. */
const MIN_TEXT_WIDTH = 96

export function SpanRow({
  span,
  context,
  onToggle,
}: SpanWithContext & { onToggle(): void }): ReactElement {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const { type, placeholder, original, userUnmasked } = span
  const action = userUnmasked ? 'maskAgain' : 'unmask'
  return (
    <View style={styles.row}>
      <IconTile
        icon={TYPE_ICONS[type]}
        tone={userUnmasked ? 'neutral' : 'accent'}
      />
      <View style={styles.body}>
        <View style={styles.header}>
          <View
            accessible
            style={[styles.identity, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
          >
            <ThemedText weight="medium">{original}</ThemedText>
            <ThemedText variant="caption" color="textMuted">
              {joinDetails([t(`maskReview.types.${type}`), placeholder])}
            </ThemedText>
          </View>
          <Button
            isCompact
            label={t(`maskReview.${action}`)}
            accessibilityLabel={t(`maskReview.${action}Label`, { original })}
            variant={userUnmasked ? 'tinted' : 'neutral'}
            onPress={onToggle}
          />
        </View>
        {context && (
          <ThemedText variant="caption" color="textMuted">
            {t('maskReview.openQuote')}
            {context.before}
            <ThemedText weight="semibold">{original}</ThemedText>
            {context.after}
            {t('maskReview.closeQuote')}
          </ThemedText>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  identity: { flexGrow: 1, flexShrink: 1 },
})
