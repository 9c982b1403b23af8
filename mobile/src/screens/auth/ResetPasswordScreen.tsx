import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import { TextButton } from '@/components/buttons/TextButton'
import { TextField } from '@/components/form/TextField'
import { FormScreen } from '@/components/layout/FormScreen'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useConfirmPasswordReset } from '@/hooks/useAuth'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { FormIntro } from '@/components/form/FormIntro'
import { NewPasswordField } from '@/screens/auth/NewPasswordField'
import { extractResetToken, validateResetCode } from '@/screens/auth/resetToken'
import { hasErrorCode } from '@/services/http/ApiError'
import { createFieldErrorHandler } from '@/utils/fieldErrors'
import { showSuccessToast } from '@/utils/toast'

/** A reset link supplies the token, so the code field is hidden unless the server refuses it. */
export const ResetPasswordScreen = ({
  navigation,
  route,
}: RootScreenProps<'ResetPassword'>): ReactElement => {
  const { token: linkToken, email } = route.params ?? {}
  const form = useForm({ defaultValues: { code: '', password: '' } })
  const showFieldError = createFieldErrorHandler(form, { RESET_TOKEN_INVALID: 'code' })

  const confirmReset = useConfirmPasswordReset({
    onSuccess: () => {
      navigation.popToTop()
      showSuccessToast(
        translate('auth.resetPassword.doneTitle'),
        translate('auth.resetPassword.doneBody'),
      )
    },
    onError: (error) => {
      if (hasErrorCode(error, 'RESET_TOKEN_INVALID')) navigation.setParams({ token: undefined })
      return showFieldError(error)
    },
  })
  const submitForm = useFormSubmit(form, ({ code, password }, reportFailure) =>
    confirmReset.submit({ token: linkToken ?? extractResetToken(code), password }, reportFailure),
  )

  return (
    <FormScreen
      footer={
        <OnlineButton
          label={translate('auth.resetPassword.submit')}
          isLoading={confirmReset.isPending}
          onPress={submitForm}
        />
      }
    >
      {email ? (
        <FormIntro
          icon="mark-email-unread"
          heading={translate('auth.resetPassword.sentHeading')}
          body={translate('auth.resetPassword.sentIntro', { email })}
        />
      ) : (
        <FormIntro
          icon="lock-reset"
          heading={translate('auth.resetPassword.heading')}
          body={translate('auth.resetPassword.intro')}
        />
      )}
      {!linkToken && (
        <TextField
          control={form.control}
          name="code"
          label={translate('auth.resetPassword.code')}
          helperText={translate('auth.resetPassword.codeHint')}
          rules={{ validate: validateResetCode }}
          autoComplete="one-time-code"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <NewPasswordField
        control={form.control}
        name="password"
        label={translate('auth.fields.newPassword')}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {!linkToken && (
        <TextButton
          label={translate('auth.resetPassword.requestAgain')}
          onPress={() => navigation.popTo('ForgotPassword')}
        />
      )}
    </FormScreen>
  )
}
