import { useState, type ReactElement } from 'react'
import type { FieldPath, FieldValues } from 'react-hook-form'

import { IconButton } from '@/components/buttons/IconButton'
import { TextField, type TextFieldProps } from '@/components/form/TextField'
import { translate } from '@/lang/i18n'

export const PasswordField = <Values extends FieldValues, Name extends FieldPath<Values>>(
  fieldProps: TextFieldProps<Values, Name>,
): ReactElement => {
  const [isRevealed, setIsRevealed] = useState(false)

  return (
    <TextField
      {...fieldProps}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'visibility-off' : 'visibility'}
          tone="neutral"
          label={translate(isRevealed ? 'common.form.hidePassword' : 'common.form.showPassword')}
          isRepeatable
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  )
}
