import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ListRow, type ListRowProps } from '@/components/list/ListRow'
import { spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

export type TimelineLine = 'complete' | 'pending'

interface TimelineRowProps extends Omit<ListRowProps, 'leading' | 'leadingControl'> {
  marker: ReactNode
  /** The line to the previous row. Omit it on the first row. */
  lineAbove?: TimelineLine
  /** The line to the next row. Omit it on the last row. */
  lineBelow?: TimelineLine
}

export const TimelineRow = ({
  marker,
  lineAbove,
  lineBelow,
  ...rowProps
}: TimelineRowProps): ReactElement => {
  const { colors, tones } = useTheme()
  const lineColors = { complete: tones.success.color, pending: colors.border }

  return (
    <ListRow
      {...rowProps}
      leading={
        <View style={styles.track}>
          <View style={[styles.line, lineAbove && { backgroundColor: lineColors[lineAbove] }]} />
          {marker}
          <View style={[styles.line, lineBelow && { backgroundColor: lineColors[lineBelow] }]} />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  // The negative margin cancels the row's padding, so the lines of adjacent rows meet.
  track: { alignSelf: 'stretch', alignItems: 'center', marginVertical: -spacing.md },
  line: { flex: 1, width: 2 },
})
