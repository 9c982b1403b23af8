import {
  addMember,
  createPropertyQuery,
  createPurchase,
  expect,
  getVisibleText,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  test,
} from '../support'

test('carries a query from question to resolution live', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const agentPage = await openApp(await addMember(buyer, settlement, 'Agent', 'Jack O’Neill'))
  const page = await openApp(buyer)
  await openFirstSettlement(agentPage, 'Queries')
  await openFirstSettlement(page, 'Queries')

  await pressButtons(page, 'New query')
  await page.getByRole('textbox', { name: 'Question' }).fill('Is the garden shed included?')
  await page.getByRole('textbox', { name: 'Details' }).fill('It was in the photos.')
  await pressButtons(page, 'Post query')
  await agentPage.getByRole('button', { name: 'Is the garden shed included?, Unread' }).click()
  await agentPage.getByRole('textbox', { name: 'Write a reply' }).fill('Yes, it stays.')
  await pressButtons(agentPage, 'Send')

  await expect(getVisibleText(page, /^Yes, it stays\.$/)).toBeVisible()

  await pressButtons(page, 'Resolve')

  await expect(getVisibleText(agentPage, 'Resolved · All members can see this')).toBeVisible()
})

test('clears the unread mark once the thread has been opened', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  await createPropertyQuery(await addMember(buyer, settlement, 'Lawyer', 'Priya Nair'), settlement)
  const page = await openApp(buyer)
  const row = page.getByRole('button', { name: /Priya: The shed/ })
  await openFirstSettlement(page, 'Queries')
  await expect(row).toHaveAccessibleName(/Unread/)

  await row.click()
  await expect(page.getByText('Priya · Lawyer')).toBeVisible()
  await pressButtons(page, 'Back')

  await expect(row).not.toHaveAccessibleName(/Unread/)
})

test('stores a reply of 2,000 emoji', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const { id } = await createPropertyQuery(buyer, settlement)
  const body = '🏠'.repeat(2000)
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Queries')
  await pressButtons(page, 'Is the garden shed')

  await page.getByRole('textbox', { name: 'Write a reply' }).fill(body)
  await pressButtons(page, 'Send')

  await expect
    .poll(() => sendRequest(buyer, 'GET', `/queries/${id}`))
    .toMatchObject({ lastMessage: { body } })
})
