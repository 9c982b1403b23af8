interface AddressParts {
  firstLine: string
  /** Empty when the address has one part. */
  locality: string
}

/** "14", "2B", "2/1", "#4", "Flat 3", "Apt B", "Flat G/1". */
const UNIT_PATTERN =
  /^((apartment|apt|block|flat|floor|level|no|suite|unit)(?![a-z])\.?\s*)*#?([a-z]{0,2}\d[\w./-]*|[a-z](\/\w+)?)$/i

/** "Top Flat", "2nd Floor", "Ground Floor Flat". */
const FLOOR_PATTERN = /^\S+ (floor|(floor )?(apartment|flat))$/i

/** Whether `part` identifies no property without the next one. */
const isUnit = (part: string): boolean => UNIT_PATTERN.test(part) || FLOOR_PATTERN.test(part)

/** Splits at commas and line breaks: "14 Harbour View" and "Howth, Dublin 13". */
export const splitAddress = (address: string): AddressParts => {
  const parts = address
    .split(/[,\n]/)
    .map((part) => part.trim())
    .filter(Boolean)
  const streetIndex = parts.findIndex((part) => !isUnit(part))
  const localityIndex = streetIndex < 0 ? parts.length : streetIndex + 1

  return {
    firstLine: parts.slice(0, localityIndex).join(', '),
    locality: parts.slice(localityIndex).join(', '),
  }
}
