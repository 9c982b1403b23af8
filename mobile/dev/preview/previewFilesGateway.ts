import axios from 'axios'

import { sanitizeFileName } from '@/gateways/sanitizeFileName'
import type { FilesGateway, LocalFile } from '@/gateways/types'

const filesByUri = new Map<string, File>()

/** Keeps `file` in memory under an object URL, until `clearLocalCopies`. */
export const storeLocalCopy = (file: File): LocalFile => {
  const uri = URL.createObjectURL(file)
  filesByUri.set(uri, file)
  return { uri, name: file.name, sizeBytes: file.size, mimeType: file.type }
}

const getLocalCopy = ({ uri }: LocalFile): File => {
  const file = filesByUri.get(uri)
  if (!file) throw new Error(`No local copy has uri "${uri}"`)
  return file
}

export const openFileDialog = (accept: string, maxCount: number): Promise<File[]> =>
  new Promise((resolve) => {
    const input = document.createElement('input')
    input.type = 'file'
    input.accept = accept
    input.multiple = maxCount > 1
    input.hidden = true
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []).slice(0, maxCount))
      input.remove()
    }
    document.body.append(input)
    input.click()
  })

const saveFile = async ({ uri, name }: LocalFile): Promise<void> => {
  const link = document.createElement('a')
  link.href = uri
  link.download = sanitizeFileName(name)
  link.click()
}

export const previewFilesGateway: FilesGateway = {
  pickFile: async () => {
    if (globalThis.keydayPreview?.permissions.files === 'denied') return { status: 'denied' }
    const [file] = await openFileDialog('application/pdf,image/jpeg,image/png', 1)
    return file ? { status: 'picked', file: storeLocalCopy(file) } : { status: 'cancelled' }
  },

  readLeadingBytes: async (file, byteCount) =>
    new Uint8Array(await getLocalCopy(file).slice(0, byteCount).arrayBuffer()),

  appendToForm: (formData, fieldName, file) => formData.append(fieldName, getLocalCopy(file)),

  createPdf: async (pages, name) => {
    const { buildPdf } = await import('@/utils/buildPdf')
    const buffers = await Promise.all(pages.map((page) => getLocalCopy(page).arrayBuffer()))
    const pdf = await buildPdf(buffers.map((buffer) => new Uint8Array(buffer)))
    return storeLocalCopy(new File([new Uint8Array(pdf)], name, { type: 'application/pdf' }))
  },

  download: async ({ url, headers, name, mimeType, signal, onProgress }) => {
    const { data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
    })
    return storeLocalCopy(new File([data], name, { type: mimeType }))
  },

  share: saveFile,

  saveAndShare: ({ name, mimeType, bytes }) =>
    saveFile(storeLocalCopy(new File([new Uint8Array(bytes)], name, { type: mimeType }))),

  clearLocalCopies: async () => {
    for (const uri of filesByUri.keys()) URL.revokeObjectURL(uri)
    filesByUri.clear()
  },
}
