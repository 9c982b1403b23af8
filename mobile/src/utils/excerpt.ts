const MAX_EXCERPT_CHARACTERS = 80

/** Shortens a note for a list row. It cuts between code points, so no emoji is split in half. */
export const createExcerpt = (text: string): string => {
  const line = text.replace(/\s+/g, ' ')
  const characters = [...line]
  if (characters.length <= MAX_EXCERPT_CHARACTERS) return line

  return `${characters.slice(0, MAX_EXCERPT_CHARACTERS).join('').trimEnd()}…`
}
