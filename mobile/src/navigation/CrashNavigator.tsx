import type { NativeStackHeaderProps } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'

import { Header } from '@/components/navigation/Header'
import { RootStack } from '@/navigation/RootStack'
import { legalScreens } from '@/navigation/screens/accountScreens'
import { CrashScreen, type CrashScreenProps } from '@/screens/crash/CrashScreen'

/** Unlike `AppHeader` it reads no account data, which may be what failed to render. */
const renderHeader = ({ navigation, options, back }: NativeStackHeaderProps): ReactElement => (
  <Header
    title={options.title}
    hasBrand={!back}
    onBack={back && navigation.goBack}
    onOpenLegal={() => navigation.navigate('LegalHub', undefined, { pop: true })}
  />
)

/** Replaces `RootNavigator` after a rendering error. */
export const CrashNavigator = ({ onRestart }: CrashScreenProps): ReactElement => (
  <RootStack.Navigator screenOptions={{ header: renderHeader }}>
    <RootStack.Screen name="Crash">{() => <CrashScreen onRestart={onRestart} />}</RootStack.Screen>
    {legalScreens}
  </RootStack.Navigator>
)
