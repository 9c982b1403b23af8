/** How long a form whose response was lost can replace the password or message that it saved. */
export const RESUBMISSION_HOURS = 24
/** How long after the last wrong property address the count of them is kept. */
export const PROPERTY_ADDRESS_LOCKOUT_HOURS = 24
export const REOPENED_REQUEST_DUE_DAYS = 3
/** The least time between two reminders that members send for one task. */
export const REMINDER_INTERVAL_HOURS = 12

// The privacy notice states the lifetimes and retention periods below.
export const ACCESS_TOKEN_LIFETIME_MINUTES = 15
export const SESSION_IDLE_DAYS = 30
export const SESSION_LIFETIME_DAYS = 180
export const RESET_TOKEN_LIFETIME_MINUTES = 30
export const INVITE_LIFETIME_DAYS = 7
export const EMAIL_CODE_LIFETIME_HOURS = 24

export const EXPIRED_INVITE_RETENTION_DAYS = 30
export const MAIL_RETENTION_DAYS = 7
/** As long as a session, which is how long a phone can hold an unacknowledged edit. */
export const IDEMPOTENCY_KEY_RETENTION_DAYS = SESSION_LIFETIME_DAYS

/** Lets notifications that arrive together share one email, or be read in the app first. */
export const DIGEST_DELAY_SECONDS = 60
export const DIGEST_INTERVAL_MINUTES = 60
export const URGENT_DIGEST_INTERVAL_MINUTES = 5
export const OVERDUE_SUMMARY_DAYS = 14

export const MAIL_SEND_TIMEOUT_MINUTES = 13
/** Longer than a send can last. Mail claimed by a process that died is then sent again. */
export const MAIL_LEASE_MINUTES = 14
export const LATE_MAIL_MINUTES = 15
/** How long mail is retried while the server refuses it and accepts other mail. */
export const REFUSED_MAIL_RETRY_HOURS = 48
