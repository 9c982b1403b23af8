import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import { FormScreen } from '@/components/layout/FormScreen'
import { Notice } from '@/components/Notice'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useUser } from '@/context/SessionContext'
import { useChangePassword } from '@/hooks/useAccount'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { CurrentPasswordField } from '@/screens/auth/CurrentPasswordField'
import { ForgotPasswordButton } from '@/screens/auth/ForgotPasswordButton'
import { NewPasswordField } from '@/screens/auth/NewPasswordField'
import { createFieldErrorHandler } from '@/utils/fieldErrors'
import { showSuccessToast } from '@/utils/toast'

export const ChangePasswordScreen = ({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement => {
  const { email } = useUser()
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } })
  const releaseGuard = useDiscardGuard(form.formState.isDirty)

  const changePassword = useChangePassword({
    onSuccess: () => {
      releaseGuard()
      navigation.goBack()
      showSuccessToast(
        translate('account.changePassword.doneTitle'),
        translate('account.changePassword.doneBody'),
      )
    },
    onError: createFieldErrorHandler(form, {
      WRONG_PASSWORD: 'currentPassword',
      RATE_LIMITED: 'currentPassword',
    }),
  })
  const submitForm = useFormSubmit(form, changePassword.submit)

  const openPasswordReset = (): void => {
    releaseGuard()
    navigation.replace('ForgotPassword', { email })
  }

  return (
    <FormScreen
      footer={
        <OnlineButton
          label={translate('account.changePassword.submit')}
          isLoading={changePassword.isPending}
          onPress={submitForm}
        />
      }
    >
      <Notice tone="primary" icon="devices" body={translate('account.changePassword.note')} />
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        label={translate('account.changePassword.currentPassword')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <ForgotPasswordButton onPress={openPasswordReset} />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={translate('auth.fields.newPassword')}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  )
}
