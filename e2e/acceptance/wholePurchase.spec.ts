import type { Page } from '@playwright/test'

import {
  fulfillDocumentRequest,
  openDocument,
  rejectDocument,
  submitDocument,
  submitDocumentRequest,
  submitNewVersion,
  verifyDocument,
} from '../flows/documents'
import { inviteMember, revokeMember, submitRegistration } from '../flows/members'
import { selectTab } from '../flows/navigation'
import {
  blockCurrentStage,
  completeCurrentStage,
  getStageRow,
  moveSettlementDate,
  openCurrentStage,
  setStageDueDate,
} from '../flows/stages'
import { completeTask, submitTask } from '../flows/tasks'
import {
  downloadFile,
  expect,
  getDocumentRow,
  getVisibleText,
  pickDateOrTime,
  pressButtons,
  test,
  NEXT_YEAR,
} from '../support'

test('takes a purchase from registration to the release of funds', async ({ openApp }) => {
  test.slow()
  const registerUser = (displayName: string): Promise<Page> =>
    test.step(`${displayName} registers`, async () => {
      const page = await openApp()
      await submitRegistration(page, displayName)
      return page
    })
  const buyer = await registerUser('Erin Byrne')
  const adviser = await registerUser('Tom Keane')
  const agent = await registerUser('Jack O’Neill')
  const firstLawyer = await registerUser('Priya Nair')
  const secondLawyer = await registerUser('Sam Doyle')

  await test.step('the Buyer creates the settlement and invites the professionals', async () => {
    await pressButtons(buyer, 'Create settlement')
    await buyer.getByRole('textbox', { name: 'Property address' }).fill('14 Harbour View, Howth')
    await buyer.getByRole('textbox', { name: 'Purchase price' }).fill('385,000')
    const dateField = buyer.getByRole('button', { name: 'Target settlement date' })
    await pickDateOrTime(dateField, `${NEXT_YEAR}-04-20`)
    await pressButtons(buyer, 'Create settlement')

    await inviteMember(buyer, 'Adviser', adviser)
    await inviteMember(buyer, 'Agent', agent)
    await inviteMember(buyer, 'Lawyer', firstLawyer)
  })

  await test.step('the loan is pre-approved and the offer is accepted', async () => {
    await completeCurrentStage(adviser, 'Pre-approval')
    await completeCurrentStage(agent, 'Offer acceptance')
    await setStageDueDate(agent, 'Contract signing', `${NEXT_YEAR}-03-10`)

    await expect(buyer.getByRole('button', { name: /^Now: Deposit payment/ })).toBeVisible()
    await expect(getVisibleText(buyer, 'Confirm bank details by phone')).toBeVisible()
  })

  await test.step('the Adviser rejects the proof of deposit', async () => {
    await submitDocumentRequest(adviser, 'Proof of deposit')
    await fulfillDocumentRequest(buyer, 'Savings statement')
    await rejectDocument(adviser, 'Savings statement', 'Page 2 is missing.')

    await openDocument(buyer, 'Savings statement', 'Requires Update')
    await expect(getVisibleText(buyer, 'Page 2 is missing.').first()).toBeVisible()
  })

  await test.step('the Adviser verifies its second version and clears the finance', async () => {
    await submitNewVersion(buyer, 'Savings statement')
    await verifyDocument(adviser, 'Savings statement')
    await completeCurrentStage(adviser, 'Deposit payment')
    await completeCurrentStage(adviser, 'Finance clearance')

    await expect(getDocumentRow(buyer)).toContainText('Verified')
    await expect(buyer.getByRole('button', { name: /^Upload for/ })).toBeHidden()
  })

  await test.step('the title search is blocked', async () => {
    await submitDocument(firstLawyer, 'Contract', 'Draft contract')
    await submitTask(firstLawyer, 'Order the planning search', 'Next week')
    await blockCurrentStage(firstLawyer, 'Title search', 'The boundary map is missing')

    await selectTab(buyer, 'Home')
    await expect(buyer.getByRole('button', { name: /^Title search is blocked:/ })).toContainText(
      'The boundary map is missing',
    )
  })

  await test.step('the Agent moves the settlement date by ten days', async () => {
    await moveSettlementDate(agent, `${NEXT_YEAR}-04-30`, 'The title search is held up')

    await selectTab(buyer, 'Stages')
    await expect(buyer.getByRole('heading', { name: /^Settles .* 30 Apr/ })).toBeVisible()
    await expect(getStageRow(buyer, 'Contract signing')).toContainText('20 Mar')
  })

  await test.step('the Buyer replaces the Lawyer and reassigns the open task', async () => {
    await selectTab(buyer, 'Home')
    await revokeMember(buyer, 'Priya Nair')
    await inviteMember(buyer, 'Lawyer', secondLawyer)
    await pressButtons(buyer, 'Your next step, Order the planning search', 'Reassign')
    await buyer.getByRole('radio', { name: /^Sam/ }).click()
    await pressButtons(buyer, 'Back')

    await expect(firstLawyer.getByRole('heading', { name: 'No settlements yet' })).toBeVisible()
    await selectTab(secondLawyer, 'Documents')
    await expect(getDocumentRow(secondLawyer, 'Draft contract')).toBeVisible()
    await expect(getDocumentRow(secondLawyer, 'Savings statement')).toBeHidden()
  })

  await test.step('the new Lawyer completes the title search and the contract', async () => {
    await completeTask(secondLawyer, 'Order the planning search')
    await completeCurrentStage(secondLawyer, 'Title search')
    await verifyDocument(secondLawyer, 'Draft contract')
    await completeCurrentStage(secondLawyer, 'Contract signing')

    await expect(buyer.getByRole('progressbar')).toContainText('66%')
  })

  await test.step('the Buyer attends the inspection that the Agent schedules', async () => {
    await submitTask(agent, 'Inspection', 'Final inspection', 'Erin', 'Next week')
    await completeTask(buyer, 'Final inspection')
    await completeCurrentStage(agent, 'Inspection')
  })

  await test.step('the Buyer downloads the statement that the Lawyer issues', async () => {
    await submitDocument(secondLawyer, 'Settlement statement', 'Final statement')
    await completeCurrentStage(secondLawyer, 'Settlement statement')

    await selectTab(buyer, 'Documents')
    const button = buyer.getByRole('button', { name: 'Download Final statement' })
    expect(await downloadFile(button)).toMatchObject({ name: 'Final statement.pdf' })
  })

  await test.step('the Lawyer releases the funds', async () => {
    await openCurrentStage(secondLawyer, 'Release of funds')
    await pressButtons(secondLawyer, 'Mark as complete', 'Yes, mark as settled')

    for (const page of [buyer, adviser, agent, secondLawyer]) {
      await selectTab(page, 'Home')
      await expect(page.getByRole('heading', { name: 'It’s key day!' })).toBeVisible()
      await expect(page.getByRole('progressbar')).toContainText('100%')
    }
  })
})
