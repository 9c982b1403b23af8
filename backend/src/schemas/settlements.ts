import { z } from 'zod'

import { MAX_ADDRESS_LENGTH, MAX_NOTE_LENGTH, MAX_PRICE_CENTS } from '../config/limits.js'
import { isTimeZoneName, normalizeTimeZone } from '../utils/timeZones.js'
import {
  createLineSchema,
  createTextSchema,
  dateInputSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  limitLength,
  ROLES,
  roleSchema,
  timestampSchema,
} from './common.js'
import { deadlineSchema } from './deadlines.js'
import { holidayRegionInputSchema } from './holidays.js'
import { createPageSchema, timePageQuerySchema } from './pagination.js'
import { stageSchema } from './stages.js'
import { revisionSchema } from './submissions.js'

const settlementStatusSchema = z
  .enum(['Active', 'Settled', 'Cancelled'])
  .meta({ id: 'SettlementStatus' })
export type SettlementStatus = z.output<typeof settlementStatusSchema>

const memberSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    shortName: z.string(),
    role: roleSchema,
    joinedAt: timestampSchema,
    invitedBy: idSchema.nullable(),
    isApproved: z
      .boolean()
      .describe('While false, personal documents from before joinedAt are hidden from the member.'),
  })
  .meta({ id: 'Member' })

const settlementFields = {
  id: idSchema,
  ownerId: idSchema,
  address: z.string(),
  price: z.int().nullable().describe('In hundredths of the currency unit.'),
  currency: z.string(),
  targetDate: dateSchema,
  settledDate: dateSchema.nullable().describe('The day on which it settled. Null unless Settled.'),
  timeZone: z.string(),
  holidayRegion: z.string().nullable().describe('Null if only weekends are non-working days.'),
  status: settlementStatusSchema,
  progress: z.int(),
  createdAt: timestampSchema,
  role: roleSchema,
}

export const settlementSummarySchema = z
  .object({
    ...settlementFields,
    currentStage: stageSchema.pick({ order: true, label: true, status: true }).nullable(),
    nextDeadline: z
      .union([deadlineSchema, z.null()])
      .describe('The earliest open deadline that alerts the caller.'),
    unreadCount: z.int(),
    searchText: z
      .string()
      .describe(
        "What `search` is matched against: the address and the Buyer's name, each as lowercase letters and digits.",
      ),
    houseNumber: z.string().nullable().describe('In lowercase, such as 12b.'),
    buyerName: z.string().nullable().describe('Null while no Buyer is a member.'),
    hasBlockedStage: z.boolean(),
  })
  .meta({ id: 'SettlementSummary' })
export type SettlementSummary = z.output<typeof settlementSummarySchema>
export const settlementPageSchema = createPageSchema(settlementSummarySchema, 'SettlementPage')

export const settlementSchema = z
  .object({
    ...settlementFields,
    cancellationReason: z.string().nullable(),
    stages: z.array(stageSchema),
    members: z.array(memberSchema),
    permissions: z.object({
      canEdit: z.boolean(),
      canCancel: z.boolean(),
      canReactivate: z.boolean(),
      canReschedule: z.boolean(),
      canCorrectSettledDate: z.boolean(),
      canInvite: z.boolean(),
      canRevoke: z.boolean(),
      canTransferOwnership: z.boolean(),
      canLeave: z.boolean(),
      canCreateTask: z.boolean(),
      canCreateInspection: z.boolean(),
      canRequestDocument: z.boolean(),
      canUploadDocument: z.boolean(),
      canOpenQuery: z.boolean(),
    }),
  })
  .meta({ id: 'Settlement' })
export type Settlement = z.output<typeof settlementSchema>

export const settlementListQuerySchema = timePageQuerySchema.extend({
  status: z
    .enum(['Active', 'Closed'])
    .default('Active')
    .describe(
      'Active lists the most urgent first. Closed lists Settled and Cancelled, latest first.',
    ),
  search: createLineSchema(MAX_ADDRESS_LENGTH, 0)
    .default('')
    .describe(
      "Words of the address or the Buyer's name. Letter case, accents and punctuation are ignored. Settlements whose houseNumber is one of the words come first.",
    ),
})
export type SettlementListQuery = z.output<typeof settlementListQuerySchema>

/** An address pasted with one part on each line gets commas between its parts. */
const joinAddressLines = (address: string): string =>
  address
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(/\s+/g, ' ').replace(/ ?,$/, ''))
    .filter(Boolean)
    .join(', ')

const addressSchema = limitLength(z.string().overwrite(joinAddressLines), 1, MAX_ADDRESS_LENGTH)
const priceSchema = z.int().min(0).max(MAX_PRICE_CENTS).nullable()
const currencySchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z]{3}$/, 'must be a three-letter ISO 4217 code')
  .toUpperCase()

const timeZoneSchema = z
  .string()
  .max(64)
  .overwrite(normalizeTimeZone)
  .refine(isTimeZoneName, 'must be an IANA time zone name, such as Europe/Dublin')

export const createSettlementSchema = z
  .object({
    id: idInputSchema.optional().describe('A repeated id returns the existing settlement.'),
    revision: revisionSchema,
    address: addressSchema,
    price: priceSchema.default(null),
    currency: currencySchema.default('EUR'),
    targetDate: dateInputSchema,
    timeZone: timeZoneSchema
      .default('UTC')
      .describe('An IANA time zone name, or an offset from UTC.'),
    holidayRegion: holidayRegionInputSchema.nullable().default(null),
    role: z.enum(ROLES).default('Buyer'),
  })
  .meta({ id: 'CreateSettlementBody' })
export type CreateSettlementBody = z.output<typeof createSettlementSchema>

export const updateSettlementSchema = z
  .strictObject({
    address: addressSchema,
    price: priceSchema,
    currency: currencySchema,
    holidayRegion: holidayRegionInputSchema.nullable(),
    settledDate: dateInputSchema.describe("Not after today in the settlement's time zone."),
  })
  .partial()
  .meta({ id: 'UpdateSettlementBody' })
export type UpdateSettlementBody = z.output<typeof updateSettlementSchema>

export const cancelSettlementSchema = z
  .object({ reason: createTextSchema(MAX_NOTE_LENGTH) })
  .meta({ id: 'CancelSettlementBody' })

export const transferOwnershipSchema = z
  .object({ userId: idInputSchema })
  .meta({ id: 'TransferOwnershipBody' })

export const memberParamsSchema = z.object({ id: idInputSchema, userId: idInputSchema })

export const departureQuerySchema = z.object({
  successorId: idInputSchema
    .optional()
    .describe('A member in the same role, who takes over the open tasks and document requests.'),
})
