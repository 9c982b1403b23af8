import { screen, waitFor } from '@testing-library/react-native'

import { parseDate } from '@/utils/dates'

import {
  buildChecklistItem,
  buildTask,
  createId,
  getDateInDays,
  getTimeInHours,
  SETTLEMENT_ID,
} from '../../../dev/server/builders'
import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { pressCheckbox, selectRadio } from '../../components/selectionControls'
import { renderApp } from '../../support/renderApp'
import type { DeviceOptions } from '../../support/testDevice'

const survey = buildChecklistItem()
const insurance = buildChecklistItem({
  title: 'Insure the home',
  anchor: 'SettlementDate',
  offset: -5,
})
const pastItem = buildChecklistItem({ title: 'Make an offer', offset: -3 })
const savedChecklist = {
  id: createId(),
  name: 'My purchase',
  items: [survey],
  updatedAt: getTimeInHours(-1),
}

const waitForButton = (name: string) =>
  waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled())

/** Chooses today as the contract date. */
const renderPreview = async (options?: DeviceOptions) => {
  const app = await renderApp({
    starterItems: [survey, insurance],
    route: ['AddChecklist', { settlementId: SETTLEMENT_ID }],
    ...options,
  })
  app.gateways.datePicker.queueDate(parseDate(getDateInDays(0)))
  await pressButton('Contract date')
  await screen.findByText(/Check each date against the contract/)
  return app
}

it('adds the ticked items', async () => {
  const { server } = await renderPreview()

  await pressCheckbox(survey.title)
  await pressButton('Add 1 deadline')

  await screen.findByText('1 deadline added')
  expect(server.listRequests('addChecklist')).toMatchObject([
    { body: { contractDate: getDateInDays(0), items: [insurance] } },
  ])
})

it('starts an item unticked if its date has passed', async () => {
  await renderPreview({ starterItems: [pastItem] })

  expect(screen.getByRole('checkbox', { name: pastItem.title })).not.toBeChecked()
  expect(screen.getByRole('button', { name: 'Nothing to add' })).toBeDisabled()
})

it('leaves out an excluded item with its reason', async () => {
  await renderPreview({ tasks: [buildTask({ title: survey.title })] })

  expect(screen.getByRole('checkbox', { name: survey.title })).toBeDisabled()
  expect(screen.getByText('Already in this settlement')).toBeOnTheScreen()
})

it('has the server count an edited item', async () => {
  const { server } = await renderPreview()

  await pressButton(/^Edit Book a survey/)
  await fillField('Days', ' 300 ')
  await pressButton('Done')

  expect(await screen.findByText('After the settlement date')).toBeOnTheScreen()
  expect(server.listRequests('previewChecklist').at(-1)?.body.items).toMatchObject([
    { offset: 300 },
    insurance,
  ])
})

it('refuses a day count that is not a whole number', async () => {
  await renderPreview()

  await pressButton(/^Edit Book a survey/)
  await fillField('Days', '2.5')
  await pressButton('Done')

  expect(await screen.findByText('Enter a whole number from 0 to 365')).toBeOnTheScreen()
})

it('adds an item to the period of its section', async () => {
  const { server } = await renderPreview({ starterItems: [insurance] })

  await pressButton('Add item')
  await fillField('Title', 'Book the van')
  await pressButton('Done')

  await waitForButton('Add 2 deadlines')
  expect(server.listRequests('previewChecklist').at(-1)?.body.items[1]).toMatchObject({
    title: 'Book the van',
    anchor: 'SettlementDate',
    offset: -5,
  })
})

it('explains the limit instead of adding item 101', async () => {
  const starterItems = Array.from({ length: 100 }, (_, index) =>
    buildChecklistItem({ title: `Item ${index}` }),
  )
  await renderPreview({ starterItems })

  await pressButton('Add item')

  expect(await screen.findByText(/^A checklist can have up to 100 items/)).toBeOnTheScreen()
})

it('asks before leaving an edited list', async () => {
  await renderPreview()
  await pressCheckbox(survey.title)

  await pressButton('Back')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

it('asks before another checklist replaces an edited one', async () => {
  await renderPreview({ savedChecklists: [savedChecklist] })
  await pressCheckbox(survey.title)

  await pressButton('Checklist, My purchase')
  await selectRadio(/^Buyer starter/)

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

it('sends a changed list as a revision after a timeout', async () => {
  const { server } = await renderPreview()
  server.timeOutNext('addChecklist')
  await pressButton('Add 2 deadlines')
  await screen.findByRole('button', { name: 'Retry' })

  await pressCheckbox(survey.title)
  await waitForButton('Add 1 deadline')
  await pressButton('Add 1 deadline')

  await screen.findByText('1 deadline added')
  const id = server.listRequests('previewChecklist')[0]?.body.id
  expect(server.listRequests('addChecklist')).toMatchObject([
    { body: { id, revision: 1 } },
    { body: { id, revision: 2, items: [insurance] } },
  ])
})

it('starts a new submission once the first attempt is in use', async () => {
  const { server } = await renderPreview()
  server.refuseNext('addChecklist', 409, { code: 'ALREADY_SAVED', message: 'Already saved.' })
  await pressButton('Add 2 deadlines')
  await screen.findByText('Your first attempt was added')

  await waitForButton('Add 2 deadlines')
  await pressButton('Add 2 deadlines')

  await screen.findByText('2 deadlines added')
  const [first, second] = server.listRequests('addChecklist')
  expect(second?.body.id).not.toBe(first?.body.id)
})

describe('saving', () => {
  it('drops unticked items, and keeps one whose date has passed', async () => {
    const { server } = await renderPreview({ starterItems: [pastItem, survey, insurance] })
    await pressCheckbox(survey.title)

    await pressButton('Save as my checklist')
    await fillField('Name', 'Apartment')
    await pressButton('Save checklist')

    await screen.findByRole('button', { name: 'Checklist, Apartment' })
    expect(server.records.savedChecklists).toMatchObject([{ items: [pastItem, insurance] }])
  })

  it('updates the checklist of the same name', async () => {
    const { server } = await renderPreview({ savedChecklists: [savedChecklist] })

    await pressButton('Save as my checklist')
    await pressButton('Update checklist')

    await screen.findByText('Checklist saved')
    expect(server.listRequests('saveChecklist')).toMatchObject([
      { body: { id: savedChecklist.id } },
    ])
  })

  it('returns to the starter after a deletion', async () => {
    const { server } = await renderPreview({ savedChecklists: [savedChecklist] })

    await pressButton('Delete this checklist')
    await pressButton('Delete')

    await screen.findByRole('button', { name: 'Checklist, Buyer starter' })
    expect(server.records.savedChecklists).toEqual([])
  })
})
