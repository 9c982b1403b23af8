export const MAX_VERSION_COUNT = 50
/** For each user, in any `RECENT_UPLOAD_HOURS`. */
export const MAX_DAILY_UPLOAD_BYTES = 1024 ** 3
export const RECENT_UPLOAD_HOURS = 24
/** For each user, in each server process. */
export const MAX_CONCURRENT_UPLOAD_COUNT = 5

/** An upload or download that transfers no byte for this long loses its connection. */
export const STALL_TIMEOUT_MS = 60_000
