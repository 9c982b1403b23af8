import isEmail from 'validator/lib/isEmail'

import { translate } from '@/lang/i18n'
import { countCharacters, removeInvisibleCharacters } from '@/utils/text'

export const MIN_PASSWORD_CHARACTERS = 8
const MAX_PASSWORD_CHARACTERS = 128

/** `isEmail` throws on one, which deleting half of an emoji can leave behind. */
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u

/** Returns the address as the server stores it. */
export const normalizeEmail = (text: string): string =>
  removeInvisibleCharacters(text).trim().toLowerCase()

export const validateEmail = (text: string): string | true => {
  const email = normalizeEmail(text)
  if (!email) return translate('auth.fields.emailRequired')

  const isValid = !UNPAIRED_SURROGATE_PATTERN.test(email) && isEmail(email)
  return isValid || translate('auth.fields.emailInvalid')
}

/** Counts as the server does: in NFC form, with leading and trailing spaces included. */
const validatePasswordLength = (password: string, minCharacters: number): string | true => {
  const characterCount = countCharacters(password.normalize('NFC'))
  if (characterCount < minCharacters) {
    return translate('common.form.tooShort', { limit: minCharacters })
  }
  if (characterCount > MAX_PASSWORD_CHARACTERS) {
    return translate('common.form.tooLong', { limit: MAX_PASSWORD_CHARACTERS })
  }

  return true
}

export const validateCurrentPassword = (password: string): string | true =>
  password ? validatePasswordLength(password, 1) : translate('auth.fields.passwordRequired')

export const validateNewPassword = (password: string): string | true =>
  password
    ? validatePasswordLength(password, MIN_PASSWORD_CHARACTERS)
    : translate('auth.fields.newPasswordRequired')
