import {
  addMember,
  createInvite,
  createPurchase,
  createUnapprovedLawyer,
  expect,
  openFirstSettlement,
  pressButtons,
  registerAccount,
  test,
} from '../support'
import { captureUnloadedStates, captureWithText, SERVER_ERROR } from './captureStates'
import { markAllRead } from './documentScenarios'
import {
  createPurchaseInProgress,
  LONG_ADDRESS,
  LONG_NAME,
  SETTLEMENT_URL,
} from './settlementScenarios'

test('members as the owner', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchaseInProgress()
  await createInvite(buyer, settlement, 'Lawyer')
  const page = await openApp(buyer)
  await openFirstSettlement(page)
  await pressButtons(page, 'Manage')
  await captureWithText(page, 'For the lawyer', 'members')

  await pressButtons(page, 'Options for Tom Keane')
  await captureWithText(page, 'Make owner', 'members-options-sheet')

  await pressButtons(page, 'Revoke access')
  await captureWithText(page, 'They lose access at once', 'members-revoke-sheet')

  await pressButtons(page, 'Close', 'Options for Tom Keane', 'Make owner')
  await captureWithText(page, 'You stay a member', 'members-transfer-dialog')

  await pressButtons(page, 'Cancel', 'Cancel the lawyer’s invite')
  await captureWithText(page, 'will stop working', 'members-cancel-invite-dialog')
})

test('members as a professional', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchaseInProgress()
  const page = await openApp(await addMember(buyer, settlement, 'Lawyer', LONG_NAME))
  await openFirstSettlement(page)
  await pressButtons(page, 'See members', 'Leave settlement')
  await captureWithText(page, 'Leave this settlement?', 'members-leave-sheet')

  await pressButtons(page, 'Close')
  await page.context().setOffline(true)
  await captureWithText(page, 'back online', 'members-long-offline')
})

test('members before they load', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  const page = await openApp(buyer)
  await pressButtons(page, 'Notifications')
  await expect(page.getByRole('alert')).toBeHidden()

  const openMembers = () => page.getByRole('button', { name: 'joined' }).click()
  await captureUnloadedStates(page, 'members', SETTLEMENT_URL, openMembers, 'Only part of this')
})

test('invite before the document types load', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)

  await captureUnloadedStates(page, 'invite', /\/document-types/, async () => {
    await openFirstSettlement(page)
    await pressButtons(page, 'Invite the adviser')
  })
})

test('invite', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  await page.route(/\/invites\?/, (route) => route.fulfill(SERVER_ERROR))
  await openFirstSettlement(page)
  await pressButtons(page, 'Manage')
  await captureWithText(page, 'We couldn’t load this', 'members-alone-error')

  await pressButtons(page, 'Invite')
  await page.getByRole('radio', { name: 'Lawyer' }).click()
  await captureWithText(page, 'Documents they will see', 'invite')

  await page.getByText('Buying together?').scrollIntoViewIfNeeded()
  await captureWithText(page, 'Buying together?', 'invite-single-buyer')

  await page.context().setOffline(true)
  await captureWithText(page, 'back online', 'invite-offline')

  await page.context().setOffline(false)
  await pressButtons(page, 'Create invite code')
  await captureWithText(page, 'The code is ready', 'invite-code')
})

test('join', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase({ address: LONG_ADDRESS })
  const { code } = await createInvite(buyer, settlement, 'Adviser')
  const page = await openApp(await registerAccount('Tom Keane'))
  const codeField = page.getByRole('textbox', { name: 'Invite code' })
  await pressButtons(page, 'Enter invite code')
  await captureWithText(page, 'Been invited?', 'join')

  await codeField.fill('ABC-100')
  await pressButtons(page, 'Continue')
  await captureWithText(page, 'Code not found', 'join-error')

  await codeField.fill(code)
  await pressButtons(page, 'Continue')
  await captureWithText(page, 'invited you as', 'join-preview')

  await page.context().setOffline(true)
  await expect(page.getByRole('button', { name: 'Join settlement' })).toBeDisabled()
  await captureWithText(page, 'back online', 'join-offline')
})

test('join as a second buyer', async ({ openApp }) => {
  const { buyer: lawyer, settlement } = await createPurchase({ role: 'Lawyer' })
  const { code } = await createInvite(lawyer, settlement, 'Buyer')
  await addMember(lawyer, settlement, 'Buyer', 'Aoife Ryan')
  const page = await openApp(await registerAccount('Sam Ryan'))
  await pressButtons(page, 'Enter invite code')
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code)
  await pressButtons(page, 'Continue')
  await captureWithText(page, 'Only one can join', 'join-second-buyer')
})

test('cover by a colleague', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  await addMember(buyer, settlement, 'Lawyer', 'Nora Walsh')
  const page = await openApp(await addMember(buyer, settlement, 'Lawyer', 'Priya Nair'))
  await openFirstSettlement(page)
  await pressButtons(page, 'See members', 'Options for Nora Walsh', 'Take over tasks')
  await captureWithText(page, 'Take over from Nora Walsh?', 'members-take-over-dialog')

  await pressButtons(page, 'Cancel', 'Leave settlement')
  await captureWithText(page, 'Who takes over?', 'members-leave-successor')
})

test('a member who awaits approval', async ({ openApp }) => {
  const { buyer } = await createUnapprovedLawyer()
  await markAllRead(buyer)
  const page = await openApp(buyer)
  await openFirstSettlement(page)
  await pressButtons(page, 'See members')
  await captureWithText(page, 'Is Priya Nair your lawyer?', 'members-approval')

  await page.context().setOffline(true)
  await captureWithText(page, 'You can approve when', 'members-approval-offline')
})

test('invite by a professional', async ({ openApp }) => {
  const { buyer: agent, settlement } = await createPurchase({ role: 'Agent' })
  await addMember(agent, settlement, 'Buyer', 'Aoife Ryan')
  await markAllRead(agent)
  const page = await openApp(agent)
  await openFirstSettlement(page)
  await pressButtons(page, 'Manage', 'Invite')
  await page.getByText('Buying together?').scrollIntoViewIfNeeded()
  await captureWithText(page, 'once the buyer approves', 'invite-approval-note')
})
