import {
  addProfessionals,
  completeFirstStages,
  createPurchase,
  createTask,
  getDateInDays,
  getTimestampInHours,
  updateStages,
  uploadDocument,
} from '../support'
import { markAllRead } from './documentScenarios'

export const LONG_ADDRESS =
  'Apartment 214, The Old Distillery Building at Upper Grand Canal Harbour Road, Ballsbridge, Dublin 4, County Dublin, D04 X2K5'

export const LONG_NAME =
  'Aoibheann Maria-Magdalena Fitzwilliam-Featherstonehaugh de la Cruz Ní Mhurchadha'

export const SETTLEMENT_URL = /\/settlements\/[\w-]+$/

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
  await createTask(buyer, settlement, { dueAt: getTimestampInHours(96) })
  await createTask(professionals.adviser, settlement, { title: 'Confirm the valuation' })
  await uploadDocument(buyer, settlement, { type: 'LoanOffer', title: 'Letter of offer' })

  await markAllRead(buyer, ...Object.values(professionals))
  return { ...purchase, ...professionals }
}
