import { buildTextRules } from '@/utils/validation'

it('rejects whitespace in a required field', () => {
  expect(buildTextRules({ requiredMessage: 'Enter a title' }).validate(' \n')).toBe('Enter a title')
})

it('accepts a blank optional field', () => {
  expect(buildTextRules({ minCharacters: 5 }).validate('')).toBe(true)
})

it('does not count surrounding whitespace towards the minimum', () => {
  expect(buildTextRules({ minCharacters: 5 }).validate(' late ')).toBe('Use at least 5 characters')
})

it('accepts as many emoji as the limit', () => {
  expect(buildTextRules({ maxCharacters: 2000 }).validate('🏠'.repeat(2000))).toBe(true)
})

it('names the limit when the text exceeds it', () => {
  expect(buildTextRules({ maxCharacters: 2000 }).validate('a'.repeat(2001))).toBe(
    'Use 2,000 characters or fewer',
  )
})
