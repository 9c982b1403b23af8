import { randomUUID } from 'expo-crypto'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { sanitizeFileName } from '@/gateways/sanitizeFileName'
import type { FilesGateway, LocalFile, PickFileResult } from '@/gateways/types'

declare global {
  interface FormData {
    /** React Native's overload: XMLHttpRequest streams the part from `uri`. */
    append(name: string, value: { uri: string; name: string; type: string }): void
  }
}

const PICKER_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png']
const COPY_DIRECTORY = 'Downloads'

/** Ours, then those of expo-document-picker, expo-camera, expo-image-picker and the manipulator. */
const CACHE_DIRECTORIES = [
  COPY_DIRECTORY,
  'DocumentPicker',
  'Camera',
  'ImagePicker',
  'ImageManipulator',
]

/** One directory a file, since another app may still be reading a file of the same name. */
const createDestination = (name: string): File => {
  const directory = new Directory(Paths.cache, COPY_DIRECTORY, randomUUID())
  directory.create({ intermediates: true })
  return new File(directory, sanitizeFileName(name))
}

const writeLocalCopy = (name: string, mimeType: string, bytes: Uint8Array): LocalFile => {
  const file = createDestination(name)
  file.create()
  file.write(bytes)
  return { uri: file.uri, name, sizeBytes: bytes.length, mimeType }
}

const shareFile = ({ uri, name, mimeType }: LocalFile): Promise<void> =>
  shareAsync(uri, { mimeType, dialogTitle: name })

/** The picker needs no permission, but a file provider can refuse the read, with no error code. */
const isPermissionError = (error: unknown): boolean =>
  /permission|SecurityException/i.test(String(error))

const pickFile = async (): Promise<PickFileResult> => {
  try {
    const { assets } = await getDocumentAsync({
      type: PICKER_MIME_TYPES,
      // In Expo Go on Android, the picker's own copy is outside the directory that the app may read.
      copyToCacheDirectory: false,
    })
    const asset = assets?.[0]
    if (!asset) return { status: 'cancelled' }

    const { name } = asset
    const mimeType = asset.mimeType ?? 'application/octet-stream'
    const copy = createDestination(name)
    await new File(asset.uri).copy(copy)
    return { status: 'picked', file: { uri: copy.uri, name, sizeBytes: copy.size, mimeType } }
  } catch (error) {
    if (isPermissionError(error)) return { status: 'denied' }
    throw error
  }
}

export const filesGateway: FilesGateway = {
  pickFile,

  readLeadingBytes: async (file, byteCount) => {
    const handle = new File(file.uri).open(FileMode.ReadOnly)
    try {
      return handle.readBytes(byteCount)
    } finally {
      handle.close()
    }
  },

  appendToForm: (formData, fieldName, { uri, name, mimeType }) =>
    formData.append(fieldName, { uri, name, type: mimeType }),

  createPdf: async (pages, name) => {
    const { buildPdf } = await import('@/utils/buildPdf')
    const jpegs = await Promise.all(pages.map(({ uri }) => new File(uri).bytes()))
    return writeLocalCopy(name, 'application/pdf', await buildPdf(jpegs))
  },

  download: async ({ url, headers, name, mimeType, signal, onProgress }) => {
    const file = createDestination(name)
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      // `totalBytes` is -1 if a proxy removes Content-Length.
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(Math.max(0, bytesWritten / totalBytes)),
    })
    return { uri: file.uri, name, sizeBytes: file.size, mimeType }
  },

  share: shareFile,

  saveAndShare: async ({ name, mimeType, bytes }) =>
    shareFile(writeLocalCopy(name, mimeType, bytes)),

  clearLocalCopies: async () => {
    for (const directoryName of CACHE_DIRECTORIES) {
      const directory = new Directory(Paths.cache, directoryName)
      if (directory.exists) directory.delete()
    }
  },
}
