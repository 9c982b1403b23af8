import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { combineDateAndTime } from '@/utils/dates'

import {
  buildActivityEvent,
  buildNotification,
  buildTask,
  buildTaskPermissions,
  getDateInDays,
  getTimeInHours,
  lawyer,
  SETTLEMENT_ID,
} from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { selectRadio } from '../../components/selectionControls'
import { getCurrentRoute } from '../../support/renderApp'
import { buildRequest } from '../documents/fixtures'
import { buildCancelledRecords, renderDetail } from './fixtures'

it('completes the task', async () => {
  const { server } = await renderDetail()

  await pressButton('Mark as done')

  await waitFor(() => expect(server.records.tasks).toMatchObject([{ done: true }]))
})

it('reopens a done task', async () => {
  const { server } = await renderDetail(buildTask({ done: true, doneAt: getTimeInHours(-2) }))

  await pressButton('Reopen task')

  await waitFor(() => expect(server.records.tasks).toMatchObject([{ done: false }]))
})

it('moves the task to another day at the same time', async () => {
  const getDueAt = (dayCount: number) =>
    combineDateAndTime(getDateInDays(dayCount), '09:30').toISOString()
  const { server } = await renderDetail(buildTask({ dueAt: getDueAt(2) }))

  await pressButton('Change due date')
  await selectRadio('Next week')
  await pressButton('Save due date')

  await waitFor(() => expect(server.records.tasks).toMatchObject([{ dueAt: getDueAt(7) }]))
})

it('reassigns the task', async () => {
  const { server } = await renderDetail()

  await pressButton('Reassign')
  await selectRadio('Priya Nair, Lawyer')

  await waitFor(() => expect(server.records.tasks).toMatchObject([{ assigneeId: lawyer.id }]))
})

it('shows a reassignment made offline as waiting to sync', async () => {
  const { setOnline } = await renderDetail()
  await setOnline(false)

  await pressButton('Reassign')
  await selectRadio('Priya Nair, Lawyer')

  expect(await screen.findByText('Will sync when you’re online')).toBeVisible()
  expect(screen.getByText('Priya Nair')).toBeVisible()
})

it('deletes the task after confirmation and closes the screen', async () => {
  const { server } = await renderDetail()

  await pressButton('Delete task')
  await pressButton('Delete')

  await waitFor(() => expect(server.records.tasks).toEqual([]))
  expect(getCurrentRoute()?.name).toBe('Home')
})

it('keeps the task when the deletion is cancelled', async () => {
  const { server } = await renderDetail()

  await pressButton('Delete task')
  await pressButton('Cancel')

  expect(server.listRequests('deleteTask')).toEqual([])
})

it('lists the history without the reminders', async () => {
  const task = buildTask()
  await renderDetail(task, {
    activity: [
      buildActivityEvent({ refId: task.id, type: 'DeadlineAlert', summary: '48-hour reminder' }),
      buildActivityEvent({ refId: task.id, summary: 'Tom created a task for you' }),
    ],
  })

  expect(await screen.findByText('Tom created a task for you')).toBeVisible()
  expect(screen.queryByText('48-hour reminder')).toBeNull()
})

it('marks the task’s notifications read', async () => {
  const task = buildTask()

  const { server } = await renderDetail(task, {
    notifications: [buildNotification({ refId: task.id })],
  })

  await waitFor(() =>
    expect(server.records.notifications).toMatchObject([{ readAt: expect.any(String) }]),
  )
})

it('opens the settlement from its address', async () => {
  await renderDetail()

  await userEvent.press(screen.getByRole('link', { name: 'Open 14 Harbour View' }))

  expect(getCurrentRoute()).toMatchObject({
    name: 'SettlementHome',
    params: { settlementId: SETTLEMENT_ID },
  })
})

it('opens the upload form from a document request', async () => {
  const request = buildRequest()
  await renderDetail(request)

  await pressButton('Upload')

  expect(getCurrentRoute()).toMatchObject({
    name: 'UploadDocument',
    params: { requestId: request.id },
  })
})

it('names the roles that can see a document request', async () => {
  await renderDetail({ ...buildRequest(), visibleRoles: ['Buyer', 'Adviser'] })

  expect(screen.getByText('Buyer and Adviser only')).toBeVisible()
})

it('says who can change the task, in place of the controls that the user lacks', async () => {
  const permissions = buildTaskPermissions({
    canEdit: false,
    canMove: false,
    canReassign: false,
    canDelete: false,
  })

  await renderDetail(buildTask({ permissions }))

  expect(screen.getByText(/can change this task/)).toBeVisible()
  expect(screen.queryByRole('button', { name: /Edit|Delete|Change|Reassign/ })).toBeNull()
})

it('offers no action in a cancelled settlement', async () => {
  const { tasks, settlements } = buildCancelledRecords()

  await renderDetail(tasks[0], { settlements })

  expect(screen.getByText(/its tasks can’t be changed/)).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Mark as done' })).toBeNull()
})

it('says so when another member deletes the task', async () => {
  const task = buildTask()
  const { server } = await renderDetail(task)

  server.records.tasks = []
  act(() => server.emitChange('Task', task))

  expect(await screen.findByRole('heading', { name: 'No longer available' })).toBeVisible()
})
