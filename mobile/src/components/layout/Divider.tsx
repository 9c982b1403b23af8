import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface DividerProps {
  /** Indents both ends by a row's padding. */
  isInset?: boolean
}

export const Divider = ({ isInset = false }: DividerProps): ReactElement => {
  const { colors } = useTheme()

  return <View style={[styles.line, isInset && styles.inset, { backgroundColor: colors.border }]} />
}

const styles = StyleSheet.create({
  line: { height: 1 },
  inset: { marginHorizontal: spacing.lg },
})
