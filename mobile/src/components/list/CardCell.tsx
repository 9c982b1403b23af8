import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Divider } from '@/components/layout/Divider'
import { getSurfaceStyle } from '@/components/styles'
import { radii, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface CardCellProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** Draws one row's part of a card's border, so that virtualized rows look like one card. */
export const CardCell = ({ isFirst, isLast, children }: CardCellProps): ReactElement => {
  const theme = useTheme()

  return (
    <View
      style={[styles.cell, getSurfaceStyle(theme), isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  cell: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
})
