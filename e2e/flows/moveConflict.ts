import { expect, type Page } from '@playwright/test'

import type { LoginBody, Settlement } from '@/types/api'

import {
  addMember,
  createPurchase,
  getVisibleText,
  NEXT_YEAR,
  openFirstSettlement,
  pickDateOrTime,
  pressButtons,
  sendRequest,
  updateStages,
} from '../support'

/** The Buyer reviews a move from 1 to 11 June, and submits it after the Agent's move to 1 July. */
export const provokeMoveConflict = async (
  openApp: (login: LoginBody) => Promise<Page>,
): Promise<{ page: Page; getSettlement: () => Promise<Settlement> }> => {
  const { buyer, settlement } = await createPurchase({ targetDate: `${NEXT_YEAR}-06-01` })
  await updateStages({ buyer, settlement }, { PreApproval: { dueDate: `${NEXT_YEAR}-05-01` } })
  const agent = await addMember(buyer, settlement, 'Agent', 'Jack O’Neill')
  const path = `/settlements/${settlement.id}`

  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Stages')
  await pressButtons(page, 'Move date')
  await pickDateOrTime(
    page.getByRole('button', { name: 'New settlement date' }),
    `${NEXT_YEAR}-06-11`,
  )
  await pressButtons(page, 'Continue')
  await page.getByRole('textbox', { name: 'Reason' }).fill('Lender delay')

  await Promise.all([
    page.waitForResponse(/reschedule-preview/),
    sendRequest(agent, 'POST', `${path}/reschedule`, {
      targetDate: `${NEXT_YEAR}-07-01`,
      reason: 'The seller is away',
    }),
  ])
  await pressButtons(page, 'Move settlement date')
  await expect(getVisibleText(page, 'Not moved: a date just changed')).toBeVisible()

  return { page, getSettlement: () => sendRequest(buyer, 'GET', path) }
}
