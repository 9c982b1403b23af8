import { addSeconds } from 'date-fns'
import { Router } from 'express'

import { DIGEST_DELAY_SECONDS } from '../src/config/durations.js'
import type { Dependencies } from '../src/context.js'
import { scheduleDigests } from '../src/jobs/scheduleDigests.js'
import { sendDigests } from '../src/jobs/sendDigests.js'
import { skipEmailConfirmation } from './skipEmailConfirmation.js'
import type { ReceivedMail } from './smtpServer.js'

export const INBOX_PATH = '/dev/inbox'

export const lastMailByAddress = new Map<string, ReceivedMail>()

/** Shows the HTML of the last email to an address. The POST routes save tests a wait. */
export const createInboxRouter = (dependencies: Dependencies): Router =>
  Router()
    .get('/:address', ({ params }, response) => {
      const mail = lastMailByAddress.get(params.address)
      if (mail) response.send(mail.html)
      else response.sendStatus(404)
    })
    .post('/send-digests', async (_request, response) => {
      await scheduleDigests(dependencies, new Date())
      await sendDigests(dependencies, addSeconds(new Date(), DIGEST_DELAY_SECONDS))
      response.sendStatus(204)
    })
    .post('/skip-confirmation/:userId', async ({ params }, response) => {
      await skipEmailConfirmation(dependencies.database, params.userId)
      response.sendStatus(204)
    })
