import { addMinutes } from 'date-fns'

import type { ReceivedMail } from '../../dev/smtpServer.js'
import { enqueueOverdueSummaries } from '../../src/jobs/enqueueOverdueSummaries.js'
import { scheduleDigests } from '../../src/jobs/scheduleDigests.js'
import { sendDigests } from '../../src/jobs/sendDigests.js'
import { START_TIME } from './clock.js'
import { listMail } from './mailbox.js'
import { dependencies } from './testServer.js'

/** A digest is scheduled by one run, and sent by a run at least a minute later. */
export const runDigestJobs = async (now: Date, overrides = {}) => {
  for (const runJob of [enqueueOverdueSummaries, scheduleDigests, sendDigests]) {
    await runJob({ ...dependencies, ...overrides }, now)
  }
}

export const sendDigestsAtMinutes = async (minuteOffsets: number[], overrides = {}) => {
  for (const minuteOffset of minuteOffsets) {
    await runDigestJobs(addMinutes(START_TIME, minuteOffset), overrides)
  }
}

export const listSubjects = (account: { email: string }) =>
  listMail(account).map(({ subject }) => subject)

/** The lines of a digest, read from between the heading and the button of its text part. */
export const parseDigestLines = ({ text }: ReceivedMail) =>
  text
    .trim()
    .split('\n\n')
    .slice(1, -3)
    .map((paragraph) => {
      const textLines = paragraph.split('\n')
      const url = textLines.pop()!
      return { headline: textLines[0]!, detail: textLines[1], url }
    })
