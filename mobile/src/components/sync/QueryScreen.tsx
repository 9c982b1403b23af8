import type { ReactElement } from 'react'

import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { DetailSkeleton } from '@/components/states/DetailSkeleton'
import { QueryFallback } from '@/components/sync/QueryFallback'
import type { QueryState } from '@/hooks/queryState'

interface QueryScreenProps<Data> {
  query: QueryState<Data>
  skeleton?: ReactElement
  children: (data: Data) => ReactElement
}

/** Renders a whole screen from the data of `query`, or its `QueryFallback` until there is data. */
export const QueryScreen = <Data,>({
  query,
  skeleton = <DetailSkeleton />,
  children,
}: QueryScreenProps<Data>): ReactElement => {
  if (query.data !== undefined) return children(query.data)

  return (
    <ScrollScreen>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollScreen>
  )
}
