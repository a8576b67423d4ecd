import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { radius, sizes, spacing } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { ThemedTextInput } from './ThemedTextInput'

interface SearchFieldProps {
  /** The placeholder and the screen reader label. */
  label: string
  value: string
  onChangeText(text: string): void
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          variant="inline"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, padding: 0 },
}))
