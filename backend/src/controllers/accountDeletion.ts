import type { UserContext } from '../context.js'
import { selectUserSettlementIds } from '../models/memberships.js'
import { selectPersonalUploadIds } from '../models/ownUploads.js'
import { deleteSettlement } from '../models/settlements.js'
import { eraseUser } from '../models/users.js'
import { presentPerson } from '../presenters/people.js'
import { getMemberIds, isOwner, type Access } from '../rules/access.js'
import { findSuccessor } from '../rules/settlements.js'
import type { DeleteAccountBody, DeletionPreview } from '../schemas/privacy.js'
import { runPasswordTransaction } from '../services/accountChecks.js'
import { removeOwnVersions } from '../services/documentRemoval.js'
import { removeDueFiles } from '../services/fileRemoval.js'
import { changeOwner, endMembership } from '../services/membershipChanges.js'
import {
  findScope,
  writeSettlementIfEverMember,
  type SettlementScope,
} from '../services/settlementScope.js'

const describeOutcome = (access: Access): DeletionPreview['settlements'][number] => {
  const { id, address } = access.settlement
  if (!isOwner(access)) return { id, address, outcome: 'Left', newOwner: null }

  const successor = findSuccessor(access)
  if (!successor) return { id, address, outcome: 'Deleted', newOwner: null }

  const newOwner = presentPerson(
    successor.userId,
    successor.displayName,
    access.settlement.namesakeIds,
  )
  return { id, address, outcome: 'Transferred', newOwner }
}

const departFromSettlement = async (scope: SettlementScope): Promise<void> => {
  const { outcome, newOwner } = describeOutcome(scope)
  if (outcome === 'Deleted') {
    await deleteSettlement(scope.transaction, scope.settlement.id)
  } else {
    await endMembership(newOwner ? await changeOwner(scope, newOwner.id) : scope, scope.userId)
  }
}

const removePersonalUploads = async (scope: SettlementScope): Promise<void> => {
  const { transaction, userId, settlement } = scope
  for (const id of await selectPersonalUploadIds(transaction, userId, [settlement.id])) {
    await removeOwnVersions(scope, id)
  }
}

/** Row-level security would hide the user's former memberships and their uploads there. */
export const previewAccountDeletion = (context: UserContext): Promise<DeletionPreview> =>
  context.database.runSystemTransaction(async (transaction) => {
    const settlements: DeletionPreview['settlements'] = []
    const retainedIds: string[] = []
    for (const id of await selectUserSettlementIds(transaction, context.userId)) {
      const scope = await findScope(context, transaction, { kind: 'Settlement', id })
      const settlement = scope && describeOutcome(scope)
      if (settlement) settlements.push(settlement)
      if (settlement?.outcome !== 'Deleted') retainedIds.push(id)
    }

    const documentIds = await selectPersonalUploadIds(transaction, context.userId, retainedIds)
    return { settlements, personalDocumentCount: documentIds.length }
  })

export const deleteAccount = async (
  context: UserContext,
  { password, removePersonalDocuments }: DeleteAccountBody,
): Promise<void> => {
  await runPasswordTransaction(context, password, async (transaction) => {
    for (const id of await selectUserSettlementIds(transaction, context.userId)) {
      const ref = { kind: 'Settlement', id } as const
      await writeSettlementIfEverMember(context, transaction, ref, async (scope) => {
        if (getMemberIds(scope).includes(scope.userId)) await departFromSettlement(scope)
        if (removePersonalDocuments) await removePersonalUploads(scope)
      })
    }
    await eraseUser(transaction, context.userId, context.getNow())
  })
  await removeDueFiles(context, context.getNow())
}
