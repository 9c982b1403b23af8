import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'

interface UpdateRowProps {
  leading: ReactNode
  heading: ReactNode
  /** The time, or the delivery state of an unsent comment. */
  caption?: string
  children: ReactNode
}

export const UPDATE_SYMBOL_SIZE = 32

/** The layout of a comment or an event under "Updates". */
export const UpdateRow = ({
  leading,
  heading,
  caption,
  children,
}: UpdateRowProps): ReactElement => (
  <View style={styles.row}>
    {leading}
    <View style={styles.content}>
      <View style={styles.header}>
        <View style={styles.heading}>{heading}</View>
        <Text variant="caption" tone="neutral">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  </View>
)

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, justifyContent: 'center' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  // A long heading wraps beside a time. A longer caption moves below the heading.
  heading: { flexGrow: 1, flexBasis: '50%' },
})
