import { differenceInCalendarDays, isEqual, parseISO } from 'date-fns'

import type { UserContext } from '../context.js'
import {
  findLastReschedule,
  saveShiftedDeadline,
  selectHiddenTaskContacts,
  selectShiftedDeadlines,
  type ShiftedDeadlineRow,
} from '../models/reschedule.js'
import { getDeadlineTitle } from '../presenters/deadlines.js'
import { assertWritePermitted } from '../rules/access.js'
import { countDueDate } from '../rules/dueRules.js'
import { getSettlementPermissions } from '../rules/settlements.js'
import type { DueChange } from '../schemas/activity.js'
import { isSupportedYear } from '../schemas/common.js'
import type { RescheduleBody, ReschedulePreview } from '../schemas/reschedule.js'
import type { Settlement } from '../schemas/settlements.js'
import { recordEvent, recordSettlementEvent, type EventInput } from '../services/recordEvent.js'
import { changeSettlement, loadSettlement } from '../services/settlementChanges.js'
import {
  readSettlement,
  writeSettlement,
  type SettlementScope,
} from '../services/settlementScope.js'
import { createDueChange } from '../services/taskChanges.js'
import { ApiError, createInputError } from '../utils/ApiError.js'
import { isWeekend } from '../utils/calendarDates.js'

const getDayOffset = ({ settlement }: SettlementScope, targetDate: string): number =>
  differenceInCalendarDays(parseISO(targetDate), parseISO(settlement.targetDate))

/** A deadline that is counted from the settlement date is recounted. Any other shifts with it. */
const loadMovedDeadlines = async (
  scope: SettlementScope,
  targetDate: string,
): Promise<ShiftedDeadlineRow[]> => {
  const dayOffset = getDayOffset(scope, targetDate)
  const deadlines = await selectShiftedDeadlines(scope.transaction, scope.settlement, dayOffset)

  return deadlines.map((deadline) => {
    if (deadline.dueRule?.anchor !== 'SettlementDate') return deadline

    const { dueDate, dueAt } = countDueDate(targetDate, deadline.dueRule, scope.settlement)
    return { ...deadline, newDueDate: dueDate, newDueAt: dueAt, isWeekend: isWeekend(dueDate) }
  })
}

/** Prompts the members whose deadlines the mover could not see. Only its subject can read a prompt. */
const requestDeadlineChecks = (scope: SettlementScope, dueChange: DueChange): Promise<void> =>
  scope.transaction.bypassRowSecurity(async () => {
    const { transaction, settlement, userId } = scope
    const contacts = await selectHiddenTaskContacts(transaction, settlement.id, userId)

    for (const { contactId } of contacts) {
      await recordSettlementEvent(scope, {
        type: 'DeadlineCheckRequested',
        actorId: null,
        subjectId: contactId,
        details: { dueChange },
        notify: { kind: 'Critical', recipientIds: [contactId] },
      })
    }
  })

/** It notifies nobody: each member gets one notification for the whole move. */
const createMoveEvent = (deadline: ShiftedDeadlineRow): EventInput => {
  const { id: refId, stageKey } = deadline
  if (stageKey) {
    const dueChange = { unit: 'date', from: deadline.dueDate, to: deadline.newDueDate } as const
    return { refKind: 'Stage', refId, type: 'StageMoved', details: { stageKey, dueChange } }
  }

  const dueChange = createDueChange(deadline.dueAt, deadline.newDueAt)
  return {
    refKind: 'Task',
    refId,
    type: 'TaskMoved',
    details: { title: getDeadlineTitle(deadline), dueChange },
  }
}

const moveDeadlines = async (
  scope: SettlementScope,
  { targetDate, deadlineIds, expectedDeadlines }: RescheduleBody,
): Promise<void> => {
  const deadlines = await loadMovedDeadlines(scope, targetDate)

  for (const deadline of deadlines.filter(({ id }) => deadlineIds.includes(id))) {
    const expectedDueAt = expectedDeadlines.find(({ id }) => id === deadline.id)?.dueAt
    if (expectedDueAt && !isEqual(expectedDueAt, deadline.dueAt))
      throw new ApiError('EDIT_CONFLICT')
    if (!isSupportedYear(deadline.newDueAt)) {
      throw createInputError({
        field: 'targetDate',
        message: 'must keep every moved deadline in the years 2000 to 2099',
      })
    }
    // Counting working days can give the same date for two settlement dates.
    if (isEqual(deadline.newDueAt, deadline.dueAt)) continue

    await saveShiftedDeadline(scope.transaction, deadline)
    await recordEvent(scope, createMoveEvent(deadline))
  }
}

/**
 * Throws unless the request repeats the last move. Another member's move to the same date is not a
 * repeat: it may have moved other deadlines. A reason cannot change once members have been sent it.
 */
const assertRepeatedMove = async (
  { transaction, settlement, userId }: SettlementScope,
  { targetDate, reason }: RescheduleBody,
): Promise<void> => {
  const lastMove = await findLastReschedule(transaction, settlement.id)
  if (targetDate !== settlement.targetDate || lastMove?.actorId !== userId) {
    throw new ApiError('EDIT_CONFLICT')
  }
  if (reason !== lastMove.reason) throw new ApiError('ALREADY_SAVED')
}

export const previewReschedule = (
  context: UserContext,
  id: string,
  targetDate: string,
): Promise<ReschedulePreview> =>
  readSettlement(context, { kind: 'Settlement', id }, async (scope) => {
    assertWritePermitted(scope, getSettlementPermissions(scope).canReschedule)

    const deadlines = await loadMovedDeadlines(scope, targetDate)
    const items = deadlines.map((deadline) => ({ ...deadline, title: getDeadlineTitle(deadline) }))
    return { dayOffset: getDayOffset(scope, targetDate), items }
  })

export const rescheduleSettlement = (
  context: UserContext,
  id: string,
  body: RescheduleBody,
): Promise<Settlement> =>
  writeSettlement(context, { kind: 'Settlement', id }, async (scope) => {
    assertWritePermitted(scope, getSettlementPermissions(scope).canReschedule)
    const { targetDate, reason, expectedTargetDate } = body
    const currentDate = scope.settlement.targetDate
    const isOutdated = expectedTargetDate !== undefined && expectedTargetDate !== currentDate
    if (isOutdated) await assertRepeatedMove(scope, body)
    if (targetDate === currentDate) return loadSettlement(scope)

    const dueChange = { unit: 'date', from: currentDate, to: targetDate } as const
    await moveDeadlines(scope, body)
    await recordSettlementEvent(scope, {
      type: 'SettlementRescheduled',
      details: { note: reason, dueChange },
      notify: { kind: 'Critical' },
    })
    await requestDeadlineChecks(scope, dueChange)
    return loadSettlement(await changeSettlement(scope, { targetDate }))
  })
