import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { Keyboard } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { FieldMessage } from '@/components/form/FieldMessage'
import { FormScreen } from '@/components/layout/FormScreen'
import { RowGroup } from '@/components/list/RowGroup'
import { Text } from '@/components/Text'
import { LEGAL_VERSION } from '@/config/legal'
import { useRegister } from '@/hooks/useAuth'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { translate } from '@/lang/i18n'
import { ConsentField } from '@/screens/auth/ConsentField'
import { DisplayNameField } from '@/screens/auth/DisplayNameField'
import { EmailField } from '@/screens/auth/EmailField'
import { NewPasswordField } from '@/screens/auth/NewPasswordField'
import { createFieldErrorHandler } from '@/utils/fieldErrors'

const defaultValues = {
  displayName: '',
  email: '',
  password: '',
  hasAcceptedTerms: false,
  hasReadPrivacyNotice: false,
}

export const RegisterScreen = (): ReactElement => {
  const form = useForm({ defaultValues })
  const { errors, isDirty } = form.formState
  const consentError = errors.hasAcceptedTerms ?? errors.hasReadPrivacyNotice
  const register = useRegister({
    onError: createFieldErrorHandler(form, { EMAIL_TAKEN: 'email', RATE_LIMITED: 'email' }),
  })
  useDiscardGuard(isDirty)

  const submitValues = form.handleSubmit(({ displayName, email, password }) =>
    register.submit({ displayName, email, password, legalVersion: LEGAL_VERSION }),
  )
  const submitForm = (): Promise<unknown> => {
    // The keyboard can cover an unchecked consent. An invalid text field takes the focus again.
    Keyboard.dismiss()
    return submitValues()
  }

  return (
    <FormScreen
      footer={
        <>
          <FieldMessage error={consentError?.message} />
          <Button
            label={translate('auth.register.submit')}
            isLoading={register.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text tone="neutral">{translate('auth.register.intro')}</Text>
      <DisplayNameField
        control={form.control}
        name="displayName"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={translate('auth.fields.password')}
        enterKeyHint="done"
      />
      <RowGroup>
        <ConsentField
          control={form.control}
          name="hasAcceptedTerms"
          textKey="terms"
          label={translate('auth.register.acceptTerms')}
          rules={{ required: translate('auth.register.termsRequired') }}
        />
        <ConsentField
          control={form.control}
          name="hasReadPrivacyNotice"
          textKey="privacy"
          label={translate('auth.register.acceptPrivacy')}
          rules={{ required: translate('auth.register.privacyRequired') }}
        />
      </RowGroup>
    </FormScreen>
  )
}
