import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { radius, spacing } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'
import type { SoapKey } from '@/types/soap'
import { ThemedText } from './ThemedText'

/** The letter and name of a SOAP section. */
export function SectionLabel({ soapKey }: { soapKey: SoapKey }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.label}>
      <View aria-hidden style={styles.letter}>
        <ThemedText variant="secondary" weight="bold" color="accentText">
          {soapKey.toUpperCase()}
        </ThemedText>
      </View>
      <ThemedText role="heading" variant="secondary" weight="semibold">
        {t(`common.sections.${soapKey}`)}
      </ThemedText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  letter: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tag,
    backgroundColor: colors.accentTint,
  },
}))
