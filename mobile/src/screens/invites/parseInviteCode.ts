/** White space, hyphens, dashes, invisible characters, and punctuation copied along with a code. */
const IGNORED_CHARACTERS_PATTERN = /[\s\u200b-\u2015\u2212"'“”‘’.,-]/g

const CODE_PATTERN = /^[A-Z0-9]{6}$/
const EMBEDDED_CODE_PATTERN = /\b[A-Z0-9]{6}\b/g

/**
 * Returns the canonical code in `text`, or `null`. `text` is a code in any letter case, or the
 * message that Share produces, in which the code follows the address.
 */
export const parseInviteCode = (text: string): string | null => {
  const code = text.normalize('NFKC').replace(IGNORED_CHARACTERS_PATTERN, '').toUpperCase()
  if (CODE_PATTERN.test(code)) return code

  return text.match(EMBEDDED_CODE_PATTERN)?.at(-1) ?? null
}
