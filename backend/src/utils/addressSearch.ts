/** The usual ASCII spelling of the Latin letters that NFKD does not decompose. */
const ASCII_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
}

/** Keeps only lowercase letters and digits, without accents, so no LIKE wildcard survives. */
export const toSearchText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => ASCII_SPELLINGS[letter] ?? letter)

/** An address matches when its search text contains every term. */
export const toSearchTerms = (search: string): string[] =>
  search
    .split(/[\s,]+/)
    .map(toSearchText)
    .filter(Boolean)
