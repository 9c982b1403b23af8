import { rename } from 'node:fs/promises'

import { dispatchDueAlerts } from '../../src/jobs/dispatchDueAlerts.js'
import { createAccount } from '../support/accounts.js'
import { postResetRequest } from '../support/auth.js'
import { getTimeInHours, readClock, setClock } from '../support/clock.js'
import { createSettlement } from '../support/settlements.js'
import { listStoredFiles } from '../support/storedFiles.js'
import { createTask } from '../support/tasks.js'
import { anonymous, database, dependencies, settings } from '../support/testServer.js'

const getJobHealth = () => anonymous.get('/health/jobs')

/** Its 48 h alert has been due for 8 hours, and no job runs. */
const createTaskWithDueAlert = async () => {
  const buyer = await createAccount()
  await createTask(buyer, await createSettlement(buyer), { dueAt: getTimeInHours(40) })
}

beforeEach(() => database.system.execute('TRUNCATE deadline_alerts, mail_outbox'))

it('answers 200 and leaves no file behind', async () => {
  await getJobHealth().expect(200, { status: 'ok' })

  expect(await listStoredFiles()).toEqual([])
})

it('does not call the alert of a new task late', async () => {
  await createTaskWithDueAlert()

  await getJobHealth().expect(200)
})

it('names late alerts until they are sent, while /health answers 200', async () => {
  await createTaskWithDueAlert()
  setClock(getTimeInHours(1))

  await getJobHealth().expect(503, {
    code: 'JOBS_UNHEALTHY',
    message: 'Needs attention: alerts are late.',
    failedChecks: ['alerts'],
  })
  await anonymous.get('/health').expect(200)

  await dispatchDueAlerts(dependencies, readClock())
  await getJobHealth().expect(200)
})

it('names late mail', async () => {
  await postResetRequest((await createAccount()).email).expect(204)
  setClock(getTimeInHours(1))

  const { body } = await getJobHealth().expect(503)

  expect(body.failedChecks).toEqual(['mail'])
})

it('names storage that cannot be written', async () => {
  const movedDirectory = `${settings.STORAGE_DIRECTORY}-moved`
  await rename(settings.STORAGE_DIRECTORY, movedDirectory)

  const { status, body } = await getJobHealth()

  await rename(movedDirectory, settings.STORAGE_DIRECTORY)
  expect([status, body.failedChecks]).toEqual([503, ['storage']])
})
