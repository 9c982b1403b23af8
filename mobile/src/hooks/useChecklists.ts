import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query'

import { useHttp, useSyncEngine } from '@/context/SessionContext'
import { toQueryState, type QueryState } from '@/hooks/queryState'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { useSubmission } from '@/hooks/useSubmission'
import { transientQueryOptions } from '@/offline/cache/createQueryClient'
import { queryKeys } from '@/offline/cache/queryKeys'
import {
  addChecklist,
  deleteChecklist,
  listChecklists,
  previewChecklist,
  saveChecklist,
} from '@/services/checklistService'
import type {
  AddChecklistBody,
  ChecklistItem,
  ChecklistList,
  ChecklistPreview,
  ChecklistResult,
  PreviewChecklistBody,
  Role,
  SaveChecklistBody,
  SavedChecklist,
} from '@/types/api'

export interface PreviewWithRequest extends ChecklistPreview {
  requestItems: ChecklistItem[]
}

export interface PreviewState extends QueryState<PreviewWithRequest> {
  /** `data` is that of the previous request, while the current one loads. */
  isOutdated: boolean
}

/** Sends nothing until `role` is known. */
export const useChecklists = (role: Role | undefined): QueryState<ChecklistList> => {
  const http = useHttp()

  return toQueryState(
    useQuery({
      ...transientQueryOptions,
      queryKey: queryKeys.checklists(role),
      queryFn: role ? () => listChecklists(http, role) : skipToken,
    }),
  )
}

/** Sends nothing while `body.contractDate` is empty. */
export const useChecklistPreview = (
  settlementId: string,
  body: PreviewChecklistBody,
): PreviewState => {
  const http = useHttp()
  const { data, error, isPaused, isPlaceholderData, refetch } = useQuery({
    ...transientQueryOptions,
    queryKey: queryKeys.checklistPreview(settlementId, body),
    queryFn: async () => ({
      ...(await previewChecklist(http, settlementId, body)),
      requestItems: body.items,
    }),
    enabled: body.contractDate !== '',
    placeholderData: keepPreviousData,
  })

  // Offline, outdated dates would stay on the screen.
  const shownData = isPlaceholderData && isPaused ? undefined : data
  return {
    ...toQueryState({ data: shownData, error, isPaused, refetch }),
    isOutdated: isPlaceholderData,
  }
}

/** `body.id` is the caller's, because the preview needs it before the first attempt. */
export const useAddChecklist = (
  settlementId: string,
  callbacks: MutationCallbacks<AddChecklistBody, ChecklistResult>,
): ServerMutation<AddChecklistBody> => {
  const http = useHttp()
  const engine = useSyncEngine()
  const sendSubmission = useSubmission()

  return useServerMutation(async (body) => {
    const result = await sendSubmission(body, ({ revision }) =>
      addChecklist(http, settlementId, { ...body, revision }),
    )
    engine.applyChange(settlementId, 'Settlement')
    return result
  }, callbacks)
}

/** Puts `replacement` first in place of the checklist `id`, or removes that one. */
const replaceCachedChecklist = async (
  queryClient: QueryClient,
  id: string,
  replacement?: SavedChecklist,
): Promise<void> => {
  const filter = { queryKey: queryKeys.checklists() }
  await queryClient.cancelQueries(filter)
  queryClient.setQueriesData<ChecklistList>(filter, (list) => {
    if (!list) return undefined

    const otherChecklists = list.savedChecklists.filter((checklist) => checklist.id !== id)
    return {
      ...list,
      savedChecklists: replacement ? [replacement, ...otherChecklists] : otherChecklists,
    }
  })
}

export const useSaveChecklist = (
  callbacks: MutationCallbacks<SaveChecklistBody, SavedChecklist>,
): ServerMutation<SaveChecklistBody> => {
  const http = useHttp()
  const queryClient = useQueryClient()

  return useServerMutation(async (body) => {
    const checklist = await saveChecklist(http, body)
    await replaceCachedChecklist(queryClient, checklist.id, checklist)
    return checklist
  }, callbacks)
}

/** `submit` takes the checklist's id. */
export const useDeleteChecklist = (
  callbacks: MutationCallbacks<string>,
): ServerMutation<string> => {
  const http = useHttp()
  const queryClient = useQueryClient()

  return useServerMutation(async (id) => {
    await deleteChecklist(http, id)
    await replaceCachedChecklist(queryClient, id)
  }, callbacks)
}
