import type { ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'

import { TextField } from '@/components/form/TextField'
import { translate } from '@/lang/i18n'
import type { PropertyValues } from '@/screens/settlements/form/propertyValues'
import { buildTextRules, characterLimits } from '@/utils/validation'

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
      autoComplete="street-address"
      autoCorrect={false}
      multiline
    />
  )
}
