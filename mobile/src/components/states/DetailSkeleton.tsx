import type { ReactElement } from 'react'

import { Skeleton } from '@/components/states/Skeleton'
import { SkeletonCard } from '@/components/states/SkeletonCard'
import { SkeletonSection } from '@/components/states/SkeletonSection'

export const DetailSkeleton = (): ReactElement => (
  <Skeleton>
    <SkeletonCard />
    <SkeletonSection />
  </Skeleton>
)
