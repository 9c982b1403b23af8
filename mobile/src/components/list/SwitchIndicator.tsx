import type { ReactElement } from 'react'
import { Animated, StyleSheet, View } from 'react-native'

import { radii } from '@/config/theme'
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber'
import { useTheme } from '@/hooks/useTheme'

interface SwitchIndicatorProps {
  isOn: boolean
}

const THUMB_SIZE = 22
const THUMB_TRAVEL = 18
const TRACK_PADDING = 3
const TRANSITION_MS = 140

/** Draws a switch's state. The enclosing row is the control. */
export const SwitchIndicator = ({ isOn }: SwitchIndicatorProps): ReactElement => {
  const { colors, tones } = useTheme()
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0, TRANSITION_MS)

  return (
    <View style={[styles.track, { backgroundColor: isOn ? tones.primary.color : colors.outline }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.onPrimary, transform: [{ translateX }] }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
})
