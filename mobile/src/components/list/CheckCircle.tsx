import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { Marker } from '@/components/progress/Marker'
import { squareTouchTarget } from '@/components/styles'
import { radii, sizes } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface CheckCircleProps {
  label: string
  isChecked: boolean
  onPress: () => unknown
  disabled?: boolean
}

export const CheckCircle = ({
  label,
  isChecked,
  ...touchableProps
}: CheckCircleProps): ReactElement => {
  const { colors } = useTheme()

  return (
    <Touchable
      {...touchableProps}
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={squareTouchTarget}
    >
      {isChecked ? (
        <Marker tone="success" icon="check" isFilled />
      ) : (
        <View style={[styles.ring, { borderColor: colors.outline }]} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  ring: { width: sizes.marker, height: sizes.marker, borderWidth: 2, borderRadius: radii.pill },
})
