import type { Page } from '@playwright/test'

import {
  addProfessionals,
  captureScreen,
  completeFirstStages,
  createPurchase,
  createTask,
  expect,
  getDateInDays,
  getTimestampInHours,
  getVisibleText,
  sendRequest,
  updateStages,
  uploadDocument,
} from '../support'

export const LONG_ADDRESS =
  'Apartment 214, The Old Distillery Building at Upper Grand Canal Harbour Road, Ballsbridge, Dublin 4, County Dublin, D04 X2K5'

export const LONG_NAME =
  'Aoibheann Maria-Magdalena Fitzwilliam-Featherstonehaugh de la Cruz Ní Mhurchadha'

export const SETTLEMENT_URL = /\/settlements\/[\w-]+$/

export const SERVER_ERROR = {
  status: 500,
  json: { code: 'INTERNAL_ERROR', message: 'Something went wrong on our side. Try again.' },
}

/** Waits until `text` is on the screen, then captures it. */
export const captureWithText = async (page: Page, text: string | RegExp, name: string) => {
  await expect(getVisibleText(page, text).first()).toBeVisible()
  await captureScreen(page, name)
}

/** Creates a purchase at its fourth stage, with four members and no unread notification. */
export const createPurchaseInProgress = async () => {
  const purchase = await createPurchase()
  const { buyer, settlement } = purchase
  await completeFirstStages(purchase, 3)
  await updateStages(purchase, {
    FinanceCleared: {
      status: 'InProgress',
      dueDate: getDateInDays(7),
      note: 'Two conditions left: home insurance and the valuation.',
    },
    TitleSearch: { status: 'Blocked', blockedReason: 'Waiting for the boundary map' },
    ContractsSigned: { dueDate: getDateInDays(21) },
    Inspection: { dueDate: getDateInDays(33) },
    FundsReleased: { dueDate: getDateInDays(35) },
  })
  const professionals = await addProfessionals(purchase)
  await createTask(buyer, settlement, { dueAt: getTimestampInHours(72) })
  await createTask(professionals.adviser, settlement, { title: 'Confirm the valuation' })
  await uploadDocument(buyer, settlement, { type: 'LoanOffer', title: 'Letter of offer' })

  for (const member of [buyer, ...Object.values(professionals)]) {
    await sendRequest(member, 'POST', '/notifications/read', { all: true })
  }
  return { ...purchase, ...professionals }
}
