import { useState, type ReactElement, type Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/theme/typography'
import { createStylesHook, useColors } from '@/theme/useTheme'

interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>
  value: string
  onChangeText(text: string): void
}

/** A bare themed input, for use inside a row. It needs an `aria-label`. */
export function ThemedTextInput({
  value,
  onChangeText,
  style,
  ...inputProps
}: ThemedTextInputProps): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  // In an overlay `value` arrives one render after the keystroke. Passing the stale
  // value would reset the native text, which ends a Japanese composition.
  const [draft, setDraft] = useState({ sourceValue: value, text: value })
  if (draft.sourceValue !== value) setDraft({ sourceValue: value, text: value })
  return (
    <TextInput
      value={draft.text}
      onChangeText={(text) => {
        setDraft({ sourceValue: value, text })
        onChangeText(text)
      }}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoComplete="off"
      style={[styles.input, style]}
      {...inputProps}
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minWidth: 0,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
}))
