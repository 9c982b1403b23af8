import { screen, userEvent, waitFor } from '@testing-library/react-native'

import {
  buildDeadline,
  buildTask,
  buyer,
  getTimeInHours,
  lawyer,
  toPerson,
} from '../../../dev/server/builders'
import { InMemoryServer } from '../../../dev/server/InMemoryServer'
import { pressButton } from '../../components/pressButton'
import { pressCheckbox, selectRadio } from '../../components/selectionControls'
import { failOperation } from '../../support/failOperation'
import { getCurrentRoute, renderApp } from '../../support/renderApp'
import type { DeviceOptions } from '../../support/testDevice'
import { buildRequest } from '../documents/fixtures'

const task = buildTask()

const openDeadlines = async (options?: DeviceOptions) => {
  const app = await renderApp(options)
  await userEvent.press(await screen.findByRole('tab', { name: /^My deadlines/ }))
  return app
}

it('counts overdue, due-soon and later deadlines', async () => {
  await openDeadlines({
    tasks: [-2, 5, 30].map((hourCount) => buildTask({ dueAt: getTimeInHours(hourCount) })),
  })

  expect(await screen.findByLabelText('Overdue, 1')).toBeVisible()
  expect(screen.getByLabelText('Due soon, 2')).toBeVisible()
  expect(screen.getByLabelText('Later, 0')).toBeVisible()
})

it('completes a task with the second tap from launch', async () => {
  const { server } = await openDeadlines({ tasks: [task] })

  await pressCheckbox(task.title)

  await waitFor(() => expect(server.records.tasks).toMatchObject([{ done: true }]))
})

it('opens a stage with the second tap from launch', async () => {
  const deadline = buildDeadline()
  await openDeadlines({ deadlines: [deadline] })

  await pressButton(/^Deposit payment, 14 Harbour View, Stage/)

  expect(getCurrentRoute()).toMatchObject({ name: 'StageDetail', params: { stageId: deadline.id } })
})

it('restores a task completed offline on Undo', async () => {
  const { setOnline } = await openDeadlines({ tasks: [task] })
  await setOnline(false)
  await pressCheckbox(task.title)
  await screen.findByRole('heading', { name: 'No deadlines' })

  await pressButton('Undo')

  expect(await screen.findByRole('checkbox', { name: task.title })).not.toBeChecked()
})

it('asks how a ticked document request was sent', async () => {
  const request = buildRequest()
  await openDeadlines({ tasks: [request] })

  await pressCheckbox(request.title)

  expect(await screen.findByRole('button', { name: /^Sent another way/ })).toBeOnTheScreen()
})

it('names the assignee under Waiting on others', async () => {
  await openDeadlines({
    tasks: [buildTask({ creator: toPerson(buyer), assignee: toPerson(lawyer) })],
  })

  await selectRadio('Waiting on others')

  expect(await screen.findByText('Priya has seen it')).toBeVisible()
})

it('shows from Mine that a task given to someone else is overdue', async () => {
  await openDeadlines({
    tasks: [
      buildTask({
        creator: toPerson(buyer),
        assignee: toPerson(lawyer),
        dueAt: getTimeInHours(-1),
      }),
    ],
  })

  expect(await screen.findByRole('radio', { name: 'Waiting on others · 1 overdue' })).toBeVisible()
})

it('offers Retry when the deadlines fail to load', async () => {
  const server = new InMemoryServer()
  failOperation(server, 'listDeadlines')

  await openDeadlines({ server })

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible()
})
