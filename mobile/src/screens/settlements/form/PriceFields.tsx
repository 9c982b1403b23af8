import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'

import { SelectField } from '@/components/form/SelectField'
import { TextField } from '@/components/form/TextField'
import { useGateways } from '@/context/GatewaysContext'
import { translate } from '@/lang/i18n'
import { listCurrencyOptions } from '@/screens/settlements/form/currencies'
import { MAX_UNIT_DIGITS, parsePrice } from '@/screens/settlements/form/parsePrice'
import type { PropertyValues } from '@/screens/settlements/form/propertyValues'
import { formatMoney } from '@/utils/money'

const validatePrice = (price: string, { currency }: PropertyValues): string | true => {
  const { error } = parsePrice(price, currency)

  return error
    ? translate(`settlements.form.priceErrors.${error}`, { currency, limit: MAX_UNIT_DIGITS })
    : true
}

export const PriceFields = (): ReactElement => {
  const { device } = useGateways()
  const { control } = useFormContext<PropertyValues>()
  const [price, currency] = useWatch({ control, name: ['price', 'currency'] })
  const { cents } = parsePrice(price, currency)

  return (
    <>
      <TextField
        control={control}
        name="price"
        label={translate('settlements.form.price')}
        helperText={
          cents === null
            ? translate('settlements.form.priceHelp')
            : translate('settlements.form.parsedPrice', { amount: formatMoney(cents, currency) })
        }
        rules={{ validate: validatePrice }}
        inputMode="decimal"
      />
      <SelectField
        control={control}
        name="currency"
        label={translate('settlements.form.currency')}
        options={listCurrencyOptions([device.getCurrencyCode(), currency])}
        rules={{ deps: 'price' }}
      />
    </>
  )
}
