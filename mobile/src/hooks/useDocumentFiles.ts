import { hashKey, useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'
import { useCallback, useEffect, useRef } from 'react'

import { useGateways } from '@/context/GatewaysContext'
import { useHttp, useSyncEngine } from '@/context/SessionContext'
import type { LocalFile } from '@/gateways/types'
import { useDocumentMutation, type DocumentCallbacks } from '@/hooks/useDocuments'
import { useServerMutation } from '@/hooks/useServerMutation'
import { useTransferControls, type Transfer } from '@/hooks/useTransferControls'
import { transientQueryOptions } from '@/offline/cache/createQueryClient'
import { queryKeys } from '@/offline/cache/queryKeys'
import {
  buildUploadForm,
  downloadDocument,
  uploadDocument,
  uploadDocumentVersion,
  type DownloadPurpose,
  type UploadDocumentFields,
  type UploadRef,
  type UploadVersionFields,
  type VersionRef,
} from '@/services/documentFileService'
import { hasErrorKind } from '@/services/http/ApiError'
import type { TransferOptions } from '@/services/http/stallTimeout'
import type { DocumentDetail } from '@/types/api'
import { createUploadFile, type ChosenFile } from '@/utils/chosenFile'

export type DocumentUpload = UploadDocumentFields & { file: ChosenFile }
export type VersionUpload = UploadVersionFields & { file: ChosenFile }

type FormSender = (
  http: AxiosInstance,
  form: FormData,
  options: TransferOptions,
) => Promise<DocumentDetail>

/** An upload that the server may have stored, although the app has received no success. */
interface UnconfirmedUpload extends UploadRef {
  valuesHash: string
}

const VIEWED_FILE_GC_TIME_MS = 5 * 60_000

/**
 * An unconfirmed upload keeps its id for a retry with the same values. It is cancelled on the server
 * when the user submits other values, cancels, or leaves the form.
 */
const useUpload = <Upload extends VersionUpload>(
  settlementId: string,
  sendForm: FormSender,
  callbacks?: DocumentCallbacks<Upload>,
): Transfer<Upload> => {
  const gateways = useGateways()
  const { uploadCancellations } = useSyncEngine()
  const { startTransfer, progress, cancel: abortTransfer } = useTransferControls()
  const unconfirmedRef = useRef<UnconfirmedUpload>(null)

  const cancelUnconfirmed = useCallback((): void => {
    if (unconfirmedRef.current) void uploadCancellations.cancel(unconfirmedRef.current)
    unconfirmedRef.current = null
  }, [uploadCancellations])

  useEffect(() => cancelUnconfirmed, [cancelUnconfirmed])

  const mutation = useDocumentMutation(async (http, values: Upload) => {
    const options = startTransfer()
    const previous = unconfirmedRef.current
    const valuesHash = hashKey([values])
    const isRetry = previous?.valuesHash === valuesHash
    const uploadId = isRetry ? previous.uploadId : gateways.crypto.createId()
    unconfirmedRef.current = { settlementId, uploadId, valuesHash }

    if (previous && !isRetry) await uploadCancellations.add(previous)
    await uploadCancellations.sendAll()

    const { file: chosenFile, ...fields } = values
    const file = await createUploadFile(gateways, chosenFile)
    const form = buildUploadForm(gateways.files, { id: uploadId, ...fields }, file)
    try {
      const document = await sendForm(http, form, options)
      unconfirmedRef.current = null
      return document
    } catch (error) {
      // After a refused retry, the server may still hold the file of an earlier attempt.
      if (hasErrorKind(error, 'refusal') && !isRetry) unconfirmedRef.current = null
      throw error
    }
  }, callbacks)

  const cancel = (): void => {
    abortTransfer()
    cancelUnconfirmed()
  }

  return { ...mutation, progress, cancel }
}

export const useUploadDocument = (
  settlementId: string,
  callbacks?: DocumentCallbacks<DocumentUpload>,
): Transfer<DocumentUpload> =>
  useUpload(
    settlementId,
    (http, form, options) => uploadDocument(http, settlementId, form, options),
    callbacks,
  )

export const useUploadDocumentVersion = (
  settlementId: string,
  documentId: string,
  callbacks?: DocumentCallbacks<VersionUpload>,
): Transfer<VersionUpload> =>
  useUpload(
    settlementId,
    (http, form, options) => uploadDocumentVersion(http, documentId, form, options),
    callbacks,
  )

/** Downloads a version to the cache, then passes the file to `handleFile`. */
export const useFileDownload = (
  purpose: DownloadPurpose,
  handleFile: (file: LocalFile) => Promise<void>,
): Transfer<VersionRef> => {
  const http = useHttp()
  const { files } = useGateways()
  const { startTransfer, ...controls } = useTransferControls()

  const mutation = useServerMutation(async ({ id, version }: VersionRef) =>
    handleFile(await downloadDocument(http, files, { id, version, purpose }, startTransfer())),
  )

  return { ...mutation, ...controls }
}

/** Saves the file and opens the share sheet. */
export const useDownloadDocument = (): Transfer<VersionRef> => {
  const { files } = useGateways()
  return useFileDownload('Download', (file) => files.share(file))
}

/** The local copy of a version that is shown on screen. A version's file never changes. */
export const useViewedFile = ({ id, version }: VersionRef): UseQueryResult<LocalFile> => {
  const http = useHttp()
  const { files } = useGateways()

  return useQuery({
    queryKey: queryKeys.viewedFile(id, version),
    queryFn: ({ signal }) =>
      downloadDocument(http, files, { id, version, purpose: 'View' }, { signal }),
    meta: transientQueryOptions.meta,
    staleTime: 'static',
    gcTime: VIEWED_FILE_GC_TIME_MS,
  })
}
