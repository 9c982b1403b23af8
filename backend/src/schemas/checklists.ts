import { z } from 'zod'

import {
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_CHECKLIST_NAME_LENGTH,
  MAX_ITEM_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
} from '../config/limits.js'
import {
  createLineSchema,
  createTextSchema,
  dateInputSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  roleSchema,
  timestampSchema,
} from './common.js'
import { documentTypeSchema } from './documents.js'
import { dueRuleSchema } from './dueRules.js'
import { holidaySchema } from './holidays.js'
import { stageKeySchema } from './stages.js'
import { revisionSchema } from './submissions.js'
import { taskKindSchema } from './tasks.js'

const checklistItemSchema = z
  .strictObject({
    title: createLineSchema(MAX_TITLE_LENGTH),
    description: createTextSchema(MAX_ITEM_DESCRIPTION_LENGTH, 0).nullish(),
    kind: z.enum([...taskKindSchema.options, 'StageDate']).meta({ id: 'ChecklistItemKind' }),
    linkedDocType: z.union([documentTypeSchema, z.null()]).optional(),
    stageKey: z.union([stageKeySchema, z.null()]).optional(),
    isPrivate: z.boolean().optional().describe('As on a task. A StageDate ignores it and role.'),
    role: roleSchema,
    ...dueRuleSchema.shape,
  })
  .refine(({ kind, linkedDocType }) => (kind === 'DocumentRequest') === Boolean(linkedDocType), {
    path: ['linkedDocType'],
    message: 'must be set when kind is DocumentRequest, and only then',
  })
  .refine(({ kind, stageKey }) => (kind === 'StageDate') === Boolean(stageKey), {
    path: ['stageKey'],
    message: 'must be set when kind is StageDate, and only then',
  })
  .meta({ id: 'ChecklistItem' })
export type ChecklistItem = z.output<typeof checklistItemSchema>

const itemsSchema = z.array(checklistItemSchema).max(MAX_CHECKLIST_ITEM_COUNT)

export const savedChecklistSchema = z
  .object({ id: idSchema, name: z.string(), items: itemsSchema, updatedAt: timestampSchema })
  .meta({ id: 'SavedChecklist' })
export type SavedChecklist = z.output<typeof savedChecklistSchema>

export const checklistListQuerySchema = z.object({ role: roleSchema })

export const checklistListSchema = z
  .object({
    starterItems: itemsSchema.describe('The starter checklist of the role.'),
    savedChecklists: z.array(savedChecklistSchema).describe('Last saved first.'),
  })
  .meta({ id: 'ChecklistList' })
export type ChecklistList = z.output<typeof checklistListSchema>

export const saveChecklistSchema = z
  .strictObject({
    id: idInputSchema.optional().describe('The id of a saved checklist replaces it.'),
    name: createLineSchema(MAX_CHECKLIST_NAME_LENGTH),
    items: itemsSchema.min(1),
  })
  .meta({ id: 'SaveChecklistBody' })
export type SaveChecklistBody = z.output<typeof saveChecklistSchema>

export const previewChecklistSchema = z
  .strictObject({
    id: idInputSchema
      .optional()
      .describe(
        'The id that adding will use. Records that its revision would replace are ignored.',
      ),
    contractDate: dateInputSchema,
    items: itemsSchema,
  })
  .meta({ id: 'PreviewChecklistBody' })
export type PreviewChecklistBody = z.output<typeof previewChecklistSchema>

const exclusionSchema = z
  .enum(['NotPermitted', 'TaskExists', 'StageDated', 'StageComplete', 'Repeated'])
  .meta({ id: 'ChecklistExclusion', description: 'Why an item is left out.' })
export type ChecklistExclusion = z.output<typeof exclusionSchema>

const itemPreviewSchema = z
  .object({
    dueDate: dateSchema,
    dueAt: timestampSchema.describe("17:00 on dueDate, in the settlement's time zone."),
    isPast: z.boolean(),
    isWeekend: z.boolean(),
    holidayName: z.string().nullable(),
    isAfterSettlement: z.boolean(),
    exclusion: z.union([exclusionSchema, z.null()]),
  })
  .meta({ id: 'ChecklistItemPreview' })
export type ChecklistItemPreview = z.output<typeof itemPreviewSchema>

export const checklistPreviewSchema = z
  .object({
    targetDate: dateSchema.describe('The settlement date that was counted from.'),
    skippedHolidays: z.array(holidaySchema),
    items: z.array(itemPreviewSchema).describe('One for each item of the request, in its order.'),
  })
  .meta({ id: 'ChecklistPreview' })
export type ChecklistPreview = z.output<typeof checklistPreviewSchema>

export const addChecklistSchema = z
  .strictObject({
    id: idInputSchema.describe('A repeated id returns the earlier result.'),
    revision: revisionSchema,
    contractDate: dateInputSchema,
    items: itemsSchema.min(1),
    expectedTargetDate: dateInputSchema
      .optional()
      .describe("The preview's targetDate. A different current date is a conflict."),
  })
  .meta({ id: 'AddChecklistBody' })
export type AddChecklistBody = z.output<typeof addChecklistSchema>

export const checklistResultSchema = z
  .object({
    addedCount: z.int(),
    excludedItems: z.array(z.object({ index: z.int(), exclusion: exclusionSchema })),
  })
  .meta({ id: 'ChecklistResult' })
export type ChecklistResult = z.output<typeof checklistResultSchema>
