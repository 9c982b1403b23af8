import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TextInput } from 'react-native-paper'

import { sizes } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface OutlinedInputProps extends ComponentProps<typeof TextInput> {
  /** An icon or icon button inside the end of the outline. */
  trailing?: ReactNode
}

/** The space that Paper reserves above the outline for the floating label. */
const LABEL_OVERHANG = 6
const MULTILINE_MIN_HEIGHT = 104
const MULTILINE_MAX_HEIGHT = 160

export const OutlinedInput = ({ trailing, ...inputProps }: OutlinedInputProps): ReactElement => {
  const { colors } = useTheme()

  return (
    <View>
      <TextInput
        {...inputProps}
        mode="outlined"
        style={{ backgroundColor: colors.surface }}
        contentStyle={[
          inputProps.multiline && styles.multiline,
          Boolean(trailing) && styles.trailingSpace,
        ]}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  multiline: { minHeight: MULTILINE_MIN_HEIGHT, maxHeight: MULTILINE_MAX_HEIGHT },
  trailingSpace: { paddingRight: sizes.touchTarget },
  trailing: {
    position: 'absolute',
    top: LABEL_OVERHANG,
    bottom: 0,
    right: 2,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
