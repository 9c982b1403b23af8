import { useMemo, type ReactElement } from 'react'
import { Animated, StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { spacing, typography } from '@/config/theme'
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber'
import { useTheme } from '@/hooks/useTheme'

interface FloatingLabelProps {
  text: string
  color: string
  /** A raised label interrupts the top of the outline. Otherwise it stands in for the value. */
  isRaised: boolean
  /** The height of a single-line field at the current font scale. */
  rowHeight: number
  /** The width to leave free at the end of the row while the label is not raised. */
  trailingWidth: number
}

const TRANSITION_MS = 150
const RAISED_SCALE = typography.fieldLabel.fontSize / typography.field.fontSize

/** Hidden from screen readers, since the field's control carries the same label. */
export const FloatingLabel = ({
  text,
  color,
  isRaised,
  rowHeight,
  trailingWidth,
}: FloatingLabelProps): ReactElement => {
  const { colors } = useTheme()
  const progress = useAnimatedNumber(isRaised ? 1 : 0, TRANSITION_MS)

  const transform = useMemo(() => {
    const inputRange = [0, 1]
    // The text is laid out at its final size, so each transition ends at scale 1.
    const scales = isRaised ? [1 / RAISED_SCALE, 1] : [1, RAISED_SCALE]

    return [
      { translateY: progress.interpolate({ inputRange, outputRange: [0, -rowHeight / 2] }) },
      { scale: progress.interpolate({ inputRange, outputRange: scales }) },
    ]
  }, [isRaised, progress, rowHeight])
  const right = isRaised ? spacing.md : Math.max(spacing.md, trailingWidth)

  return (
    <View aria-hidden style={[styles.row, { height: rowHeight, right }]}>
      <Animated.View style={[styles.label, { transform }]}>
        {isRaised && <View style={[styles.outlineMask, { backgroundColor: colors.surface }]} />}
        <Text variant={isRaised ? 'fieldLabel' : 'field'} numberOfLines={1} style={{ color }}>
          {text}
        </Text>
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: { flexShrink: 1, paddingHorizontal: spacing.xs, transformOrigin: 'left' },
  outlineMask: { position: 'absolute', top: '50%', left: 0, right: 0, height: 3 },
})
