import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

/** Screen readers skip it, so the row's label must say "Unread". */
export const UnreadDot = (): ReactElement => {
  const { tones } = useTheme()

  return <View style={[styles.dot, { backgroundColor: tones.primary.color }]} />
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
})
