import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { fontFamilies, MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface CountBadgeProps {
  count: number
  /** `accent` is for the header. */
  variant?: 'primary' | 'accent'
}

const MAX_DISPLAYED_COUNT = 99

export const CountBadge = ({
  count,
  variant = 'primary',
}: CountBadgeProps): ReactElement | null => {
  const { colors, tones } = useTheme()
  const backgroundColor = variant === 'accent' ? colors.accent : tones.primary.color
  const color = variant === 'accent' ? colors.onAccent : colors.onPrimary

  if (count === 0) return null

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text
        variant="micro"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.count, { color }]}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  count: { fontFamily: fontFamilies.bold },
})
