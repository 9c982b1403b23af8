let lastSequenceNumber = 0

/** Returns an increasing decimal id, as events and notifications have. */
export const createSequenceId = (): string => String(++lastSequenceNumber)

/** Returns a UUID that is the same in every run. */
export const createId = (): string =>
  `00000000-0000-4000-8000-${createSequenceId().padStart(12, '0')}`
