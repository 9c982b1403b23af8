import type { ActivityEvent, Notification } from '@/types/api'

import { createId, createSequenceId } from './ids'
import { buildSettlement, SETTLEMENT_ID } from './settlements'
import { getTimeInHours } from './times'
import { adviser, toPerson } from './users'

export const buildActivityEvent = (overrides: Partial<ActivityEvent> = {}): ActivityEvent => ({
  id: createSequenceId(),
  settlementId: SETTLEMENT_ID,
  kind: 'Task',
  refId: createId(),
  type: 'TaskCreated',
  actorId: adviser.id,
  actor: toPerson(adviser),
  summary: 'Tom created a task',
  title: 'Arrange home insurance',
  note: null,
  dueChange: null,
  threshold: null,
  dueAt: null,
  createdAt: getTimeInHours(0),
  ...overrides,
})

export const buildNotification = (overrides: Partial<Notification> = {}): Notification => ({
  ...buildActivityEvent(),
  kind: 'TaskUpdate',
  refKind: 'Task',
  settlementAddress: buildSettlement().address,
  isTitleInSummary: false,
  taskKind: null,
  resolution: null,
  involvement: null,
  readAt: null,
  ...overrides,
})
