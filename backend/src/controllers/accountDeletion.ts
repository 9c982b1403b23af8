import type { UserContext } from '../context.js'
import type { Queryable } from '../database/queryable.js'
import { selectUserMemberships } from '../models/memberships.js'
import { deleteSettlement, type RecordRef } from '../models/settlements.js'
import { eraseUser } from '../models/users.js'
import { presentPerson } from '../presenters/people.js'
import { isOwner, type Access } from '../rules/access.js'
import { findSuccessor } from '../rules/settlements.js'
import type { DeletionPreview } from '../schemas/privacy.js'
import { runPasswordTransaction } from '../services/accountChecks.js'
import { removeDueFiles } from '../services/fileRemoval.js'
import { changeOwner, endMembership } from '../services/membershipChanges.js'
import {
  findScope,
  writeSettlementIfMember,
  type SettlementScope,
} from '../services/settlementScope.js'

const listSettlementRefs = async (client: Queryable, userId: string): Promise<RecordRef[]> =>
  (await selectUserMemberships(client, userId))
    .filter(({ active }) => active)
    .map(({ settlementId }) => ({ kind: 'Settlement', id: settlementId }))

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

export const previewAccountDeletion = (context: UserContext): Promise<DeletionPreview> =>
  context.database.runUserTransaction(context.userId, async (transaction) => {
    const settlements: DeletionPreview['settlements'] = []
    for (const ref of await listSettlementRefs(transaction, context.userId)) {
      const scope = await findScope(context, transaction, ref)
      if (scope) settlements.push(describeOutcome(scope))
    }
    return { settlements }
  })

export const deleteAccount = async (context: UserContext, password: string): Promise<void> => {
  await runPasswordTransaction(context, password, async (transaction) => {
    for (const ref of await listSettlementRefs(transaction, context.userId)) {
      await writeSettlementIfMember(context, transaction, ref, departFromSettlement)
    }
    await eraseUser(transaction, context.userId, context.getNow())
  })
  await removeDueFiles(context, context.getNow())
}
