import type { ReactElement } from 'react'

import { MessageState } from '@/components/states/MessageState'
import { RowListSkeleton } from '@/components/states/RowListSkeleton'
import type { QueryState } from '@/hooks/queryState'

interface QueryFallbackProps {
  query: QueryState<unknown>
  skeleton?: ReactElement
  /** Shown once the query has data. As a list's `empty` content, this is the empty state. */
  children?: ReactElement
}

/** Renders the loading, error, never-loaded or no-longer-available state of `query`. */
export const QueryFallback = ({
  query: { status, refetch },
  skeleton = <RowListSkeleton />,
  children,
}: QueryFallbackProps): ReactElement | undefined => {
  if (status === 'ready') return children
  if (status === 'loading') return skeleton

  return <MessageState kind={status} onRetry={status === 'error' ? refetch : undefined} />
}
