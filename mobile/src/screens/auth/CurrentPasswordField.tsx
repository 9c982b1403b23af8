import type { ReactElement } from 'react'
import type { FieldPath, FieldValues } from 'react-hook-form'

import { PasswordField } from '@/components/form/PasswordField'
import type { TextFieldProps } from '@/components/form/TextField'
import { validateCurrentPassword } from '@/screens/auth/credentialRules'

export const CurrentPasswordField = <Values extends FieldValues, Name extends FieldPath<Values>>(
  fieldProps: Omit<TextFieldProps<Values, Name>, 'rules'>,
): ReactElement => (
  <PasswordField
    {...fieldProps}
    rules={{ validate: validateCurrentPassword }}
    autoComplete="current-password"
  />
)
