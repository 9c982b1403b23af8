import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import { TextButton } from '@/components/buttons/TextButton'
import { FormScreen } from '@/components/layout/FormScreen'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useRequestPasswordReset } from '@/hooks/useAuth'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { EmailField } from '@/screens/auth/EmailField'
import { FormIntro } from '@/components/form/FormIntro'
import { createFieldErrorHandler } from '@/utils/fieldErrors'

export const ForgotPasswordScreen = ({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactElement => {
  const form = useForm({ defaultValues: { email: route.params?.email ?? '' } })
  const requestReset = useRequestPasswordReset({
    onSuccess: (_result, { email }) =>
      navigation.navigate('ResetPassword', { email: email.trim() }),
    onError: createFieldErrorHandler(form, { RATE_LIMITED: 'email' }),
  })
  const submitForm = useFormSubmit(form, requestReset.submit)

  return (
    <FormScreen
      footer={
        <OnlineButton
          label={translate('auth.forgotPassword.submit')}
          isLoading={requestReset.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormIntro
        icon="lock-reset"
        heading={translate('auth.forgotPassword.heading')}
        body={translate('auth.forgotPassword.intro')}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <TextButton
        label={translate('auth.forgotPassword.enterCode')}
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </FormScreen>
  )
}
