import {
  validateCurrentPassword,
  validateEmail,
  validateNewPassword,
} from '@/screens/auth/credentialRules'

describe('validateEmail', () => {
  it.each([' Erin@Example.com ', 'erin+home@example.co.uk', 'éabha@example.ie'])(
    'accepts "%s"',
    (email) => {
      expect(validateEmail(email)).toBe(true)
    },
  )

  it('requires more than white space', () => {
    expect(validateEmail('  ')).toBe('Enter your email address')
  })

  it.each(['erin', 'erin@example', 'erin@example,com', 'erin byrne@example.com'])(
    'rejects "%s" with an example',
    (email) => {
      expect(validateEmail(email)).toBe('Enter an email address like name@example.com')
    },
  )

  it('rejects an unpaired surrogate without throwing', () => {
    expect(validateEmail('erin\uD83C@example.com')).toMatch(/^Enter an email address/)
  })
})

describe('validateNewPassword', () => {
  it.each([
    [0, 'Choose a password'],
    [7, 'Use at least 8 characters'],
    [8, true],
    [128, true],
    [129, 'Use 128 characters or fewer'],
  ])('for %i emoji returns %s', (characterCount, expected) => {
    expect(validateNewPassword('🏠'.repeat(characterCount))).toBe(expected)
  })

  it('counts surrounding spaces', () => {
    expect(validateNewPassword(' garden ')).toBe(true)
  })

  it('counts a letter and its combining accent as one character', () => {
    expect(validateNewPassword('e\u0301'.repeat(7))).toBe('Use at least 8 characters')
  })
})

describe('validateCurrentPassword', () => {
  it('leaves a short password for the server to check', () => {
    expect(validateCurrentPassword('abc')).toBe(true)
  })
})
