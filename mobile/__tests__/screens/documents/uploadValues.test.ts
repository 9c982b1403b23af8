import { suggestTitle } from '@/screens/documents/upload/uploadValues'

it.each([
  ['Savings_statement.pdf', 'Savings statement'],
  ['SCAN.PDF', 'SCAN'],
  ['Договор Müller.jpeg', 'Договор Müller'],
  ['Offer v2.1', 'Offer v2.1'],
])('suggests a title for %s', (fileName, expected) => {
  expect(suggestTitle(fileName)).toBe(expected)
})

it('truncates a suggested title to 200 code points', () => {
  expect(suggestTitle(`${'🏠'.repeat(201)}.pdf`)).toBe('🏠'.repeat(200))
})
