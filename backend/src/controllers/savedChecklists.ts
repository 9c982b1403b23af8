import { randomUUID } from 'node:crypto'

import { MAX_CHECKLISTS_PER_USER } from '../config/limits.js'
import type { UserContext } from '../context.js'
import { starterChecklists } from '../lang/en/starterChecklists/index.js'
import {
  deleteSavedChecklist,
  selectOtherChecklistNames,
  selectSavedChecklists,
  upsertSavedChecklist,
} from '../models/savedChecklists.js'
import type { ChecklistList, SaveChecklistBody, SavedChecklist } from '../schemas/checklists.js'
import type { Role } from '../schemas/common.js'
import { lockAccount } from '../services/accountChecks.js'
import { ApiError } from '../utils/ApiError.js'

export const listChecklists = async (
  { database, userId }: UserContext,
  role: Role,
): Promise<ChecklistList> => ({
  starterItems: starterChecklists[role],
  savedChecklists: await selectSavedChecklists(database.system, userId),
})

export const saveChecklist = (
  { database, userId, getNow }: UserContext,
  { id = randomUUID(), name, items }: SaveChecklistBody,
): Promise<SavedChecklist> =>
  database.runSystemTransaction(async (transaction) => {
    await lockAccount(transaction, userId)
    const otherNames = await selectOtherChecklistNames(transaction, userId, id)
    if (otherNames.some((otherName) => otherName.toLowerCase() === name.toLowerCase())) {
      throw new ApiError('CHECKLIST_NAME_TAKEN')
    }
    if (otherNames.length >= MAX_CHECKLISTS_PER_USER) {
      throw new ApiError('CHECKLIST_LIMIT_REACHED', { values: { limit: MAX_CHECKLISTS_PER_USER } })
    }

    const checklist = { id, name, items, updatedAt: getNow() }
    await upsertSavedChecklist(transaction, userId, checklist)
    return checklist
  })

export const deleteChecklist = ({ database, userId }: UserContext, id: string): Promise<void> =>
  deleteSavedChecklist(database.system, userId, id)
