import { translate } from '@/lang/i18n'
import { RootStack } from '@/navigation/RootStack'
import { InviteMemberScreen } from '@/screens/invites/InviteMemberScreen'
import { JoinSettlementScreen } from '@/screens/invites/JoinSettlementScreen'
import { MembersScreen } from '@/screens/members/MembersScreen'
import { CreateSettlementScreen } from '@/screens/settlements/form/CreateSettlementScreen'
import { EditSettlementScreen } from '@/screens/settlements/form/EditSettlementScreen'
import { SettlementHomeScreen } from '@/screens/settlements/home/SettlementHomeScreen'
import { SettlementsScreen } from '@/screens/settlements/list/SettlementsScreen'
import { MoveSettlementDateScreen } from '@/screens/settlements/reschedule/MoveSettlementDateScreen'
import { StageDetailScreen } from '@/screens/stages/detail/StageDetailScreen'
import { StagesScreen } from '@/screens/stages/StagesScreen'

export const settlementTabs = {
  Settlements: SettlementsScreen,
  SettlementHome: SettlementHomeScreen,
  Stages: StagesScreen,
}

export const settlementScreens = (
  <>
    <RootStack.Screen
      name="CreateSettlement"
      component={CreateSettlementScreen}
      options={{ title: translate('settlements.create.title') }}
    />
    <RootStack.Screen
      name="JoinSettlement"
      component={JoinSettlementScreen}
      options={{ title: translate('members.join.title') }}
    />
    <RootStack.Screen
      name="EditSettlement"
      component={EditSettlementScreen}
      options={{ title: translate('settlements.edit.title') }}
    />
    <RootStack.Screen
      name="MoveSettlementDate"
      component={MoveSettlementDateScreen}
      options={{ title: translate('settlements.reschedule.title') }}
    />
    <RootStack.Screen
      name="Members"
      component={MembersScreen}
      options={{ title: translate('members.title') }}
    />
    <RootStack.Screen
      name="InviteMember"
      component={InviteMemberScreen}
      options={{ title: translate('members.invite.title') }}
    />
    <RootStack.Screen
      name="StageDetail"
      component={StageDetailScreen}
      options={{ title: translate('stages.title') }}
    />
  </>
)
