import {
  addMember,
  createPurchase,
  openFirstSettlement,
  pressButtons,
  signIn,
  test,
} from '../support'
import { captureWithText } from './captureStates'

test('a long title beside a full badge', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const page = await openApp()
  await page.route(/\/unread-count$/, (route) => route.fulfill({ json: { count: 100 } }))
  await signIn(page, await addMember(buyer, settlement, 'Adviser', 'Tom Keane'))
  await openFirstSettlement(page, 'Documents')
  await pressButtons(page, 'Request')
  await captureWithText(page, 'Request document', 'header-full-badge')
})
