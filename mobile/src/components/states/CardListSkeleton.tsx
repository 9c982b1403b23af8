import type { ReactElement } from 'react'

import { Skeleton } from '@/components/states/Skeleton'
import { SkeletonCard } from '@/components/states/SkeletonCard'

export const CardListSkeleton = (): ReactElement => (
  <Skeleton>
    <SkeletonCard />
    <SkeletonCard />
    <SkeletonCard />
  </Skeleton>
)
