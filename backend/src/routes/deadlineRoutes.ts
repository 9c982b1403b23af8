import { getDeadlineCounts, listDeadlines, listScheduledAlerts } from '../controllers/deadlines.js'
import { remindOverdueTasks } from '../controllers/overdueReminders.js'
import { listPendingItems } from '../controllers/pendingItems.js'
import { previewReminders } from '../controllers/reminderPreview.js'
import { idempotencyHeadersSchema, idParamsSchema } from '../schemas/common.js'
import {
  deadlineCountsQuerySchema,
  deadlineCountsSchema,
  deadlineListQuerySchema,
  deadlinePageSchema,
  reminderBatchSchema,
  scheduledAlertPageSchema,
} from '../schemas/deadlines.js'
import { timePageQuerySchema } from '../schemas/pagination.js'
import { pendingItemListQuerySchema, pendingItemPageSchema } from '../schemas/pendingItems.js'
import { reminderPreviewQuerySchema, reminderPreviewSchema } from '../schemas/reminderPreview.js'
import { defineRoute, type Route } from './defineRoute.js'

export const deadlineRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/deadlines',
    operationId: 'listDeadlines',
    summary: 'List open deadlines across settlements, by due time',
    query: deadlineListQuerySchema,
    response: deadlinePageSchema,
    handle: (context, { query }) => listDeadlines(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/deadline-counts',
    operationId: 'getDeadlineCounts',
    summary: 'Count open deadlines by urgency',
    query: deadlineCountsQuerySchema,
    response: deadlineCountsSchema,
    handle: (context, { query }) => getDeadlineCounts(context, query.involvement),
  }),
  defineRoute({
    method: 'get',
    path: '/me/pending-items',
    operationId: 'listPendingItems',
    summary: 'List documents to review or queries to answer across settlements, oldest first',
    query: pendingItemListQuerySchema,
    response: pendingItemPageSchema,
    handle: (context, { query }) => listPendingItems(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/me/overdue-reminders',
    operationId: 'remindOverdueTasks',
    summary: 'Remind the assignees of one page of the overdue deadlines that the caller waits on',
    query: timePageQuerySchema,
    headers: idempotencyHeadersSchema,
    response: reminderBatchSchema,
    handle: (context, { query, headers }) =>
      remindOverdueTasks(context, query, headers['idempotency-key']),
  }),
  defineRoute({
    method: 'get',
    path: '/me/scheduled-alerts',
    operationId: 'listScheduledAlerts',
    summary: 'List the next 60 alert send times; none while Deadline notifications are off',
    response: scheduledAlertPageSchema,
    handle: listScheduledAlerts,
  }),
  defineRoute({
    method: 'get',
    path: '/settlements/{id}/reminder-preview',
    operationId: 'previewReminders',
    summary: 'Preview the alerts that saving a task would send',
    params: idParamsSchema,
    query: reminderPreviewQuerySchema,
    response: reminderPreviewSchema,
    handle: (context, { params, query }) => previewReminders(context, params.id, query),
  }),
]
