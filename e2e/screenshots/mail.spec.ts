import type { UnreadCount } from '@/types/api'

import {
  addMember,
  captureScreen,
  createInvite,
  createPurchase,
  createTask,
  expect,
  getTimestampInHours,
  pressButtons,
  registerAccount,
  sendRequest,
  test,
} from '../support'
import { followAppLink, openLastMail } from '../support/mail'

test('digest, its link pages and unsubscribe', async ({ page }) => {
  const { buyer, settlement } = await createPurchase()
  const lawyer = await addMember(buyer, settlement, 'Lawyer', 'Priya Nair')
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  const assignTask = (hourCount: number, fields = {}) =>
    createTask(lawyer, settlement, {
      assigneeId: adviser.id,
      dueAt: getTimestampInHours(hourCount),
      ...fields,
    })
  await assignTask(-18, { kind: 'DocumentRequest', linkedDocType: 'LoanOffer' })
  await assignTask(30)
  const { id } = await assignTask(500)
  await sendRequest(lawyer, 'PATCH', `/tasks/${id}`, { dueAt: getTimestampInHours(200) })
  // Three new tasks, one move and two alerts.
  await expect
    .poll(() => sendRequest<UnreadCount>(adviser, 'GET', '/notifications/unread-count'))
    .toEqual({ count: 6 })

  await openLastMail(page, adviser.email, '3 things need you')
  await captureScreen(page, 'mail-digest')

  await page
    .getByRole('link', { name: /^Open:/ })
    .first()
    .click()
  await expect(page.getByRole('heading', { name: 'See it in Keyday' })).toBeVisible()
  await captureScreen(page, 'link-record')

  await page.goBack()
  await page.getByRole('link', { name: 'Stop these emails' }).click()
  await expect(page.getByRole('heading', { name: 'Stop these emails?' })).toBeVisible()
  await captureScreen(page, 'link-unsubscribe')

  await pressButtons(page, 'Stop these emails')
  await expect(page.getByRole('heading', { name: 'Emails are off' })).toBeVisible()
  await captureScreen(page, 'link-unsubscribed')

  await page.goto(page.url().slice(0, -1))
  await captureScreen(page, 'link-expired')
})

test('reset email and its link page', async ({ page }) => {
  const { email } = await registerAccount('Erin Byrne')
  await sendRequest(null, 'POST', '/auth/reset-request', { email })

  await openLastMail(page, email, 'Reset your password')
  await captureScreen(page, 'mail-reset')

  await page.getByRole('link', { name: 'Choose a new password' }).click()
  await expect(page.getByRole('link', { name: 'Open Keyday' })).toBeVisible()
  await captureScreen(page, 'link-reset')
})

test('invite link', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const { url } = await createInvite(buyer, settlement, 'Lawyer')
  const page = await openApp()

  await page.goto(url.replace('/join', '/jo'))
  await captureScreen(page, 'link-incomplete')

  await page.goto(url)
  await captureScreen(page, 'link-invite')

  await followAppLink(page)
  await expect(page.getByText(/to use your invite/)).toBeVisible()
  await captureScreen(page, 'sign-in-invite')
})
