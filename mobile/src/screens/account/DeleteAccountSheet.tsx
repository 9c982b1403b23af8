import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import { BottomSheet } from '@/components/overlays/BottomSheet'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { Text } from '@/components/Text'
import { useUser } from '@/context/SessionContext'
import { useDeleteAccount } from '@/hooks/useDeleteAccount'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { CurrentPasswordField } from '@/screens/auth/CurrentPasswordField'
import { ForgotPasswordButton } from '@/screens/auth/ForgotPasswordButton'
import { createFieldErrorHandler } from '@/utils/fieldErrors'

interface DeleteAccountSheetProps {
  removePersonalDocuments: boolean
  onClose: () => void
}

export const DeleteAccountSheet = ({
  removePersonalDocuments,
  onClose,
}: DeleteAccountSheetProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const { email } = useUser()
  const form = useForm({ defaultValues: { password: '' } })
  const deleteAccount = useDeleteAccount({
    onError: createFieldErrorHandler(form, {
      WRONG_PASSWORD: 'password',
      RATE_LIMITED: 'password',
    }),
  })
  const submitForm = useFormSubmit(form, ({ password }, reportFailure) =>
    deleteAccount.submit({ password, removePersonalDocuments }, reportFailure),
  )

  return (
    <BottomSheet
      isVisible
      title={translate('account.deletion.confirmTitle')}
      onClose={onClose}
      footer={
        <OnlineButton
          variant="danger"
          label={translate('account.deletion.submit')}
          isLoading={deleteAccount.isPending}
          onPress={submitForm}
        />
      }
    >
      <Text tone="neutral">{translate('account.deletion.confirmBody', { email })}</Text>
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={translate('auth.fields.password')}
        enterKeyHint="done"
      />
      <ForgotPasswordButton onPress={() => navigation.navigate('ForgotPassword', { email })} />
    </BottomSheet>
  )
}
