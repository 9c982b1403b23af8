import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/layout/Card'
import { Divider } from '@/components/layout/Divider'
import { spacing } from '@/config/theme'

interface RowGroupProps {
  children: ReactNode
  hasDividers?: boolean
}

/** A card of a few rows. A long list belongs in `CardSectionList`, which is virtualized. */
export const RowGroup = ({ children, hasDividers = true }: RowGroupProps): ReactElement => (
  <Card style={[styles.card, !hasDividers && styles.undivided]}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {hasDividers && index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
  </Card>
)

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  undivided: { paddingVertical: spacing.xs },
})
