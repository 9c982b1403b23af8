import { useQuery, useQueryClient } from '@tanstack/react-query'

import { useHttp, useSyncEngine } from '@/context/SessionContext'
import { toQueryState, type QueryState } from '@/hooks/queryState'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { useSettlementMutation, type SettlementCallbacks } from '@/hooks/useSettlementMutations'
import { useSubmission } from '@/hooks/useSubmission'
import { queryKeys } from '@/offline/cache/queryKeys'
import { updateCachedRows } from '@/offline/cache/rows'
import { savedQueries } from '@/offline/cache/savedQueries'
import { cancelInvite, createInvite, joinSettlement, previewInvite } from '@/services/inviteService'
import type { Invite, InvitePreview, Role } from '@/types/api'

type InvitesTransform = (invites: Invite[]) => Invite[]

const useInvitesWriter = (settlementId: string): ((transform: InvitesTransform) => void) => {
  const engine = useSyncEngine()
  const queryClient = useQueryClient()

  return (transform) =>
    engine.applyChange(settlementId, 'Member', () =>
      updateCachedRows(queryClient, queryKeys.invites(settlementId), transform),
    )
}

/** Only the owner can see open invites. */
export const useInvites = (settlementId: string): QueryState<Invite[]> => {
  const http = useHttp()
  return toQueryState(useQuery(savedQueries.invites(http, settlementId)))
}

export const useCreateInvite = (
  settlementId: string,
  callbacks?: MutationCallbacks<Role, Invite>,
): ServerMutation<Role> => {
  const http = useHttp()
  const writeInvites = useInvitesWriter(settlementId)
  const sendSubmission = useSubmission()

  return useServerMutation(async (role) => {
    const invite = await sendSubmission(role, (submission) =>
      createInvite(http, { settlementId, role, ...submission }),
    )
    writeInvites((invites) => [invite, ...invites.filter(({ code }) => code !== invite.code)])
    return invite
  }, callbacks)
}

/** `submit` takes the code. */
export const useCancelInvite = (
  settlementId: string,
  callbacks?: MutationCallbacks<string>,
): ServerMutation<string> => {
  const http = useHttp()
  const writeInvites = useInvitesWriter(settlementId)

  return useServerMutation(async (code) => {
    await cancelInvite(http, code)
    writeInvites((invites) => invites.filter((invite) => invite.code !== code))
  }, callbacks)
}

/** Not a query, because each refetch of a wrong code would count towards the rate limit. */
export const usePreviewInvite = (
  callbacks?: MutationCallbacks<string, InvitePreview>,
): ServerMutation<string> => {
  const http = useHttp()
  return useServerMutation((code) => previewInvite(http, code), callbacks)
}

/** `submit` takes the code. */
export const useJoinSettlement = (
  callbacks?: SettlementCallbacks<string>,
): ServerMutation<string> => {
  const sendSubmission = useSubmission()
  return useSettlementMutation(
    (http, code) => sendSubmission(code, ({ id }) => joinSettlement(http, code, id)),
    callbacks,
  )
}
