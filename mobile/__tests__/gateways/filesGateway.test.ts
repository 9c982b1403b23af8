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
  it('returns the picked file under its original name', async () => {
    const asset = { uri: 'file:///cache/1.pdf', name: 'Deed.pdf', mimeType: 'application/pdf' }
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ ...asset, size: 2048 }] })

    expect(await filesGateway.pickFile()).toEqual({
      status: 'picked',
      file: { ...asset, sizeBytes: 2048 },
    })
  })

  it('measures the copy when the provider reports no size', async () => {
    const { uri } = writeCacheFile('DocumentPicker', '1.pdf')
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri, name: 'Deed.pdf' }] })

    expect(await filesGateway.pickFile()).toMatchObject({ file: { sizeBytes: bytes.length } })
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
