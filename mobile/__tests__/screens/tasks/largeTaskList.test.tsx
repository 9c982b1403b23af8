import { screen, waitFor } from '@testing-library/react-native'

import * as describeTask from '@/screens/tasks/describeTask'

import { buildTask, getTimeInHours, SETTLEMENT_ID } from '../../../dev/server/builders'
import { pressCheckbox } from '../../components/selectionControls'
import { advanceClock } from '../../support/deviceState'
import { renderTasks } from './fixtures'

const renderLargeList = () =>
  renderTasks({
    tasks: Array.from({ length: 500 }, (_, index) =>
      buildTask({ title: `Task ${index}`, dueAt: getTimeInHours(72 + index) }),
    ),
  })

// A new minute renders every row, so the clock starts on a whole one.
beforeEach(() => jest.setSystemTime(new Date('2027-01-08T10:00:00Z')))

it('mounts only the rows near the viewport', async () => {
  await renderLargeList()
  await screen.findByRole('heading', { name: 'Later · 500' })

  await advanceClock(5000)

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(30)
})

it('renders no unchanged row again when a task is completed and the list refetched', async () => {
  const { server } = await renderLargeList()
  await screen.findByRole('heading', { name: 'Later · 500' })
  await advanceClock(5000)
  const mountedTitles = screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel)
  const requestCount = server.listRequests('listTasks').length
  const rowRenderSpy = jest.spyOn(describeTask, 'describeTaskTiming')

  await pressCheckbox('Task 3')
  server.emitChange('Settlement', { id: SETTLEMENT_ID })
  await waitFor(() => expect(server.listRequests('listTasks').length).toBeGreaterThan(requestCount))
  await advanceClock(5000)

  const renderedTitles = new Set(rowRenderSpy.mock.calls.map(([task]) => task.title))
  expect(mountedTitles.filter((title) => renderedTitles.has(title))).toEqual(['Task 3'])
})
