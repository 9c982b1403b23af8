import type { AxiosInstance } from 'axios'

import type { FilesGateway, LocalFile } from '@/gateways/types'
import { getUser } from '@/services/accountService'
import { readBody, type QueryParams } from '@/services/http/requests'
import { runWithStallTimeout, type TransferOptions } from '@/services/http/stallTimeout'
import type { Document, DocumentDetail, FileInfo, operations } from '@/types/api'

type MultipartFields<Id extends 'uploadDocument' | 'uploadDocumentVersion'> = Omit<
  operations[Id]['requestBody']['content']['multipart/form-data'],
  'file' | 'fileName'
>
export type UploadDocumentFields = MultipartFields<'uploadDocument'>
export type UploadVersionFields = MultipartFields<'uploadDocumentVersion'>

export type VersionRef = Pick<Document, 'id' | 'version'>
export type DownloadPurpose = NonNullable<QueryParams<'downloadDocument'>['purpose']>

export interface UploadRef {
  settlementId: string
  /** The `id` field of the upload. */
  uploadId: string
}

const NO_TIMEOUT = 0

/** The text fields precede the file, so that the server can validate them before it streams. */
export const buildUploadForm = (
  files: FilesGateway,
  fields: UploadDocumentFields | UploadVersionFields,
  file: LocalFile,
): FormData => {
  const form = new FormData()
  for (const [name, value] of Object.entries({ ...fields, fileName: file.name })) {
    for (const item of [value ?? []].flat()) form.append(name, item)
  }
  files.appendToForm(form, 'file', file)
  return form
}

const postForm = async (
  http: AxiosInstance,
  path: string,
  form: FormData,
  options: TransferOptions,
): Promise<DocumentDetail> => {
  // An expired token is refreshed by this small request, not after the whole file has been sent.
  await getUser(http)

  return runWithStallTimeout(options, ({ signal, onProgress }) =>
    readBody(
      http.post(path, form, {
        timeout: NO_TIMEOUT,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      }),
    ),
  )
}

export const uploadDocument = (
  http: AxiosInstance,
  settlementId: string,
  form: FormData,
  options: TransferOptions,
): Promise<DocumentDetail> =>
  postForm(http, `/settlements/${settlementId}/documents`, form, options)

export const uploadDocumentVersion = (
  http: AxiosInstance,
  documentId: string,
  form: FormData,
  options: TransferOptions,
): Promise<DocumentDetail> => postForm(http, `/documents/${documentId}/versions`, form, options)

export const cancelUpload = (
  http: AxiosInstance,
  { settlementId, uploadId }: UploadRef,
): Promise<void> => readBody(http.delete(`/settlements/${settlementId}/uploads/${uploadId}`))

/** Saves a version to the cache. Its bytes never pass through JavaScript. */
export const downloadDocument = async (
  http: AxiosInstance,
  files: FilesGateway,
  { id, version, purpose }: VersionRef & { purpose: DownloadPurpose },
  options: TransferOptions,
): Promise<LocalFile> => {
  // The native download can neither refresh a token nor read a refusal, so this request does both.
  const { data, config } = await http.get<FileInfo>(`/documents/${id}/file-info`, {
    params: { version },
  })

  return runWithStallTimeout(options, (transferOptions) =>
    files.download({
      ...transferOptions,
      url: http.getUri({ url: `/documents/${id}/file`, params: { version, purpose } }),
      headers: { Authorization: String(config.headers.Authorization) },
      name: data.fileName,
      mimeType: data.mimeType,
    }),
  )
}
