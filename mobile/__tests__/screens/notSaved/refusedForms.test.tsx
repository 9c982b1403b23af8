import { screen } from '@testing-library/react-native'

import { buildTask, SETTLEMENT_ID } from '../../../dev/server/builders'
import { HttpError } from '../../../dev/server/types'
import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { actAndFlush } from '../../support/actAndFlush'
import { advanceClock } from '../../support/deviceState'
import { renderApp } from '../../support/renderApp'
import { renderStage } from '../stages/renderStage'

it('lists a note as not saved when its refusal comes after the sheet has closed', async () => {
  const { server } = await renderStage('PreApproval')
  const response = server.deferNext('updateStage')
  server.handlers.updateStage = () => {
    throw new HttpError(409, { code: 'SETTLEMENT_CANCELLED', message: 'It is cancelled.' })
  }
  await pressButton('Add note')
  await fillField('Note', 'Approved')
  await pressButton('Save note')
  await advanceClock(5000)

  await actAndFlush(() => response.release())

  expect(await screen.findByText('1 change wasn’t saved')).toBeOnTheScreen()
})

it('keeps a typed block reason when another member completes the stage', async () => {
  const { server, getSavedStage } = await renderStage('PreApproval')
  await pressButton('Mark as blocked')
  await fillField('Reason', 'No payslips yet')

  const stage = Object.assign(getSavedStage()!, { status: 'Complete' })
  await actAndFlush(() => server.emitChange('Stage', stage))

  await screen.findByText('Reopen stage', { includeHiddenElements: true })
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No payslips yet')
})

it('keeps a typed title when another member has deleted the task', async () => {
  const task = buildTask()
  const { server } = await renderApp({
    tasks: [task],
    route: ['TaskForm', { settlementId: SETTLEMENT_ID, taskId: task.id }],
  })
  await fillField('Title', 'Call the surveyor')
  server.records.tasks = []

  await pressButton(/^Save/)
  await screen.findByText(/no longer available/)
  await advanceClock(1000)

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call the surveyor')
})
