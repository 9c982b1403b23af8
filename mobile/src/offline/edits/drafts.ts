import type { UserStorage } from '@/offline/UserStorage'

/** Without `recordId`, it is the prefix of all the settlement's drafts. */
export const getDraftName = (settlementId: string, recordId = ''): string =>
  `draft.v1:${settlementId}:${recordId}`

export const removeDrafts = async (storage: UserStorage, settlementId: string): Promise<void> =>
  storage.remove(await storage.listNames(getDraftName(settlementId)))
