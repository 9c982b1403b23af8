import type { ReactElement } from 'react'

import { CalendarIllustration } from '@/components/illustrations/CalendarIllustration'
import { EmptyState } from '@/components/states/EmptyState'
import { MessageState } from '@/components/states/MessageState'
import { translate } from '@/lang/i18n'
import type { SettlementListStatus } from '@/services/settlementService'

interface NoMatchingSettlementsProps {
  status: SettlementListStatus
  isSearching: boolean
  onChangeStatus: (status: SettlementListStatus) => void
}

export const NoMatchingSettlements = ({
  status,
  isSearching,
  onChangeStatus,
}: NoMatchingSettlementsProps): ReactElement => {
  const otherStatus = status === 'Active' ? 'Closed' : 'Active'

  return isSearching ? (
    <MessageState
      kind="noResults"
      title={translate('settlements.list.noResults.title')}
      body={translate('settlements.list.noResults.body')}
      action={{
        label: translate(`settlements.list.noResults.searchIn.${otherStatus}`),
        onPress: () => onChangeStatus(otherStatus),
      }}
    />
  ) : (
    <EmptyState
      illustration={<CalendarIllustration />}
      title={translate(`settlements.list.emptyFilter.${status}.title`)}
      body={translate(`settlements.list.emptyFilter.${status}.body`)}
    />
  )
}
