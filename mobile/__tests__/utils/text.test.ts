import { countCharacters, joinLabels, joinList } from '@/utils/text'

it.each([
  [[], ''],
  [['Buyer'], 'Buyer'],
  [['Buyer', 'Adviser'], 'Buyer and Adviser'],
  [['Buyer', 'Adviser', 'Lawyer'], 'Buyer, Adviser and Lawyer'],
])('joins %j as "%s"', (items, expected) => {
  expect(joinList(items)).toBe(expected)
})

it('counts an emoji as one character', () => {
  expect(countCharacters('a🏠')).toBe(2)
})

it('omits empty parts from a label', () => {
  expect(joinLabels('Passport', undefined, ['PDF', false, ''])).toBe('Passport, PDF')
})
