import { useQueryClient } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import { useHttp, useSyncEngine } from '@/context/SessionContext'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { useSubmission } from '@/hooks/useSubmission'
import { queryKeys } from '@/offline/cache/queryKeys'
import {
  cancelSettlement,
  createSettlement,
  reactivateSettlement,
  rescheduleSettlement,
  updateSettlement,
} from '@/services/settlementService'
import type {
  CancelSettlementBody,
  CreateSettlementBody,
  RescheduleBody,
  Settlement,
  UpdateSettlementBody,
} from '@/types/api'

export type SettlementCallbacks<Variables> = MutationCallbacks<Variables, Settlement>

/** A write whose response is the whole settlement, which replaces the cached one. */
export const useSettlementMutation = <Variables>(
  sendRequest: (http: AxiosInstance, variables: Variables) => Promise<Settlement>,
  callbacks?: SettlementCallbacks<Variables>,
): ServerMutation<Variables> => {
  const http = useHttp()
  const engine = useSyncEngine()
  const queryClient = useQueryClient()

  return useServerMutation(async (variables) => {
    const settlement = await sendRequest(http, variables)
    engine.applyChange(settlement.id, 'Settlement', () =>
      queryClient.setQueryData(queryKeys.settlement(settlement.id), settlement),
    )
    return settlement
  }, callbacks)
}

export const useCreateSettlement = (
  callbacks?: SettlementCallbacks<CreateSettlementBody>,
): ServerMutation<CreateSettlementBody> => {
  const sendSubmission = useSubmission()
  return useSettlementMutation(
    (http, body) =>
      sendSubmission(body, (submission) => createSettlement(http, { ...body, ...submission })),
    callbacks,
  )
}

export const useUpdateSettlement = (
  settlementId: string,
  callbacks?: SettlementCallbacks<UpdateSettlementBody>,
): ServerMutation<UpdateSettlementBody> =>
  useSettlementMutation((http, body) => updateSettlement(http, settlementId, body), callbacks)

export const useCancelSettlement = (
  settlementId: string,
  callbacks?: SettlementCallbacks<CancelSettlementBody>,
): ServerMutation<CancelSettlementBody> =>
  useSettlementMutation((http, body) => cancelSettlement(http, settlementId, body), callbacks)

export const useReactivateSettlement = (
  settlementId: string,
  callbacks?: SettlementCallbacks<void>,
): ServerMutation<void> =>
  useSettlementMutation((http) => reactivateSettlement(http, settlementId), callbacks)

export const useRescheduleSettlement = (
  settlementId: string,
  callbacks?: SettlementCallbacks<RescheduleBody>,
): ServerMutation<RescheduleBody> =>
  useSettlementMutation((http, body) => rescheduleSettlement(http, settlementId, body), callbacks)
