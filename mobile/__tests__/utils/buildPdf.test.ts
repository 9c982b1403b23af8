import { PDFDocument } from '@cantoo/pdf-lib'

import { buildPdf } from '@/utils/buildPdf'
import { PDF_PAGE_OVERHEAD_BYTES } from '@/utils/chosenFile'

/** The start marker, a frame header with the size and three channels, and the end marker. */
const createJpeg = (width: number, height: number) =>
  Uint8Array.of(0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, 0, height, 0, width, 3, 0xff, 0xd9)

const jpegs = [createJpeg(30, 40), createJpeg(80, 40)]

// pdf-lib yields to a timer while it writes.
beforeEach(() => jest.useRealTimers())

it('gives each page the proportions of its photo, in order', async () => {
  const pdf = await PDFDocument.load(await buildPdf(jpegs))

  const ratios = pdf.getPages().map((page) => page.getWidth() / page.getHeight())
  expect(ratios).toEqual([expect.closeTo(0.75), expect.closeTo(2)])
})

it('embeds each JPEG unchanged', async () => {
  const pdf = Buffer.from(await buildPdf(jpegs))

  expect(jpegs.map((jpeg) => pdf.includes(Buffer.from(jpeg)))).toEqual([true, true])
})

it('adds less to each page than the upload reserves for it', async () => {
  expect((await buildPdf(jpegs)).length).toBeLessThan(jpegs.length * PDF_PAGE_OVERHEAD_BYTES)
})
