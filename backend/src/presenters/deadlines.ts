import { translate } from '../lang/i18n.js'
import type { DeadlineRow, UserDeadlineRow } from '../models/deadlines.js'
import type { Deadline } from '../schemas/deadlines.js'
import { STAGE_KEYS } from '../schemas/stages.js'
import { presentPerson } from './people.js'
import { getStageLabel } from './stages.js'
import { presentFollowUp } from './tasks.js'

export const getDeadlineTitle = ({
  taskTitle,
  stageKey,
}: Pick<DeadlineRow, 'taskTitle' | 'stageKey'>): string =>
  taskTitle ?? (stageKey ? getStageLabel(stageKey) : translate('labels.settlementDate'))

export const presentDeadline = (deadline: DeadlineRow): Deadline => ({
  id: deadline.deadlineId,
  kind: deadline.kind,
  settlementId: deadline.settlementId,
  settlementAddress: deadline.settlementAddress,
  dueAt: deadline.dueAt,
  lastWorkingDayAlertAt: deadline.lastWorkingDayAlertAt,
  dueDate: deadline.dueDate,
  taskKind: deadline.taskKind,
  title: getDeadlineTitle(deadline),
  stageOrder: deadline.stageKey && STAGE_KEYS.indexOf(deadline.stageKey) + 1,
  assignee: deadline.assigneeId
    ? presentPerson(deadline.assigneeId, deadline.assigneeName, deadline.namesakeIds)
    : null,
})

export const presentUserDeadline = (row: UserDeadlineRow): Deadline => {
  const deadline = presentDeadline(row)
  if (row.vacantRole) deadline.vacantRole = row.vacantRole
  if (row.hasFollowUp) deadline.followUp = presentFollowUp(row, row.namesakeIds)
  return deadline
}
