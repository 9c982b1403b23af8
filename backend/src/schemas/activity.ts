import { z } from 'zod'

import {
  dateSchema,
  idInputSchema,
  idSchema,
  personSchema,
  recordKindSchema,
  timestampSchema,
} from './common.js'
import { createPageSchema, sequencePageQuerySchema } from './pagination.js'

/** Least urgent first. */
export const thresholdSchema = z
  .enum(['LastWorkingDay', 'Due48h', 'Due24h', 'Overdue'])
  .meta({ id: 'Threshold' })
export type Threshold = z.output<typeof thresholdSchema>

export const lastWorkingDayAlertAtSchema = timestampSchema
  .nullable()
  .describe('The first alert, if neither the 48 h nor the 24 h alert falls on a working day.')

const eventTypeSchema = z
  .enum([
    'DeadlineAlert',
    'SettlementCreated',
    'SettlementEdited',
    'SettlementRescheduled',
    'SettlementCancelled',
    'SettlementReactivated',
    'SettlementSettled',
    'SettledDateCorrected',
    'ChecklistAdded',
    'DeadlineCheckRequested',
    'TasksHandedOver',
    'MemberInvited',
    'InviteCancelled',
    'MemberJoined',
    'MemberApprovalRequested',
    'MemberApproved',
    'MemberLeft',
    'MemberRevoked',
    'OwnershipTransferred',
    'StageStarted',
    'StageCompleted',
    'StageBlocked',
    'StageReopened',
    'StageReset',
    'StageMoved',
    'StageNoteEdited',
    'TaskCreated',
    'TaskEdited',
    'TaskMoved',
    'TaskReassigned',
    'TaskReceived',
    'TaskTakenOver',
    'TaskCompleted',
    'TaskReopened',
    'TaskDeleted',
    'TaskCommented',
    'TaskReminded',
    'ExtensionRequested',
    'ExtensionAccepted',
    'ExtensionDeclined',
    'DocumentRequested',
    'DocumentRequestFulfilled',
    'DocumentUploaded',
    'DocumentVersionUploaded',
    'DocumentVerified',
    'DocumentUpdateRequired',
    'DocumentEdited',
    'DocumentTypeChanged',
    'DocumentShared',
    'DocumentViewed',
    'DocumentDownloaded',
    'DocumentUploadCancelled',
    'DocumentVersionDeleted',
    'DocumentDeleted',
    'QueryOpened',
    'QueryEdited',
    'QueryReplied',
    'QueryResolved',
    'QueryReopened',
  ])
  .meta({ id: 'EventType' })
export type EventType = z.output<typeof eventTypeSchema>

const dueChangeSchema = z
  .discriminatedUnion('unit', [
    z.object({ unit: z.literal('time'), from: z.iso.datetime(), to: z.iso.datetime() }),
    z.object({ unit: z.literal('date'), from: dateSchema.nullable(), to: dateSchema.nullable() }),
  ])
  .meta({ id: 'DueChange' })
export type DueChange = z.output<typeof dueChangeSchema>

export const activityEventSchema = z
  .object({
    id: z.string(),
    settlementId: idSchema,
    kind: recordKindSchema,
    refId: idSchema.describe('The record of that kind. For Member, the settlement.'),
    type: eventTypeSchema,
    actorId: idSchema.nullable().describe('Null for a deadline alert.'),
    actor: z.union([personSchema, z.null()]),
    summary: z.string().describe('Worded for the caller: "Tom completed a task".'),
    title: z.string().nullable().describe("The record's title at the time of the event."),
    note: z.string().nullable().describe('The reason or comment that the actor gave.'),
    dueChange: z.union([dueChangeSchema, z.null()]),
    threshold: z.union([thresholdSchema, z.null()]),
    dueAt: timestampSchema.nullable().describe('The due time that a deadline alert was sent for.'),
    createdAt: timestampSchema,
    isHistoryOnly: z
      .boolean()
      .optional()
      .describe('Part of a bulk change, such as a checklist. It is listed only with refId.'),
  })
  .meta({ id: 'ActivityEvent' })
export type ActivityEvent = z.output<typeof activityEventSchema>
export const activityPageSchema = createPageSchema(activityEventSchema, 'ActivityPage')

export const activityListQuerySchema = sequencePageQuerySchema.extend({
  settlementId: idInputSchema,
  kind: recordKindSchema.optional(),
  refId: idInputSchema.optional().describe("Lists one record's history."),
})
export type ActivityListQuery = z.output<typeof activityListQuerySchema>
