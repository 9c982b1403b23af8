import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import { TextButton } from '@/components/buttons/TextButton'
import { FormIntro } from '@/components/form/FormIntro'
import { TextField } from '@/components/form/TextField'
import { FormScreen } from '@/components/layout/FormScreen'
import { Notice } from '@/components/Notice'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useConfirmPasswordReset } from '@/hooks/useAuth'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { NewPasswordField } from '@/screens/auth/NewPasswordField'
import { extractResetToken, validateResetCode } from '@/screens/auth/resetToken'
import { hasErrorCode } from '@/services/http/ApiError'
import { createFieldErrorHandler } from '@/utils/fieldErrors'
import { showSuccessToast } from '@/utils/toast'
import { buildTextRules, characterLimits } from '@/utils/validation'

/** A reset link supplies the token, so the code field is hidden unless the server refuses it. */
export const ResetPasswordScreen = ({
  navigation,
  route,
}: RootScreenProps<'ResetPassword'>): ReactElement => {
  const { token: linkToken, email } = route.params ?? {}
  const form = useForm({ defaultValues: { code: '', password: '', propertyAddress: '' } })
  const [isAddressRequired, setIsAddressRequired] = useState(false)
  const showFieldError = createFieldErrorHandler(form, {
    RESET_TOKEN_INVALID: 'code',
    WRONG_PROPERTY_ADDRESS: 'propertyAddress',
    RESET_LOCKED: isAddressRequired ? 'propertyAddress' : undefined,
  })

  const confirmReset = useConfirmPasswordReset({
    onSuccess: () => {
      navigation.popToTop()
      showSuccessToast(
        translate('auth.resetPassword.doneTitle'),
        translate('auth.resetPassword.doneBody'),
      )
    },
    onError: (error) => {
      if (hasErrorCode(error, 'PROPERTY_ADDRESS_REQUIRED')) {
        setIsAddressRequired(true)
        return true
      }
      if (hasErrorCode(error, 'RESET_TOKEN_INVALID')) navigation.setParams({ token: undefined })
      return showFieldError(error)
    },
  })
  const submitForm = useFormSubmit(form, ({ code, password, propertyAddress }, reportFailure) =>
    confirmReset.submit(
      {
        token: linkToken ?? extractResetToken(code),
        password,
        propertyAddress: propertyAddress || undefined,
      },
      reportFailure,
    ),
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
      {isAddressRequired && (
        <>
          <Notice
            tone="primary"
            icon="verified-user"
            title={translate('auth.resetPassword.propertyCheckTitle')}
            body={translate('auth.resetPassword.propertyCheckBody')}
          />
          <TextField
            control={form.control}
            name="propertyAddress"
            label={translate('auth.resetPassword.propertyAddress')}
            helperText={translate('auth.resetPassword.propertyAddressHint')}
            rules={buildTextRules({
              requiredMessage: translate('auth.resetPassword.propertyAddressRequired'),
              maxCharacters: characterLimits.address,
            })}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submitForm}
            autoFocus
          />
        </>
      )}
      {!linkToken && (
        <TextButton
          label={translate('auth.resetPassword.requestAgain')}
          onPress={() => navigation.popTo('ForgotPassword')}
        />
      )}
    </FormScreen>
  )
}
