import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useAnnouncement } from '@/hooks/useAnnouncement'

interface FieldMessageProps {
  error?: string
  helperText?: string
  counterText?: string
}

/** The line below a field. `error` replaces `helperText`, and is announced to screen readers. */
export const FieldMessage = ({
  error,
  helperText,
  counterText,
}: FieldMessageProps): ReactElement | null => {
  const message = error || helperText
  const tone = error ? 'danger' : 'neutral'

  useAnnouncement(error)

  if (!message && !counterText) return null

  return (
    <View style={styles.line}>
      <Text role={error ? 'alert' : undefined} variant="caption" tone={tone} style={styles.message}>
        {message}
      </Text>
      {counterText ? (
        <Text variant="caption" tone={tone}>
          {counterText}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  message: { flex: 1 },
})
