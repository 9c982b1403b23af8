import type { ReactElement } from 'react'

import { Skeleton } from '@/components/states/Skeleton'
import { SkeletonSection } from '@/components/states/SkeletonSection'

export const RowListSkeleton = (): ReactElement => (
  <Skeleton>
    <SkeletonSection />
    <SkeletonSection />
  </Skeleton>
)
