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

const openFileDialog = (): Promise<File | undefined> =>
  new Promise((resolve) => {
    const input = document.createElement('input')
    input.type = 'file'
    input.accept = 'application/pdf,image/jpeg,image/png'
    input.hidden = true
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0])
      input.remove()
    }
    document.body.append(input)
    input.click()
  })

export const previewFilesGateway: FilesGateway = {
  pickFile: async () => {
    if (globalThis.keydayPreview?.permissions.files === 'denied') return { status: 'denied' }
    const file = await openFileDialog()
    return file ? { status: 'picked', file: storeLocalCopy(file) } : { status: 'cancelled' }
  },

  readLeadingBytes: async (file, byteCount) =>
    new Uint8Array(await getLocalCopy(file).slice(0, byteCount).arrayBuffer()),

  appendToForm: (formData, fieldName, file) => formData.append(fieldName, getLocalCopy(file)),

  saveAndShare: async ({ name, mimeType, bytes }) => {
    const link = document.createElement('a')
    link.href = storeLocalCopy(new File([new Uint8Array(bytes)], name, { type: mimeType })).uri
    link.download = sanitizeFileName(name)
    link.click()
  },

  clearLocalCopies: async () => {
    for (const uri of filesByUri.keys()) URL.revokeObjectURL(uri)
    filesByUri.clear()
  },
}
