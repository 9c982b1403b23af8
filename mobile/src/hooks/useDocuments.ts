import { useQuery, useQueryClient } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import { useHttp, useSyncEngine } from '@/context/SessionContext'
import { toQueryState, type QueryState } from '@/hooks/queryState'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { queryKeys } from '@/offline/cache/queryKeys'
import { findCachedRow, updateCachedRows } from '@/offline/cache/rows'
import { savedQueries } from '@/offline/cache/savedQueries'
import type { DocumentView } from '@/offline/cache/types'
import {
  deleteDocument,
  getDocument,
  listDocumentTypes,
  reviewDocument,
  updateDocument,
} from '@/services/documentService'
import type {
  Document,
  DocumentDetail,
  DocumentType,
  DocumentTypeRule,
  ReviewDocumentBody,
  UpdateDocumentBody,
} from '@/types/api'

export type DocumentCallbacks<Variables> = MutationCallbacks<Variables, DocumentDetail>

interface DocumentState extends QueryState<DocumentView> {
  /** Whether `data` comes from the cache and its first refetch is in flight. */
  isFetchingOnMount: boolean
}

export const useDocumentTypes = (): QueryState<DocumentTypeRule[]> => {
  const http = useHttp()
  return toQueryState(
    useQuery({ queryKey: queryKeys.documentTypes(), queryFn: () => listDocumentTypes(http) }),
  )
}

export const useDocumentTypeRule = (type: DocumentType | null): DocumentTypeRule | undefined =>
  useDocumentTypes().data?.find((rule) => rule.type === type)

/** Returns every document that the user can see, newest first. */
export const useDocuments = (settlementId: string): QueryState<Document[]> => {
  const http = useHttp()

  return toQueryState(useQuery(savedQueries.documents(http, settlementId)))
}

/** Until the server responds, and offline, it comes from the list: no `versions` or `reviews`. */
export const useDocument = (settlementId: string, documentId: string): DocumentState => {
  const http = useHttp()
  const queryClient = useQueryClient()
  const result = useQuery({
    queryKey: queryKeys.document(settlementId, documentId),
    queryFn: (): Promise<DocumentView> => getDocument(http, documentId),
    placeholderData: () =>
      findCachedRow<Document>(queryClient, queryKeys.documents(settlementId), documentId),
  })

  return {
    ...toQueryState(result),
    isFetchingOnMount: result.isFetching && !result.isFetchedAfterMount,
  }
}

/** A write whose response is the whole document, which replaces the cached one. */
export const useDocumentMutation = <Variables>(
  sendRequest: (http: AxiosInstance, variables: Variables) => Promise<DocumentDetail>,
  callbacks?: DocumentCallbacks<Variables>,
): ServerMutation<Variables> => {
  const http = useHttp()
  const engine = useSyncEngine()
  const queryClient = useQueryClient()

  return useServerMutation(async (variables) => {
    const document = await sendRequest(http, variables)
    const { settlementId, id } = document
    engine.applyChange(settlementId, 'Document', () =>
      queryClient.setQueryData(queryKeys.document(settlementId, id), document),
    )
    return document
  }, callbacks)
}

export const useUpdateDocument = (
  documentId: string,
  callbacks?: DocumentCallbacks<UpdateDocumentBody>,
): ServerMutation<UpdateDocumentBody> =>
  useDocumentMutation((http, body) => updateDocument(http, documentId, body), callbacks)

export const useReviewDocument = (
  documentId: string,
  callbacks?: DocumentCallbacks<ReviewDocumentBody>,
): ServerMutation<ReviewDocumentBody> =>
  useDocumentMutation((http, body) => reviewDocument(http, documentId, body), callbacks)

export const useDeleteDocument = (
  callbacks?: MutationCallbacks<Document>,
): ServerMutation<Document> => {
  const http = useHttp()
  const engine = useSyncEngine()
  const queryClient = useQueryClient()

  return useServerMutation(async ({ settlementId, id }) => {
    await deleteDocument(http, id)
    engine.applyChange(settlementId, 'Document', () => {
      queryClient.removeQueries({ queryKey: queryKeys.document(settlementId, id) })
      updateCachedRows<Document>(queryClient, queryKeys.documents(settlementId), (rows) =>
        rows.filter((row) => row.id !== id),
      )
    })
  }, callbacks)
}
