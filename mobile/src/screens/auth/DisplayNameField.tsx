import type { ReactElement } from 'react'
import type { FieldPath, FieldValues } from 'react-hook-form'

import { TextField, type TextFieldProps } from '@/components/form/TextField'
import { translate } from '@/lang/i18n'
import { buildTextRules, characterLimits } from '@/utils/validation'

export const DisplayNameField = <Values extends FieldValues, Name extends FieldPath<Values>>(
  fieldProps: Omit<TextFieldProps<Values, Name>, 'label' | 'rules'>,
): ReactElement => (
  <TextField
    {...fieldProps}
    label={translate('auth.fields.name')}
    helperText={translate('auth.fields.nameHint')}
    rules={buildTextRules({
      requiredMessage: translate('auth.fields.nameRequired'),
      maxCharacters: characterLimits.displayName,
    })}
    autoComplete="name"
    autoCapitalize="words"
    autoCorrect={false}
  />
)
