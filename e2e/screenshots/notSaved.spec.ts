import {
  addMember,
  createPurchase,
  createTask,
  getTimestampInHours,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  test,
  updateStages,
} from '../support'
import { selectTab } from '../flows/navigation'
import { captureWithText } from './captureStates'
import { waitForToastToHide } from './documentScenarios'

const OWN_NOTE = 'The east boundary on the folio is 1.2 m inside the fence.'

test('the Not saved list', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const lawyer = await addMember(buyer, settlement, 'Lawyer', 'Priya Nair')
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  const saveOtherNote = (note: string) =>
    updateStages({ buyer, settlement }, { TitleSearch: { note } })
  const page = await openApp(lawyer, { push: 'denied' })
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, 'New task')
  await page.getByRole('textbox', { name: 'Title' }).fill('Confirm the offer’s expiry date')
  await page.getByRole('radio', { name: 'Tom', exact: true }).click()
  await page.getByRole('radio', { name: 'Next week' }).click()
  await page.context().setOffline(true)
  await pressButtons(page, 'Create task')
  await selectTab(page, 'Stages')
  await pressButtons(page, 'Title search', 'Add note')
  await page.getByRole('textbox', { name: 'Note' }).fill(OWN_NOTE)
  await pressButtons(page, 'Save note')
  await saveOtherNote('Seller says the map is with the council.')
  await sendRequest(buyer, 'DELETE', `/settlements/${settlement.id}/members/${adviser.id}`)
  await waitForToastToHide(page)

  await page.context().setOffline(false)
  await page.getByRole('button', { name: 'Review changes' }).waitFor()
  await waitForToastToHide(page)
  await captureWithText(page, '2 changes weren’t saved', 'not-saved-banner')

  await pressButtons(page, 'Review changes')
  await captureWithText(page, 'Erin changed it first', 'not-saved-list')

  await pressButtons(page, 'Edit and save, Note')
  await saveOtherNote('The council has sent the map.')
  await pressButtons(page, 'Save note')
  await captureWithText(page, 'Erin changed the note first', 'not-saved-sheet-conflict')

  await pressButtons(page, 'Save note', 'Discard, New task', 'Discard change')
  await captureWithText(page, 'Nothing left to decide', 'not-saved-empty')
})

test('a conflict in the task form', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const lawyer = await addMember(buyer, settlement, 'Lawyer', 'Priya Nair')
  const task = await createTask(lawyer, settlement)
  const page = await openApp(lawyer, { push: 'denied' })
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, task.title, 'Edit task')
  await page.getByRole('radio', { name: 'In 3 days' }).click()
  await sendRequest(buyer, 'PATCH', `/tasks/${task.id}`, { dueAt: getTimestampInHours(20 * 24) })

  await pressButtons(page, 'Save')
  await waitForToastToHide(page)
  await captureWithText(page, 'Erin changed the due date first', 'not-saved-form-conflict')
})

test('an unreadable queue entry', async ({ openApp }) => {
  const { buyer } = await createPurchase()
  const page = await openApp(buyer, { push: 'denied' })
  const entryKey = `keyday:user:${buyer.id}:queue.v2:corrupt`
  await page.evaluate((key) => localStorage.setItem(key, 'corrupt'), entryKey)

  await page.reload()
  await pressButtons(page, 'Review changes')
  await captureWithText(page, '1 change couldn’t be read', 'not-saved-unreadable')
})
