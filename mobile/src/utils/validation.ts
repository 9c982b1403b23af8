import { translate } from '@/lang/i18n'
import { formatNumber } from '@/utils/locale'
import { countCharacters, removeInvisibleCharacters } from '@/utils/text'

/** The server's limits in code points. `note` also covers reasons, comments and messages. */
export const characterLimits = { title: 200, displayName: 80, address: 300, note: 2000 } as const

interface TextConstraints {
  /** The error for blank text. Omit it for an optional field. */
  requiredMessage?: string
  minCharacters?: number
  maxCharacters?: number
}

interface TextRules {
  validate: (value: unknown) => string | true
}

/** Builds react-hook-form rules that check the trimmed text. */
export const buildTextRules = ({
  requiredMessage,
  minCharacters = 0,
  maxCharacters = Infinity,
}: TextConstraints): TextRules => ({
  validate: (value) => {
    const text = String(value ?? '').trim()
    if (removeInvisibleCharacters(text).trim() === '') return requiredMessage ?? true

    const characterCount = countCharacters(text)
    if (characterCount < minCharacters) {
      return translate('common.form.tooShort', { limit: minCharacters })
    }
    if (characterCount > maxCharacters) {
      return translate('common.form.tooLong', { limit: formatNumber(maxCharacters) })
    }

    return true
  },
})
