import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { filesGateway } from '@/gateways/filesGateway'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const bytes = Uint8Array.of(1, 2, 3, 4, 5)

const writeCacheFile = (...segments) => {
  const file = new File(Paths.cache, ...segments)
  file.create({ intermediates: true, overwrite: true })
  file.write(bytes)
  return file
}

const shareFile = async (name) => {
  await filesGateway.saveAndShare({ name, mimeType: 'application/pdf', bytes })
  return new File(jest.mocked(shareAsync).mock.lastCall[0])
}

describe('pickFile', () => {
  it('copies the picked file into the cache, under its original name', async () => {
    const source = new File(Paths.document, '1.pdf')
    source.write(bytes)
    const asset = { uri: source.uri, name: 'Deed.pdf', mimeType: 'application/pdf' }
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [asset] })

    const { file } = await filesGateway.pickFile()

    expect(file).toEqual({ ...asset, uri: expect.stringContaining(Paths.cache.uri), sizeBytes: 5 })
    expect(await new File(file.uri).bytes()).toEqual(bytes)
    expect(jest.mocked(getDocumentAsync).mock.lastCall[0].copyToCacheDirectory).toBe(false)
  })

  it('reports a cancelled picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

    expect(await filesGateway.pickFile()).toEqual({ status: 'cancelled' })
  })

  it('reports a read that the provider refuses as denied', async () => {
    jest
      .mocked(getDocumentAsync)
      .mockRejectedValue(new Error('Permission Denial: opening provider'))

    expect(await filesGateway.pickFile()).toEqual({ status: 'denied' })
  })

  it('rejects on any other failure', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('No space left on device'))

    await expect(filesGateway.pickFile()).rejects.toThrow('No space left on device')
  })
})

it.each([
  [3, [1, 2, 3]],
  [1024, [1, 2, 3, 4, 5]],
])('reads at most %i leading bytes', async (byteCount, expected) => {
  const file = writeCacheFile('DocumentPicker', '1.pdf')

  expect([...(await filesGateway.readLeadingBytes(file, byteCount))]).toEqual(expected)
})

it("appends a file in React Native's multipart format", () => {
  const formData = { append: jest.fn() }
  const file = { uri: 'file:///cache/1.png', name: 'Deed.png', sizeBytes: 5, mimeType: 'image/png' }

  filesGateway.appendToForm(formData, 'file', file)

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: file.uri,
    name: 'Deed.png',
    type: 'image/png',
  })
})

it('downloads natively into the cache, and reports progress as a fraction', async () => {
  const nativeDownload = jest.spyOn(File, 'downloadFileAsync')
  nativeDownload.mockImplementation(async (_url, destination, options) => {
    options.onProgress({ bytesWritten: 1, totalBytes: 5 })
    destination.write(bytes)
  })
  const url = 'https://api.keyday.test/documents/1/file'
  const options = { headers: { Authorization: 'Bearer 1' }, signal: new AbortController().signal }
  const onProgress = jest.fn()

  const file = await filesGateway.download({ ...options, url, name: 'Deed.pdf', onProgress })

  expect(nativeDownload).toHaveBeenCalledWith(
    url,
    expect.any(File),
    expect.objectContaining(options),
  )
  expect(await new File(file.uri).bytes()).toEqual(bytes)
  expect(onProgress).toHaveBeenCalledWith(0.2)
})

describe('saveAndShare', () => {
  it.each([
    ['Offer #2 (final).pdf', 'Offer #2 (final).pdf'],
    ['Deposit 10%.pdf', 'Deposit 10%.pdf'],
    ['Договор Müller.pdf', 'Договор Müller.pdf'],
    ['Statement 01/2027.pdf', 'Statement 01_2027.pdf'],
  ])('shares the bytes of %j as %j', async (name, expectedName) => {
    const sharedFile = await shareFile(name)

    expect(sharedFile.name).toBe(expectedName)
    expect(await sharedFile.bytes()).toEqual(bytes)
  })

  it('keeps two downloads of the same name apart', async () => {
    const firstFile = await shareFile('Deed.pdf')
    const secondFile = await shareFile('Deed.pdf')

    expect(secondFile.uri).not.toBe(firstFile.uri)
  })
})

describe('clearLocalCopies', () => {
  it('deletes downloads, picker copies and photos', async () => {
    const files = [
      await shareFile('Deed.pdf'),
      writeCacheFile('DocumentPicker', '1.pdf'),
      writeCacheFile('Camera', '1.jpg'),
      writeCacheFile('ImagePicker', '1.heic'),
      writeCacheFile('ImageManipulator', '1.jpg'),
    ]

    await filesGateway.clearLocalCopies()

    expect(files.filter((file) => file.exists)).toEqual([])
  })

  it('keeps other cache files', async () => {
    const font = writeCacheFile('Inter.ttf')

    await filesGateway.clearLocalCopies()

    expect(font.exists).toBe(true)
  })
})
