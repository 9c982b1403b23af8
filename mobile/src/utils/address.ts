interface AddressParts {
  firstLine: string
  /** Empty when the address has one part. */
  locality: string
}

/** Matches a part that identifies no property without the next one: "14", "2B", "Flat 3". */
const UNIT_PATTERN = /^((apartment|apt|flat|no|suite|unit)\.?\s*)?\d+[a-z]?$/i

/** Splits at commas and line breaks: "14 Harbour View" and "Howth, Dublin 13". */
export const splitAddress = (address: string): AddressParts => {
  const parts = address
    .split(/[,\n]/)
    .map((part) => part.trim())
    .filter(Boolean)
  const localityIndex = UNIT_PATTERN.test(parts[0] ?? '') ? 2 : 1

  return {
    firstLine: parts.slice(0, localityIndex).join(', '),
    locality: parts.slice(localityIndex).join(', '),
  }
}
