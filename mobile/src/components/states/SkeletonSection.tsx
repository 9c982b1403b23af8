import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/layout/Card'
import { Divider } from '@/components/layout/Divider'
import { SkeletonBlock } from '@/components/states/SkeletonBlock'
import { SkeletonRow } from '@/components/states/SkeletonRow'
import { spacing } from '@/config/theme'

export const SkeletonSection = (): ReactElement => (
  <View style={styles.section}>
    <SkeletonBlock width="28%" />
    <Card>
      <SkeletonRow />
      <Divider />
      <SkeletonRow />
      <Divider />
      <SkeletonRow />
    </Card>
  </View>
)

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.md },
})
