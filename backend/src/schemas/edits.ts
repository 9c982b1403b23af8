import { z } from 'zod'

import { idInputSchema, personSchema } from './common.js'

const editableFieldSchema = z
  .enum([
    'title',
    'description',
    'assigneeId',
    'dueAt',
    'location',
    'done',
    'status',
    'blockedReason',
    'dueDate',
    'note',
  ])
  .meta({ id: 'EditableField' })
export type EditableField = z.output<typeof editableFieldSchema>

export const fieldConflictSchema = z
  .object({
    field: editableFieldSchema,
    changedBy: z.union([personSchema, z.null()]).describe('Null if no visible event names them.'),
  })
  .meta({ id: 'FieldConflict' })
export type FieldConflict = z.output<typeof fieldConflictSchema>

export const undoneKeySchema = idInputSchema
  .optional()
  .describe(
    'The Idempotency-Key of the request that this one undoes. If that request has not arrived, neither is applied. If it changed nothing, this one is not applied.',
  )
