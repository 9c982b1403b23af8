import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { getSurfaceStyle } from '@/components/styles'
import { Text } from '@/components/Text'
import { radii, sizes, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface FilterChipProps {
  label: string
  isSelected: boolean
  onPress: () => void
}

export const FilterChip = ({ label, isSelected, onPress }: FilterChipProps): ReactElement => {
  const theme = useTheme()
  const { color } = theme.tones.primary
  const colorStyle = isSelected
    ? { backgroundColor: color, borderColor: color }
    : getSurfaceStyle(theme)

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, colorStyle]}>
        <Text
          variant="captionStrong"
          tone="neutral"
          style={isSelected && { color: theme.colors.onPrimary }}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchTarget: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  chip: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
})
