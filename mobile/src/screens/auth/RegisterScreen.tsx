import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { Keyboard, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { FieldMessage } from '@/components/form/FieldMessage'
import { FormScreen } from '@/components/layout/FormScreen'
import { RowGroup } from '@/components/list/RowGroup'
import { LEGAL_VERSION } from '@/config/legal'
import { useRegister } from '@/hooks/useAuth'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import { ConsentField } from '@/screens/auth/ConsentField'
import { DisplayNameField } from '@/screens/auth/DisplayNameField'
import { EmailField } from '@/screens/auth/EmailField'
import { FormIntro } from '@/components/form/FormIntro'
import { NewPasswordField } from '@/screens/auth/NewPasswordField'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'
import { createFieldErrorHandler } from '@/utils/fieldErrors'

const defaultValues = {
  displayName: '',
  email: '',
  password: '',
  hasAcceptedTerms: false,
  hasReadPrivacyNotice: false,
}

export const RegisterScreen = (): ReactElement => {
  const isShortWindow = useIsShortWindow()
  const form = useForm({ defaultValues })
  const { errors, isDirty } = form.formState
  const consentError = errors.hasAcceptedTerms ?? errors.hasReadPrivacyNotice
  const register = useRegister({
    onError: createFieldErrorHandler(form, { EMAIL_TAKEN: 'email', RATE_LIMITED: 'email' }),
  })
  useDiscardGuard(isDirty)

  const submitValues = useFormSubmit(form, ({ displayName, email, password }, reportFailure) =>
    register.submit({ displayName, email, password, legalVersion: LEGAL_VERSION }, reportFailure),
  )
  const submitForm = (): Promise<unknown> => {
    // The keyboard can cover an unchecked consent. An invalid text field takes the focus again.
    Keyboard.dismiss()
    return submitValues()
  }

  return (
    <FormScreen
      footer={
        <Button
          label={translate('auth.register.submit')}
          isLoading={register.isPending}
          onPress={submitForm}
        />
      }
    >
      {!isShortWindow && (
        <FormIntro
          icon="vpn-key"
          heading={translate('auth.register.heading')}
          body={translate('auth.register.intro')}
        />
      )}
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
      <View>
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
        <FieldMessage error={consentError?.message} />
      </View>
    </FormScreen>
  )
}
