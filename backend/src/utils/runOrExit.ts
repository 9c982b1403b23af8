/** For the steps of an entry point: a failure prints one line, without a stack, and exits. */
export const runOrExit = async <Result>(
  failureMessage: string,
  step: () => Promise<Result>,
): Promise<Result> => {
  try {
    return await step()
  } catch (error) {
    // A connection refused on several addresses has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException
    console.error(`${failureMessage}: ${message || code}`)
    process.exit(1)
  }
}
