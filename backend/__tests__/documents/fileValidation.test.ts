import { downloadFile, postDocument } from '../support/documents.js'
import {
  createPdf,
  createPng,
  createPngChunk,
  HEIC_CONTENT,
  JPEG_CONTENT,
  MEGABYTE,
} from '../support/fileContents.js'
import { listStoredFiles } from '../support/storedFiles.js'
import { createTeam } from '../support/team.js'

const { buyer, settlement } = await createTeam()

const postFile = (name: string, content: Buffer) =>
  postDocument(buyer, settlement, {}, { name, content })

const prefixPdf = (prefix: string) => Buffer.concat([Buffer.from(prefix, 'latin1'), createPdf()])

describe('an accepted file', () => {
  it.each([
    ['a PDF', createPdf(), 'application/pdf'],
    ['a PDF after blank lines', prefixPdf('\r\n\r\n'), 'application/pdf'],
    ['a PDF after NUL bytes', prefixPdf('\0\0\0\0'), 'application/pdf'],
    ['a PDF after a UTF-8 byte order mark', prefixPdf('\xef\xbb\xbf'), 'application/pdf'],
    ['a PDF after a UTF-16 byte order mark', prefixPdf('\xff\xfe'), 'application/pdf'],
    ['a PDF after 1,000 spaces', prefixPdf(' '.repeat(1000)), 'application/pdf'],
    ['a PDF of exactly 20 MB', createPdf(20 * MEGABYTE), 'application/pdf'],
    ['a JPEG', JPEG_CONTENT, 'image/jpeg'],
    ['a PNG', createPng(), 'image/png'],
    [
      'a PNG with 100 KB of metadata',
      createPng(createPngChunk('iTXt', Buffer.alloc(100_000))),
      'image/png',
    ],
    ['an animated PNG', createPng(createPngChunk('acTL', Buffer.alloc(8))), 'image/png'],
  ])('is typed by its content and returned unchanged: %s', async (_name, content, mimeType) => {
    const { body: document } = await postFile('scan', content).expect(201)

    expect(document.mimeType).toBe(mimeType)
    expect(content.equals(await downloadFile(buyer, document))).toBe(true)
  })

  it.each(['application/octet-stream', 'text/plain', 'image/png'])(
    'is a PDF although it is sent as %s',
    async (contentType) => {
      const response = await buyer
        .post(`/settlements/${settlement.id}/documents`)
        .field({ type: 'Contract', title: 'Contract of sale' })
        .attach('file', createPdf(), { filename: 'contract.pdf', contentType })
        .expect(201)

      expect(response.body.mimeType).toBe('application/pdf')
    },
  )
})

describe.each([
  ['HEIC named .jpg', 'photo.jpg', HEIC_CONTENT, 415, /not a PDF, JPEG or PNG.*HEIC/],
  ['HEIC named .pdf', 'photo.pdf', HEIC_CONTENT, 415, /not a PDF, JPEG or PNG.*HEIC/],
  ['text named .jpg', 'notes.jpg', Buffer.from('Notes'), 415, /not a PDF, JPEG or PNG/],
  ['text named .pdf', 'notes.pdf', Buffer.from('Notes'), 415, /not a PDF, JPEG or PNG/],
  ['a ZIP that holds a PDF', 'deed.pdf', prefixPdf('PK\x03\x04'.padEnd(30, '\0')), 415, /ZIP/],
  ['an executable that holds a PDF', 'deed.pdf', prefixPdf('MZ'.padEnd(64, '\0')), 415, /EXE/],
  ['an empty file', 'empty.pdf', Buffer.alloc(0), 400, /This file is empty/],
  ['20 MB and one byte', 'large.pdf', createPdf(20 * MEGABYTE + 1), 413, /larger than 20 MB/],
  ['a 25 MB file', 'large.pdf', createPdf(25 * MEGABYTE), 413, /larger than 20 MB/],
])('%s', (_description, name, content, expectedStatus, expectedCause) => {
  it('is refused with the cause, and nothing is stored', async () => {
    const storedFiles = await listStoredFiles()

    await postFile(name, content).expect(expectedStatus, expectedCause)

    expect(await listStoredFiles()).toEqual(storedFiles)
  })
})
