import type { AxiosInstance, AxiosProgressEvent, AxiosResponseTransformer } from 'axios'

import type { FilesGateway, LocalFile } from '@/gateways/types'
import { getUser } from '@/services/accountService'
import { readBody } from '@/services/http/requests'
import type { DocumentDetail, operations } from '@/types/api'

type MultipartFields<Id extends 'uploadDocument' | 'uploadDocumentVersion'> = Omit<
  operations[Id]['requestBody']['content']['multipart/form-data'],
  'file' | 'fileName'
>
export type UploadDocumentFields = MultipartFields<'uploadDocument'>
export type UploadVersionFields = MultipartFields<'uploadDocumentVersion'>

export interface TransferOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void
  signal?: AbortSignal
}

const NO_TIMEOUT = 0

const createProgressListener =
  ({ onProgress }: TransferOptions) =>
  ({ progress = 0 }: AxiosProgressEvent): void =>
    onProgress?.(progress)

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

  return readBody(
    http.post(path, form, {
      timeout: NO_TIMEOUT,
      signal: options.signal,
      onUploadProgress: createProgressListener(options),
    }),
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

/** With `responseType: 'arraybuffer'`, the JSON of a refusal also arrives as bytes. */
const parseErrorBody: AxiosResponseTransformer = (bytes: ArrayBuffer, headers) =>
  String(headers['content-type']).startsWith('application/json')
    ? JSON.parse(new TextDecoder().decode(bytes))
    : bytes

/** Downloads the newest version unless `options.version` is set. */
export const downloadDocument = async (
  http: AxiosInstance,
  documentId: string,
  options: TransferOptions & { version?: number },
): Promise<Uint8Array> => {
  const { data } = await http.get<ArrayBuffer>(`/documents/${documentId}/file`, {
    params: { version: options.version },
    responseType: 'arraybuffer',
    transformResponse: parseErrorBody,
    timeout: NO_TIMEOUT,
    signal: options.signal,
    onDownloadProgress: createProgressListener(options),
    // Every download writes an activity event.
    'axios-retry': { retries: 0 },
  })
  return new Uint8Array(data)
}
