import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { FormScreen } from '@/components/layout/FormScreen'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useSignIn } from '@/hooks/useAuth'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { BrandHero } from '@/screens/auth/BrandHero'
import { CurrentPasswordField } from '@/screens/auth/CurrentPasswordField'
import { EmailField } from '@/screens/auth/EmailField'
import { ForgotPasswordButton } from '@/screens/auth/ForgotPasswordButton'
import { PendingLinkNotice } from '@/screens/auth/PendingLinkNotice'
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible'
import { createFieldErrorHandler } from '@/utils/fieldErrors'

/** While the keyboard is visible, the hero is hidden and the submit button is pinned above it. */
export const SignInScreen = ({ navigation }: RootScreenProps<'SignIn'>): ReactElement => {
  const isKeyboardVisible = useIsKeyboardVisible()
  const form = useForm({ defaultValues: { email: '', password: '' } })
  const signIn = useSignIn({
    onError: createFieldErrorHandler(form, {
      INVALID_CREDENTIALS: 'password',
      RATE_LIMITED: 'password',
    }),
  })
  const submitForm = useFormSubmit(form, signIn.submit)

  const submitButton = (
    <Button
      label={translate('auth.signIn.submit')}
      isLoading={signIn.isPending}
      onPress={submitForm}
    />
  )

  return (
    <FormScreen
      hero={!isKeyboardVisible && <BrandHero />}
      footer={isKeyboardVisible && submitButton}
    >
      <Text role="heading" variant="title" style={styles.heading}>
        {translate('auth.signIn.title')}
      </Text>
      <PendingLinkNotice />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={translate('auth.fields.password')}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ForgotPasswordButton
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
      {!isKeyboardVisible && submitButton}
      <Button
        variant="outlined"
        label={translate('auth.signIn.register')}
        onPress={() => navigation.navigate('Register')}
      />
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
})
