import type { Deadline, Task, TaskDetail } from '@/types/api'

import { createId } from './ids'
import { buildSettlement, getStageId, SETTLEMENT_ID } from './settlements'
import { getDateInDays, getTimeInHours } from './times'
import { adviser, buyer, toPerson } from './users'

/** Defaults to those of a task's creator. */
export const buildTaskPermissions = (
  overrides: Partial<Task['permissions']> = {},
): Task['permissions'] => ({
  canComplete: true,
  canEdit: true,
  canMove: true,
  canReassign: true,
  canDelete: true,
  canComment: true,
  canRemind: false,
  canRequestExtension: false,
  ...overrides,
})

/** Defaults to a task that the Adviser gave the Buyer. `assigneeId` follows `assignee`. */
export const buildTask = ({
  assignee = toPerson(buyer),
  ...overrides
}: Partial<TaskDetail> = {}): TaskDetail => ({
  id: createId(),
  settlementId: SETTLEMENT_ID,
  title: 'Arrange home insurance',
  description: null,
  kind: 'General',
  isPrivate: overrides.kind === 'DocumentRequest',
  assigneeId: assignee.id,
  assignee,
  vacantRole: null,
  creator: toPerson(adviser),
  dueAt: getTimeInHours(72),
  lastWorkingDayAlertAt: null,
  location: null,
  done: false,
  doneAt: null,
  linkedDocType: null,
  visibleRoles: ['Buyer', 'Adviser', 'Lawyer', 'Agent'],
  createdAt: getTimeInHours(-24),
  seenAt: getTimeInHours(-23),
  lastReminder: null,
  extensionRequest: null,
  lastComment: null,
  permissions: buildTaskPermissions(),
  reminders: [],
  ...overrides,
})

/** Defaults to a stage's deadline. */
export const buildDeadline = (overrides: Partial<Deadline> = {}): Deadline => ({
  id: getStageId('DepositPaid'),
  kind: 'Stage',
  settlementId: SETTLEMENT_ID,
  settlementAddress: buildSettlement().address,
  title: 'Deposit payment',
  dueAt: getTimeInHours(72),
  lastWorkingDayAlertAt: null,
  dueDate: getDateInDays(3),
  stageOrder: 3,
  taskKind: null,
  assignee: null,
  ...overrides,
})
