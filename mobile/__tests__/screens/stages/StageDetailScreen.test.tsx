import { screen, waitFor } from '@testing-library/react-native'

import { parseDate } from '@/utils/dates'

import {
  buildActivityEvent,
  buildDocument,
  buyer,
  getDateInDays,
  getStageId,
  getTimeInHours,
  lawyer,
  toMember,
} from '../../../dev/server/builders'
import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { renderStage } from './renderStage'

const stages = { Inspection: { dueDate: getDateInDays(7), dueAt: getTimeInHours(7 * 24) } }

it('explains what happens and what the Buyer needs to do', async () => {
  await renderStage('ContractsSigned')

  expect(screen.getByText(/^Buyer and seller sign the contract/)).toBeOnTheScreen()
  expect(screen.getByText(/^Go through the contract with your lawyer/)).toBeOnTheScreen()
})

it.each(['DepositPaid', 'StatementIssued', 'FundsReleased'] as const)(
  'tells the Buyer to confirm bank details on %s',
  async (key) => {
    await renderStage(key)

    expect(screen.getByText('Confirm bank details by phone')).toBeOnTheScreen()
  },
)

it('shows a professional no bank warning', async () => {
  await renderStage('DepositPaid', { role: 'Lawyer' }, { user: lawyer })

  expect(screen.queryByText('Confirm bank details by phone')).not.toBeOnTheScreen()
})

it.each([
  ['You lead it for now', buyer],
  ['Erin leads it for now', lawyer],
])('names who acts for a vacant role with "%s"', async (expectedText, user) => {
  const members = [toMember(buyer, 'Buyer'), toMember(lawyer, 'Lawyer')]

  await renderStage('PreApproval', { members }, { user })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it('changes the due date', async () => {
  const { gateways, getSavedStage } = await renderStage('Inspection', { stages })
  gateways.datePicker.queueDate(parseDate(getDateInDays(10)))

  await pressButton('Change due date')
  await pressButton('Pick a new date')

  await waitFor(() => expect(getSavedStage()?.dueDate).toBe(getDateInDays(10)))
})

it('removes the due date', async () => {
  const { getSavedStage } = await renderStage('Inspection', { stages })

  await pressButton('Change due date')
  await pressButton(/^Remove due date/)

  await waitFor(() => expect(getSavedStage()?.dueDate).toBeNull())
})

it('says that all members see the note', async () => {
  await renderStage('Inspection')

  await pressButton('Add note')

  expect(screen.getByText('All members can see this note')).toBeOnTheScreen()
})

it.each(['Bring a torch', ''])('replaces the note with %j', async (note) => {
  const { getSavedStage } = await renderStage('Inspection', {
    stages: { Inspection: { note: 'Side gate' } },
  })
  await pressButton('Edit note')
  await fillField('Note', note)

  await pressButton('Save note')

  await waitFor(() => expect(getSavedStage()?.note).toBe(note))
})

it('lists only the documents of the stage’s type', async () => {
  const documents = [buildDocument(), buildDocument({ type: 'Identity', title: 'Passport' })]

  await renderStage('DepositPaid', {}, { documents })

  expect(await screen.findByText('Savings statement')).toBeOnTheScreen()
  expect(screen.queryByText('Passport')).not.toBeOnTheScreen()
})

it('starts an upload of the stage’s document type', async () => {
  await renderStage('DepositPaid')

  await pressButton('Upload')

  expect(await screen.findByRole('button', { name: 'Type, Proof of deposit' })).toBeOnTheScreen()
})

it('shows the stage’s history', async () => {
  const event = buildActivityEvent({
    kind: 'Stage',
    type: 'StageStarted',
    refId: getStageId('PreApproval'),
    summary: 'Tom started a stage',
  })

  await renderStage('PreApproval', {}, { activity: [event] })

  expect(await screen.findByText('Tom started a stage')).toBeOnTheScreen()
})
