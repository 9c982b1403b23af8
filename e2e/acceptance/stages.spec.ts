import {
  addProfessionals,
  completeFirstStages,
  createPurchase,
  expect,
  getSettlementCards,
  getVisibleText,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  test,
  updateStages,
  NEXT_YEAR,
} from '../support'

test('check 3: the Lawyer cannot complete Title search while Pre-approval is Pending', async ({
  openApp,
}) => {
  const { lawyer } = await addProfessionals(await createPurchase())
  const page = await openApp(lawyer)
  await openFirstSettlement(page, 'Stages')

  await pressButtons(page, 'Title search', 'Mark as complete')

  await expect(
    page.getByRole('alertdialog', { name: 'Complete earlier stages first' }),
  ).toContainText('Pre-approval has not started. Erin or Tom can complete it.')
  await page.getByRole('alertdialog').getByRole('button', { name: 'Close' }).click()
  await pressButtons(page, 'Back')
  await expect(page.getByRole('button', { name: /^Title search, Pending/ })).toBeVisible()
})

test('check 3: the server refuses the same change without the app’s own check', async () => {
  const purchase = await createPurchase()
  const { lawyer } = await addProfessionals(purchase)
  const titleSearch = purchase.settlement.stages.find(({ key }) => key === 'TitleSearch')

  const request = sendRequest(lawyer, 'PATCH', `/stages/${titleSearch?.id}`, { status: 'Complete' })

  await expect(request).rejects.toThrow(/returned 409: .*Complete earlier stages first/)
})

test('check 4: completing the first three stages gives 33%', async ({ openApp }) => {
  const { buyer } = await createPurchase()
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Stages')

  for (const stageLabel of ['Pre-approval', 'Offer acceptance', 'Deposit payment']) {
    await pressButtons(page, stageLabel, 'Mark as complete', 'Back')
  }

  await pressButtons(page, 'Back')
  await expect(page.getByRole('progressbar')).toHaveText('33%')
  const secondDevicePage = await openApp(buyer)
  await expect(secondDevicePage.getByRole('progressbar')).toHaveText('33%')
})

test('releasing the funds settles the purchase and moves it to Closed', async ({ openApp }) => {
  const purchase = await createPurchase()
  await completeFirstStages(purchase, 8)
  const page = await openApp(purchase.buyer)
  await openFirstSettlement(page, 'Stages')

  await pressButtons(page, 'Release of funds', 'Mark as complete', 'Yes, mark as settled')

  await expect(page.getByRole('heading', { name: 'It’s key day!' })).toBeVisible()
  await pressButtons(page, 'Back')
  await page.getByRole('radio', { name: 'Closed' }).click()
  await expect(getSettlementCards(page)).toContainText('Settled')
})

for (const timeZone of ['America/Los_Angeles', 'Australia/Sydney']) {
  test(`a stage due 20 July in New York shows 20 July in ${timeZone}`, async ({ openApp }) => {
    const purchase = await createPurchase({
      timeZone: 'America/New_York',
      targetDate: `${NEXT_YEAR}-08-31`,
    })
    await updateStages(purchase, { PreApproval: { dueDate: `${NEXT_YEAR}-07-20` } })

    const page = await openApp(purchase.buyer, { timeZone })

    await expect(getSettlementCards(page)).toContainText('20 Jul')
    await openFirstSettlement(page)
    await expect(page.getByRole('button', { name: /^Now: Pre-approval/ })).toContainText('20 Jul')
    await page.getByRole('tab', { name: 'Stages' }).click()
    await expect(page.getByRole('button', { name: /^Pre-approval/ })).toContainText('20 Jul')
    await pressButtons(page, 'Pre-approval')
    await expect(getVisibleText(page, /^\w+ 20 Jul \d+$/).first()).toBeVisible()
  })
}
