/** Zero-width and direction marks, soft hyphens, fillers, and the blank Braille cell. */
const INVISIBLE_PATTERN = /[\p{Default_Ignorable_Code_Point}\u2800]/gu

export const removeInvisibleCharacters = (text: string): string =>
  text.replace(INVISIBLE_PATTERN, '')

/** Other text keeps its invisible characters, which emoji and some scripts need. */
export const trimText = (text: string): string =>
  removeInvisibleCharacters(text).trim() === '' ? '' : text.trim()
