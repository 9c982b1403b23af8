import { addMinutes } from 'date-fns'

import { sendDigests } from '../../src/jobs/sendDigests.js'
import { START_TIME } from './clock.js'
import { dependencies } from './testServer.js'

/** A digest is enqueued by one run, and sent by a run at least a minute later. */
export const sendDigestsAtMinutes = async (minuteOffsets: number[], overrides = {}) => {
  for (const minuteOffset of minuteOffsets) {
    await sendDigests({ ...dependencies, ...overrides }, addMinutes(START_TIME, minuteOffset))
  }
}
