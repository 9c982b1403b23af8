import type { LocalFile } from '@/gateways/types'
import type { DocumentDetail, DocumentVersion } from '@/types/api'

import { buildDocument, createId, FILE_CONTENT, getTimeInHours, toPerson } from '../builders'
import type { HandlerContext, Handlers } from '../types'
import { getSettlementRow, listSettlementRows, paginateRows, toSinglePage } from './lookups'

const getDocument = (context: HandlerContext, id: string): DocumentDetail =>
  getSettlementRow(context, context.records.documents, id)

/** `FakeFilesGateway` sends a file as the JSON of its `LocalFile`. */
const parseFilePart = (
  json: string,
): Pick<DocumentVersion, 'fileName' | 'sizeBytes' | 'mimeType'> => {
  const { name, sizeBytes, mimeType }: LocalFile = JSON.parse(json)
  return { fileName: name, sizeBytes, mimeType }
}

export const documentHandlers = {
  listDocumentTypes: (_request, { records }) => toSinglePage(records.documentTypes),
  listDocuments: ({ query }, context) => {
    const documents = listSettlementRows(context, context.records.documents, query.settlementId)
    return paginateRows(
      documents.map(({ versions, reviews, ...document }) => document),
      query,
    )
  },
  getDocument: ({ params }, context) => getDocument(context, params.id),
  updateDocument: (
    { params, body: { addedRoles = [], removedRoles = [], ...fields } },
    context,
  ) => {
    const document = Object.assign(getDocument(context, params.id), fields)
    const roles = [...new Set([...document.visibleRoles, ...addedRoles])]
    document.visibleRoles = roles.filter((role) => !removedRoles.includes(role))
    return document
  },
  deleteDocument: ({ params }, { records }) => {
    records.documents = records.documents.filter(({ id }) => id !== params.id)
  },
  cancelUpload: ({ params }, { records }) => {
    records.documents = records.documents.filter(({ id }) => id !== params.uploadId)
  },
  getFileInfo: ({ params, query }, context) => {
    const document = getDocument(context, params.id)
    const { fileName, sizeBytes, mimeType } =
      document.versions.find(({ version }) => version === query.version) ?? document
    return { fileName, sizeBytes, mimeType }
  },
  downloadDocument: () => new TextEncoder().encode(FILE_CONTENT).buffer,

  uploadDocument: ({ params, body: { id = createId(), file, requestId, ...fields } }, context) => {
    const { documents } = context.records
    if (!documents.some((document) => document.id === id)) {
      const uploaderId = context.getUser().id
      documents.unshift(
        buildDocument({
          ...fields,
          ...parseFilePart(file),
          id,
          settlementId: params.id,
          uploaderId,
        }),
      )
    }
    return getDocument(context, id)
  },
  uploadDocumentVersion: ({ params, body }, context) => {
    const document = getDocument(context, params.id)
    const versionFields = { ...parseFilePart(body.file), version: document.version + 1 }
    document.versions.unshift({
      ...versionFields,
      uploader: toPerson(context.getUser()),
      createdAt: getTimeInHours(0),
    })
    return Object.assign(document, versionFields, { status: 'UnderReview', reviewComment: null })
  },
  reviewDocument: ({ params, body: { version, status, comment = null } }, context) => {
    const document = getDocument(context, params.id)
    document.reviews.unshift({
      version,
      status,
      comment,
      reviewer: toPerson(context.getUser()),
      createdAt: getTimeInHours(0),
    })
    return Object.assign(document, { status, reviewComment: comment })
  },
} satisfies Partial<Handlers>
