import { screen } from '@testing-library/react-native'

import type { TaskDetail } from '@/types/api'

import {
  agent,
  buildTask,
  buyer,
  createId,
  getTimeInHours,
  lawyer,
  toPerson,
} from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { renderApp } from '../../support/renderApp'

const priya = toPerson(lawyer)
const lastComment = {
  id: createId(),
  taskId: createId(),
  authorId: priya.id,
  author: priya,
  body: 'Booked for today',
  createdAt: getTimeInHours(-1),
}
const lastReminder = {
  sender: toPerson(agent),
  sentAt: getTimeInHours(-1),
  nextAllowedAt: getTimeInHours(11),
}

const buildLateTask = (overrides?: Partial<TaskDetail>) =>
  buildTask({ creator: toPerson(buyer), assignee: priya, dueAt: getTimeInHours(-2), ...overrides })

const openWaitingList = (tasks: TaskDetail[]) =>
  renderApp({ tasks, route: ['Home', { tab: 'deadlines', involvement: 'Waiting' }] })

it.each<[string, Partial<TaskDetail>]>([
  ['Priya has not seen it', { seenAt: null }],
  ['Priya: “Booked for today”', { lastComment }],
  ['Priya asks for more time', { extensionRequest: { dueAt: getTimeInHours(48), reason: 'Away' } }],
])('says on a row: %s', async (expectedText, fields) => {
  await openWaitingList([buildLateTask(fields)])

  expect(await screen.findByText(expectedText)).toBeVisible()
})

it('reminds one assignee from their row', async () => {
  await openWaitingList([buildLateTask()])

  await pressButton(/^Remind Priya about/)

  expect(await screen.findByText('Reminded')).toBeVisible()
})

it('says how many were reminded, and how many had been recently', async () => {
  await openWaitingList([buildLateTask(), buildLateTask(), buildLateTask({ lastReminder })])

  await pressButton('Remind all')

  expect(await screen.findByText('2 reminded, 1 was reminded recently')).toBeOnTheScreen()
})

it('says when a reminder reached only an inbox', async () => {
  const { server } = await openWaitingList([
    buildLateTask(),
    buildLateTask({ assignee: toPerson(agent) }),
  ])
  server.records.users.find(({ id }) => id === agent.id)!.notifPrefs.Deadline = false

  await pressButton('Remind both')

  expect(await screen.findByText(/^1 went only to a Keyday inbox/)).toBeOnTheScreen()
})

it('also reminds the assignees of rows beyond the loaded page', async () => {
  await openWaitingList(Array.from({ length: 101 }, () => buildLateTask()))

  await pressButton('Remind all')

  expect(await screen.findByText('101 reminded')).toBeOnTheScreen()
})
