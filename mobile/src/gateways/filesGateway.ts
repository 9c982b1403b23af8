import { randomUUID } from 'expo-crypto'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { sanitizeFileName } from '@/gateways/sanitizeFileName'
import type { FilesGateway, PickFileResult } from '@/gateways/types'

declare global {
  interface FormData {
    /** React Native's overload: XMLHttpRequest streams the part from `uri`. */
    append(name: string, value: { uri: string; name: string; type: string }): void
  }
}

const PICKER_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png']
const DOWNLOAD_DIRECTORY = 'Downloads'

/** Ours, then those of expo-document-picker, expo-camera and expo-image-manipulator. */
const CACHE_DIRECTORIES = [DOWNLOAD_DIRECTORY, 'DocumentPicker', 'Camera', 'ImageManipulator']

/** The picker needs no permission, but a file provider can refuse the read, with no error code. */
const isPermissionError = (error: unknown): boolean =>
  /permission|SecurityException/i.test(String(error))

const pickFile = async (): Promise<PickFileResult> => {
  try {
    const { assets } = await getDocumentAsync({
      type: PICKER_MIME_TYPES,
      copyToCacheDirectory: true,
    })
    const asset = assets?.[0]
    if (!asset) return { status: 'cancelled' }

    const { uri, name } = asset
    const sizeBytes = asset.size ?? new File(uri).size
    const mimeType = asset.mimeType ?? 'application/octet-stream'
    return { status: 'picked', file: { uri, name, sizeBytes, mimeType } }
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

  saveAndShare: async ({ name, mimeType, bytes }) => {
    // One directory a download, since another app may still be reading a file of the same name.
    const file = new File(Paths.cache, DOWNLOAD_DIRECTORY, randomUUID(), sanitizeFileName(name))
    file.create({ intermediates: true })
    file.write(bytes)
    await shareAsync(file.uri, { mimeType, dialogTitle: name })
  },

  clearLocalCopies: async () => {
    for (const directoryName of CACHE_DIRECTORIES) {
      const directory = new Directory(Paths.cache, directoryName)
      if (directory.exists) directory.delete()
    }
  },
}
