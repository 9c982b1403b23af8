import type { AxiosInstance } from 'axios'

import { MAX_PAGE_SIZE, readBody, readItems } from '@/services/http/requests'
import type { RecordSnapshot, SettlementVersion } from '@/types/api'

export const getRecordSnapshot = (
  http: AxiosInstance,
  settlementId: string,
  refId: string,
): Promise<RecordSnapshot> => readBody(http.get(`/settlements/${settlementId}/records/${refId}`))

/** Leaves out the settlements of which the user is not a member. */
export const listSettlementVersions = async (
  http: AxiosInstance,
  settlementIds: string[],
): Promise<SettlementVersion[]> => {
  const versions: SettlementVersion[] = []
  for (let index = 0; index < settlementIds.length; index += MAX_PAGE_SIZE) {
    const params = { ids: settlementIds.slice(index, index + MAX_PAGE_SIZE).join() }
    versions.push(
      ...(await readItems<SettlementVersion>(http.get('/me/settlement-versions', { params }))),
    )
  }
  return versions
}
