import type { ReactElement } from 'react'

import { Card } from '@/components/layout/Card'
import { Divider } from '@/components/layout/Divider'
import { Notice } from '@/components/Notice'
import { Skeleton } from '@/components/states/Skeleton'
import { SkeletonRow } from '@/components/states/SkeletonRow'
import type { QueryState } from '@/hooks/queryState'
import { translate } from '@/lang/i18n'

interface ConsentListFallbackProps {
  query: QueryState<unknown>
}

/** Smaller than `QueryFallback`, so that export and deletion stay in view without the consents. */
export const ConsentListFallback = ({ query }: ConsentListFallbackProps): ReactElement => {
  if (query.status === 'loading') {
    return (
      <Skeleton>
        <Card>
          <SkeletonRow />
          <Divider />
          <SkeletonRow />
          <Divider />
          <SkeletonRow />
        </Card>
      </Skeleton>
    )
  }
  if (query.status === 'offline') {
    return <Notice tone="neutral" icon="cloud-off" body={translate('account.consents.offline')} />
  }

  return (
    <Notice
      tone="neutral"
      icon="sync-problem"
      body={translate('account.consents.error')}
      action={{ label: translate('common.retry'), onPress: query.refetch }}
    />
  )
}
