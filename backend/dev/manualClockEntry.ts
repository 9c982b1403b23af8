import { Router } from 'express'

import { dispatchDueAlerts } from '../src/jobs/dispatchDueAlerts.js'
import { enqueueOverdueSummaries } from '../src/jobs/enqueueOverdueSummaries.js'
import { scheduleDigests } from '../src/jobs/scheduleDigests.js'
import { sendDigests } from '../src/jobs/sendDigests.js'
import { startLiveUpdates } from '../src/realtime/liveUpdates.js'
import { createDevDependencies, createDevServer } from './devServer.js'
import { settings } from './prepareDatabase.js'
import type { ReceivedMail } from './smtpServer.js'

// The server for an acceptance test that spans days. `POST /dev/clock/<ISO time>` sets its clock,
// runs the alert and digest jobs once, and responds with the mail that they sent.

const JOBS = [dispatchDueAlerts, enqueueOverdueSummaries, scheduleDigests, sendDigests]

const unreportedMail: ReceivedMail[] = []
let currentTimeMs = Date.now()

const dependencies = {
  ...(await createDevDependencies((mail) => unreportedMail.push(mail))),
  getNow: () => new Date(currentTimeMs),
}

const clockRouter = Router().post('/dev/clock/:time', async ({ params }, response) => {
  currentTimeMs = Date.parse(params.time)
  for (const runJob of JOBS) await runJob(dependencies, dependencies.getNow())
  response.json(unreportedMail.splice(0))
})

const httpServer = createDevServer(dependencies, clockRouter)
await startLiveUpdates(dependencies, httpServer)
httpServer.listen(settings.PORT, '127.0.0.1')
