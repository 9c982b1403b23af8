import { formatShortDate } from '@/utils/dateFormat'
import { formatMoney } from '@/utils/money'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-DE' }] }))

it("formats money in the device's locale", () => {
  expect(formatMoney(38_500_050, 'EUR')).toBe('385.000,50\u00a0€')
})

it("formats dates in the device's locale", () => {
  expect(formatShortDate('2027-12-02', new Date(2027, 0, 8))).toBe('2. Dez.')
})
