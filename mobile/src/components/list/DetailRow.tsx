import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RowText, type RowTextProps } from '@/components/list/RowText'
import { spacing } from '@/config/theme'

interface DetailRowProps extends RowTextProps {
  leading: ReactNode
  control?: ReactNode
  /** Starts below the text, and also uses the width below `control`. */
  note?: ReactNode
}

const LEADING_WIDTH = 40

/** A row without padding of its own, for the inside of a `Card`. */
export const DetailRow = ({
  leading,
  control,
  note,
  ...textProps
}: DetailRowProps): ReactElement => (
  <View>
    <View style={styles.row}>
      {leading}
      <RowText {...textProps} />
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
    {note ? <View style={styles.note}>{note}</View> : null}
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  control: { maxWidth: '42%' },
  note: { marginLeft: LEADING_WIDTH + spacing.md },
})
