import { addMinutes } from 'date-fns'

import { createAccount, type Account } from '../support/accounts.js'
import { dispatchAlertsAtHour } from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { listSubjects, runDigestJobs, sendDigestsAtMinutes } from '../support/digests.js'
import { markRead } from '../support/feeds.js'
import { listMail } from '../support/mailbox.js'
import { createSettlement } from '../support/settlements.js'
import { createTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { database } from '../support/testServer.js'

/** Overdue since Friday 8 January at 08:30 UTC. Its alert is read, so only a summary can list it. */
const createOverdueTask = async (account: Account, settlementFields = {}) => {
  const settlement = await createSettlement(account, settlementFields)
  const task = await createTask(account, settlement, { dueAt: getTimeInHours(-0.5) })
  await dispatchAlertsAtHour(0)
  await markRead(account)
  return task
}

const runJobsForMinute = async (time: Date | string) => {
  await runDigestJobs(new Date(time))
  await runDigestJobs(addMinutes(time, 1))
}

/** Runs the jobs at 08:00 UTC on each day from Saturday 9 January. Returns the days with an email. */
const listSummaryDays = async (account: Account, dayCount: number) => {
  const daysOfMonth = []
  for (let dayOffset = 0; dayOffset < dayCount; dayOffset++) {
    const time = addMinutes('2027-01-09T08:00:00Z', dayOffset * 24 * 60)
    const mailCount = listMail(account).length
    await runJobsForMinute(time)
    if (listMail(account).length > mailCount) daysOfMonth.push(time.getUTCDate())
  }
  return daysOfMonth
}

let buyer: Account

beforeEach(async () => {
  buyer = await createAccount()
})

it('goes on each working day for 14 days', async () => {
  await createOverdueTask(buyer)

  expect(await listSummaryDays(buyer, 18)).toEqual([11, 12, 13, 14, 15, 18, 19, 20, 21, 22])
})

it('skips a holiday of the settlement’s region', async () => {
  // Monday 18 January is Martin Luther King Jr. Day.
  await createOverdueTask(buyer, { holidayRegion: 'US' })

  expect(await listSummaryDays(buyer, 11)).toEqual([11, 12, 13, 14, 15, 19])
})

it('goes at 08:00 in the settlement’s time zone', async () => {
  await createOverdueTask(buyer, { timeZone: 'Australia/Sydney' })

  await runJobsForMinute('2027-01-11T07:58:00+11:00')
  expect(listSubjects(buyer)).toEqual([])

  await runJobsForMinute('2027-01-11T08:00:00+11:00')
  expect(listSubjects(buyer)).toEqual(['A task is overdue'])
})

it('goes later that day if the server was down at 08:00', async () => {
  await createOverdueTask(buyer)

  await runJobsForMinute('2027-01-11T13:00:00Z')

  expect(listSubjects(buyer)).toEqual(['A task is overdue'])
})

it('is one email a day for settlements in two time zones', async () => {
  await createOverdueTask(buyer)
  await createOverdueTask(buyer, { timeZone: 'Europe/Berlin' })

  for (const hour of ['07', '08', '12']) await runJobsForMinute(`2027-01-11T${hour}:00:00Z`)

  expect(listSubjects(buyer)).toEqual(['2 deadlines are overdue'])
})

it('is one email when two processes run the jobs', async () => {
  await createOverdueTask(buyer)

  await Promise.all([1, 2].map(() => runJobsForMinute('2027-01-11T08:00:00Z')))

  expect(listSubjects(buyer)).toEqual(['A task is overdue'])
})

it('is not blocked by a settlement with an unknown time zone', async () => {
  const { settlementId } = await createOverdueTask(buyer)
  await createOverdueTask(buyer)
  await database.system.execute("UPDATE settlements SET time_zone = 'Area/Unknown' WHERE id = $1", [
    settlementId,
  ])

  await runJobsForMinute('2027-01-11T08:00:00Z')

  expect(listSubjects(buyer)).toEqual(['2 deadlines are overdue'])
})

it('does not follow a task that is backdated after 08:00 on the same day', async () => {
  await createTask(buyer, await createSettlement(buyer), { dueAt: getTimeInHours(-24) })
  await dispatchAlertsAtHour(0)
  await markRead(buyer)

  await sendDigestsAtMinutes([0, 1])

  expect(listSubjects(buyer)).toEqual([])
})

it('stops once the task is done', async () => {
  await updateTask(buyer, await createOverdueTask(buyer), { done: true })

  expect(await listSummaryDays(buyer, 3)).toEqual([])
})

it.each([{ emailOptIn: false }, { notifPrefs: { Deadline: false } }])(
  'stops with %j',
  async (settings) => {
    await createOverdueTask(buyer)
    await buyer.patch('/me', settings).expect(200)

    expect(await listSummaryDays(buyer, 3)).toEqual([])
  },
)

it('does not go to a member who is only waiting for the task', async () => {
  const { lawyer, agent, settlement } = await createTeam()
  await createTask(lawyer, settlement, { assigneeId: agent.id, dueAt: getTimeInHours(-0.5) })
  await dispatchAlertsAtHour(0)
  await markRead(lawyer)

  expect(await listSummaryDays(lawyer, 3)).toEqual([])
})
