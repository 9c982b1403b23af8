import { getDateInDays, getTimeInDays, getTimeInHours } from './relativeTimes.js'
import type { SeedClient } from './SeedClient.js'
import { SeedSettlement, type Team } from './SeedSettlement.js'

export const seedCancelledPurchase = async (client: SeedClient, team: Team): Promise<void> => {
  const settlement = await SeedSettlement.create(client, team, {
    address: '5 Seafield Court, Sutton, Dublin 13',
    price: 372_000_00,
    targetDate: getDateInDays(20),
  })
  await settlement.completeStagesThrough('PreApproval')
  await settlement.cancelSettlement('The seller took the house off the market.')
}

export const seedSettledPurchase = async (client: SeedClient, team: Team): Promise<void> => {
  const settlement = await SeedSettlement.create(client, team, {
    address: '3 Quay Street, Kinsale, Co. Cork',
    price: 298_000_00,
    targetDate: getDateInDays(-20),
  })
  await client.advanceClock(getTimeInDays(-20))
  await settlement.uploadDocument('Lawyer', 'SettlementStatement', 'Final settlement statement')
  await settlement.completeStagesThrough('FundsReleased')
}

export const seedOverduePurchase = async (client: SeedClient, team: Team): Promise<void> => {
  const settlement = await SeedSettlement.create(client, team, {
    address: '8 Mill Lane, Naas, Co. Kildare',
    price: 440_000_00,
    targetDate: getDateInDays(18),
  })
  await settlement.completeStagesThrough('TitleSearch')
  await settlement.setDueDates({ ContractsSigned: 6 })
  await settlement.uploadDocument('Lawyer', 'TitleDeed', 'Land Registry folio')
  await settlement.createTask('Agent', 'Lawyer', {
    title: 'Reply to the boundary enquiry',
    dueAt: getTimeInHours(-49),
  })
  await settlement.createTask('Lawyer', 'Lawyer', {
    title: 'Send the contract for signing',
    dueAt: getTimeInDays(1, 12),
  })
  await settlement.createTask('Lawyer', 'Agent', {
    title: 'Confirm deposit received',
    dueAt: getTimeInDays(3, 17),
  })
  const lateTask = await settlement.createTask('Lawyer', 'Buyer', {
    title: 'Send the surveyor’s report',
    dueAt: getTimeInHours(-30),
  })

  await client.advanceClock(getTimeInDays(-5))
  await settlement.postTaskUpdate('Buyer', lateTask, 'seen', { dueAt: lateTask.dueAt })
  await settlement.postTaskUpdate('Buyer', lateTask, 'comments', { body: 'The survey is booked.' })
  await settlement.openQuery(
    'Buyer',
    'Is there a right of way?',
    'The neighbours use our side lane to reach their garage. Can they?',
  )
}

export const seedClosingPurchase = async (client: SeedClient, team: Team): Promise<void> => {
  const settlement = await SeedSettlement.create(client, team, {
    address: 'Apt B, 22 Orchard Road, Salthill, Galway',
    price: 515_000_00,
    targetDate: getDateInDays(6),
  })
  await settlement.completeStagesThrough('Inspection')
  await settlement.setDueDates({ StatementIssued: 1, FundsReleased: 6 })
  await settlement.createTask('Adviser', 'Lawyer', {
    title: 'Request the loan funds',
    dueAt: getTimeInDays(4),
  })
  await settlement.createTask('Lawyer', 'Buyer', {
    title: 'Sign the mortgage deed',
    dueAt: getTimeInHours(-20),
  })
}
