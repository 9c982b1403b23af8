import { PageSizes, PDFDocument } from '@cantoo/pdf-lib'

const [, LONG_EDGE_POINTS] = PageSizes.A4

/**
 * Returns a PDF with one page for each JPEG, whose bytes are embedded unchanged. Load this module
 * with `import()`, so that pdf-lib is not evaluated at launch.
 */
export const buildPdf = async (jpegs: readonly Uint8Array[]): Promise<Uint8Array> => {
  const pdf = await PDFDocument.create({ updateMetadata: false })

  for (const jpeg of jpegs) {
    const image = await pdf.embedJpg(jpeg)
    const { width, height } = image.scaleToFit(LONG_EDGE_POINTS, LONG_EDGE_POINTS)
    pdf.addPage([width, height]).drawImage(image, { width, height })
  }
  return pdf.save()
}
