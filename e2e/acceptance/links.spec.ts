import { fillRegistration } from '../flows/members'
import {
  addMember,
  createInvite,
  createPurchase,
  createTask,
  expect,
  getVisibleText,
  pressButtons,
  signIn,
  test,
} from '../support'
import { followAppLink, openLastMail } from '../support/mail'

test('a new client follows an invite link, registers and joins without typing the code', async ({
  openApp,
}) => {
  const { buyer, settlement } = await createPurchase()
  const { url, code } = await createInvite(buyer, settlement, 'Lawyer')
  const page = await openApp()

  await page.goto(url)
  await followAppLink(page)
  await fillRegistration(page, 'Priya Nair')
  await pressButtons(page, 'Create account')

  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(code)
  await pressButtons(page, 'Continue', 'Join settlement')
  await expect(page.getByRole('tab', { name: 'Stages' })).toBeVisible()
})

test('a line of an email opens its task after sign-in', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const lawyer = await addMember(buyer, settlement, 'Lawyer', 'Priya Nair')
  await createTask(buyer, settlement, { title: 'Order the searches', assigneeId: lawyer.id })
  const page = await openApp()

  await openLastMail(page, lawyer.email, 'A task was added for you')
  await page.getByRole('link', { name: 'Open: A task was added for you' }).click()
  await followAppLink(page)
  await signIn(page, lawyer)

  await expect(getVisibleText(page, 'Order the searches').first()).toBeVisible()
  await expect(page.getByRole('button', { name: 'Mark as done' })).toBeVisible()
})
