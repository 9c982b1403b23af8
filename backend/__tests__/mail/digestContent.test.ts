import type { ReceivedMail } from '../../dev/smtpServer.js'
import type { Account } from '../support/accounts.js'
import { dispatchAlertsAtHour } from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { listSubjects, parseDigestLines, sendDigestsAtMinutes } from '../support/digests.js'
import { uploadDocument } from '../support/documents.js'
import { markRead } from '../support/feeds.js'
import { listMail } from '../support/mailbox.js'
import { revokeMember } from '../support/members.js'
import { openQuery } from '../support/propertyQueries.js'
import { completeStages } from '../support/stages.js'
import { createTask, requestDocument, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const listLines = (account: Account) => listMail(account).flatMap(parseDigestLines)

describe('a digest of every kind', () => {
  let mail: ReceivedMail
  let taskUrl: string

  beforeEach(async () => {
    const team = await createTeam('Buyer', { price: 385_000_00 })
    const { buyer, adviser, lawyer, agent, settlement } = team
    const dueAt = getTimeInHours(8)
    const task = await createTask(lawyer, settlement, { assigneeId: adviser.id, dueAt })
    await requestDocument(lawyer, settlement, adviser, { dueAt: getTimeInHours(200) })
    await uploadDocument(buyer, settlement)
    await completeStages(buyer, settlement, 1)
    await openQuery(buyer, settlement)
    await revokeMember(buyer, settlement, agent)
    await dispatchAlertsAtHour(0)
    await sendDigestsAtMinutes([0, 2])
    mail = listMail(adviser)[0]!
    taskUrl = `https://keyday.test/open/record#refKind=Task&settlementId=${settlement.id}&refId=${task.id}`
  })

  it('has one line for each item, the most urgent first', () => {
    expect(parseDigestLines(mail).map(({ headline }) => headline)).toEqual([
      'A task is due Fri 8 Jan, 17:00 GMT',
      'Someone was removed from a settlement',
      'There’s a new query',
      'A stage was completed',
      'A document was uploaded for review',
      'You were asked for a document',
    ])
  })

  it('links a line to its item in both parts', () => {
    expect(parseDigestLines(mail)[0]!.url).toBe(taskUrl)
    expect(mail.html).toContain(`href="${taskUrl.replaceAll('&', '&amp;')}"`)
  })

  it('holds no address, amount, name, title or stage name', () => {
    const content = [mail.subject, mail.text, mail.html].join().replace(/https:\S+/g, '')

    expect(content).not.toMatch(
      /Harbour|Howth|385|\b(Erin|Tom|Priya|Jack)\b|insurance|gift|deposit|pre-approval/i,
    )
  })

  it('loads no remote content', () => {
    expect(mail.html).not.toMatch(/src=|<link|url\(|@import/)
  })
})

it('leads the subject with what is most urgent', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  for (const hourCount of [200, 30, -1]) {
    await createTask(lawyer, settlement, { assigneeId: buyer.id, dueAt: getTimeInHours(hourCount) })
  }
  await dispatchAlertsAtHour(0)

  await sendDigestsAtMinutes([0, 2])

  expect(listSubjects(buyer)).toEqual(['1 deadline is overdue, and 1 is due Saturday'])
})

it('lists 20 of 23 deadlines and counts the rest', async () => {
  const { lawyer, settlement } = await createTeam()
  for (let index = 0; index < 23; index++) {
    await createTask(lawyer, settlement, { dueAt: '2027-01-08T17:00:00Z' })
  }
  await dispatchAlertsAtHour(0)

  await sendDigestsAtMinutes([0, 2])

  expect(listSubjects(lawyer)).toEqual(['23 deadlines are due Friday'])
  expect(listLines(lawyer).slice(20)).toEqual([
    { headline: 'And 3 more', url: 'https://keyday.test/open/deadlines' },
  ])
})

it('gives a due time in the settlement’s time zone', async () => {
  const { buyer, settlement } = await createTeam('Buyer', { timeZone: 'Europe/Berlin' })
  await createTask(buyer, settlement, { dueAt: '2027-01-08T16:00:00Z' })
  await dispatchAlertsAtHour(0)

  await sendDigestsAtMinutes([0, 2])

  expect(listSubjects(buyer)).toEqual(['A task is due Fri 8 Jan, 17:00 CET'])
})

it('gives a moved task’s current due time', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  const task = await createTask(lawyer, settlement, {
    assigneeId: buyer.id,
    dueAt: '2027-01-20T17:00:00Z',
  })
  await updateTask(lawyer, task, { dueAt: '2027-01-22T12:00:00Z' })

  await sendDigestsAtMinutes([0, 2])

  expect(listLines(buyer)).toMatchObject([
    { headline: 'A task moved', detail: 'Due Fri 22 Jan, 12:00 GMT' },
  ])
})

it('lists a deadline with two unread alerts once, as overdue', async () => {
  const { buyer, settlement } = await createTeam()
  await createTask(buyer, settlement, { dueAt: getTimeInHours(1) })
  await dispatchAlertsAtHour(0)
  await dispatchAlertsAtHour(1)

  await sendDigestsAtMinutes([60, 62])

  expect(listLines(buyer)).toMatchObject([
    { headline: 'A task is overdue', detail: 'It was due Fri 8 Jan, 10:00 GMT' },
  ])
})

it('says that an overdue task is someone else’s', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  await createTask(lawyer, settlement, { assigneeId: buyer.id, dueAt: getTimeInHours(-1) })
  await dispatchAlertsAtHour(0)

  await sendDigestsAtMinutes([0, 2])

  expect(listLines(lawyer)[0]!.detail).toContain('Waiting on someone else')
})

it('leaves out an alert whose task is done', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(8) })
  await dispatchAlertsAtHour(0)
  await updateTask(buyer, task, { done: true })

  await sendDigestsAtMinutes([0, 2])

  expect(listMail(buyer)).toEqual([])
})

it.each([
  ['Friday', 0, 'Today is the last working day before it'],
  ['Saturday', 24, 'Last working day reminder'],
])('words the early alert of a Monday deadline on %s', async (_weekday, hourCount, detail) => {
  const { buyer, settlement } = await createTeam()
  await createTask(buyer, settlement, { dueAt: '2027-01-11T17:00:00Z' })
  await dispatchAlertsAtHour(hourCount)

  await sendDigestsAtMinutes([hourCount * 60, hourCount * 60 + 1])

  expect(listLines(buyer)).toMatchObject([
    { headline: 'A task is due Mon 11 Jan, 17:00 GMT', detail },
  ])
})

it('shows the settlement date only on the line that says it moved', async () => {
  const { buyer, lawyer, agent, settlement } = await createTeam()
  await requestDocument(lawyer, settlement, buyer)
  await markRead(lawyer)
  const move = { targetDate: '2027-12-10', reason: 'Lender delay' }
  await agent.post(`/settlements/${settlement.id}/reschedule`, move).expect(200)

  await sendDigestsAtMinutes([0, 2])

  const [checkLine, moveLine] = listLines(lawyer)
  expect(moveLine?.detail).toBe('Due Fri 10 Dec, 17:00 GMT')
  expect(checkLine?.headline).toContain('Check your private deadlines')
  expect(checkLine?.detail).toBeUndefined()
})
