const DIACRITIC_PATTERN = /[\u0300-\u036f]/g
const PUNCTUATION_PATTERN = /[.,'’"()/#-]/g

const normalizeText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(PUNCTUATION_PATTERN, '')
    .toLowerCase()

/** Whether `text` contains every word of `search`, ignoring case, accents and punctuation. */
export const matchesSearch = (text: string, search: string): boolean => {
  const normalizedText = normalizeText(text)
  return normalizeText(search)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word))
}
