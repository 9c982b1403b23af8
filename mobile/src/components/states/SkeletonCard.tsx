import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/layout/Card'
import { SkeletonBlock } from '@/components/states/SkeletonBlock'
import { SkeletonRow } from '@/components/states/SkeletonRow'
import { spacing } from '@/config/theme'

export const SkeletonCard = (): ReactElement => (
  <Card style={styles.card}>
    <SkeletonRow />
    <SkeletonBlock width="50%" />
    <SkeletonBlock width="100%" />
    <SkeletonBlock width="75%" />
  </Card>
)

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
})
