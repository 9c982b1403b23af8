import type { Page } from '@playwright/test'

import { fillRegistration } from '../flows/members'
import { provokeMoveConflict } from '../flows/moveConflict'
import {
  createInvite,
  createPurchase,
  expect,
  getVisibleText,
  logInAccount,
  NEXT_YEAR,
  openFirstSettlement,
  pickDateOrTime,
  pressButtons,
  registerAccount,
  sendRequest,
  test,
} from '../support'

/** The server applies the POST to `path`, and the app gets a network error. */
const submitWithLostResponse = async (page: Page, path: string, buttonName: string) => {
  await page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await pressButtons(page, buttonName)
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible()
}

test.describe('a form that is changed after a lost response keeps one record', () => {
  test('Create settlement', async ({ openApp }) => {
    const buyer = await registerAccount('Erin Byrne')
    const page = await openApp(buyer)
    const addressField = page.getByRole('textbox', { name: 'Property address' })
    await pressButtons(page, 'Create settlement')
    await addressField.fill('41 Harbour View, Howth')
    await pickDateOrTime(
      page.getByRole('button', { name: 'Target settlement date' }),
      `${NEXT_YEAR}-04-20`,
    )
    await submitWithLostResponse(page, '/settlements', 'Create settlement')

    await addressField.fill('14 Harbour View, Howth')
    await pressButtons(page, 'Create settlement')

    await expect(page.getByRole('tab', { name: 'Stages' })).toBeVisible()
    expect(await sendRequest(buyer, 'GET', '/settlements')).toMatchObject({
      items: [{ address: '14 Harbour View, Howth' }],
    })
  })

  test('Post query', async ({ openApp }) => {
    const { buyer, settlement } = await createPurchase()
    const page = await openApp(buyer)
    await openFirstSettlement(page, 'Queries')
    await pressButtons(page, 'New query')
    await page.getByRole('textbox', { name: 'Question' }).fill('Is the shed included?')
    await page.getByRole('textbox', { name: 'Details' }).fill('It was in the photos.')
    await submitWithLostResponse(page, '/queries', 'Post query')

    await page.getByRole('textbox', { name: 'Details' }).fill('It was in the brochure.')
    await pressButtons(page, 'Post query')

    await expect(page.getByRole('textbox', { name: 'Write a reply' })).toBeVisible()
    await expect(getVisibleText(page, 'It was in the brochure.')).toBeVisible()
    expect(await sendRequest(buyer, 'GET', `/queries?settlementId=${settlement.id}`)).toMatchObject(
      {
        items: [{ lastMessage: { body: 'It was in the brochure.' } }],
      },
    )
  })

  test('Create invite', async ({ openApp }) => {
    const { buyer, settlement } = await createPurchase()
    const page = await openApp(buyer)
    await openFirstSettlement(page)
    await pressButtons(page, 'Invite, Adviser')
    await submitWithLostResponse(page, '/invites', 'Create invite code')

    await page.getByRole('radio', { name: 'Agent' }).click()
    await pressButtons(page, 'Create invite code', 'Done')

    expect(await sendRequest(buyer, 'GET', `/invites?settlementId=${settlement.id}`)).toMatchObject(
      { items: [{ role: 'Agent' }] },
    )
  })
})

test.describe('Retry after a lost response succeeds', () => {
  test('Change password', async ({ openApp }) => {
    const account = await registerAccount('Erin Byrne')
    const page = await openApp(account)
    await pressButtons(page, 'Account', 'Change password')
    await page.getByRole('textbox', { name: 'Current password' }).fill(account.password)
    await page.getByRole('textbox', { name: 'New password' }).fill('blue door garden')
    await submitWithLostResponse(page, '/me/password', 'Change password')

    await pressButtons(page, 'Retry')

    await expect(getVisibleText(page, 'Password changed')).toBeVisible()
    await logInAccount({ ...account, password: 'blue door garden' })
  })

  test('Create account', async ({ openApp }) => {
    const page = await openApp()
    await fillRegistration(page, 'Erin Byrne')
    await submitWithLostResponse(page, '/auth/register', 'Create account')

    await pressButtons(page, 'Retry')

    await expect(page.getByRole('heading', { name: 'No settlements yet' })).toBeVisible()
  })

  test('Join, whose code is then used when it is entered afresh', async ({ openApp }) => {
    const { buyer, settlement } = await createPurchase()
    const { code } = await createInvite(buyer, settlement, 'Agent')
    const page = await openApp(await registerAccount('Jack O’Neill'))
    const enterCode = async () => {
      await pressButtons(page, 'Enter invite code')
      await page.getByRole('textbox', { name: 'Invite code' }).fill(code)
      await pressButtons(page, 'Continue')
    }
    await enterCode()
    await submitWithLostResponse(page, `/invites/${code}/join`, 'Join settlement')

    await pressButtons(page, 'Retry')
    await expect(page.getByRole('tab', { name: 'Stages' })).toBeVisible()

    await pressButtons(page, 'Back')
    await enterCode()
    await expect(getVisibleText(page, 'Code already used')).toBeVisible()
  })
})

test('Move date shows a new preview, and keeps the reason, when another member moves first', async ({
  openApp,
}) => {
  const { page, getSettlement } = await provokeMoveConflict(openApp)

  await expect(getVisibleText(page, /20 days earlier/)).toBeVisible()
  expect(await getSettlement()).toMatchObject({ targetDate: `${NEXT_YEAR}-07-01` })
  expect((await getSettlement()).stages[0]?.dueDate).toBe(`${NEXT_YEAR}-05-01`)

  await pressButtons(page, 'Continue')
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue('Lender delay')
  await pressButtons(page, 'Move settlement date')
  await expect.poll(getSettlement).toMatchObject({ targetDate: `${NEXT_YEAR}-06-11` })
})
