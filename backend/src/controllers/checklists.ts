import type { UserContext } from '../context.js'
import { revertChecklistRecords } from '../models/checklistRecords.js'
import { findSubmission, upsertSubmission } from '../models/checklistSubmissions.js'
import { publishLiveMessage } from '../models/events.js'
import { presentChecklistPreview } from '../presenters/checklists.js'
import { assertWritePermitted, getMemberIds, toVisibleRoles } from '../rules/access.js'
import { planItems } from '../rules/checklists.js'
import { canCreateTask } from '../rules/tasks.js'
import type {
  AddChecklistBody,
  ChecklistPreview,
  ChecklistResult,
  PreviewChecklistBody,
} from '../schemas/checklists.js'
import type { Role } from '../schemas/common.js'
import { loadExistingRecords, savePlannedItems } from '../services/checklistRecords.js'
import { claimRevision } from '../services/idempotency.js'
import { recordSettlementEvent } from '../services/recordEvent.js'
import {
  readSettlement,
  writeSettlement,
  type SettlementScope,
} from '../services/settlementScope.js'
import { ApiError } from '../utils/ApiError.js'

/** Gives the members in `visibleRoles` one feed entry, one notification and one live message. */
const announceChecklist = async (
  scope: SettlementScope,
  visibleRoles: Role[],
  isCorrection: boolean,
): Promise<void> => {
  const settlementId = scope.settlement.id
  const recipientIds = getMemberIds(scope, visibleRoles)

  await Promise.all([
    recordSettlementEvent(scope, {
      type: 'ChecklistAdded',
      details: { visibleRoles, isCorrection },
      notify: { kind: 'TaskUpdate', recipientIds },
    }),
    publishLiveMessage(scope.transaction, recipientIds, {
      type: 'RecordChanged',
      settlementId,
      refKind: 'Settlement',
      refId: settlementId,
    }),
  ])
}

export const previewChecklist = (
  context: UserContext,
  settlementId: string,
  { id, ...body }: PreviewChecklistBody,
): Promise<ChecklistPreview> =>
  readSettlement(context, { kind: 'Settlement', id: settlementId }, async (scope) => {
    const { transaction, userId } = scope
    assertWritePermitted(scope, canCreateTask(scope, 'General'))

    const previous = id
      ? await findSubmission(transaction, { settlementId, userId, id })
      : undefined
    const replacedIds = previous?.isReplaceable ? previous.recordIds : []
    const plan = planItems(scope, body, await loadExistingRecords(scope, replacedIds))
    return presentChecklistPreview(plan, scope.settlement, scope.now)
  })

export const addChecklist = (
  context: UserContext,
  settlementId: string,
  { id, revision, expectedTargetDate, ...body }: AddChecklistBody,
): Promise<ChecklistResult> =>
  writeSettlement(context, { kind: 'Settlement', id: settlementId }, async (scope) => {
    const { transaction, userId, settlement, now } = scope
    const key = { settlementId, userId, id }
    const previous = await findSubmission(transaction, key)
    const isRevised = await claimRevision(scope, id, revision)
    if (previous && !isRevised) return previous.result

    assertWritePermitted(scope, canCreateTask(scope, 'General'))
    if (previous && !previous.isReplaceable) throw new ApiError('ALREADY_SAVED')
    if (expectedTargetDate && expectedTargetDate !== settlement.targetDate) {
      throw new ApiError('EDIT_CONFLICT')
    }
    if (previous) await revertChecklistRecords(transaction, settlementId, previous.recordIds, now)

    const plan = planItems(scope, body, await loadExistingRecords(scope))
    const { recordIds, visibleRoles } = await savePlannedItems(scope, plan)
    const affectedRoles = [...visibleRoles, ...(previous?.visibleRoles ?? [])]
    if (affectedRoles.length > 0) {
      await announceChecklist(scope, toVisibleRoles(affectedRoles), previous !== undefined)
    }

    const result = {
      addedCount: recordIds.length,
      excludedItems: plan.flatMap(({ exclusion }, index) =>
        exclusion ? { index, exclusion } : [],
      ),
    }
    await upsertSubmission(transaction, key, { recordIds, visibleRoles, result })
    return result
  })
