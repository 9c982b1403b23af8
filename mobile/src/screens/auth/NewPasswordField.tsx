import type { ReactElement } from 'react'
import type { FieldPath, FieldValues } from 'react-hook-form'

import { PasswordField } from '@/components/form/PasswordField'
import type { TextFieldProps } from '@/components/form/TextField'
import { translate } from '@/lang/i18n'
import { MIN_PASSWORD_CHARACTERS, validateNewPassword } from '@/screens/auth/credentialRules'

export const NewPasswordField = <Values extends FieldValues, Name extends FieldPath<Values>>(
  fieldProps: Omit<TextFieldProps<Values, Name>, 'rules'>,
): ReactElement => (
  <PasswordField
    {...fieldProps}
    rules={{ validate: validateNewPassword }}
    helperText={translate('auth.fields.newPasswordHint', { limit: MIN_PASSWORD_CHARACTERS })}
    autoComplete="new-password"
  />
)
