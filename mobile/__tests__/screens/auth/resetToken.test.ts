import { extractResetToken, validateResetCode } from '@/screens/auth/resetToken'

const TOKEN = '0123456789abcdef0123456789abcdef01234567'
const LINK = `keyday://reset-password?token=${TOKEN}`

it.each([
  ['the bare code', TOKEN],
  ['a code with surrounding white space', ` ${TOKEN}\n`],
  ['a code in capitals', TOKEN.toUpperCase()],
  ['a code wrapped over two lines', `${TOKEN.slice(0, 25)}\n${TOKEN.slice(25)}`],
  ['a code after a word that ends in hexadecimal digits', `code ${TOKEN}`],
  ['the link', LINK],
  ['a percent-encoded link', encodeURIComponent(LINK)],
  [
    'a whole email',
    `Reset your password\nhttps://keyday.test/open/reset-password#token=${TOKEN}\n\nOr paste this code:\n${TOKEN}\n\nIf you didn’t ask`,
  ],
])('extracts the token from %s', (_description, text) => {
  expect(extractResetToken(text)).toBe(TOKEN)
})

it('reports a truncated code as incomplete', () => {
  expect(validateResetCode(TOKEN.slice(1))).toMatch(/^This isn’t a whole code/)
})

it('reports a blank code as missing', () => {
  expect(validateResetCode(' ')).toBe('Paste the code from the email')
})
