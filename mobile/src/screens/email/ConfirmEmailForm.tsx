import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import { TextButton } from '@/components/buttons/TextButton'
import { FormIntro } from '@/components/form/FormIntro'
import { TextField } from '@/components/form/TextField'
import { FormScreen } from '@/components/layout/FormScreen'
import { Notice } from '@/components/Notice'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useUser } from '@/context/SessionContext'
import { useConfirmEmail, useResendConfirmation } from '@/hooks/useEmailAddress'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import { createFieldErrorHandler } from '@/utils/fieldErrors'
import { requireOnline } from '@/utils/requireOnline'

interface ConfirmEmailFormProps {
  email: string
  /** Submitted on mount. */
  linkCode?: string
  onCancelChange: () => Promise<unknown>
}

const CODE_LENGTH = 8

const removeNonDigits = (text: string): string => text.replace(/\D/g, '')

const validateCode = (text: string): string | true =>
  removeNonDigits(text).length === CODE_LENGTH ||
  translate('email.confirm.codeInvalid', { length: CODE_LENGTH })

export const ConfirmEmailForm = ({
  email,
  linkCode = '',
  onCancelChange,
}: ConfirmEmailFormProps): ReactElement => {
  const user = useUser()
  const form = useForm({ defaultValues: { code: linkCode } })
  const resend = useResendConfirmation()
  const confirmation = useConfirmEmail({
    onError: createFieldErrorHandler(form, {
      EMAIL_CODE_INVALID: 'code',
      EMAIL_TAKEN: 'code',
      RATE_LIMITED: 'code',
    }),
  })
  const submitForm = useFormSubmit(form, ({ code }, reportFailure) =>
    confirmation.submit({ code: removeNonDigits(code) }, reportFailure),
  )

  const submitLinkCode = useEffectEvent(submitForm)
  useEffect(() => {
    if (linkCode) void submitLinkCode()
  }, [linkCode])

  return (
    <FormScreen
      footer={
        <OnlineButton
          label={translate('email.confirm.submit')}
          isLoading={confirmation.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormIntro
        icon="mark-email-unread"
        heading={translate('email.confirm.heading')}
        body={translate('email.confirm.intro', { email })}
      />
      <TextField
        control={form.control}
        name="code"
        label={translate('email.confirm.code')}
        helperText={translate('email.confirm.codeHint', { length: CODE_LENGTH })}
        rules={{ validate: validateCode }}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submitForm}
      />
      <TextButton
        label={translate('email.confirm.resend')}
        disabled={resend.isPending}
        onPress={requireOnline(() => resend.submit())}
      />
      {user.pendingEmail && (
        <Notice
          tone="neutral"
          icon="info-outline"
          body={translate('email.confirm.pendingNote', { email: user.email })}
          actionPosition="below"
          action={{
            label: translate('email.confirm.cancelChange'),
            onPress: requireOnline(onCancelChange),
          }}
        />
      )}
    </FormScreen>
  )
}
