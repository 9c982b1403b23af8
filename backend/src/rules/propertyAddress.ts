import { toSearchText } from '../utils/addressSearch.js'

/** Matches the search text of a part that is easy to guess: "14", "Apt B", "Flat 2/1". */
const UNIT_PATTERN = /^(apt|flat|no|suite|unit)?[a-z]?\d*[a-z]?$/

const ABBREVIATIONS = new Map([
  ['apartment', 'apt'],
  ['avenue', 'ave'],
  ['drive', 'dr'],
  ['lane', 'ln'],
  ['road', 'rd'],
  ['street', 'st'],
])

/** Ignores case, accents, spacing, punctuation and common abbreviations. */
const normalizeAddress = (text: string): string =>
  text
    .split(/[\s,]+/)
    .map(toSearchText)
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join('')

/** Accepts the first part that is more than a unit, with or without the parts before and after it. */
export const matchesFirstLine = (address: string, answer: string): boolean => {
  const parts = address.split(/[,\n]/).map(normalizeAddress).filter(Boolean)
  const streetIndex = parts.findIndex((part) => !UNIT_PATTERN.test(part))
  const normalizedAnswer = normalizeAddress(answer)
  if (streetIndex < 0) return normalizedAnswer === parts.join('')

  return parts.some(
    (_, lastIndex) =>
      lastIndex >= streetIndex &&
      [0, streetIndex].some(
        (firstIndex) => parts.slice(firstIndex, lastIndex + 1).join('') === normalizedAnswer,
      ),
  )
}
