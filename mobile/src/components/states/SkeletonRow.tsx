import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SkeletonBlock } from '@/components/states/SkeletonBlock'
import { spacing } from '@/config/theme'

export const SkeletonRow = (): ReactElement => (
  <View style={styles.row}>
    <SkeletonBlock width={40} height={40} />
    <View style={styles.lines}>
      <SkeletonBlock width="60%" />
      <SkeletonBlock width="40%" />
    </View>
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
})
