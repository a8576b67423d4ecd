import { useState, type ReactElement, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { radius, sizes, spacing } from '@/theme/metrics'
import { createStylesHook } from '@/theme/useTheme'
import { ThemedText } from './ThemedText'
import { ThemedTextInput } from './ThemedTextInput'

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>
  label: string
  value: string
  onChangeText(text: string): void
  hint?: string
  /** Replaces `hint`. */
  error?: string
  /** Shows a counter. Longer text can still be typed, so that a paste is not cut short. */
  characterLimit?: number
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const characterCount = inputProps.value.length
  const message = error || hint
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <ThemedText variant="secondary" weight="medium" style={styles.label}>
          {label}
        </ThemedText>
        {characterLimit !== undefined && (
          <ThemedText
            variant="caption"
            color={characterCount > characterLimit ? 'danger' : 'textMuted'}
            isTabular
          >
            {characterCount}/{characterLimit}
          </ThemedText>
        )}
      </View>
      <ThemedTextInput
        aria-label={label}
        accessibilityHint={message}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {message ? (
        <ThemedText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
        >
          {message}
        </ThemedText>
      ) : null}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  multiline: { minHeight: 140, lineHeight: 24, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}))
