import type { ReactElement } from 'react'

import { QueryScreen } from '@/components/sync/QueryScreen'
import { useMarkReadOnOpen } from '@/hooks/useNotifications'
import { usePropertyQuery } from '@/hooks/usePropertyQueries'
import type { RootScreenProps } from '@/navigation/types'
import { ListedRecordScreen } from '@/screens/listedRecord/ListedRecordScreen'
import { MessagesSkeleton } from '@/screens/propertyQueries/thread/MessagesSkeleton'
import { Thread } from '@/screens/propertyQueries/thread/Thread'

export const PropertyQueryThreadScreen = ({
  route,
}: RootScreenProps<'PropertyQueryThread'>): ReactElement => {
  const { settlementId, queryId } = route.params
  const threadQuery = usePropertyQuery(settlementId, queryId)
  useMarkReadOnOpen(queryId)

  if (threadQuery.status === 'offline') {
    return <ListedRecordScreen settlementId={settlementId} recordId={queryId} />
  }

  return (
    <QueryScreen query={threadQuery} skeleton={<MessagesSkeleton />}>
      {(propertyQuery) => <Thread propertyQuery={propertyQuery} />}
    </QueryScreen>
  )
}
