import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { spacing, type Tone } from '@/config/theme'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'

interface AddressLineProps {
  address: string
  detail?: string
  /** Emphasizes `detail`, unless it is `neutral`. */
  tone?: Tone
}

/** "8 Mill Lane · 14:00". A long address is truncated, so that `detail` stays visible. */
export const AddressLine = ({
  address,
  detail,
  tone = 'neutral',
}: AddressLineProps): ReactElement => {
  const isInline = !useIsCompactLayout()

  return (
    <View style={isInline && styles.line}>
      <Text variant="caption" tone="neutral" numberOfLines={1} style={styles.address}>
        {address}
      </Text>
      {detail ? (
        <Text variant="caption" tone="neutral" style={isInline && styles.detail}>
          {isInline && '· '}
          <Text variant={tone === 'neutral' ? 'caption' : 'captionStrong'} tone={tone}>
            {detail}
          </Text>
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  address: { flexShrink: 1 },
  detail: { flexShrink: 0, maxWidth: '70%' },
})
