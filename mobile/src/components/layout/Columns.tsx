import { Children, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { spacing } from '@/config/theme'

interface ColumnsProps extends PropsWithChildren {
  /** The width that the widest child needs at the default font scale. */
  minColumnWidth?: number
}

/** Gives each child an equal width, and stacks them on a narrow screen or with large text. */
export const Columns = ({ minColumnWidth = 140, children }: ColumnsProps): ReactElement => {
  const flexBasis = minColumnWidth * useWindowDimensions().fontScale

  return (
    <View style={styles.columns}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.column, { flexBasis }]}>{child}</View> : null,
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
})
