import { useState, type ReactElement } from 'react'

import { FloatingButton } from '@/components/buttons/FloatingButton'
import { FilterChips } from '@/components/form/FilterChips'
import { SearchField } from '@/components/form/SearchField'
import { Screen } from '@/components/layout/Screen'
import { CardSectionList } from '@/components/list/CardSectionList'
import { CardListSkeleton } from '@/components/states/CardListSkeleton'
import { QueryFallback } from '@/components/sync/QueryFallback'
import { useSettlements } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import { UnconfirmedEmailNotice } from '@/screens/email/UnconfirmedEmailNotice'
import { NoMatchingSettlements } from '@/screens/settlements/list/NoMatchingSettlements'
import { SettlementCard } from '@/screens/settlements/list/SettlementCard'
import type { SettlementListStatus } from '@/services/settlementService'
import type { Action } from '@/types/ui'

interface SettlementListProps {
  createAction: Action
  joinAction: Action
}

const STATUSES: SettlementListStatus[] = ['Active', 'Closed']

export const SettlementList = ({ createAction, joinAction }: SettlementListProps): ReactElement => {
  const [status, setStatus] = useState<SettlementListStatus>('Active')
  const [searchText, setSearchText] = useState('')
  const query = useSettlements(status, searchText)

  const filters = STATUSES.map((value) => ({
    value,
    label: translate(`settlements.list.filters.${value}`),
  }))

  return (
    <Screen>
      <CardSectionList
        variant="cards"
        sections={[{ key: status, data: query.data ?? [] }]}
        keyExtractor={(settlement) => settlement.id}
        renderItem={(settlement) => <SettlementCard settlement={settlement} />}
        header={
          <>
            <UnconfirmedEmailNotice />
            <SearchField
              label={translate('settlements.list.search')}
              value={searchText}
              onChange={setSearchText}
            />
            <FilterChips
              options={filters}
              value={status}
              onChange={setStatus}
              action={joinAction}
            />
          </>
        }
        empty={
          <QueryFallback query={query} skeleton={<CardListSkeleton />}>
            <NoMatchingSettlements
              status={status}
              isSearching={searchText.trim() !== ''}
              onChangeStatus={setStatus}
            />
          </QueryFallback>
        }
        onRefresh={query.refetch}
        onLoadMore={query.loadMore}
        isLoadingMore={query.isLoadingMore}
        hasFloatingButton
      />
      <FloatingButton {...createAction} icon="add" />
    </Screen>
  )
}
