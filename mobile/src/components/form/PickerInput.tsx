import type { ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { FieldMessage } from '@/components/form/FieldMessage'
import { FieldOutline, fieldPadding } from '@/components/form/FieldOutline'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { useTheme } from '@/hooks/useTheme'
import type { IconName } from '@/types/ui'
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
      <Touchable
        aria-label={joinLabels(label, valueText)}
        accessibilityHint={error}
        disabled={disabled}
        onPress={openPicker}
      >
        <FieldOutline
          label={label}
          isLabelRaised={valueText !== ''}
          highlightTone={error ? 'danger' : undefined}
          trailing={<Icon name={icon} color={tones.neutral.color} size={22} />}
        >
          <Text aria-hidden variant="field" style={styles.value}>
            {valueText}
          </Text>
        </FieldOutline>
      </Touchable>
      <FieldMessage error={error} helperText={helperText} />
    </View>
  )
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    paddingHorizontal: fieldPadding.horizontal,
    paddingVertical: fieldPadding.vertical,
  },
})
