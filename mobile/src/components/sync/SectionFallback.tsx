import type { ReactElement } from 'react'

import { Card } from '@/components/layout/Card'
import { Notice } from '@/components/Notice'
import { Skeleton } from '@/components/states/Skeleton'
import { SkeletonRow } from '@/components/states/SkeletonRow'
import type { QueryState } from '@/hooks/queryState'
import { translate } from '@/lang/i18n'

interface SectionFallbackProps {
  query: QueryState<unknown>
  skeletonRowCount?: number
  /** Shown once the query has data. */
  children?: ReactElement
}

/** A compact `QueryFallback`, for one section of a screen whose other content has loaded. */
export const SectionFallback = ({
  query: { status, refetch },
  skeletonRowCount = 1,
  children,
}: SectionFallbackProps): ReactElement | undefined => {
  if (status === 'ready') return children
  if (status === 'loading') {
    return (
      <Skeleton>
        <Card>
          {Array.from({ length: skeletonRowCount }, (_, index) => (
            <SkeletonRow key={index} />
          ))}
        </Card>
      </Skeleton>
    )
  }

  const retryAction = { label: translate('common.retry'), onPress: refetch }

  return (
    <Notice
      tone="neutral"
      icon={status === 'offline' ? 'cloud-off' : 'sync-problem'}
      body={translate(`common.states.${status}.title`)}
      action={status === 'error' ? retryAction : undefined}
    />
  )
}
