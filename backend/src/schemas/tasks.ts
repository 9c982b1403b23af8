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

export const taskKindSchema = z
  .enum(['General', 'DocumentRequest', 'Inspection'])
  .meta({ id: 'TaskKind' })
export type TaskKind = z.output<typeof taskKindSchema>

export const taskSchema = z
  .object({
    id: idSchema,
    settlementId: idSchema,
    title: z.string(),
    kind: taskKindSchema,
    assigneeId: idSchema,
    assignee: personSchema,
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
    permissions: z.object({
      canComplete: z.boolean(),
      canEdit: z.boolean(),
      canReassign: z.boolean(),
      canDelete: z.boolean(),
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

export const taskListQuerySchema = timePageQuerySchema.extend({
  settlementId: idInputSchema,
  done: booleanQuerySchema
    .optional()
    .describe('true lists done tasks, last completed first. Otherwise the order is by due time.'),
})
export type TaskListQuery = z.output<typeof taskListQuerySchema>

const titleSchema = createLineSchema(MAX_TITLE_LENGTH)
const locationSchema = createTextSchema(MAX_NOTE_LENGTH, 0)
  .nullable()
  .transform((location) => location || null)

export const createTaskSchema = z
  .object({
    id: idInputSchema.optional().describe('A repeated id returns the existing task.'),
    settlementId: idInputSchema,
    title: titleSchema,
    assigneeId: idInputSchema,
    dueAt: timestampInputSchema,
    kind: z.enum(taskKindSchema.options).default('General'),
    location: locationSchema.optional(),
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
    location: locationSchema,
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
