import { translate } from '@/lang/i18n'

/** File systems allow 255 bytes. The remainder is for the extension and a " (1)" suffix. */
const MAX_STEM_BYTES = 220

/**
 * Path separators, control characters, characters that FAT volumes reserve, and `[`, `]` and `^`,
 * which expo-file-system leaves unescaped and `java.net.URI` then rejects.
 */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|[\]^\p{Cc}]/gu
const EXTENSION = /\.[a-z0-9]{1,8}$/i

const truncateToBytes = (text: string, maxBytes: number): string => {
  const encoder = new TextEncoder()
  let truncated = ''
  for (const character of text) {
    if (encoder.encode(truncated + character).length > maxBytes) break
    truncated += character
  }
  return truncated
}

/** Returns `name` as one visible path segment that iOS and Android can both create. */
export const sanitizeFileName = (name: string): string => {
  const safeName = name.replace(UNSAFE_CHARACTERS, '_').trim()
  const extension = EXTENSION.exec(safeName)?.[0] ?? ''
  const stem = safeName.replace(EXTENSION, '').replace(/^\.+/, '')

  return (truncateToBytes(stem, MAX_STEM_BYTES) || translate('device.unnamedFile')) + extension
}
