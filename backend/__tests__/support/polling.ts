import { setTimeout } from 'node:timers/promises'

const POLL_INTERVAL_MS = 10
const POLL_TIMEOUT_MS = 45_000

/** For state in another process, which emits no event in this one. */
export const pollUntil = async (condition: () => boolean | Promise<boolean>) => {
  const timeout = AbortSignal.timeout(POLL_TIMEOUT_MS)
  while (!(await condition())) {
    if (timeout.aborted) throw new Error(`Still false after ${POLL_TIMEOUT_MS} ms: ${condition}`)
    await setTimeout(POLL_INTERVAL_MS)
  }
}
