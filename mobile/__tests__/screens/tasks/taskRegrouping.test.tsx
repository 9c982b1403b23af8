import { screen } from '@testing-library/react-native'

import { buildTask } from '../../../dev/server/builders'
import { advanceClock } from '../../support/deviceState'
import { renderTasks } from './fixtures'

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T09:59:00Z')))

it('moves a task to Overdue as the clock passes its due time', async () => {
  await renderTasks({ tasks: [buildTask({ dueAt: '2027-01-08T10:00:00.000Z' })] })
  await screen.findByRole('heading', { name: 'Due soon · 1' })

  await advanceClock(60_000)

  expect(screen.getByRole('heading', { name: 'Overdue · 1' })).toBeVisible()
})
