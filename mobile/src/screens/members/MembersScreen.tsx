import type { ReactElement } from 'react'

import { FloatingButton } from '@/components/buttons/FloatingButton'
import { Screen } from '@/components/layout/Screen'
import { CardSectionList } from '@/components/list/CardSectionList'
import { RowListSkeleton } from '@/components/states/RowListSkeleton'
import { OfflineNote } from '@/components/sync/OfflineNote'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useMarkReadOnOpen } from '@/hooks/useNotifications'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { OpenInvitesSection } from '@/screens/invites/OpenInvitesSection'
import { ListedSettlementScreen } from '@/screens/listedRecord/ListedSettlementScreen'
import { ApprovalPrompts } from '@/screens/members/ApprovalPrompts'
import { LeaveButton } from '@/screens/members/LeaveButton'
import { MemberRow } from '@/screens/members/MemberRow'
import { MembershipNote } from '@/screens/members/MembershipNote'

export const MembersScreen = ({ navigation, route }: RootScreenProps<'Members'>): ReactElement => {
  const { settlementId } = route.params
  const query = useSettlement(settlementId)
  useMarkReadOnOpen(settlementId)

  if (query.status === 'offline') return <ListedSettlementScreen settlementId={settlementId} />

  return (
    <QueryScreen query={query} skeleton={<RowListSkeleton />}>
      {(settlement) => (
        <Screen>
          <CardSectionList
            sections={[{ key: 'members', data: settlement.members }]}
            keyExtractor={(member) => member.userId}
            renderItem={(member) => <MemberRow member={member} settlement={settlement} />}
            footer={
              <>
                <ApprovalPrompts settlement={settlement} />
                {settlement.permissions.canRevoke && (
                  <OfflineNote text={translate('members.offline')} />
                )}
                {settlement.permissions.canInvite && <OpenInvitesSection settlement={settlement} />}
                <MembershipNote settlement={settlement} />
                {settlement.permissions.canLeave && <LeaveButton settlement={settlement} />}
              </>
            }
            onRefresh={query.refetch}
            hasFloatingButton={settlement.permissions.canInvite}
          />
          {settlement.permissions.canInvite && (
            <FloatingButton
              icon="person-add"
              label={translate('members.invite.open')}
              onPress={() => navigation.navigate('InviteMember', { settlementId })}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  )
}
