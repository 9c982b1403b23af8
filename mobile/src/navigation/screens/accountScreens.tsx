import { RootStack } from '@/navigation/RootStack'
import { SignInScreen } from '@/screens/auth/SignInScreen'

const BlankScreen = (): null => null

/** The first one is the initial route while signed out. */
export const signedOutScreens = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="Register" component={BlankScreen} />
    <RootStack.Screen name="ForgotPassword" component={BlankScreen} />
  </>
)

/** Reachable both signed in and signed out. */
export const publicScreens = (
  <>
    <RootStack.Screen name="ResetPassword" component={BlankScreen} />
    <RootStack.Screen name="LegalHub" component={BlankScreen} />
    <RootStack.Screen name="LegalText" component={BlankScreen} />
  </>
)

export const accountScreens = (
  <>
    <RootStack.Screen name="Account" component={BlankScreen} />
    <RootStack.Screen name="ChangePassword" component={BlankScreen} />
    <RootStack.Screen name="PrivacyCentre" component={BlankScreen} />
    <RootStack.Screen name="DeleteAccount" component={BlankScreen} />
  </>
)
