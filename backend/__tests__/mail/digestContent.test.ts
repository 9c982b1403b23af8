import { dispatchAlertsAtHour } from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { sendDigestsAtMinutes } from '../support/digests.js'
import { uploadDocument } from '../support/documents.js'
import { listUnreadNotifications } from '../support/feeds.js'
import { listMail } from '../support/mailbox.js'
import { revokeMember } from '../support/members.js'
import { openQuery } from '../support/propertyQueries.js'
import { completeStages } from '../support/stages.js'
import { createTask, requestDocument, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

describe('a digest of the four emailed kinds', () => {
  let mailText: string

  beforeEach(async () => {
    const team = await createTeam('Lawyer', { price: 385_000_00 })
    const { buyer, adviser, lawyer, agent, settlement } = team
    await createTask(lawyer, settlement, { assigneeId: buyer.id, dueAt: getTimeInHours(8) })
    await requestDocument(adviser, settlement, buyer)
    await revokeMember(lawyer, settlement, agent)
    await dispatchAlertsAtHour(0)
    await sendDigestsAtMinutes([0, 2])
    mailText = listMail(buyer)
      .map(({ subject, text }) => `${subject}\n${text}`)
      .join()
  })

  it('gives a count for each kind, and the due time', () => {
    expect(mailText.split('\n').slice(0, 6)).toEqual([
      'You have 4 unread updates in Keyday',
      '1 deadline to check',
      expect.stringMatching(/1 due Fri,? 8 Jan, 17:00 GMT/),
      '1 document request update',
      '1 task update',
      '1 important change to a settlement',
    ])
  })

  it('holds no address, amount, name or title', () => {
    expect(mailText).not.toMatch(/Harbour|Howth|385|Erin|Tom|Priya|Jack|insurance|gift|deposit/i)
  })
})

it('sends one email for 30 deadlines at 17:00', async () => {
  const { lawyer, settlement } = await createTeam()
  for (let index = 0; index < 30; index++) {
    await createTask(lawyer, settlement, { dueAt: '2027-01-08T17:00:00Z' })
  }
  await dispatchAlertsAtHour(0)

  await sendDigestsAtMinutes([0, 2])

  expect(listMail(lawyer)).toMatchObject([
    { text: expect.stringMatching(/^30 deadlines to check\n {2}- 30 due .*17:00 GMT\n\n/) },
  ])
})

it('gives a due time in the settlement’s time zone', async () => {
  const { buyer, settlement } = await createTeam('Buyer', { timeZone: 'Europe/Berlin' })
  await createTask(buyer, settlement, { dueAt: '2027-01-08T16:00:00Z' })
  await dispatchAlertsAtHour(0)

  await sendDigestsAtMinutes([0, 2])

  expect(listMail(buyer)[0]!.text).toContain('17:00 CET')
})

it('counts a deadline with two unread alerts once, as overdue', async () => {
  const { buyer, settlement } = await createTeam()
  await createTask(buyer, settlement, { dueAt: getTimeInHours(1) })
  await dispatchAlertsAtHour(0)
  await dispatchAlertsAtHour(1)

  await sendDigestsAtMinutes([60, 62])

  expect(listMail(buyer)[0]!.text).toContain('1 deadline to check\n  - 1 overdue since')
})

it('leaves out an alert whose task is done', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(8) })
  await dispatchAlertsAtHour(0)
  await updateTask(buyer, task, { done: true })

  await sendDigestsAtMinutes([0, 2])

  expect(listMail(buyer)).toEqual([])
})

it('does not email approvals, stage changes or queries', async () => {
  const { buyer, adviser, settlement } = await createTeam()
  await uploadDocument(buyer, settlement)
  await completeStages(buyer, settlement, 1)
  await openQuery(buyer, settlement)

  await sendDigestsAtMinutes([0, 2])

  expect(await listUnreadNotifications(adviser)).toHaveLength(3)
  expect(listMail(adviser)).toEqual([])
})
