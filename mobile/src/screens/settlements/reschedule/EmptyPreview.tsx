import type { ReactElement } from 'react'

import { CalendarIllustration } from '@/components/illustrations/CalendarIllustration'
import { EmptyState } from '@/components/states/EmptyState'
import { MessageState } from '@/components/states/MessageState'
import { QueryFallback } from '@/components/sync/QueryFallback'
import type { QueryState } from '@/hooks/queryState'
import { translate } from '@/lang/i18n'

interface EmptyPreviewProps {
  /** Undefined until a new date is chosen. */
  query: QueryState<unknown> | undefined
}

export const EmptyPreview = ({ query }: EmptyPreviewProps): ReactElement => {
  // The default offline text, "Not saved on this phone yet", would seem to be about the new date.
  if (query?.status === 'offline') {
    return (
      <MessageState
        kind="offline"
        title={translate('sync.offline.title')}
        body={translate('settlements.reschedule.offline')}
      />
    )
  }
  if (query && query.status !== 'ready') return <QueryFallback query={query} />

  const reason = query ? 'noDeadlines' : 'noDate'

  return (
    <EmptyState
      illustration={<CalendarIllustration />}
      title={translate(`settlements.reschedule.${reason}.title`)}
      body={translate(`settlements.reschedule.${reason}.body`)}
    />
  )
}
