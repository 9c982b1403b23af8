import fc from 'fast-check'

import { formatPriceInput, parsePrice } from '@/screens/settlements/form/parsePrice'

const RUN_OPTIONS = { seed: 385, numRuns: 500 }
const MAX_CENTS = 10 ** 15 - 1
const LOCALES = ['en-IE', 'en-IN', 'en-ZA', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'da-DK', 'sv-SE']

const priceArbitrary = fc.oneof(
  fc.integer({ min: 1000_00, max: MAX_CENTS }),
  fc.integer({ min: 1000, max: 20_000_000 }).map((units) => units * 100),
)

it.each([
  ['385000', 385_000_00],
  ['385,000', 385_000_00],
  ['385.000', 385_000_00],
  ['385 000', 385_000_00],
  ['385’000', 385_000_00],
  ['385.000,50', 385_000_50],
  ['€385,000.50', 385_000_50],
  ['385000,5', 385_000_50],
  [' 385 000 eur ', 385_000_00],
  ['€ 385.000,-', 385_000_00],
  ['385000.', 385_000_00],
  ['３８５０００', 385_000_00],
  ['1,250,000', 1_250_000_00],
  ['38,50,000', 3_850_000_00],
])('parses %j as %i cents', (text, cents) => {
  expect(parsePrice(text, 'EUR')).toEqual({ cents })
})

it.each([
  ['385,00', 'ambiguous'],
  ['1,385,00', 'ambiguous'],
  ['3850,000', 'ambiguous'],
  ['385,0000', 'ambiguous'],
  ['1,234.567', 'ambiguous'],
  ['0.385', 'ambiguous'],
  ['385 00', 'ambiguous'],
  ['385k', 'notNumeric'],
  ['-385000', 'notNumeric'],
  ['.50', 'notNumeric'],
  ['1e6', 'notNumeric'],
  ['380000-390000', 'notNumeric'],
  ['tbc', 'notNumeric'],
  ['£385,000', 'otherCurrency'],
  ['385000 USD', 'otherCurrency'],
  ['0', 'zero'],
  ['10000000000000', 'tooLarge'],
])('rejects %j as %s', (text, error) => {
  expect(parsePrice(text, 'EUR')).toEqual({ cents: null, error })
})

it('parses blank text as no price', () => {
  expect(parsePrice('  ', 'EUR')).toEqual({ cents: null })
})

it('parses any price as any locale formats it', () => {
  const property = fc.property(
    priceArbitrary,
    fc.constantFrom(...LOCALES),
    fc.constantFrom('EUR', 'CHF', 'SEK', 'DKK', 'INR', 'ZAR'),
    fc.constantFrom(0, 2),
    (cents, locale, currency, minimumFractionDigits) => {
      const options = { style: 'currency', currency, minimumFractionDigits } as const
      const text = (cents / 100).toLocaleString(locale, options)

      expect(parsePrice(text, currency)).toEqual({ cents })
    },
  )

  fc.assert(property, RUN_OPTIONS)
})

it('parses the edit form’s initial text back to the saved price', () => {
  const property = fc.property(priceArbitrary, (cents) => {
    expect(parsePrice(formatPriceInput(cents), 'EUR')).toEqual({ cents })
  })

  fc.assert(property, RUN_OPTIONS)
})

it('gives any non-blank text either an error or a price that the server accepts', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'0123456789.,€-k'),
    minLength: 1,
    maxLength: 20,
  })
  const property = fc.property(textArbitrary, (text) => {
    const { cents, error } = parsePrice(text, 'EUR')
    const isAcceptable =
      cents !== null && Number.isInteger(cents) && cents > 0 && cents <= MAX_CENTS

    expect(isAcceptable).toBe(error === undefined)
  })

  fc.assert(property, RUN_OPTIONS)
})
