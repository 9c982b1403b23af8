/** Text lengths count Unicode code points, as PostgreSQL's `char_length` does. */
export const MAX_TITLE_LENGTH = 200
export const MAX_DISPLAY_NAME_LENGTH = 80
export const MAX_ADDRESS_LENGTH = 300
export const MAX_NOTE_LENGTH = 2000
export const MAX_FILE_NAME_LENGTH = 255
export const MIN_BLOCKED_REASON_LENGTH = 5
export const MIN_PASSWORD_LENGTH = 8
export const MAX_PASSWORD_LENGTH = 128

export const MAX_JSON_BYTES = 100 * 1024
export const MAX_FILE_BYTES = 20 * 1024 * 1024
export const MAX_PRICE_CENTS = 10 ** 15

export const DEFAULT_PAGE_SIZE = 50
export const MAX_PAGE_SIZE = 100
export const MAX_UNREAD_COUNT = 1000
/** iOS holds 64 pending local notifications. */
export const MAX_SCHEDULED_SEND_TIMES = 60

export const MAX_OPEN_TASK_COUNT = 500
export const MAX_DOCUMENT_COUNT = 500
export const MAX_MEMBER_COUNT = 20
export const MAX_OPEN_INVITE_COUNT = 50
/** In one settlement. */
export const MAX_QUERIES_PER_AUTHOR = 500
/** In one query. */
export const MAX_MESSAGES_PER_AUTHOR = 500
/** On one task. */
export const MAX_COMMENTS_PER_AUTHOR = 200
export const MAX_CHECKLISTS_PER_USER = 20
export const MAX_SETTLEMENTS_PER_USER = 10_000
export const MAX_SESSIONS_PER_USER = 20
/** In one process. The app opens one, and a lost one stays open for up to 45 seconds. */
export const MAX_SOCKETS_PER_SESSION = 20

export const MAX_CHECKLIST_ITEM_COUNT = 100
export const MAX_CHECKLIST_NAME_LENGTH = 80
/** Shorter than a task's, because all of a checklist's items share `MAX_JSON_BYTES`. */
export const MAX_ITEM_DESCRIPTION_LENGTH = 500
export const MAX_DAY_OFFSET = 365

export const MAX_PROPERTY_ADDRESS_ATTEMPTS = 5

export const RATE_LIMIT_WINDOW_MINUTES = 15
/** The attempts allowed in each window. */
export const RATE_LIMITS = {
  failedLoginsPerEmail: 10,
  failedLoginsPerIpAddress: 100,
  wrongPasswordsPerUser: 10,
  wrongCodesPerUser: 10,
  wrongCodesPerIpAddress: 100,
  registrationsPerIpAddress: 100,
  emailChangesPerUser: 10,
  confirmationEmailsPerUser: 3,
  wrongEmailCodesPerUser: 10,
  resetRequestsPerEmail: 3,
  resetRequestsPerIpAddress: 100,
  exportsPerUser: 20,
} as const
