import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { HouseIllustration } from '@/components/illustrations/HouseIllustration'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { CardListSkeleton } from '@/components/states/CardListSkeleton'
import { EmptyState } from '@/components/states/EmptyState'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useHasSettlements } from '@/hooks/useHasSettlements'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { UnconfirmedEmailNotice } from '@/screens/email/UnconfirmedEmailNotice'
import { SettlementList } from '@/screens/settlements/list/SettlementList'
import type { Action } from '@/types/ui'

export const SettlementsScreen = (): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const query = useHasSettlements()

  const createAction: Action = {
    label: translate('settlements.list.create'),
    onPress: () => navigation.navigate('CreateSettlement'),
  }
  const joinAction: Action = {
    label: translate('settlements.list.join'),
    onPress: () => navigation.navigate('JoinSettlement'),
  }

  return (
    <QueryScreen query={query} skeleton={<CardListSkeleton />}>
      {(hasSettlements) =>
        hasSettlements ? (
          <SettlementList createAction={createAction} joinAction={joinAction} />
        ) : (
          <ScrollScreen onRefresh={query.refetch}>
            <UnconfirmedEmailNotice />
            <EmptyState
              illustration={<HouseIllustration />}
              title={translate('settlements.list.empty.title')}
              body={translate('settlements.list.empty.body')}
              primaryAction={{ ...createAction, icon: 'add' }}
              secondaryAction={joinAction}
            />
          </ScrollScreen>
        )
      }
    </QueryScreen>
  )
}
