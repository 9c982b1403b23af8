import {
  addMember,
  createPurchase,
  createSettlement,
  createTask,
  expect,
  getDateInDays,
  getSettlementCards,
  getVisibleText,
  openFirstSettlement,
  pickDateOrTime,
  pressButtons,
  registerAccount,
  test,
  updateStages,
  NEXT_YEAR,
} from '../support'

test('check 1: a new settlement has one card at 0% and nine Pending stages', async ({
  openApp,
}) => {
  const page = await openApp(await registerAccount('Erin Byrne'))
  await expect(page.getByRole('heading', { name: 'No settlements yet' })).toBeVisible()

  await pressButtons(page, 'Create settlement')
  await page.getByRole('textbox', { name: 'Property address' }).fill('14 Harbour View, Howth')
  await pickDateOrTime(
    page.getByRole('button', { name: 'Target settlement date' }),
    getDateInDays(35),
  )
  await pressButtons(page, 'Create settlement')

  await page.getByRole('tab', { name: 'Stages' }).click()
  await expect(page.getByRole('button', { name: ', Pending,' })).toHaveCount(9)
  await pressButtons(page, 'Back')
  await expect(getSettlementCards(page)).toHaveCount(1)
  await expect(getSettlementCards(page)).toContainText('14 Harbour View')
  await expect(page.getByRole('progressbar')).toHaveText('0%')
})

test('a member’s open app follows a cancellation and a reactivation', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const lawyerPage = await openApp(await addMember(buyer, settlement, 'Lawyer', 'Priya Nair'))
  const buyerPage = await openApp(buyer)
  await openFirstSettlement(lawyerPage)
  await openFirstSettlement(buyerPage)

  await pressButtons(buyerPage, 'Edit settlement', 'Cancel settlement')
  await buyerPage.getByRole('textbox', { name: 'Reason' }).fill('The seller withdrew')
  await pressButtons(buyerPage, 'Cancel settlement')
  await expect(getVisibleText(lawyerPage, 'Cancelled, so it is read-only')).toBeVisible()

  await pressButtons(buyerPage, 'Reactivate settlement')
  await buyerPage.getByRole('alertdialog').getByRole('button', { name: 'Reactivate' }).click()
  await expect(lawyerPage.getByRole('button', { name: /^Now: Pre-approval/ })).toBeVisible()
})

test('moving the settlement date moves only the ticked deadlines', async ({ openApp }) => {
  const purchase = await createPurchase({ targetDate: `${NEXT_YEAR}-04-20` })
  await updateStages(purchase, {
    TitleSearch: { dueDate: `${NEXT_YEAR}-03-10` },
    ContractsSigned: { dueDate: `${NEXT_YEAR}-03-12` },
  })
  await createTask(purchase.buyer, purchase.settlement, { dueAt: `${NEXT_YEAR}-03-24T17:00:00Z` })
  const page = await openApp(purchase.buyer)
  await openFirstSettlement(page, 'Stages')

  await pressButtons(page, 'Move date')
  await pickDateOrTime(
    page.getByRole('button', { name: 'New settlement date' }),
    `${NEXT_YEAR}-04-30`,
  )
  await page.getByRole('checkbox', { name: /^Contract signing/ }).click()
  await page.getByRole('checkbox', { name: /^Arrange home insurance/ }).click()
  await pressButtons(page, 'Continue')
  await page.getByRole('textbox', { name: 'Reason' }).fill('The seller needs more time')
  await pressButtons(page, 'Move settlement date')

  await expect(page.getByRole('heading', { name: /^Settles .* 30 Apr/ })).toBeVisible()
  await expect(page.getByRole('button', { name: /^Title search/ })).toContainText('20 Mar')
  await expect(page.getByRole('button', { name: /^Contract signing/ })).toContainText('12 Mar')
  await page.getByRole('tab', { name: 'Tasks' }).click()
  await expect(page.getByRole('button', { name: /^Arrange home insurance/ })).toContainText(
    `3 Apr ${NEXT_YEAR}, 17:00`,
  )
})

test('a list of 300 settlements mounts only the cards near the viewport', async ({ openApp }) => {
  const lawyer = await registerAccount('Priya Nair')
  for (let houseNumber = 1; houseNumber <= 300; houseNumber += 1) {
    const targetDate = getDateInDays(10 + houseNumber)
    await createSettlement(lawyer, { address: `${houseNumber} Mill Lane`, targetDate })
  }
  const page = await openApp(lawyer)
  const cards = getSettlementCards(page)
  const mountedCounts: number[] = []
  await cards.first().hover()

  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    mountedCounts.push(await cards.count())
    expect(await cards.last().textContent()).toContain('300 Mill Lane')
  }).toPass({ intervals: [100] })

  expect(Math.max(...mountedCounts)).toBeLessThan(50)
})
