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

/** Folds `text` as the server folds a card's `searchText`. */
export const toSearchText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[^a-z0-9]/g, (letter) => ASCII_SPELLINGS[letter] ?? letter)

/** Predicts whether the server finds the card that has `searchText` by `search`. */
export const matchesSearch = (searchText: string, search: string): boolean =>
  search.split(/[\s,]+/).every((word) => searchText.includes(toSearchText(word)))
