import { translate } from '@/lang/i18n'
import type { Option } from '@/types/ui'
import { formatMoney } from '@/utils/money'

/** The offered currencies in display order. Hermes has no `Intl.supportedValuesOf`. */
const CURRENCIES = [
  { code: 'AUD', symbols: ['$', 'A$', 'AU$'] },
  { code: 'GBP', symbols: ['£'] },
  { code: 'CAD', symbols: ['$', 'C$', 'CA$'] },
  { code: 'CZK', symbols: ['Kč'] },
  { code: 'DKK', symbols: ['kr', 'Dkr'] },
  { code: 'EUR', symbols: ['€', 'euro', 'euros'] },
  { code: 'INR', symbols: ['₹', 'Rs'] },
  { code: 'NZD', symbols: ['$', 'NZ$'] },
  { code: 'NOK', symbols: ['kr', 'Nkr'] },
  { code: 'PLN', symbols: ['zł'] },
  { code: 'SGD', symbols: ['$', 'S$'] },
  { code: 'ZAR', symbols: ['R'] },
  { code: 'SEK', symbols: ['kr', 'Skr'] },
  { code: 'CHF', symbols: ['Fr'] },
  { code: 'USD', symbols: ['$', 'US$'] },
] as const

/** Lists the offered currencies, preceded by those of `extraCodes` that are not among them. */
export const listCurrencyOptions = (extraCodes: string[]): Option<string>[] => {
  const options = CURRENCIES.map(({ code }) => ({
    value: code,
    label: translate('settlements.form.currencyOption', {
      code,
      name: translate(`settlements.currencies.${code}`),
    }),
  }))
  const extraOptions = [...new Set(extraCodes)]
    .filter((code) => !options.some(({ value }) => value === code))
    .map((code) => ({ value: code, label: code }))

  return [...extraOptions, ...options]
}

/** Whether `text` is the code or a symbol of `currencyCode`, in any letter case. */
export const isSymbolOfCurrency = (text: string, currencyCode: string): boolean => {
  const commonSymbols = CURRENCIES.find(({ code }) => code === currencyCode)?.symbols ?? []
  const localeSymbol = formatMoney(0, currencyCode).replace('0', '').trim()

  return [currencyCode, localeSymbol, ...commonSymbols].some(
    (symbol) => symbol.toLowerCase() === text.toLowerCase(),
  )
}

export const isCurrencySymbol = (text: string): boolean =>
  CURRENCIES.some(({ code }) => isSymbolOfCurrency(text, code))
