import type { ReactElement } from 'react'
import type { FieldPath, FieldValues } from 'react-hook-form'

import { TextField, type TextFieldProps } from '@/components/form/TextField'
import { translate } from '@/lang/i18n'
import { validateEmail } from '@/screens/auth/credentialRules'

/** Its content type is `username`, which iOS needs to pair it with a saved password. */
export const EmailField = <Values extends FieldValues, Name extends FieldPath<Values>>(
  fieldProps: Omit<TextFieldProps<Values, Name>, 'label' | 'rules'> & { label?: string },
): ReactElement => (
  <TextField
    label={translate('auth.fields.email')}
    {...fieldProps}
    rules={{ validate: validateEmail }}
    inputMode="email"
    autoComplete="email"
    textContentType="username"
    autoCapitalize="none"
    autoCorrect={false}
  />
)
