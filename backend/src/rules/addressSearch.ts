/** Keeps only lowercase letters and digits, without accents, so no LIKE wildcard survives. */
export const toSearchText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')

/** An address matches when its search text contains every term. */
export const toSearchTerms = (search: string): string[] =>
  search
    .split(/[\s,]+/)
    .map(toSearchText)
    .filter(Boolean)
