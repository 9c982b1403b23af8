import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RowText } from '@/components/list/RowText'
import { sizes, spacing } from '@/config/theme'

interface DetailRowProps {
  leading: ReactNode
  title: string
  subtitle: string
  /** The row's control. */
  children?: ReactNode
}

const UNLIMITED_LINE_COUNT = 0

export const DetailRow = ({ leading, children, ...textProps }: DetailRowProps): ReactElement => (
  <View style={styles.row}>
    {leading}
    <RowText {...textProps} titleLineCount={UNLIMITED_LINE_COUNT} />
    {children}
  </View>
)

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
})
