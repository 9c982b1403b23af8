import type { NativeStackHeaderProps } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'

import { useIsSignedIn } from '@/context/SessionContext'
import { AppHeader } from '@/navigation/AppHeader'
import { HomeTabs } from '@/navigation/HomeTabs'
import { RootStack } from '@/navigation/RootStack'
import {
  accountScreens,
  publicScreens,
  signedOutScreens,
} from '@/navigation/screens/accountScreens'
import { documentScreens } from '@/navigation/screens/documentScreens'
import { settlementScreens } from '@/navigation/screens/settlementScreens'
import { taskScreens } from '@/navigation/screens/taskScreens'
import { SettlementTabs } from '@/navigation/SettlementTabs'
import { SignedInEffects } from '@/navigation/SignedInEffects'
import { useAppLinks } from '@/navigation/useAppLinks'

const renderHeader = ({ navigation, options, back }: NativeStackHeaderProps): ReactElement => (
  <AppHeader title={options.title} onBack={back && navigation.goBack} />
)

export const RootNavigator = (): ReactElement => {
  const isSignedIn = useIsSignedIn()
  useAppLinks()

  return (
    <>
      <RootStack.Navigator screenOptions={{ header: renderHeader }}>
        {isSignedIn ? (
          <>
            <RootStack.Group screenOptions={{ headerShown: false }}>
              <RootStack.Screen name="Home" component={HomeTabs} />
              <RootStack.Screen name="Settlement" component={SettlementTabs} />
            </RootStack.Group>
            {settlementScreens}
            {taskScreens}
            {documentScreens}
            {accountScreens}
          </>
        ) : (
          signedOutScreens
        )}
        <RootStack.Group navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}>
          {publicScreens}
        </RootStack.Group>
      </RootStack.Navigator>
      {isSignedIn && <SignedInEffects />}
    </>
  )
}
