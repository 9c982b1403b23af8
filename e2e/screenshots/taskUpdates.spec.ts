import type { Page } from '@playwright/test'

import type { Task } from '@/types/api'

import {
  addProfessionals,
  createPurchase,
  createTask,
  getDateInDays,
  openFirstSettlement,
  pressButtons,
  requestDocument,
  sendRequest,
  test,
  type Account,
} from '../support'
import { captureWithText } from './captureStates'
import { markAllRead, waitForToastToHide } from './documentScenarios'

const TITLE = 'Return the signed authority'
const REASON = 'My witness is away until Tuesday.'

const postUpdate = (member: Account, task: Task, route: string, body?: object) =>
  sendRequest(member, 'POST', `/tasks/${task.id}/${route}`, body)

/** The Lawyer owns the purchase, and has given the Buyer a private task with two comments. */
const createDiscussedTask = async () => {
  const purchase = await createPurchase()
  const { buyer, settlement } = purchase
  const { lawyer, agent } = await addProfessionals(purchase)
  await sendRequest(buyer, 'POST', `/settlements/${settlement.id}/transfer-ownership`, {
    userId: lawyer.id,
  })
  const task = await createTask(lawyer, settlement, {
    title: TITLE,
    description: 'Sign pages 2 and 4 in front of a witness who is not family.',
    isPrivate: true,
    assigneeId: buyer.id,
    dueAt: `${getDateInDays(6)}T17:00:00Z`,
  })
  await postUpdate(buyer, task, 'comments', { body: 'Can my neighbour be the witness?' })
  await postUpdate(lawyer, task, 'comments', { body: 'Yes, if they are over 18.' })
  await markAllRead(buyer, lawyer, agent)
  return { ...purchase, lawyer, agent, task }
}

const openTask = async (page: Page, title = TITLE) => {
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, title)
}

test('task as the member who set it', async ({ openApp }) => {
  const { buyer, lawyer, task } = await createDiscussedTask()
  const request = { dueAt: `${getDateInDays(11)}T17:00:00Z`, reason: REASON }
  await postUpdate(buyer, task, 'extension-request', request)
  await sendRequest(buyer, 'PATCH', '/me', { notifPrefs: { Deadline: false } })
  await markAllRead(lawyer)
  const page = await openApp(lawyer)
  await openTask(page)
  await captureWithText(page, 'Can my neighbour', 'task-updates-request')

  await pressButtons(page, 'Remind Erin')
  await captureWithText(page, 'has deadline alerts off', 'task-updates-reminded')

  await waitForToastToHide(page)
  await page.context().setOffline(true)
  await captureWithText(page, 'You can answer when', 'task-updates-offline')

  await pressButtons(page, 'Comment')
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Tuesday is fine by me.')
  await captureWithText(page, 'Yes, if they are over 18.', 'task-updates-composer')

  await pressButtons(page, 'Send')
  await captureWithText(page, 'Sends when you’re back online', 'task-updates-unsent')
})

test('asking for more time', async ({ openApp }) => {
  const page = await openApp((await createDiscussedTask()).buyer)
  await openTask(page)
  await captureWithText(page, 'Can my neighbour', 'task-updates-assignee')

  await pressButtons(page, 'Need more time', 'Ask for more time')
  await captureWithText(page, 'Say why you need', 'task-updates-sheet-errors')

  await page.getByRole('radio', { name: '1 more week' }).click()
  await page.getByRole('textbox', { name: 'Reason' }).fill(REASON)
  await captureWithText(page, 'It stays due', 'task-updates-sheet')

  await pressButtons(page, 'Ask for more time')
  await page.getByText('Request sent').waitFor()
  await waitForToastToHide(page)
  await captureWithText(page, 'Change request', 'task-updates-asked')
})

test('instructions of a document request', async ({ openApp }) => {
  const { buyer, lawyer, settlement } = await createDiscussedTask()
  const title = 'Send your latest payslip'
  const description = 'December’s, showing your employer’s name.'
  await requestDocument(lawyer, settlement, buyer, { title, description, linkedDocType: 'Other' })
  await createTask(lawyer, settlement, { title: 'Clear the finance condition' })
  await markAllRead(buyer)
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Tasks')
  await page.getByRole('checkbox', { name: 'Clear the finance condition' }).click()
  await captureWithText(page, 'task as done?', 'task-updates-confirm')

  await pressButtons(page, 'Cancel', title)
  await captureWithText(page, 'requested a document', 'task-updates-document')

  await pressButtons(page, 'Upload')
  await captureWithText(page, description, 'task-updates-upload')
})

test('private task form with instructions', async ({ openApp }) => {
  const page = await openApp((await createDiscussedTask()).lawyer)
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, 'New task')
  await captureWithText(page, 'Add instructions', 'task-updates-form')

  await pressButtons(page, 'Add instructions')
  await page.getByRole('textbox', { name: 'Instructions' }).fill('Six months of statements.')
  await page.getByRole('switch', { name: /^Private/ }).click()
  await captureWithText(page, 'Only the Buyer and Lawyer', 'task-updates-form-private')
})
