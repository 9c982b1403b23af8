import { RootStack } from '@/navigation/RootStack'

const BlankScreen = (): null => null

export const settlementTabs = {
  Settlements: BlankScreen,
  SettlementHome: BlankScreen,
  Stages: BlankScreen,
}

export const settlementScreens = (
  <>
    <RootStack.Screen name="CreateSettlement" component={BlankScreen} />
    <RootStack.Screen name="JoinSettlement" component={BlankScreen} />
    <RootStack.Screen name="EditSettlement" component={BlankScreen} />
    <RootStack.Screen name="MoveSettlementDate" component={BlankScreen} />
    <RootStack.Screen name="Members" component={BlankScreen} />
    <RootStack.Screen name="InviteMember" component={BlankScreen} />
    <RootStack.Screen name="StageDetail" component={BlankScreen} />
  </>
)
