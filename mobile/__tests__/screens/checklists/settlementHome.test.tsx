import { screen } from '@testing-library/react-native'

import { buildTask, getTimeInHours } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute } from '../../support/renderApp'
import { renderSettlementRoute } from '../settlements/renderSettlementRoute'

it('offers a checklist in a settlement without tasks', async () => {
  await renderSettlementRoute('Settlement')

  await pressButton('Add checklist')

  expect(getCurrentRoute()?.name).toBe('AddChecklist')
})

it('offers no checklist once the settlement has a task', async () => {
  const task = buildTask()
  await renderSettlementRoute('Settlement', {}, { tasks: [task] })

  await screen.findByText(task.title)

  expect(screen.queryByRole('button', { name: 'Add checklist' })).toBeNull()
})

it('leads with a task for a vacant role once it is due soon', async () => {
  const task = buildTask({ vacantRole: 'Lawyer', dueAt: getTimeInHours(2) })

  await renderSettlementRoute('Settlement', {}, { tasks: [task] })

  expect(
    await screen.findByRole('button', { name: /^Your next step.*For the Lawyer, once joined/ }),
  ).toBeOnTheScreen()
})
