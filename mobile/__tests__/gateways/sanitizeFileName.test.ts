import fc from 'fast-check'

import { sanitizeFileName } from '@/gateways/sanitizeFileName'

it.each(['Offer #2 (final).pdf', 'Deposit 10%.pdf', 'Договор Müller.pdf', 'SCAN.PDF', 'Deed'])(
  'keeps %j unchanged',
  (name) => {
    expect(sanitizeFileName(name)).toBe(name)
  },
)

it.each([
  ['Statement 01/2027.pdf', 'Statement 01_2027.pdf'],
  ['..\\Deed.pdf', '_Deed.pdf'],
  ['Deed [signed].pdf', 'Deed _signed_.pdf'],
  ['Line\nbreak.pdf', 'Line_break.pdf'],
  ['.pdf', 'Document.pdf'],
  ['..', 'Document'],
  [' ', 'Document'],
])('turns %j into %j', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected)
})

it('truncates a long name between characters and keeps its extension', () => {
  expect(sanitizeFileName(`${'🏠'.repeat(200)}.pdf`)).toBe(`${'🏠'.repeat(55)}.pdf`)
})

it('returns one visible path segment of at most 255 bytes for any name', () => {
  const character = fc.oneof(
    fc.constantFrom('.', '/', '\\', ' '),
    fc.string({ unit: 'binary', maxLength: 1 }),
  )

  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 255, size: 'max' }), (name) => {
      const safeName = sanitizeFileName(name)

      expect(safeName).toMatch(/^[^./\\][^/\\]*$/)
      expect(Buffer.byteLength(safeName)).toBeLessThanOrEqual(255)
    }),
    { seed: 1 },
  )
})
