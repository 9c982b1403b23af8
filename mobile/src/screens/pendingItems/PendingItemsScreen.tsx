import type { ReactElement } from 'react'

import { DocumentsIllustration } from '@/components/illustrations/DocumentsIllustration'
import { MessagesIllustration } from '@/components/illustrations/MessagesIllustration'
import { Screen } from '@/components/layout/Screen'
import { CardSectionList } from '@/components/list/CardSectionList'
import { EmptyState } from '@/components/states/EmptyState'
import { QueryFallback } from '@/components/sync/QueryFallback'
import { usePendingItems } from '@/hooks/usePendingItems'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { PendingItemRow } from '@/screens/pendingItems/PendingItemRow'
import type { PendingKind } from '@/types/api'

const illustrations: Record<PendingKind, ReactElement> = {
  Document: <DocumentsIllustration />,
  Query: <MessagesIllustration />,
}

export const PendingItemsScreen = ({
  navigation,
  route,
}: RootScreenProps<'PendingItems'>): ReactElement => {
  const { kind } = route.params
  const list = usePendingItems(kind)

  return (
    <Screen>
      <CardSectionList
        sections={[{ key: kind, data: list.data ?? [] }]}
        keyExtractor={({ id }) => id}
        renderItem={(item) => <PendingItemRow item={item} />}
        empty={
          <QueryFallback query={list}>
            <EmptyState
              illustration={illustrations[kind]}
              title={translate(`deadlines.pending.${kind}.empty.title`)}
              body={translate(`deadlines.pending.${kind}.empty.body`)}
              secondaryAction={{
                label: translate('deadlines.pending.goBack'),
                onPress: navigation.goBack,
              }}
            />
          </QueryFallback>
        }
        onRefresh={list.refetch}
        onLoadMore={list.loadMore}
        isLoadingMore={list.isLoadingMore}
      />
    </Screen>
  )
}
