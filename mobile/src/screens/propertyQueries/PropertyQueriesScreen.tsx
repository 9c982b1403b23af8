import { useState, type ReactElement } from 'react'

import { FloatingButton } from '@/components/buttons/FloatingButton'
import { FilterChips } from '@/components/form/FilterChips'
import { MessagesIllustration } from '@/components/illustrations/MessagesIllustration'
import { Screen } from '@/components/layout/Screen'
import { CardSectionList } from '@/components/list/CardSectionList'
import { Notice } from '@/components/Notice'
import { EmptyState } from '@/components/states/EmptyState'
import { QueryFallback } from '@/components/sync/QueryFallback'
import { usePropertyQueries } from '@/hooks/usePropertyQueries'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import type { SettlementTabProps } from '@/navigation/types'
import { PropertyQueryRow } from '@/screens/propertyQueries/PropertyQueryRow'
import type { Action } from '@/types/ui'
import { requireOnline } from '@/utils/requireOnline'

const STATUSES = ['open', 'resolved'] as const

const filterOptions = STATUSES.map((value) => ({
  value,
  label: translate(`propertyQueries.statuses.${value}`),
}))

export const PropertyQueriesScreen = ({
  navigation,
  route,
}: SettlementTabProps<'PropertyQueries'>): ReactElement => {
  const { settlementId } = route.params
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('open')
  const { data: settlement } = useSettlement(settlementId)
  const listQuery = usePropertyQueries(settlementId, { resolved: status === 'resolved' })
  const propertyQueries = listQuery.data ?? []
  const canOpenQuery = settlement?.permissions.canOpenQuery

  const createAction = {
    icon: 'add',
    label: translate('propertyQueries.list.create'),
    onPress: requireOnline(() => navigation.navigate('NewPropertyQuery', { settlementId })),
  } satisfies Action
  const showOpenAction = {
    label: translate('propertyQueries.list.showOpen'),
    onPress: () => setStatus('open'),
  }

  return (
    <Screen>
      <CardSectionList
        sections={[{ key: status, data: propertyQueries }]}
        keyExtractor={({ id }) => id}
        renderItem={(propertyQuery) => (
          <PropertyQueryRow propertyQuery={propertyQuery} members={settlement?.members} />
        )}
        header={
          <>
            <FilterChips options={filterOptions} value={status} onChange={setStatus} />
            {settlement?.status === 'Cancelled' && (
              <Notice tone="neutral" icon="lock" body={translate('propertyQueries.readOnly')} />
            )}
          </>
        }
        empty={
          <QueryFallback query={listQuery}>
            <EmptyState
              illustration={<MessagesIllustration />}
              title={translate(`propertyQueries.list.empty.${status}.title`)}
              body={translate(`propertyQueries.list.empty.${status}.body`)}
              primaryAction={status === 'open' && canOpenQuery ? createAction : undefined}
              secondaryAction={status === 'resolved' ? showOpenAction : undefined}
            />
          </QueryFallback>
        }
        onRefresh={listQuery.refetch}
        onLoadMore={listQuery.loadMore}
        isLoadingMore={listQuery.isLoadingMore}
        hasFloatingButton={propertyQueries.length > 0}
      />
      {propertyQueries.length > 0 && canOpenQuery && <FloatingButton {...createAction} />}
    </Screen>
  )
}
