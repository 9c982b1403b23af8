import type { SettlementSummary } from '@/types/api'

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

const toSearchTerms = (search: string): string[] => search.split(/[\s,]+/).map(toSearchText)

/** Predicts whether the server finds the card that has `searchText` by `search`. */
export const matchesSearch = (searchText: string, search: string): boolean =>
  toSearchTerms(search).every((term) => searchText.includes(term))

/** Predicts the server's result: the matching `cards`, with exact house numbers first. */
export const searchCards = (cards: SettlementSummary[], search: string): SettlementSummary[] => {
  const terms = toSearchTerms(search)
  const isExact = ({ houseNumber }: SettlementSummary): boolean =>
    houseNumber !== null && terms.includes(houseNumber)
  const matches = cards.filter(({ searchText }) => matchesSearch(searchText, search))

  return [...matches.filter(isExact), ...matches.filter((card) => !isExact(card))]
}
