/** Leaves out the message, which can quote a record or a stored value. */
const describeError = (error: unknown): object => {
  if (!(error instanceof Error)) return { type: typeof error }

  const { name, message, stack, code } = error as Error & { code?: string }
  return { name, code, frames: stack?.replace(message, '') }
}

/** Writes to the device's own log. Nothing is sent to a server. */
export const logError = (message: string, error: unknown): void =>
  console.warn(message, describeError(error))

/** Returns a rejection handler for a step that the app can continue without. */
export const logRejection =
  (message: string) =>
  (error: unknown): void =>
    logError(message, error)
