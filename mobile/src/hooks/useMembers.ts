import { useQueryClient } from '@tanstack/react-query'

import { useHttp, useSyncEngine, useUser } from '@/context/SessionContext'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { useSettlementMutation, type SettlementCallbacks } from '@/hooks/useSettlementMutations'
import { queryKeys } from '@/offline/cache/queryKeys'
import { approveMember, removeMember, transferOwnership } from '@/services/memberService'
import type { Settlement } from '@/types/api'

/** `submit` takes the member's user id. */
export const useRevokeMember = (
  settlementId: string,
  callbacks?: MutationCallbacks<string>,
): ServerMutation<string> => {
  const http = useHttp()
  const engine = useSyncEngine()
  const queryClient = useQueryClient()

  return useServerMutation(async (userId) => {
    await removeMember(http, settlementId, userId)
    engine.applyChange(settlementId, 'Member', () =>
      queryClient.setQueryData<Settlement>(
        queryKeys.settlement(settlementId),
        (settlement) =>
          settlement && {
            ...settlement,
            members: settlement.members.filter((member) => member.userId !== userId),
          },
      ),
    )
  }, callbacks)
}

/** On success it also closes the settlement's screens and confirms with a toast. */
export const useLeaveSettlement = (settlementId: string): ServerMutation<void> => {
  const { access } = useSyncEngine()
  const user = useUser()
  return useServerMutation(() => access.leaveSettlement(settlementId, user.id))
}

/** `submit` takes the member's user id. */
export const useApproveMember = (
  settlementId: string,
  callbacks?: SettlementCallbacks<string>,
): ServerMutation<string> =>
  useSettlementMutation((http, userId) => approveMember(http, settlementId, userId), callbacks)

/** `submit` takes the new owner's user id. */
export const useTransferOwnership = (
  settlementId: string,
  callbacks?: SettlementCallbacks<string>,
): ServerMutation<string> =>
  useSettlementMutation((http, userId) => transferOwnership(http, settlementId, userId), callbacks)
