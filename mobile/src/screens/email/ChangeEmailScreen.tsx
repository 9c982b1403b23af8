import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import { FormScreen } from '@/components/layout/FormScreen'
import { Notice } from '@/components/Notice'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useUser } from '@/context/SessionContext'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { getUnconfirmedEmail, useChangeEmail } from '@/hooks/useEmailAddress'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { normalizeEmail } from '@/screens/auth/credentialRules'
import { CurrentPasswordField } from '@/screens/auth/CurrentPasswordField'
import { EmailField } from '@/screens/auth/EmailField'
import { createFieldErrorHandler } from '@/utils/fieldErrors'

export const ChangeEmailScreen = ({ navigation }: RootScreenProps<'ChangeEmail'>): ReactElement => {
  const user = useUser()
  // After a lost response `user` has the new address, and Retry must still send it.
  const [initialEmail] = useState(user.email)
  const form = useForm({ defaultValues: { email: getUnconfirmedEmail(user) ?? '', password: '' } })
  const releaseGuard = useDiscardGuard(form.formState.isDirty)

  const changeEmail = useChangeEmail({
    onSuccess: () => {
      releaseGuard()
      navigation.replace('ConfirmEmail')
    },
    onError: createFieldErrorHandler(form, { EMAIL_TAKEN: 'email', WRONG_PASSWORD: 'password' }),
  })
  const submitForm = useFormSubmit(form, (values, reportFailure) => {
    const email = normalizeEmail(values.email)
    return email === initialEmail && email === user.email
      ? form.setError('email', { message: translate('email.change.sameEmail') })
      : changeEmail.submit(values, reportFailure)
  })

  return (
    <FormScreen
      footer={
        <OnlineButton
          label={translate('email.change.submit')}
          isLoading={changeEmail.isPending}
          onPress={submitForm}
        />
      }
    >
      <Notice
        tone="primary"
        icon="mail-outline"
        body={translate(
          user.isEmailConfirmed ? 'email.change.note' : 'email.change.unconfirmedNote',
          { email: initialEmail },
        )}
      />
      <EmailField
        control={form.control}
        name="email"
        label={translate('email.change.newEmail')}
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
    </FormScreen>
  )
}
