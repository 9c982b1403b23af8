import type { ReactElement } from 'react'

import { CalendarIllustration } from '@/components/illustrations/CalendarIllustration'
import { EmptyState } from '@/components/states/EmptyState'
import { MessageState } from '@/components/states/MessageState'
import { QueryFallback } from '@/components/sync/QueryFallback'
import type { QueryState } from '@/hooks/queryState'
import { translate } from '@/lang/i18n'

interface PreviewFallbackProps {
  hasContractDate: boolean
  query: QueryState<unknown>
}

export const PreviewFallback = ({ hasContractDate, query }: PreviewFallbackProps): ReactElement => {
  if (!hasContractDate) {
    return (
      <EmptyState
        illustration={<CalendarIllustration />}
        title={translate('checklists.noDate.title')}
        body={translate('checklists.noDate.body')}
      />
    )
  }

  return query.status === 'offline' ? (
    <MessageState
      kind="offline"
      title={translate('sync.offline.title')}
      body={translate('checklists.offline')}
    />
  ) : (
    <QueryFallback query={query} />
  )
}
