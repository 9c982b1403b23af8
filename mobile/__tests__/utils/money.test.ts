import { formatMoney } from '@/utils/money'

it.each([
  [38_500_000, 'EUR', '€385,000'],
  [38_500_050, 'EUR', '€385,000.50'],
  [38_500_000, 'GBP', '£385,000'],
  [38_500_000, 'JPY', '¥385,000'],
])('formats %i hundredths of %s as %s', (hundredths, currency, expected) => {
  expect(formatMoney(hundredths, currency)).toBe(expected)
})
