import winston, { type Logger } from 'winston'

export const createLogger = (): Logger =>
  winston.createLogger({
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console({ stderrLevels: ['error'] })],
  })

/**
 * The parts of `error` that are safe to log. An error with a `code` comes from PostgreSQL, SMTP or
 * the file system, whose messages can quote a row or an email address, so its message is left out.
 */
export const describeError = (error: unknown): object => {
  if (!(error instanceof Object)) return { type: typeof error }

  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException
  return {
    name,
    code,
    message: code ? undefined : message,
    // The stack starts with the message, whose own lines can look like frames.
    frames: stack
      ?.replace(message, '')
      .split('\n')
      .filter((line) => /^ {4}at /.test(line)),
    cause: cause ? describeError(cause) : undefined,
  }
}
