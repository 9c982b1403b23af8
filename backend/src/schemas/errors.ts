import { z } from 'zod'

import { fieldConflictSchema } from './edits.js'
import { stageSchema } from './stages.js'
import { taskSchema } from './tasks.js'

export const ERROR_STATUSES = {
  INVALID_INPUT: 400,
  RESET_TOKEN_INVALID: 400,
  EMAIL_CODE_INVALID: 400,
  PROPERTY_ADDRESS_REQUIRED: 400,
  FILE_EMPTY: 400,
  UNAUTHENTICATED: 401,
  INVALID_CREDENTIALS: 401,
  RECORD_UNAVAILABLE: 403,
  ACTION_FORBIDDEN: 403,
  AGENT_SHARING_FORBIDDEN: 403,
  WRONG_PASSWORD: 403,
  WRONG_PROPERTY_ADDRESS: 403,
  RESET_LOCKED: 403,
  INVITE_NOT_FOUND: 403,
  ROUTE_NOT_FOUND: 404,
  EMAIL_TAKEN: 409,
  EDIT_CONFLICT: 409,
  ALREADY_SAVED: 409,
  SETTLEMENT_CANCELLED: 409,
  STAGE_ORDER_VIOLATION: 409,
  LATER_STAGE_COMPLETE: 409,
  INVITE_USED: 409,
  INVITE_EXPIRED: 409,
  INVITE_CANCELLED: 409,
  INVITE_PREDATES_REVOCATION: 409,
  ALREADY_MEMBER: 409,
  BUYER_EXISTS: 409,
  BUYER_CHANGE_FORBIDDEN: 409,
  OWNER_CANNOT_LEAVE: 409,
  MEMBER_INACTIVE: 409,
  MEMBER_LIMIT_REACHED: 409,
  INVITE_LIMIT_REACHED: 409,
  SETTLEMENT_LIMIT_REACHED: 409,
  QUERY_LIMIT_REACHED: 409,
  MESSAGE_LIMIT_REACHED: 409,
  TASK_LIMIT_REACHED: 409,
  COMMENT_LIMIT_REACHED: 409,
  CHECKLIST_LIMIT_REACHED: 409,
  CHECKLIST_NAME_TAKEN: 409,
  TASK_DONE: 409,
  ALREADY_REMINDED: 409,
  EXTENSION_REQUEST_CHANGED: 409,
  EXTENSION_REQUEST_CLOSED: 409,
  DOCUMENT_LIMIT_REACHED: 409,
  DOCUMENT_VERSION_OUTDATED: 409,
  VERSION_LIMIT_REACHED: 409,
  DAILY_UPLOAD_LIMIT_REACHED: 409,
  UPLOAD_CANCELLED: 409,
  FILE_MISSING: 410,
  BODY_TOO_LARGE: 413,
  FILE_TOO_LARGE: 413,
  FILE_TYPE_UNSUPPORTED: 415,
  RATE_LIMITED: 429,
  SOCKET_LIMIT_REACHED: 429,
  TOO_MANY_UPLOADS: 429,
  INTERNAL_ERROR: 500,
  FILE_CORRUPT: 500,
  SERVICE_UNAVAILABLE: 503,
  JOBS_UNHEALTHY: 503,
  STORAGE_UNAVAILABLE: 503,
  STORAGE_FULL: 507,
} as const
export type ErrorCode = keyof typeof ERROR_STATUSES

const jobCheckSchema = z.enum(['alerts', 'mail', 'storage'])
export type JobCheck = z.output<typeof jobCheckSchema>

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string().describe('Suitable for display.'),
    detail: z.string().optional().describe('A second line for display.'),
    fieldErrors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
    failedChecks: z.array(jobCheckSchema).optional().describe('With JOBS_UNHEALTHY.'),
    currentRecord: z
      .union([taskSchema, stageSchema])
      .optional()
      .describe("The server's task or stage, when the request was based on an outdated one."),
    conflicts: z
      .array(fieldConflictSchema)
      .optional()
      .describe('The fields of currentRecord that differ from expected. No field was saved.'),
  })
  .meta({ id: 'ErrorBody' })
export type ErrorBody = z.output<typeof errorBodySchema>
