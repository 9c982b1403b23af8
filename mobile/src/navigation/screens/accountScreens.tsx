import { translate } from '@/lang/i18n'
import { RootStack } from '@/navigation/RootStack'
import { AccountScreen } from '@/screens/account/AccountScreen'
import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen'
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen'
import { FormerUploadsScreen } from '@/screens/account/FormerUploadsScreen'
import { PrivacyCentreScreen } from '@/screens/account/PrivacyCentreScreen'
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen'
import { RegisterScreen } from '@/screens/auth/RegisterScreen'
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen'
import { SignInScreen } from '@/screens/auth/SignInScreen'
import { ChangeEmailScreen } from '@/screens/email/ChangeEmailScreen'
import { ConfirmEmailScreen } from '@/screens/email/ConfirmEmailScreen'
import { LegalHubScreen } from '@/screens/legal/LegalHubScreen'
import { LegalTextScreen } from '@/screens/legal/LegalTextScreen'
import { LegalUpdateScreen } from '@/screens/legal/LegalUpdateScreen'

/** The first one is the initial route while signed out. */
export const signedOutScreens = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen
      name="Register"
      component={RegisterScreen}
      options={{ title: translate('auth.register.title') }}
    />
  </>
)

export const legalScreens = (
  <>
    <RootStack.Screen
      name="LegalHub"
      component={LegalHubScreen}
      options={{ title: translate('legal.title') }}
    />
    <RootStack.Screen
      name="LegalText"
      component={LegalTextScreen}
      options={({ route }) => ({ title: translate(`legal.texts.${route.params.textKey}.title`) })}
    />
  </>
)

/** Reachable both signed in and signed out. */
export const publicScreens = (
  <>
    <RootStack.Screen
      name="ForgotPassword"
      component={ForgotPasswordScreen}
      options={{ title: translate('auth.forgotPassword.title') }}
    />
    <RootStack.Screen
      name="ResetPassword"
      component={ResetPasswordScreen}
      options={{ title: translate('auth.resetPassword.title') }}
    />
    {legalScreens}
  </>
)

export const accountScreens = (
  <>
    <RootStack.Screen
      name="Account"
      component={AccountScreen}
      options={{ title: translate('account.title') }}
    />
    <RootStack.Screen
      name="ChangeEmail"
      component={ChangeEmailScreen}
      options={{ title: translate('email.change.title') }}
    />
    <RootStack.Screen
      name="ConfirmEmail"
      component={ConfirmEmailScreen}
      options={{ title: translate('email.confirm.title') }}
    />
    <RootStack.Screen
      name="ChangePassword"
      component={ChangePasswordScreen}
      options={{ title: translate('account.changePassword.title') }}
    />
    <RootStack.Screen
      name="PrivacyCentre"
      component={PrivacyCentreScreen}
      options={{ title: translate('account.privacy.title') }}
    />
    <RootStack.Screen
      name="FormerUploads"
      component={FormerUploadsScreen}
      options={{ title: translate('account.formerUploads.title') }}
    />
    <RootStack.Screen
      name="DeleteAccount"
      component={DeleteAccountScreen}
      options={{ title: translate('account.deletion.title') }}
    />
    <RootStack.Screen
      name="LegalUpdate"
      component={LegalUpdateScreen}
      options={{ title: translate('legal.update.title') }}
    />
  </>
)
