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

/** Accepts `address` up to its first part that is more than a unit, or up to any later part. */
export const matchesFirstLine = (address: string, answer: string): boolean => {
  const parts = address.split(/[,\n]/).map(normalizeAddress).filter(Boolean)
  const streetIndex = parts.findIndex((part) => !UNIT_PATTERN.test(part))
  const normalizedAnswer = normalizeAddress(answer)
  if (streetIndex < 0) return normalizedAnswer === parts.join('')

  // A unit is optional before a street with its own number.
  const firstIndexes = /\d/.test(parts[streetIndex] ?? '') ? [0, streetIndex] : [0]
  return parts.some(
    (_, lastIndex) =>
      lastIndex >= streetIndex &&
      firstIndexes.some(
        (firstIndex) => parts.slice(firstIndex, lastIndex + 1).join('') === normalizedAnswer,
      ),
  )
}
