import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'

import { FieldOutline, fieldPadding } from '@/components/form/FieldOutline'
import { DISABLED_OPACITY, spacing, typography } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface OutlinedInputProps extends Omit<TextInputProps, 'editable' | 'onFocus' | 'style'> {
  ref?: Ref<TextInput>
  label: string
  value: string
  error?: boolean
  disabled?: boolean
  /** An icon or icon button inside the end of the outline. */
  trailing?: ReactNode
}

export const OutlinedInput = ({
  label,
  error = false,
  disabled = false,
  trailing,
  placeholder,
  onBlur,
  ...inputProps
}: OutlinedInputProps): ReactElement => {
  const { colors, tones } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const tone = error ? 'danger' : 'primary'

  return (
    <View style={disabled && styles.disabled}>
      <FieldOutline
        label={label}
        isLabelRaised={isFocused || inputProps.value !== ''}
        highlightTone={error || (isFocused && !disabled) ? tone : undefined}
        trailing={trailing}
      >
        <TextInput
          {...inputProps}
          aria-label={label}
          aria-disabled={disabled}
          editable={!disabled}
          // Without focus, the label occupies the placeholder's position.
          placeholder={isFocused ? placeholder : undefined}
          placeholderTextColor={tones.neutral.color}
          cursorColor={tones[tone].color}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
      </FieldOutline>
    </View>
  )
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
  // No `lineHeight`: iOS draws a single line off centre with one.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: fieldPadding.horizontal,
    paddingVertical: 0,
    fontFamily: typography.field.fontFamily,
    fontSize: typography.field.fontSize,
  },
  // The margin keeps scrolled text clear of the label and the outline.
  multiline: {
    minHeight: 88,
    maxHeight: 144,
    marginVertical: spacing.sm,
    paddingVertical: fieldPadding.vertical - spacing.sm,
    textAlignVertical: 'top',
  },
})
