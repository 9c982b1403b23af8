import type { Page } from '@playwright/test'

import type { DeviceAlert } from '@/gateways/types'
import type { Task } from '@/types/api'

import {
  addMember,
  createSettlement,
  createTask,
  expect,
  logInAccount,
  registerAccount,
  sendRequest,
  type Account,
} from '../support'
import { closeApp, deliverDueAlerts, runBackgroundTask } from '../support/closedApp'
import { setServerTime, test, type SentMail } from '../support/manualClock'

// From Wed 27 Jan to Wed 3 Feb 2027. Mon 1 Feb is St Brigid's Day, and Irish time equals UTC.
const START_TIME = new Date('2027-01-27T09:00Z')
const HOUR_COUNT = 7 * 24
const BACKGROUND_INTERVAL_HOURS = 3

type ActionsByTime = Record<string, () => Promise<unknown>>

/** "Wed 09:00" */
const formatTime = (time: Date): string => {
  const text = time.toUTCString()
  return `${text.slice(0, 3)} ${text.slice(17, 22)}`
}

/** Runs the server's jobs every hour, and the phone's background task at 20 past every third. */
const simulateWeek = async (page: Page, actions: ActionsByTime) => {
  const emails: (SentMail & { time: string })[] = []
  const alerts: (DeviceAlert & { time: string })[] = []

  const runServer = async (time: Date) => {
    for (const email of await setServerTime(time)) emails.push({ ...email, time: formatTime(time) })
  }
  const runPhone = async (runStep: typeof deliverDueAlerts, time: Date) => {
    for (const alert of await runStep(page, time)) alerts.push({ ...alert, time: formatTime(time) })
  }

  for (let hour = 1; hour < HOUR_COUNT; hour++) {
    const getTime = (minute: number) => new Date(+START_TIME + (hour * 60 + minute) * 60_000)
    await runServer(getTime(0))
    await runPhone(deliverDueAlerts, getTime(0))

    const runAction = actions[formatTime(getTime(0))]
    if (runAction) {
      await runAction()
      await runServer(getTime(0))
    }
    await runServer(getTime(1))

    if (hour % BACKGROUND_INTERVAL_HOURS === 0) {
      await runServer(getTime(20))
      await runPhone(runBackgroundTask, getTime(20))
    }
  }
  return { emails, alerts }
}

