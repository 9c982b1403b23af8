import { act, screen, waitFor } from '@testing-library/react-native'

import { combineDateAndTime } from '@/utils/dates'

import {
  adviser,
  agent,
  buildSettlement,
  buildTask,
  getDateInDays,
  getTimeInHours,
  SETTLEMENT_ID,
} from '../../../dev/server/builders'
import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { selectRadio } from '../../components/selectionControls'
import { getCurrentRoute, renderApp } from '../../support/renderApp'
import type { DeviceOptions } from '../../support/testDevice'
import { buildRequest } from '../documents/fixtures'
import { renderTasks } from './fixtures'

const agentOptions = {
  user: agent,
  settlements: [buildSettlement({ role: 'Agent', permissions: { canCreateInspection: true } })],
}

const renderForm = async ({ taskId, ...options }: DeviceOptions & { taskId?: string } = {}) => {
  const app = await renderApp({
    ...options,
    route: ['TaskForm', { settlementId: SETTLEMENT_ID, taskId }],
  })
  await screen.findByLabelText('Title')
  return app
}

const fillRequiredFields = async () => {
  await fillField('Title', 'Call the bank')
  await selectRadio('In 3 days')
}

describe('a new task', () => {
  it('is created for the chosen member, due at 17:00 by default', async () => {
    const { server } = await renderForm()
    await fillRequiredFields()
    await selectRadio('Tom')

    await pressButton('Create task')

    const dueAt = combineDateAndTime(getDateInDays(3), '17:00').toISOString()
    await waitFor(() =>
      expect(server.records.tasks).toMatchObject([
        { title: 'Call the bank', kind: 'General', assigneeId: adviser.id, dueAt },
      ]),
    )
  })

  it('is listed as waiting to sync when created offline', async () => {
    const { setOnline } = await renderTasks()
    await pressButton('New task')
    await setOnline(false)
    await fillRequiredFields()

    await pressButton('Create task')

    expect(await screen.findByRole('button', { name: /^Call the bank.*Will sync/ })).toBeVisible()
  })

  it('needs a title and a date', async () => {
    await renderForm()

    await pressButton('Create task')

    expect(await screen.findByText('Say what needs to be done')).toBeVisible()
    expect(screen.getByText('Choose a due date')).toBeVisible()
  })

  it('rejects a title of 201 characters', async () => {
    await renderForm()
    await fillField('Title', 'a'.repeat(201))

    await pressButton('Create task')

    expect(await screen.findByText('Use 200 characters or fewer')).toBeVisible()
  })

  it('names the limit and keeps the form when 500 tasks are open', async () => {
    await renderTasks({ tasks: Array.from({ length: 500 }, () => buildTask()) })
    await screen.findByRole('heading', { name: 'Later · 500' })
    await pressButton('New task')
    await fillRequiredFields()

    await pressButton('Create task')

    expect(await screen.findByText(/can have 500 open tasks/)).toBeVisible()
    expect(screen.getByRole('button', { name: 'Create task' })).toBeEnabled()
  })

  it('asks before discarding typed text', async () => {
    await renderForm()
    await fillField('Title', 'Call the bank')

    await pressButton('Back')

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
    expect(getCurrentRoute()?.name).toBe('TaskForm')
  })

  it('says who is reminded', async () => {
    await renderForm()

    await selectRadio('Priya')

    expect(await screen.findByText(/^Priya will be reminded 48 and 24 hours before/)).toBeVisible()
  })

  it('says who can see it', async () => {
    await renderForm()

    expect(screen.getByText('All members can see this task')).toBeVisible()
  })

  it.each([
    ['Adviser', 'Clear finance conditions'],
    ['Lawyer', 'Order the title search'],
    ['Agent', 'Confirm deposit received'],
  ] as const)('takes its title from a suggestion for the %s', async (role, title) => {
    await renderForm({ settlements: [buildSettlement({ role })] })

    await selectRadio(title)

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(title)
  })
})

describe('an inspection', () => {
  it('is not offered without the permission', async () => {
    await renderForm()

    expect(screen.queryByRole('radio', { name: 'Inspection' })).toBeNull()
  })

  it('is created with its time and location', async () => {
    const dueAt = combineDateAndTime(getDateInDays(3), '11:00')
    const { server, gateways } = await renderForm(agentOptions)
    await selectRadio('Inspection')
    await fillRequiredFields()
    await fillField('Location note', 'Meet at the side gate')
    gateways.datePicker.queueDate(dueAt)
    await pressButton(/^Time/)

    await pressButton('Create task')

    await waitFor(() =>
      expect(server.records.tasks).toMatchObject([
        { kind: 'Inspection', location: 'Meet at the side gate', dueAt: dueAt.toISOString() },
      ]),
    )
  })

  it('reminds its creator too', async () => {
    await renderForm(agentOptions)

    await selectRadio('Inspection')
    await selectRadio('Erin')

    expect(await screen.findByText(/^You and Erin will be reminded/)).toBeVisible()
  })
})

describe('editing', () => {
  it('renames an overdue task without moving it', async () => {
    const task = buildTask({ dueAt: '2026-03-02T09:30:45.123Z' })
    const { server } = await renderForm({ tasks: [task], taskId: task.id })
    await fillField('Title', 'Call the bank')

    await pressButton('Save changes')

    await waitFor(() =>
      expect(server.listRequests('updateTask').map(({ body }) => body)).toEqual([
        { title: 'Call the bank', expected: { title: task.title } },
      ]),
    )
  })

  it('keeps a move that another member makes meanwhile', async () => {
    const task = buildTask()
    const dueAt = getTimeInHours(200)
    const { server } = await renderForm({ tasks: [task], taskId: task.id })
    const requestCount = server.listRequests('getTask').length
    server.records.tasks = [{ ...task, dueAt }]
    act(() => server.emitChange('Task', task))
    await waitFor(() => expect(server.listRequests('getTask').length).toBeGreaterThan(requestCount))
    await fillField('Title', 'Call the bank')

    await pressButton('Save changes')

    await waitFor(() =>
      expect(server.records.tasks).toMatchObject([{ title: 'Call the bank', dueAt }]),
    )
  })

  it('offers no assignee for a task that cannot be reassigned', async () => {
    const request = buildRequest()
    request.permissions.canReassign = false

    await renderForm({ tasks: [request], taskId: request.id })

    expect(screen.queryByText('Assign to')).toBeNull()
  })
})
