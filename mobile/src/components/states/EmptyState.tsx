import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import type { Action } from '@/types/ui'

interface EmptyStateProps {
  illustration: ReactNode
  title: string
  body: string
  primaryAction?: Action
  secondaryAction?: Action
}

/** Centres itself in the space that its parent has left. */
export const EmptyState = ({
  illustration,
  title,
  body,
  primaryAction,
  secondaryAction,
}: EmptyStateProps): ReactElement => (
  <View style={styles.state}>
    <View style={styles.illustration}>{illustration}</View>
    <View style={styles.message}>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text tone="neutral" style={styles.text}>
        {body}
      </Text>
    </View>
    {primaryAction && <Button {...primaryAction} />}
    {secondaryAction && <Button {...secondaryAction} variant="outlined" />}
  </View>
)

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  illustration: { alignItems: 'center' },
  message: { gap: spacing.sm, paddingVertical: spacing.md },
  text: { textAlign: 'center' },
})
