import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RowText, type RowTextProps } from '@/components/list/RowText'
import { spacing } from '@/config/theme'

interface DetailRowProps extends RowTextProps {
  leading: ReactNode
  control?: ReactNode
}

/** A row without padding of its own, for the inside of a `Card`. */
export const DetailRow = ({ leading, control, ...textProps }: DetailRowProps): ReactElement => (
  <View style={styles.row}>
    {leading}
    <RowText {...textProps} />
    {control ? <View style={styles.control}>{control}</View> : null}
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  control: { maxWidth: '42%' },
})
