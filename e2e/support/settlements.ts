import { expect, type Locator, type Page } from '@playwright/test'

import type { CreateSettlementBody, Settlement, StageKey, UpdateStageBody } from '@/types/api'

import { addMember, createSettlement, registerAccount, sendRequest, type Account } from './api'

interface Purchase {
  buyer: Account
  settlement: Settlement
}

/** Registers a Buyer, who creates a settlement and is its only member. */
export const createPurchase = async (
  overrides?: Partial<CreateSettlementBody>,
): Promise<Purchase> => {
  const buyer = await registerAccount('Erin Byrne')
  return { buyer, settlement: await createSettlement(buyer, overrides) }
}

export const addProfessionals = async ({
  buyer,
  settlement,
}: Purchase): Promise<Record<'adviser' | 'lawyer' | 'agent', Account>> => ({
  adviser: await addMember(buyer, settlement, 'Adviser', 'Tom Keane'),
  lawyer: await addMember(buyer, settlement, 'Lawyer', 'Priya Nair'),
  agent: await addMember(buyer, settlement, 'Agent', 'Jack O’Neill'),
})

/** Applies `changes` in order, as the Buyer, who can set due dates only until an Agent joins. */
export const updateStages = async (
  { buyer, settlement }: Purchase,
  changes: Partial<Record<StageKey, UpdateStageBody>>,
): Promise<void> => {
  for (const { id, key } of settlement.stages) {
    if (changes[key]) await sendRequest(buyer, 'PATCH', `/stages/${id}`, changes[key])
  }
}

export const completeFirstStages = async (
  { buyer, settlement }: Purchase,
  stageCount: number,
): Promise<void> => {
  for (const { id } of settlement.stages.slice(0, stageCount)) {
    await sendRequest(buyer, 'PATCH', `/stages/${id}`, { status: 'Complete' })
  }
}

export const cancelPurchase = ({ buyer, settlement }: Purchase): Promise<void> =>
  sendRequest(buyer, 'POST', `/settlements/${settlement.id}/cancel`, {
    reason: 'The seller took the house off the market.',
  })

/** A card is the only button that contains a progress bar. */
export const getSettlementCards = (page: Page): Locator =>
  page.getByRole('button').filter({ has: page.getByRole('progressbar') })

export const openFirstSettlement = async (page: Page, tabName = 'Home'): Promise<void> => {
  const tab = page.getByRole('tab', { name: tabName })
  await getSettlementCards(page).first().click()
  await tab.click()
  await expect(tab).toHaveAttribute('aria-selected', 'true')
}
