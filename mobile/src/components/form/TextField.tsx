import type { ReactElement, ReactNode } from 'react'
import { useController, type FieldPath, type FieldValues } from 'react-hook-form'
import { View, type TextInputProps } from 'react-native'

import { FieldMessage } from '@/components/form/FieldMessage'
import { OutlinedInput } from '@/components/form/OutlinedInput'
import type { FieldProps } from '@/components/form/types'
import { translate } from '@/lang/i18n'
import { formatNumber } from '@/utils/locale'
import { countCharacters } from '@/utils/text'

type InputOptions = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'enterKeyHint'
  | 'inputMode'
  | 'keyboardType'
  | 'maxLength'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
  | 'secureTextEntry'
  | 'spellCheck'
  | 'submitBehavior'
  | 'textContentType'
>

export interface TextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>>
  extends FieldProps<Values, Name>, InputOptions {
  /** Shows a counter. Longer text is kept for `rules` to reject, so a paste is never truncated. */
  maxCharacters?: number
  trailing?: ReactNode
}

export const TextField = <Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  helperText,
  maxCharacters,
  ...inputProps
}: TextFieldProps<Values, Name>): ReactElement => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules })
  const text: string = value ?? ''
  const counterText = maxCharacters
    ? translate('common.form.characterCount', {
        characterCount: formatNumber(countCharacters(text)),
        limit: formatNumber(maxCharacters),
      })
    : undefined

  return (
    <View>
      <OutlinedInput
        {...inputProps}
        ref={ref}
        accessibilityHint={error?.message}
        value={text}
        error={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      <FieldMessage error={error?.message} helperText={helperText} counterText={counterText} />
    </View>
  )
}
