import { describeFile, formatFileSize } from '@/screens/documents/fileFormat'

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [310 * 1024, '310 KB'],
  [1023 * 1024, '1.0 MB'],
  [2 * 1024 * 1024, '2.0 MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected)
})

it.each([
  [1, 'JPEG · 1\u00a0KB'],
  [2, 'JPEG · 1\u00a0KB · Version\u00a02'],
])('describes version %d as %s, which wraps only between its parts', (version, expected) => {
  expect(describeFile({ mimeType: 'image/jpeg', sizeBytes: 1024, version })).toBe(expected)
})
