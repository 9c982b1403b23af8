import { useEffect, useRef, useState } from 'react'

import { useGateways } from '@/context/GatewaysContext'
import { useHttp } from '@/context/SessionContext'
import { useDocumentMutation, type DocumentCallbacks } from '@/hooks/useDocuments'
import { useRecordIdFactory } from '@/hooks/useRecordIdFactory'
import { useServerMutation, type ServerMutation } from '@/hooks/useServerMutation'
import type { LocalFile } from '@/gateways/types'
import {
  buildUploadForm,
  downloadDocument,
  uploadDocument,
  uploadDocumentVersion,
  type TransferOptions,
  type UploadDocumentFields,
  type UploadVersionFields,
} from '@/services/documentFileService'
import type { Document } from '@/types/api'

export type DocumentUpload = UploadDocumentFields & { file: LocalFile }
export type VersionUpload = UploadVersionFields & { file: LocalFile }
export type DocumentDownload = Pick<Document, 'id' | 'version' | 'fileName' | 'mimeType'>

interface TransferControls {
  /** A fraction from 0 to 1. */
  progress: number
  /** A cancelled transfer shows no toast. Unmounting also cancels. */
  cancel: () => void
}

export type Transfer<Variables> = ServerMutation<Variables> & TransferControls

const useTransferControls = (): TransferControls & { startTransfer: () => TransferOptions } => {
  const [progress, setProgress] = useState(0)
  const controllerRef = useRef<AbortController>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  const startTransfer = (): TransferOptions => {
    controllerRef.current = new AbortController()
    setProgress(0)
    return { signal: controllerRef.current.signal, onProgress: setProgress }
  }
  return { progress, cancel: () => controllerRef.current?.abort(), startTransfer }
}

const useUpload = <Upload extends VersionUpload>(
  sendForm: typeof uploadDocument,
  parentId: string,
  callbacks?: DocumentCallbacks<Upload>,
): Transfer<Upload> => {
  const { files } = useGateways()
  const getRecordId = useRecordIdFactory()
  const { startTransfer, ...controls } = useTransferControls()

  const mutation = useDocumentMutation((http, upload) => {
    const { file, ...fields } = upload
    const form = buildUploadForm(files, { id: getRecordId(upload), ...fields }, file)
    return sendForm(http, parentId, form, startTransfer())
  }, callbacks)

  return { ...mutation, ...controls }
}

export const useUploadDocument = (
  settlementId: string,
  callbacks?: DocumentCallbacks<DocumentUpload>,
): Transfer<DocumentUpload> => useUpload(uploadDocument, settlementId, callbacks)

export const useUploadDocumentVersion = (
  documentId: string,
  callbacks?: DocumentCallbacks<VersionUpload>,
): Transfer<VersionUpload> => useUpload(uploadDocumentVersion, documentId, callbacks)

/** Saves the file and opens the share sheet. */
export const useDownloadDocument = (): Transfer<DocumentDownload> => {
  const http = useHttp()
  const { files } = useGateways()
  const { startTransfer, ...controls } = useTransferControls()

  const mutation = useServerMutation(
    async ({ id, version, fileName, mimeType }: DocumentDownload) => {
      const bytes = await downloadDocument(http, id, { version, ...startTransfer() })
      await files.saveAndShare({ name: fileName, mimeType, bytes })
    },
  )

  return { ...mutation, ...controls }
}
