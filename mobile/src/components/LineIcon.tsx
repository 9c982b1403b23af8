import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { typography, type TextVariant } from '@/config/theme'

interface LineIconProps extends ComponentProps<typeof Icon> {
  textVariant: TextVariant
}

/** An icon in a row, centred on the first line of a `textVariant` text at any font scale. */
export const LineIcon = ({ textVariant, ...iconProps }: LineIconProps): ReactElement => {
  const minHeight = typography[textVariant].lineHeight * useWindowDimensions().fontScale

  return (
    <View style={[styles.line, { minHeight }]}>
      <Icon {...iconProps} />
    </View>
  )
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', justifyContent: 'center' },
})
