import { isCurrencySymbol, isSymbolOfCurrency } from '@/screens/settlements/form/currencies'

export type PriceError = 'notNumeric' | 'ambiguous' | 'otherCurrency' | 'zero' | 'tooLarge'

export interface ParsedPrice {
  /** `null` for blank text, and whenever there is an `error`. */
  cents: number | null
  error?: PriceError
}

/** Keeps the amount in cents within the server's limit and `Number.MAX_SAFE_INTEGER`. */
export const MAX_UNIT_DIGITS = 13

/** Captures the text before the number, the number, and the text after it. */
const PRICE_PATTERN = /^(\D*)(\d(?:[\d.,'’ ]*\d)?)(\D*)$/

/** Captures the units, the decimal separator and up to two decimals. */
const DECIMAL_PATTERN = /^(.+?)(?:([.,])(\d{1,2}))?$/

/** Plain digits, groups of three with one kind of separator, or Indian grouping: "38,50,000". */
const UNITS_PATTERN = /^(\d+|[1-9]\d{0,2}([.,'’ ])\d{3}(\2\d{3})*|[1-9]\d?(,\d{2})+,\d{3})$/

const rejectPrice = (error: PriceError): ParsedPrice => ({ cents: null, error })

/** Returns the first affix that does not denote `currency`. A symbol may end in a dot: "kr.". */
const findUnexpectedAffix = (affixes: string[], currency: string): string | undefined =>
  affixes
    .map((affix) => affix.trim().replace(/(.)\.$/, '$1'))
    .find((symbol) => symbol !== '' && !isSymbolOfCurrency(symbol, currency))

const parseAmount = (amountText: string): ParsedPrice => {
  const [, unitsText = '', decimalSeparator, decimals = ''] = DECIMAL_PATTERN.exec(amountText) ?? []
  if (!UNITS_PATTERN.test(unitsText)) return rejectPrice('ambiguous')

  // In "385,00" and "1,385,00", the last digits can also be a group of three that lacks a digit.
  const mayLackDigit =
    decimalSeparator && (unitsText.length <= 3 || unitsText.includes(decimalSeparator))
  if (mayLackDigit) return rejectPrice('ambiguous')

  const unitDigits = unitsText.replace(/\D/g, '')
  if (unitDigits.length > MAX_UNIT_DIGITS) return rejectPrice('tooLarge')

  const cents = Number(unitDigits + decimals.padEnd(2, '0'))
  return cents === 0 ? rejectPrice('zero') : { cents }
}

/**
 * Parses a price in `currency`, independently of the device's locale: a separator before three
 * digits groups thousands, and one before the last one or two digits starts the decimals.
 */
export const parsePrice = (text: string, currency: string): ParsedPrice => {
  const normalizedText = text.normalize('NFKC').replace(/\s+/g, ' ').trim()
  if (normalizedText === '') return { cents: null }

  const [, prefix = '', amountText, suffix = ''] = PRICE_PATTERN.exec(normalizedText) ?? []
  if (!amountText) return rejectPrice('notNumeric')

  // A whole amount can end in a separator or a dash: "385000." and "385.000,-".
  const affix = findUnexpectedAffix([prefix, suffix.replace(/^[.,][-–]?/, '')], currency)
  if (affix) return rejectPrice(isCurrencySymbol(affix) ? 'otherCurrency' : 'notNumeric')

  return parseAmount(amountText)
}

/** Formats `cents` as the text of the price field, which `parsePrice` reads back unchanged. */
export const formatPriceInput = (cents: number | null): string =>
  cents ? (cents / 100).toFixed(2).replace('.00', '') : ''
