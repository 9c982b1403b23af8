export const MEGABYTE = 1024 * 1024

export interface TestFile {
  name: string
  mimeType: string
  buffer: Buffer<ArrayBuffer>
}

const PDF_OBJECTS = [
  '<< /Type /Catalog /Pages 2 0 R >>',
  '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
  '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << >> >>',
]

/** Offsets have a fixed width, so each byte of padding adds exactly one byte to the file. */
const formatOffset = (offset: number): string => String(offset).padStart(10, '0')

const serializePdf = (paddingBytes: number): string => {
  const entryCount = PDF_OBJECTS.length + 1
  let body = `%PDF-1.4\n${' '.repeat(paddingBytes)}`
  let crossReferences = `xref\n0 ${entryCount}\n0000000000 65535 f \n`

  for (const [index, object] of PDF_OBJECTS.entries()) {
    crossReferences += `${formatOffset(body.length)} 00000 n \n`
    body += `${index + 1} 0 obj\n${object}\nendobj\n`
  }
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\n`
  return `${body}${crossReferences}${trailer}startxref\n${formatOffset(body.length)}\n%%EOF\n`
}

/** Returns a blank one-page PDF of exactly `sizeBytes`, which must be at least 1,024. */
export const createPdf = (sizeBytes: number, name = 'Savings statement.pdf'): TestFile => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(serializePdf(sizeBytes - serializePdf(0).length)),
})
