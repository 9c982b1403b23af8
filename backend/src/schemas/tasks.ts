import { z } from 'zod'

import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../config/limits.js'
import { lastWorkingDayAlertAtSchema, thresholdSchema } from './activity.js'
import {
  booleanQuerySchema,
  createLineSchema,
  createTextSchema,
  idInputSchema,
  idSchema,
  personSchema,
  roleSchema,
  timestampInputSchema,
  timestampSchema,
} from './common.js'
import { documentTypeSchema } from './documents.js'
import { undoneKeySchema } from './edits.js'
import { createPageSchema, timePageQuerySchema } from './pagination.js'
import { extensionRequestSchema, lastReminderSchema, taskCommentSchema } from './taskUpdates.js'

export const taskKindSchema = z
  .enum(['General', 'DocumentRequest', 'Inspection'])
  .meta({ id: 'TaskKind' })
export type TaskKind = z.output<typeof taskKindSchema>

export const taskSchema = z
  .object({
    id: idSchema,
    settlementId: idSchema,
    title: z.string(),
    description: z.string().nullable().describe('Instructions for the assignee.'),
    kind: taskKindSchema,
    isPrivate: z
      .boolean()
      .describe('Only visibleRoles can see it. True for every document request.'),
    assigneeId: idSchema,
    assignee: personSchema,
    vacantRole: z
      .union([roleSchema, z.null()])
      .describe('The assignee holds the task until a member joins in this role.'),
    creator: personSchema,
    dueAt: timestampSchema,
    lastWorkingDayAlertAt: lastWorkingDayAlertAtSchema,
    location: z.string().nullable(),
    done: z.boolean(),
    doneAt: timestampSchema.nullable(),
    linkedDocType: z.union([documentTypeSchema, z.null()]),
    documentId: idSchema
      .optional()
      .describe('The document that was uploaded for the request, if the caller can see it.'),
    visibleRoles: z.array(roleSchema),
    createdAt: timestampSchema,
    seenAt: timestampSchema
      .nullable()
      .describe('When the assignee first opened it since it was assigned or moved.'),
    lastReminder: z.union([lastReminderSchema, z.null()]),
    extensionRequest: z.union([extensionRequestSchema, z.null()]).describe('Set while it is open.'),
    lastComment: z.union([taskCommentSchema, z.null()]),
    permissions: z.object({
      canComplete: z.boolean(),
      canEdit: z.boolean().describe('Covers title, description and location.'),
      canMove: z.boolean().describe('Covers dueAt, and answering an extension request.'),
      canReassign: z.boolean(),
      canDelete: z.boolean(),
      canComment: z.boolean(),
      canRemind: z.boolean().describe('From lastReminder.nextAllowedAt, if that is set.'),
      canRequestExtension: z.boolean(),
    }),
  })
  .meta({ id: 'Task' })
export type Task = z.output<typeof taskSchema>
export const taskPageSchema = createPageSchema(taskSchema, 'TaskPage')

const reminderSchema = z
  .object({
    threshold: thresholdSchema,
    scheduledAt: timestampSchema,
    sentAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Reminder' })
export type Reminder = z.output<typeof reminderSchema>

export const taskDetailSchema = z
  .object({
    ...taskSchema.shape,
    reminders: z.array(reminderSchema).describe("The assignee's alerts for the current due time."),
  })
  .meta({ id: 'TaskDetail' })
export type TaskDetail = z.output<typeof taskDetailSchema>

export const remindResultSchema = z
  .object({
    task: taskSchema,
    hasAlertsOn: z
      .boolean()
      .describe('False if the assignee has deadline alerts off, so that only their inbox gets it.'),
  })
  .meta({ id: 'RemindResult' })
export type RemindResult = z.output<typeof remindResultSchema>

export const taskListQuerySchema = timePageQuerySchema.extend({
  settlementId: idInputSchema,
  done: booleanQuerySchema
    .optional()
    .describe('true lists done tasks, last completed first. Otherwise the order is by due time.'),
})
export type TaskListQuery = z.output<typeof taskListQuerySchema>

const titleSchema = createLineSchema(MAX_TITLE_LENGTH)
export const optionalTextSchema = createTextSchema(MAX_NOTE_LENGTH, 0)
  .nullable()
  .transform((text) => text || null)

export const createTaskSchema = z
  .object({
    id: idInputSchema.optional().describe('A repeated id returns the existing task.'),
    settlementId: idInputSchema,
    title: titleSchema,
    assigneeId: idInputSchema,
    dueAt: timestampInputSchema,
    vacantRole: z
      .union([roleSchema, z.null()])
      .optional()
      .describe('Overrides assigneeId. The caller holds the task until this role has a member.'),
    kind: z.enum(taskKindSchema.options).default('General'),
    description: optionalTextSchema.optional(),
    isPrivate: z
      .boolean()
      .optional()
      .describe('Shows it only to the Buyer and to the roles of its creator and assignee.'),
    location: optionalTextSchema.optional(),
    linkedDocType: z.union([documentTypeSchema, z.null()]).optional(),
  })
  .refine(({ kind, linkedDocType }) => (kind === 'DocumentRequest') === Boolean(linkedDocType), {
    path: ['linkedDocType'],
    message: 'must be set when kind is DocumentRequest, and only then',
  })
  .meta({ id: 'CreateTaskBody' })
export type CreateTaskBody = z.output<typeof createTaskSchema>

const taskFieldsSchema = z
  .strictObject({
    title: titleSchema,
    assigneeId: idInputSchema,
    dueAt: timestampInputSchema,
    description: optionalTextSchema,
    location: optionalTextSchema,
    done: z.boolean(),
  })
  .partial()
  .meta({ id: 'TaskFields' })
export type TaskFields = z.output<typeof taskFieldsSchema>

export const updateTaskSchema = z
  .strictObject({
    ...taskFieldsSchema.shape,
    expected: taskFieldsSchema.optional(),
    undoneKey: undoneKeySchema,
  })
  .meta({ id: 'UpdateTaskBody' })
export type UpdateTaskBody = z.output<typeof updateTaskSchema>

export const deleteTaskSchema = z
  .strictObject({ expected: taskFieldsSchema.optional() })
  .meta({ id: 'DeleteTaskBody' })
