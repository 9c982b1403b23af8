import { jest } from '@jest/globals'

import { createDependencies } from '../../src/dependencies.js'
import { dispatchDueAlerts } from '../../src/jobs/dispatchDueAlerts.js'
import { insertDueAlerts } from '../../src/models/deadlineAlerts.js'
import { lockSettlement } from '../../src/models/settlements.js'
import { createAccount } from '../support/accounts.js'
import {
  DATE_DUE_AT_HOUR_80,
  dispatchAlertsAtHour,
  dispatchAlertsAtHours,
  listAlertThresholds,
} from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { createSettlement } from '../support/settlements.js'
import { createTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { database, dependencies, logLines, settings } from '../support/testServer.js'

const dispatchDuringWrite = ({ id }: { id: string }, hourCount: number) =>
  database.runSystemTransaction(async (transaction) => {
    await lockSettlement(transaction, { kind: 'Settlement', id })
    await dispatchAlertsAtHour(hourCount)
  })

it('sends one overdue alert to a creator who is the assignee when the job runs twice', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement)

  await dispatchAlertsAtHours(72, 72)

  expect(await listAlertThresholds(buyer, task)).toEqual(['Overdue'])
})

it('sends one overdue alert when two connection pools run the job at once', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement)
  const secondDependencies = await createDependencies(settings, dependencies.logger)
  // This run connects the second pool, so that the two runs below overlap.
  await dispatchDueAlerts(secondDependencies, getTimeInHours(-1))

  await Promise.all([
    dispatchDueAlerts(dependencies, getTimeInHours(72)),
    dispatchDueAlerts(secondDependencies, getTimeInHours(72)),
  ]).finally(secondDependencies.database.close)

  expect(await listAlertThresholds(buyer, task)).toEqual(['Overdue'])
})

it('sends no less urgent alert from a process whose clock is behind', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement)

  await dispatchAlertsAtHours(48, 47)

  expect(await listAlertThresholds(buyer, task)).toEqual(['Due24h'])
})

it('does not let a write in one settlement delay the alerts of another', async () => {
  const { buyer, settlement } = await createTeam()
  await createTask(buyer, settlement)
  const otherTask = await createTask(buyer, await createSettlement(buyer))

  await dispatchDuringWrite(settlement, 72)

  expect(await listAlertThresholds(buyer, otherTask)).toEqual(['Overdue'])
})

it('sends the alerts of a locked settlement on the next run', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement)
  await dispatchDuringWrite(settlement, 72)

  await dispatchAlertsAtHour(72)

  expect(await listAlertThresholds(buyer, task)).toEqual(['Overdue'])
})

it('sends an alert without a transaction, whose locks a frozen process would keep', async () => {
  const buyer = await createAccount()
  const task = await createTask(buyer, await createSettlement(buyer))
  const runSystemTransaction = jest.spyOn(database, 'runSystemTransaction')

  await dispatchAlertsAtHour(72)

  expect(runSystemTransaction).not.toHaveBeenCalled()
  expect(await listAlertThresholds(buyer, task)).toEqual(['Overdue'])
  runSystemTransaction.mockRestore()
})

it('skips a settlement that is locked after its batch was selected', async () => {
  const buyer = await createAccount()
  const { id } = await createSettlement(buyer)
  await createTask(buyer, { id })

  const sentCount = await database.runSystemTransaction(async (transaction) => {
    await lockSettlement(transaction, { kind: 'Settlement', id })
    return insertDueAlerts(database.system, [id], getTimeInHours(72))
  })

  expect(sentCount).toBe(0)
})

describe('a settlement whose time zone PostgreSQL does not know', () => {
  const saveTimeZone = ({ id }: { id: string }, timeZone: string) =>
    database.system.execute('UPDATE settlements SET time_zone = $2 WHERE id = $1', [id, timeZone])

  const dispatchWithFailingSettlement = async () => {
    const buyer = await createAccount()
    const fields = { targetDate: DATE_DUE_AT_HOUR_80 }
    const failingSettlement = await createSettlement(buyer, fields)
    const otherSettlement = await createSettlement(buyer, fields)
    await saveTimeZone(failingSettlement, 'Europe/Atlantis')
    await dispatchAlertsAtHour(80)
    await saveTimeZone(failingSettlement, 'Europe/London')
    return { buyer, failingSettlement, otherSettlement }
  }

  it('delays no alert of another settlement', async () => {
    const { buyer, otherSettlement } = await dispatchWithFailingSettlement()

    expect(await listAlertThresholds(buyer, otherSettlement)).toEqual(['Overdue'])
  })

  it('is logged by id', async () => {
    const { failingSettlement } = await dispatchWithFailingSettlement()

    expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ level: 'error', settlementId: failingSettlement.id }),
    )
  })

  it('gets its alerts on a later run, once it is repaired', async () => {
    const { buyer, failingSettlement } = await dispatchWithFailingSettlement()

    await dispatchAlertsAtHour(81)

    expect(await listAlertThresholds(buyer, failingSettlement)).toEqual(['Overdue'])
  })
})
