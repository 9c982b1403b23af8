import { MAX_FILE_BYTES } from '@/config/fileLimits'
import { checkFile } from '@/screens/documents/upload/checkFile'

const file = {
  uri: 'file:///scan',
  name: 'scan.jpg',
  sizeBytes: 2048,
  mimeType: 'application/octet-stream',
}

const toBytes = (text: string) => Uint8Array.from(text, (character) => character.charCodeAt(0))

it.each([
  ['a PDF', '%PDF-1.7', 'application/pdf'],
  ['a PDF with bytes before its header', '\xEF\xBB\xBF\r\n%PDF-1.4', 'application/pdf'],
  ['a JPEG', '\xFF\xD8\xFF\xE1', 'image/jpeg'],
  ['a JPEG whose metadata mentions a PDF', '\xFF\xD8\xFF\xE1 %PDF-1.4', 'image/jpeg'],
  ['a PNG', '\x89PNG\r\n\x1A\n', 'image/png'],
])('accepts %s by its content', (_description, content, mimeType) => {
  expect(checkFile(file, toBytes(content))).toEqual({ file: { ...file, mimeType } })
})

it.each([
  ['an empty file', '', '“scan.jpg” is empty'],
  ['a renamed HEIC photo', '\0\0\0\x18ftypheic', 'is a HEIC photo. Add it from your photo library'],
  ['renamed text', 'Dear Erin,', 'is not a PDF, JPEG or PNG'],
])('refuses %s and names the cause', (_description, content, expectedCause) => {
  expect(checkFile(file, toBytes(content))).toEqual({
    error: expect.stringContaining(expectedCause),
  })
})

it('accepts exactly 20 MB', () => {
  expect(checkFile({ ...file, sizeBytes: 20 * 1024 * 1024 }, toBytes('%PDF-'))).toHaveProperty(
    'file',
  )
})

it('refuses one byte over the limit with a size that reads as larger', () => {
  expect(checkFile({ ...file, sizeBytes: MAX_FILE_BYTES + 1 }, toBytes('%PDF-'))).toEqual({
    error: expect.stringContaining('is 20.1 MB, and the limit is 20 MB'),
  })
})
