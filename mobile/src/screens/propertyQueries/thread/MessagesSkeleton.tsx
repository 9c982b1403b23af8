import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/layout/Card'
import { Skeleton } from '@/components/states/Skeleton'
import { SkeletonBlock } from '@/components/states/SkeletonBlock'

const ALIGNMENTS = ['flex-end', 'flex-start', 'flex-start'] as const

export const MessagesSkeleton = (): ReactElement => (
  <Skeleton>
    {ALIGNMENTS.map((alignSelf, index) => (
      <Card key={index} style={[styles.bubble, { alignSelf }]}>
        <SkeletonBlock width="100%" />
        <SkeletonBlock width="55%" />
      </Card>
    ))}
  </Skeleton>
)

const styles = StyleSheet.create({
  bubble: { width: '75%' },
})
