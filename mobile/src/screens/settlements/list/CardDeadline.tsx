import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Divider } from '@/components/layout/Divider'
import { StatusChip } from '@/components/StatusChip'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import type { CardDescription } from '@/screens/settlements/list/describeCard'

type CardDeadlineProps = NonNullable<CardDescription['deadline']> & { isCompact: boolean }

export const CardDeadline = ({ title, chip, isCompact }: CardDeadlineProps): ReactElement => (
  <>
    {!isCompact && <Divider />}
    <View style={styles.row}>
      <Text numberOfLines={isCompact ? 1 : 2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.chip}>
        <StatusChip {...chip} />
      </View>
    </View>
  </>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  chip: { maxWidth: '60%' },
})
