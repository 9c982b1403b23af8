import type { Response } from 'supertest'

import { MAX_TITLE_LENGTH } from '../../src/config/limits.js'
import type { Account } from '../support/accounts.js'
import { dispatchAlertsAtHour } from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { listItems } from '../support/lists.js'
import { createTask, getTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const HOURS_PER_WEEK = 168

const formatHour = (hourCount: number) => getTimeInHours(hourCount).toISOString()

describe('GET /me/scheduled-alerts', () => {
  const listTaskAlerts = async (member: Account) =>
    (await listItems(member, '/me/scheduled-alerts')).filter(
      ({ deadlines }) => deadlines[0].kind === 'Task',
    )

  it('lists each threshold at its send time', async () => {
    const { buyer, settlement } = await createTeam()
    const { id, title, dueAt } = await createTask(buyer, settlement, { dueAt: getTimeInHours(72) })

    expect(await listTaskAlerts(buyer)).toMatchObject([
      { sendAt: formatHour(24), deadlines: [{ id, title, dueAt, threshold: 'Due48h' }] },
      { sendAt: formatHour(48), deadlines: [{ id, title, dueAt, threshold: 'Due24h' }] },
      { sendAt: formatHour(72), deadlines: [{ id, title, dueAt, threshold: 'Overdue' }] },
    ])
  })

  it('counts elapsed hours across a daylight saving change', async () => {
    const { buyer } = await createTeam('Buyer', { targetDate: '2027-03-29' })

    const alerts = await listItems(buyer, '/me/scheduled-alerts')

    expect(alerts.map(({ sendAt }) => sendAt)).toEqual([
      '2027-03-26T09:00:00.000Z',
      '2027-03-27T16:00:00.000Z',
      '2027-03-28T16:00:00.000Z',
      '2027-03-29T16:00:00.000Z',
    ])
  })

  it('omits a send time that has passed', async () => {
    const { buyer, settlement } = await createTeam()
    await createTask(buyer, settlement, { dueAt: getTimeInHours(47) })

    expect(await listTaskAlerts(buyer)).toMatchObject([
      { sendAt: formatHour(23) },
      { sendAt: formatHour(47) },
    ])
  })

  it('lists only the overdue alert for the creator', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    await createTask(lawyer, settlement, { assigneeId: buyer.id })

    expect(await listTaskAlerts(lawyer)).toMatchObject([{ deadlines: [{ threshold: 'Overdue' }] }])
  })

  it('omits a done task', async () => {
    const { buyer, settlement } = await createTeam()
    await updateTask(buyer, await createTask(buyer, settlement), { done: true })

    expect(await listTaskAlerts(buyer)).toEqual([])
  })

  it('groups 30 deadlines at 17:00 into one alert for each threshold', async () => {
    const { buyer, settlement } = await createTeam()
    for (let index = 0; index < 30; index++) {
      await createTask(buyer, settlement, { dueAt: '2027-01-15T17:00:00Z' })
    }

    const alerts = await listTaskAlerts(buyer)

    expect(alerts.map(({ deadlines }) => deadlines.length)).toEqual([30, 30, 30])
  })

  it('lists the next 60 send times', async () => {
    const { buyer, settlement } = await createTeam()
    for (let index = 1; index <= 21; index++) {
      await createTask(buyer, settlement, { dueAt: getTimeInHours(index * HOURS_PER_WEEK) })
    }

    const alerts = await listItems(buyer, '/me/scheduled-alerts')

    expect(alerts).toHaveLength(60)
    expect(alerts.at(-1).sendAt).toBe(formatHour(20 * HOURS_PER_WEEK))
  })

  describe('with more deadlines than fit in 100 KB', () => {
    const TASKS_PER_DUE_TIME = 25
    let response: Response

    beforeAll(async () => {
      const { buyer, settlement } = await createTeam()
      const title = '🏠'.repeat(MAX_TITLE_LENGTH)
      for (const dueAt of ['2027-01-14T17:00:00Z', '2027-01-21T17:00:00Z']) {
        for (let index = 0; index < TASKS_PER_DUE_TIME; index++) {
          await createTask(buyer, settlement, { title, dueAt })
        }
      }
      response = await buyer.get('/me/scheduled-alerts').expect(200)
    })

    it('stays within that size', () => {
      expect(Buffer.byteLength(response.text)).toBeLessThanOrEqual(100_000)
    })

    it('lists every deadline of the earliest alert', () => {
      expect(response.body.items[0].deadlines).toHaveLength(TASKS_PER_DUE_TIME)
    })

    it('lists one deadline of a later alert, and counts all', () => {
      expect(response.body.items[5]).toMatchObject({
        deadlineCount: TASKS_PER_DUE_TIME,
        deadlines: [{ threshold: 'Overdue' }],
      })
    })
  })

  it('is empty while deadlines are toggled off', async () => {
    const { buyer, settlement } = await createTeam()
    await createTask(buyer, settlement)

    await buyer.patch('/me', { notifPrefs: { Deadline: false } }).expect(200)

    expect(await listItems(buyer, '/me/scheduled-alerts')).toEqual([])
  })
})

describe('the reminders of GET /tasks/{id}', () => {
  it('tell a sent threshold from a skipped and a pending one', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(72) })

    await dispatchAlertsAtHour(50)

    expect((await getTask(lawyer, task)).reminders).toEqual([
      { threshold: 'LastWorkingDay', scheduledAt: formatHour(0), sentAt: null },
      { threshold: 'Due48h', scheduledAt: formatHour(24), sentAt: null },
      { threshold: 'Due24h', scheduledAt: formatHour(48), sentAt: formatHour(50) },
      { threshold: 'Overdue', scheduledAt: formatHour(72), sentAt: null },
    ])
  })

  it('show nothing as sent to a new assignee', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement)
    await dispatchAlertsAtHour(24)

    await updateTask(buyer, task, { assigneeId: lawyer.id })

    expect((await getTask(buyer, task)).reminders.filter(({ sentAt }) => sentAt)).toEqual([])
  })

  it('start again after a move', async () => {
    const { buyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(72) })
    await dispatchAlertsAtHour(24)

    await updateTask(buyer, task, { dueAt: getTimeInHours(148) })

    const [firstReminder] = (await getTask(buyer, task)).reminders
    expect(firstReminder).toEqual({
      threshold: 'Due48h',
      scheduledAt: formatHour(100),
      sentAt: null,
    })
  })
})
