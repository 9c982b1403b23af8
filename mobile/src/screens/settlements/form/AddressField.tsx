import type { ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'

import { TextField } from '@/components/form/TextField'
import { translate } from '@/lang/i18n'
import type { PropertyValues } from '@/screens/settlements/form/propertyValues'
import { buildTextRules, characterLimits } from '@/utils/validation'

/** Autofill is off, because it would insert the user's current address. */
export const AddressField = (): ReactElement => {
  const { control } = useFormContext<PropertyValues>()

  return (
    <TextField
      control={control}
      name="address"
      label={translate('settlements.form.address')}
      rules={buildTextRules({
        requiredMessage: translate('settlements.form.addressRequired'),
        maxCharacters: characterLimits.address,
      })}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      multiline
    />
  )
}
