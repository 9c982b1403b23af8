import { translate } from '@/lang/i18n'

/** The last 40 digits of a hexadecimal run, since `%3D` or "code" before a token extends the run. */
const TOKEN_PATTERN = /[0-9a-f]{40}(?![0-9a-f])/

/** Finds the token in a pasted code, link or whole email. Returns `''` if `text` has none. */
export const extractResetToken = (text: string): string =>
  text.toLowerCase().replace(/\s/g, '').match(TOKEN_PATTERN)?.[0] ?? ''

export const validateResetCode = (text: string): string | true => {
  if (!text.trim()) return translate('auth.resetPassword.codeRequired')

  return extractResetToken(text) ? true : translate('auth.resetPassword.codeIncomplete')
}
