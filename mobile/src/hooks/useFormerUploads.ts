import { useQuery, useQueryClient } from '@tanstack/react-query'

import { useHttp } from '@/context/SessionContext'
import { toQueryState, type QueryState } from '@/hooks/queryState'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { transientQueryOptions } from '@/offline/cache/createQueryClient'
import { queryKeys } from '@/offline/cache/queryKeys'
import { deleteFormerUpload, listFormerUploads } from '@/services/formerUploadService'
import type { FormerUpload } from '@/types/api'

/** The user's own uploads in settlements that they have left or were removed from. */
export const useFormerUploads = (): QueryState<FormerUpload[]> => {
  const http = useHttp()
  return toQueryState(
    useQuery({
      ...transientQueryOptions,
      queryKey: queryKeys.formerUploads(),
      queryFn: () => listFormerUploads(http),
    }),
  )
}

/** `submit` takes the upload's id. */
export const useDeleteFormerUpload = (
  callbacks?: MutationCallbacks<string>,
): ServerMutation<string> => {
  const http = useHttp()
  const queryClient = useQueryClient()

  return useServerMutation(async (id) => {
    await deleteFormerUpload(http, id)
    await queryClient.cancelQueries({ queryKey: queryKeys.formerUploads() })
    queryClient.setQueryData<FormerUpload[]>(queryKeys.formerUploads(), (uploads) =>
      uploads?.filter((upload) => upload.id !== id),
    )
  }, callbacks)
}
