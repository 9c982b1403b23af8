import { createPurchase, openFirstSettlement, test, updateStages } from '../support'
import { captureUnloadedStates, captureWithText } from './captureStates'
import { createBusyPurchase } from './taskScenarios'

test('activity', async ({ openApp }) => {
  const purchase = await createBusyPurchase()
  await updateStages(purchase, {
    PreApproval: { status: 'Complete' },
    TitleSearch: { status: 'Blocked', blockedReason: 'Waiting for the boundary map' },
  })
  const page = await openApp(purchase.buyer)
  await openFirstSettlement(page, 'Activity')
  await captureWithText(page, '24-hour reminder', 'activity')

  await page.getByRole('radio', { name: 'Documents' }).click()
  await captureWithText(page, 'Nothing here yet', 'activity-no-results')

  await page.context().setOffline(true)
  await page.getByRole('radio', { name: 'Stages' }).click()
  await captureWithText(page, 'You completed a stage', 'activity-offline')
})

test('activity before it loads', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)

  await captureUnloadedStates(page, 'activity', /\/activity\?/, () =>
    openFirstSettlement(page, 'Activity'),
  )
})
