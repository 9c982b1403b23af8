import { act, screen } from '@testing-library/react-native'

import { adviser, buildTask, getTimeInHours, toPerson } from '../../../dev/server/builders'
import { InMemoryServer } from '../../../dev/server/InMemoryServer'
import { pressButton } from '../../components/pressButton'
import { selectRadio } from '../../components/selectionControls'
import { failOperation } from '../../support/failOperation'
import { getCurrentRoute } from '../../support/renderApp'
import { buildCancelledRecords, renderTasks } from './fixtures'

it('groups open tasks into Overdue, Due soon and Later', async () => {
  await renderTasks({
    tasks: [-16, 23, 47, 100].map((hourCount) => buildTask({ dueAt: getTimeInHours(hourCount) })),
  })

  const headings = await screen.findAllByRole('heading', { name: /·/ })

  expect(headings.map(({ props }) => props.children)).toEqual([
    'Overdue · 1',
    'Due soon · 2',
    'Later · 1',
  ])
})

it('lists only the user’s own tasks under Mine', async () => {
  await renderTasks({
    tasks: [
      buildTask(),
      buildTask({ title: 'Confirm the valuation', assignee: toPerson(adviser) }),
    ],
  })
  await screen.findByRole('checkbox', { name: 'Confirm the valuation' })

  await selectRadio('Mine')

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Arrange home insurance')
})

it('lists only completed tasks under Done', async () => {
  const doneTask = buildTask({ title: 'Book a survey', done: true, doneAt: getTimeInHours(-30) })
  await renderTasks({ tasks: [buildTask(), doneTask] })

  await selectRadio('Done')

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Book a survey')
})

it('opens a task from its row', async () => {
  const task = buildTask()
  await renderTasks({ tasks: [task] })

  await pressButton(/^Arrange home insurance.*Assigned to Erin Byrne/)

  expect(getCurrentRoute()).toMatchObject({ name: 'TaskDetail', params: { taskId: task.id } })
})

it('shows a task that another member adds', async () => {
  const task = buildTask()
  const { server } = await renderTasks()
  await screen.findByRole('heading', { name: 'No open tasks' })

  server.records.tasks.push(task)
  act(() => server.emitChange('Task', task))

  expect(await screen.findByRole('checkbox', { name: task.title })).toBeVisible()
})

it('loads the tasks on Retry after a failure', async () => {
  const server = new InMemoryServer({ tasks: [buildTask()] })
  const restoreHandler = failOperation(server, 'listTasks')
  await renderTasks({ server })
  await screen.findByText('We couldn’t load this')
  restoreHandler()

  await pressButton('Retry')

  expect(await screen.findByRole('checkbox')).toBeVisible()
})

it('is read-only in a cancelled settlement', async () => {
  await renderTasks(buildCancelledRecords())

  expect(await screen.findByText(/its tasks can’t be changed/)).toBeVisible()
  expect(await screen.findByRole('checkbox')).toBeDisabled()
  expect(screen.queryByRole('button', { name: 'New task' })).toBeNull()
})
