import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'

import type { TaskDetail } from '@/types/api'
import { combineDateAndTime } from '@/utils/dates'

import {
  adviser,
  buildActivityEvent,
  buildTask,
  buildTaskPermissions,
  buyer,
  createId,
  getDateInDays,
  getTimeInHours,
  lawyer,
  SETTLEMENT_ID,
  toPerson,
} from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { selectRadio } from '../../components/selectionControls'
import { renderApp } from '../../support/renderApp'
import { renderDetail, renderTasks } from './fixtures'

const getDueAt = (dayCount: number) =>
  combineDateAndTime(getDateInDays(dayCount), '09:30').toISOString()

const EXTENSION_REQUEST = { dueAt: getDueAt(13), reason: 'My witness is away' }

/** The user, who is the Buyer, gave it to the Adviser. */
const buildDelegatedTask = (overrides?: Partial<TaskDetail>) =>
  buildTask({
    assignee: toPerson(adviser),
    creator: toPerson(buyer),
    dueAt: getDueAt(10),
    permissions: buildTaskPermissions({ canRemind: true }),
    ...overrides,
  })

/** The user holds it, and cannot move it. */
const buildHeldTask = (overrides?: Partial<TaskDetail>) =>
  buildTask({
    dueAt: getDueAt(10),
    permissions: buildTaskPermissions({ canMove: false, canRequestExtension: true }),
    ...overrides,
  })

const buildComment = (taskId: string, body: string, hourOffset = 0) => ({
  id: createId(),
  taskId,
  authorId: adviser.id,
  author: toPerson(adviser),
  body,
  createdAt: getTimeInHours(hourOffset),
})

const writeComment = async (text: string) => {
  await pressButton('Comment')
  fireEvent.changeText(screen.getByLabelText('Write a comment'), text)
}

describe('comments', () => {
  it('merges them with the history, oldest first, and shows each once', async () => {
    const task = buildTask()
    const buildEvent = (type: 'TaskCreated' | 'TaskMoved' | 'TaskCommented', hourOffset: number) =>
      buildActivityEvent({
        refId: task.id,
        type,
        summary: `Row ${type}`,
        createdAt: getTimeInHours(hourOffset),
      })

    await renderDetail(task, {
      activity: [
        buildEvent('TaskMoved', -1),
        buildEvent('TaskCommented', -2),
        buildEvent('TaskCreated', -3),
      ],
      taskComments: [buildComment(task.id, 'Row comment', -2)],
    })

    await waitFor(() =>
      expect(screen.getAllByText(/^Row /).map(({ props }) => props.children)).toEqual([
        'Row TaskCreated',
        'Row comment',
        'Row TaskMoved',
      ]),
    )
  })

  it('shows another member’s comment live', async () => {
    const task = buildTask()
    const { server } = await renderDetail(task)

    server.records.taskComments.push(buildComment(task.id, 'The valuer is booked'))
    act(() => server.emitChange('Task', task))

    expect(await screen.findByText('The valuer is booked')).toBeOnTheScreen()
  })

  it('queues a comment offline, and sends it on reconnecting', async () => {
    const { server, setOnline } = await renderDetail()
    await setOnline(false)
    await writeComment('Quote requested')

    await pressButton('Send')
    expect(screen.getByText('Sends when you’re back online')).toBeOnTheScreen()
    await setOnline(true)

    await waitFor(() =>
      expect(server.records.taskComments).toMatchObject([{ body: 'Quote requested' }]),
    )
  })

  it('keeps the draft when the composer is closed', async () => {
    await renderDetail()
    await writeComment('Half a thought')

    await pressButton('Close comment')
    await pressButton('Comment')

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen()
  })
})

describe('Seen', () => {
  it('is sent when the assignee opens the task', async () => {
    const { server } = await renderDetail(buildHeldTask({ seenAt: null }))

    await waitFor(() =>
      expect(server.listRequests('markTaskSeen')).toMatchObject([
        { body: { dueAt: getDueAt(10) } },
      ]),
    )
  })

  it('is shown to whoever waits, whose own visit sends nothing', async () => {
    const { server } = await renderDetail(buildDelegatedTask({ seenAt: null }))

    expect(screen.getByText('Not seen yet')).toBeOnTheScreen()
    expect(server.listRequests('markTaskSeen')).toEqual([])
  })
})

