import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Badge } from 'react-native-paper'

import { fontFamilies, MAX_COMPACT_FONT_SCALE, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface CountBadgeProps {
  count: number
  /** `accent` is for the header. */
  variant?: 'primary' | 'accent'
  /** `small` is for the corner of an icon. */
  size?: 'regular' | 'small'
}

const MAX_DISPLAYED_COUNT = 99

const dimensions = {
  regular: { height: 20, fontSize: 11, maxFontScale: MAX_COMPACT_FONT_SCALE },
  small: { height: 16, fontSize: 10, maxFontScale: 1 },
}

export const CountBadge = ({
  count,
  variant = 'primary',
  size = 'regular',
}: CountBadgeProps): ReactElement | null => {
  const { colors, tones } = useTheme()
  const { height, fontSize, maxFontScale } = dimensions[size]
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale)
  const backgroundColor = variant === 'accent' ? colors.accent : tones.primary.color
  const color = variant === 'accent' ? colors.onAccent : colors.onPrimary

  if (count === 0) return null

  // The system multiplies `lineHeight` by the font scale, but the badge's height is fixed.
  return (
    <Badge
      size={height}
      maxFontSizeMultiplier={maxFontScale}
      style={[styles.badge, { backgroundColor, color, fontSize, lineHeight: height / fontScale }]}
    >
      {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
    </Badge>
  )
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'auto', paddingHorizontal: spacing.xs, fontFamily: fontFamilies.bold },
})
