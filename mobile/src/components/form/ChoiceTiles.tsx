import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { getSurfaceStyle } from '@/components/styles'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { Option, SelectionProps } from '@/types/ui'

interface ChoiceTilesProps<Value> extends SelectionProps<Value> {
  /** Names the group for screen readers. */
  label: string
  options: readonly (Option<Value> & { leading: ReactNode })[]
}

const MAX_COLUMN_COUNT = 4

export const ChoiceTiles = <Value,>({
  label,
  options,
  value,
  onChange,
}: ChoiceTilesProps<Value>): ReactElement => {
  const theme = useTheme()
  const { fontScale } = useWindowDimensions()
  const maxColumnCount = Math.ceil(MAX_COLUMN_COUNT / Math.max(1, fontScale))
  const rowCount = Math.ceil(options.length / maxColumnCount)
  const columnCount = Math.ceil(options.length / rowCount)
  const selectedStyle = [styles.selectedTile, { borderColor: theme.tones.primary.color }]

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <View key={String(option.value)} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <Touchable
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.tile, getSurfaceStyle(theme), option.value === value && selectedStyle]}
          >
            {option.leading}
            <Text variant="captionStrong" numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  // The padding absorbs the thicker border, so selecting a tile moves nothing.
  selectedTile: {
    paddingHorizontal: spacing.xs - 1,
    paddingVertical: spacing.md - 1,
    borderWidth: 2,
  },
})