describe('Remind', () => {
  it('takes one tap, and then gives way to "Reminded"', async () => {
    await renderDetail(buildDelegatedTask())

    await pressButton(/^Remind Tom/)

    expect(await screen.findByText('Reminder sent to Tom')).toBeOnTheScreen()
    expect(await screen.findByText('Reminded')).toBeOnTheScreen()
  })

  it('retries a lost response under the same idempotency key', async () => {
    const { server } = await renderDetail(buildDelegatedTask())
    server.timeOutNext('remindTask')

    await pressButton(/^Remind Tom/)
    await pressButton('Retry')

    await screen.findByText('Reminder sent to Tom')
    const [first, second] = server.listRequests('remindTask')
    expect(second?.idempotencyKey).toBe(first?.idempotencyKey)
  })

  it('says so when another member was first', async () => {
    const task = buildDelegatedTask()
    const { server } = await renderDetail(task)
    const lastReminder = {
      sender: toPerson(lawyer),
      sentAt: getTimeInHours(-2),
      nextAllowedAt: getTimeInHours(10),
    }
    server.refuseNext('remindTask', 409, {
      code: 'ALREADY_REMINDED',
      message: 'Too soon',
      currentRecord: { ...task, lastReminder },
    })

    await pressButton(/^Remind Tom/)

    expect(await screen.findByText('A reminder was already sent 2 hours ago')).toBeOnTheScreen()
  })

  it('promises no alert when the assignee has deadline alerts off', async () => {
    const notifPrefs = { ...adviser.notifPrefs, Deadline: false }
    await renderDetail(buildDelegatedTask(), { users: [buyer, { ...adviser, notifPrefs }] })

    await pressButton(/^Remind Tom/)

    expect(await screen.findByText('Tom has deadline alerts off')).toBeOnTheScreen()
  })
})

describe('Need more time', () => {
  it('asks for a date counted from the current one, and moves nothing', async () => {
    const { server } = await renderDetail(buildHeldTask())

    await pressButton('Need more time')
    await selectRadio('3 more days')
    fireEvent.changeText(screen.getByLabelText('Reason'), EXTENSION_REQUEST.reason)
    await pressButton('Ask for more time')

    expect(await screen.findByText('You asked for more time')).toBeOnTheScreen()
    expect(server.records.tasks).toMatchObject([
      { dueAt: getDueAt(10), extensionRequest: EXTENSION_REQUEST },
    ])
  })

  it.each([
    ['Accept', 13],
    ['Keep the date', 10],
  ])('is answered by one tap on %s', async (label, dayCount) => {
    const { server } = await renderDetail(
      buildDelegatedTask({ extensionRequest: EXTENSION_REQUEST }),
    )

    await pressButton(label)

    await waitFor(() => expect(screen.queryByText('Tom asks for more time')).not.toBeOnTheScreen())
    expect(server.records.tasks).toMatchObject([{ dueAt: getDueAt(dayCount) }])
  })

  it('replaces a queued move that is no longer permitted, whose other fields are saved', async () => {
    const task = buildTask({ dueAt: getDueAt(2) })
    const { server, setOnline } = await renderDetail(task)
    await setOnline(false)
    await pressButton('Edit task')
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Compare insurers')
    await selectRadio('Next week')
    await pressButton('Save changes')
    server.records.tasks = [{ ...task, permissions: buildHeldTask().permissions }]
    server.refuseNext('updateTask', 403, {
      code: 'ACTION_FORBIDDEN',
      message: 'Forbidden',
      fieldErrors: [{ field: 'dueAt', message: 'Forbidden' }],
    })

    await setOnline(true)
    await pressButton('Review changes that weren’t saved')
    await pressButton('Need more time')
    fireEvent.changeText(screen.getByLabelText('Reason'), EXTENSION_REQUEST.reason)
    await pressButton('Ask for more time')

    await screen.findByText('Nothing left to decide')
    expect(server.records.tasks).toMatchObject([
      { title: 'Compare insurers', dueAt: task.dueAt, extensionRequest: { dueAt: getDueAt(7) } },
    ])
  })
})

describe('ticking a task that the user neither holds nor set', () => {
  const tickTask = async () => {
    const task = buildDelegatedTask({ creator: toPerson(lawyer) })
    const app = await renderTasks({ tasks: [task] })
    await userEvent.press(await screen.findByRole('checkbox', { name: task.title }))
    await screen.findByText('Mark Tom’s task as done?')
    return app
  }

  it('completes it once confirmed', async () => {
    const { server } = await tickTask()

    await pressButton('Yes, it’s done')

    await waitFor(() => expect(server.records.tasks).toMatchObject([{ done: true }]))
  })

  it('leaves it open on Cancel', async () => {
    await tickTask()

    await pressButton('Cancel')

    expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen()
  })
})

it('creates a private task with instructions, and says who will see it', async () => {
  const { server } = await renderApp({ route: ['TaskForm', { settlementId: SETTLEMENT_ID }] })

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Source of funds')
  await pressButton('Add instructions')
  fireEvent.changeText(screen.getByLabelText('Instructions'), ' Six months of statements ')
  await selectRadio('Tom')
  await selectRadio('Next week')
  await userEvent.press(screen.getByRole('switch', { name: /^Private/ }))
  expect(screen.getByText('Only the Buyer and Adviser can see this task')).toBeOnTheScreen()
  await pressButton('Create task')

  await waitFor(() =>
    expect(server.records.tasks).toMatchObject([
      { description: 'Six months of statements', isPrivate: true },
    ]),
  )
})
