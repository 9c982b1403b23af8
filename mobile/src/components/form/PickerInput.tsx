import type { ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { FieldMessage } from '@/components/form/FieldMessage'
import { OutlinedInput } from '@/components/form/OutlinedInput'
import { Icon, type IconName } from '@/components/Icon'
import { Text } from '@/components/Text'
import { sizes, spacing, typography } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { joinLabels } from '@/utils/text'

export interface PickerInputProps {
  label: string
  /** Empty when nothing is chosen. */
  valueText: string
  icon: IconName
  error?: string
  helperText?: string
  disabled?: boolean
  onPress: () => void
}

/** A button that looks like a text field, for a value that is chosen in a picker. */
export const PickerInput = ({
  label,
  valueText,
  icon,
  error,
  helperText,
  disabled,
  onPress,
}: PickerInputProps): ReactElement => {
  const { tones } = useTheme()

  const openPicker = (): void => {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <View>
      <Touchable aria-label={joinLabels(label, valueText)} disabled={disabled} onPress={openPicker}>
        <View aria-hidden style={styles.input}>
          <OutlinedInput
            label={label}
            value={valueText}
            error={Boolean(error)}
            trailing={<Icon name={icon} color={tones.neutral.color} size={22} />}
            // Paper limits the label to the width that `onLayout` reports.
            render={({ onLayout }) => (
              <Text onLayout={onLayout} style={styles.value}>
                {valueText}
              </Text>
            )}
          />
        </View>
      </Touchable>
      <FieldMessage error={error} helperText={helperText} />
    </View>
  )
}

const styles = StyleSheet.create({
  input: { pointerEvents: 'none' },
  value: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: sizes.touchTarget,
    fontSize: typography.button.fontSize,
  },
})
