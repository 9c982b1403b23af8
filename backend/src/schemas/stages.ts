import { z } from 'zod'

import { MAX_NOTE_LENGTH, MIN_BLOCKED_REASON_LENGTH } from '../config/limits.js'
import { lastWorkingDayAlertAtSchema } from './activity.js'
import {
  createTextSchema,
  dateInputSchema,
  dateSchema,
  idSchema,
  roleSchema,
  timestampSchema,
} from './common.js'
import { involvementSchema } from './deadlines.js'
import { documentTypeSchema } from './documents.js'
import { undoneKeySchema } from './edits.js'

/** In stage order. */
export const STAGE_KEYS = [
  'PreApproval',
  'OfferAccepted',
  'DepositPaid',
  'FinanceCleared',
  'TitleSearch',
  'ContractsSigned',
  'Inspection',
  'StatementIssued',
  'FundsReleased',
] as const
export const stageKeySchema = z.enum(STAGE_KEYS).meta({ id: 'StageKey' })
export type StageKey = z.output<typeof stageKeySchema>

const stageStatusSchema = z
  .enum(['Pending', 'InProgress', 'Complete', 'Blocked'])
  .meta({ id: 'StageStatus' })
export type StageStatus = z.output<typeof stageStatusSchema>

export const stageSchema = z
  .object({
    id: idSchema,
    settlementId: idSchema,
    order: z.int(),
    key: stageKeySchema,
    label: z.string(),
    ownerRole: roleSchema,
    status: stageStatusSchema,
    blockedReason: z.string().nullable(),
    dueDate: dateSchema.nullable(),
    dueAt: timestampSchema.nullable().describe("17:00 on dueDate in the settlement's time zone."),
    lastWorkingDayAlertAt: lastWorkingDayAlertAtSchema,
    note: z.string(),
    completedAt: timestampSchema.nullable(),
    completedBy: idSchema.nullable(),
    linkedDocType: z.union([documentTypeSchema, z.null()]),
    involvement: z
      .union([involvementSchema, z.null()])
      .describe("The caller's part in the stage's deadline, also while it has no date."),
    editorIds: z.array(idSchema).describe('The members who can change the status and the note.'),
    schedulerIds: z.array(idSchema).describe('The members who can set the due date.'),
    permissions: z.object({ canEdit: z.boolean(), canSetDueDate: z.boolean() }),
  })
  .meta({ id: 'Stage' })
export type Stage = z.output<typeof stageSchema>

const stageFieldsSchema = z
  .strictObject({
    status: stageStatusSchema,
    blockedReason: createTextSchema(MAX_NOTE_LENGTH, MIN_BLOCKED_REASON_LENGTH).nullable(),
    dueDate: dateInputSchema.nullable(),
    note: createTextSchema(MAX_NOTE_LENGTH, 0),
  })
  .partial()
  .meta({ id: 'StageFields' })
export type StageFields = z.output<typeof stageFieldsSchema>

export const updateStageSchema = z
  .strictObject({
    ...stageFieldsSchema.shape,
    expected: stageFieldsSchema.optional(),
    undoneKey: undoneKeySchema,
  })
  .refine(({ status, blockedReason }) => status !== 'Blocked' || Boolean(blockedReason), {
    path: ['blockedReason'],
    message: 'is required when status is Blocked',
  })
  .meta({ id: 'UpdateStageBody' })
export type UpdateStageBody = z.output<typeof updateStageSchema>
