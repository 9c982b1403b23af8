/** The first extension of each type is the one that is added. */
const EXTENSIONS: Partial<Record<string, string[]>> = {
  'application/pdf': ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
}

/** Any other suffix may be part of the name, as in "Offer 12.03.2027" or "J.Byrne". */
const REPLACED_SUFFIX = /(\.(pdf|jpe?g|jfif|a?png|hei[cf]|webp|gif|tiff?))?[.\s]*$/i

/** Returns `fileName` with an extension that opens content of `mimeType`. */
export const correctExtension = (fileName: string, mimeType: string): string => {
  const extensions = EXTENSIONS[mimeType] ?? ['']
  const isCorrect = extensions.some((extension) => fileName.toLowerCase().endsWith(extension))

  return isCorrect ? fileName : fileName.replace(REPLACED_SUFFIX, '') + extensions[0]
}
