import { getLocaleTag } from '@/utils/locale'

const HUNDREDTHS_PER_UNIT = 100

const formatters = new Map<string, Intl.NumberFormat>()

/** Formats integer `hundredths` of the ISO 4217 `currency`. A whole amount has no decimals. */
export const formatMoney = (hundredths: number, currency: string): string => {
  const fractionDigits = hundredths % HUNDREDTHS_PER_UNIT === 0 ? 0 : 2
  const cacheKey = `${currency}:${fractionDigits}`
  const formatter =
    formatters.get(cacheKey) ??
    new Intl.NumberFormat(getLocaleTag(), {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    })
  formatters.set(cacheKey, formatter)

  return formatter.format(hundredths / HUNDREDTHS_PER_UNIT)
}