test('a Buyer who never opens the app gets each email and device alert of a holiday week', async ({
  openApp,
}) => {
  await setServerTime(START_TIME)
  const lawyer = await registerAccount('Sarah Keane')
  const settlement = await createSettlement(lawyer, {
    role: 'Lawyer',
    targetDate: '2027-03-31',
    holidayRegion: 'IE',
  })
  const buyer = await addMember(lawyer, settlement, 'Buyer', 'Aoife Byrne')
  await sendRequest(buyer, 'PATCH', '/me', { pushOptIn: true })
  const page = await openApp(buyer, { push: 'granted' })
  await closeApp(page, START_TIME)

  const tasks: Task[] = []
  const getTaskPath = (title: string) => `/tasks/${tasks.find((task) => task.title === title)?.id}`
  // An access token lasts 15 minutes, so the Lawyer signs in for each action.
  const actAsLawyer = (action: (account: Account) => Promise<unknown>) => async () =>
    action(await logInAccount(lawyer))
  const addTask = (title: string, dueAt: string) =>
    actAsLawyer(async (account) =>
      tasks.push(await createTask(account, settlement, { title, dueAt, assigneeId: buyer.id })),
    )
  const updateTask = (title: string, fields: Partial<Task>) =>
    actAsLawyer((account) => sendRequest(account, 'PATCH', getTaskPath(title), fields))
  const remindBuyer = (title: string) =>
    actAsLawyer((account) => sendRequest(account, 'POST', `${getTaskPath(title)}/remind`))

  const { emails, alerts } = await simulateWeek(page, {
    'Wed 10:00': addTask('Insurance', '2027-02-02T17:00:00Z'),
    'Wed 13:00': addTask('Deposit', '2027-02-17T12:00:00Z'),
    'Wed 20:00': addTask('Contract', '2027-01-30T22:00:00Z'),
    'Thu 08:00': updateTask('Deposit', { dueAt: '2027-01-29T12:00:00Z' }),
    'Fri 14:00': updateTask('Contract', { dueAt: '2027-02-12T17:00:00Z' }),
    'Tue 10:00': remindBuyer('Deposit'),
    'Tue 14:00': updateTask('Deposit', { done: true }),
  })

  const listLinkedTitles = (text: string) =>
    tasks.filter(({ id }) => text.includes(id)).map(({ title }) => title)
  const buyerEmails = emails.filter(({ to }) => to === buyer.email)
  const emailLines = buyerEmails.map(
    ({ time, subject, text }) => `${time} [${listLinkedTitles(text)}] ${subject}`,
  )
  const alertLines = alerts.map(
    ({ time, title, target }) => `${time} [${listLinkedTitles(JSON.stringify(target))}] ${title}`,
  )
  const listAlertTimes = (isListed: (alert: DeviceAlert) => boolean) =>
    alerts.filter(isListed).map(({ time }) => time)

  expect.soft(emailLines).toEqual([
    'Wed 10:01 [Insurance] A task was added for you',
    'Wed 13:01 [Deposit] A task was added for you',
    'Wed 20:01 [Contract] A task was added for you',
    'Thu 08:01 [Deposit] A task is due Fri 29 Jan, 12:00 GMT',
    'Thu 12:01 [Deposit] A task is due Fri 29 Jan, 12:00 GMT',
    'Thu 22:01 [Contract] A task is due Sat 30 Jan, 22:00 GMT',
    'Fri 09:01 [Insurance] A task is due Tue 2 Feb, 17:00 GMT',
    'Fri 12:01 [Deposit] A task is overdue',
    'Fri 14:01 [Contract] A task moved',
    'Sun 17:01 [Insurance] A task is due Tue 2 Feb, 17:00 GMT',
    'Mon 17:01 [Insurance] A task is due Tue 2 Feb, 17:00 GMT',
    // The overdue summary skips the weekend and the holiday.
    'Tue 08:01 [Deposit] A task is overdue',
    'Tue 10:01 [Deposit] A task is waiting for you: someone sent you a reminder',
    'Tue 14:01 [Deposit] A task was completed',
    'Tue 17:01 [Insurance] A task is overdue',
    'Wed 08:01 [Insurance] A task is overdue',
  ])
  expect.soft(alertLines).toEqual([
    'Wed 12:20 [Insurance] New task from Sarah',
    'Wed 15:20 [Deposit] New task from Sarah',
    'Wed 21:20 [Contract] New task from Sarah',
    'Thu 09:20 [Deposit] Due in 27 hours',
    'Thu 12:00 [Deposit] Check your deadline',
    'Thu 22:00 [Contract] Check your deadline',
    // The last working day before the holiday weekend.
    'Fri 09:00 [Insurance] Check your deadline',
    'Fri 12:00 [Deposit] Check your deadline',
    // This run also cancels the Contract's alerts for Friday and Saturday night.
    'Fri 15:20 [Contract] Sarah moved the due date',
    'Sun 17:00 [Insurance] Check your deadline',
    'Mon 17:00 [Insurance] Check your deadline',
    'Tue 12:20 [Deposit] Reminder from Sarah',
    'Tue 15:20 [Deposit] Sarah completed a task',
    'Tue 17:00 [Insurance] Check your deadline',
  ])
  expect.soft(listAlertTimes(({ isSilent }) => isSilent)).toEqual(['Wed 21:20', 'Thu 22:00'])
  expect.soft(listAlertTimes(({ canMarkDone }) => !canMarkDone)).toEqual(['Fri 15:20', 'Tue 15:20'])
  expect.soft(JSON.stringify(buyerEmails)).not.toMatch(/Insurance|Deposit|Contract|Harbour|Sarah/)
})
