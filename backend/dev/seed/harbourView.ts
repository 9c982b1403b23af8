import { getDateInDays, getTimeInDays, getTimeInHours } from './relativeTimes.js'
import type { SeedClient } from './SeedClient.js'
import { SeedSettlement, type Team } from './SeedSettlement.js'

const seedEarlyStages = async (client: SeedClient, settlement: SeedSettlement): Promise<void> => {
  const passport = await settlement.uploadDocument('Buyer', 'Identity', 'Passport')

  await client.advanceClock(getTimeInDays(-22))
  await settlement.reviewDocument('Adviser', passport)
  await settlement.updateStage('PreApproval', {
    status: 'Complete',
    note: 'Approved in principle. Valid for six months.',
  })

  await client.advanceClock(getTimeInDays(-17))
  await settlement.updateStage('OfferAccepted', { status: 'Complete' })
  await settlement.setDueDates({
    FinanceCleared: 7,
    TitleSearch: 14,
    ContractsSigned: 21,
    Inspection: 33,
    StatementIssued: 33,
    FundsReleased: 35,
  })

  const query = await settlement.openQuery(
    'Buyer',
    'Are the kitchen appliances included?',
    'The listing shows a range cooker and a dishwasher. Do they stay?',
  )
  await settlement.replyToQuery('Agent', query, 'Yes, both stay. The fridge goes with the sellers.')
  await settlement.resolveQuery(query)
}

const seedTasks = async (client: SeedClient, settlement: SeedSettlement): Promise<void> => {
  await client.advanceClock(getTimeInDays(-4, 14))
  await settlement.createTask('Adviser', 'Buyer', {
    title: 'Send your latest payslip',
    description: 'Last month’s, showing your employer’s name.',
    kind: 'DocumentRequest',
    linkedDocType: 'Other',
    dueAt: getTimeInHours(-16),
  })
  await settlement.createTask('Adviser', 'Buyer', {
    title: 'Arrange home insurance',
    dueAt: getTimeInHours(24),
  })
  await settlement.createTask('Adviser', 'Adviser', {
    title: 'Confirm the valuation',
    dueAt: getTimeInHours(47),
  })
  await settlement.createTask('Agent', 'Agent', {
    title: 'Final inspection',
    kind: 'Inspection',
    location: 'Meet at the side gate',
    dueAt: getTimeInDays(33, 11),
  })
  const signingTask = await settlement.createTask('Adviser', 'Buyer', {
    title: 'Sign the loan offer',
    dueAt: getTimeInHours(-2),
  })
  const loanOffer = await settlement.uploadDocument('Buyer', 'LoanOffer', 'Letter of offer')

  await client.advanceClock(getTimeInHours(-24))
  await settlement.completeTask('Buyer', signingTask)
  await settlement.reviewDocument('Adviser', loanOffer, 'Page 4 is missing your signature.')
}

/** A private task with comments, a reminder, and a request for more time. */
const seedTaskUpdates = async (client: SeedClient, settlement: SeedSettlement): Promise<void> => {
  const authority = await settlement.createTask('Lawyer', 'Buyer', {
    title: 'Return the signed authority',
    description: 'Sign pages 2 and 4 in front of a witness who is not family.',
    isPrivate: true,
    dueAt: getTimeInDays(5, 17),
  })
  const map = await settlement.createTask('Lawyer', 'Agent', {
    title: 'Send the boundary map',
    dueAt: getTimeInDays(4, 17),
  })

  await client.advanceClock(getTimeInHours(-3))
  await settlement.postTaskUpdate('Lawyer', map, 'remind')
  await settlement.postTaskUpdate('Buyer', authority, 'seen', { dueAt: authority.dueAt })
  await settlement.postTaskUpdate('Buyer', authority, 'comments', {
    body: 'Can my neighbour be the witness?',
  })

  await client.advanceClock(getTimeInHours(-2))
  await settlement.postTaskUpdate('Lawyer', authority, 'comments', {
    body: 'Yes, if they are over 18.',
  })
  await settlement.postTaskUpdate('Agent', map, 'extension-request', {
    dueAt: getTimeInDays(7, 17),
    reason: 'The sellers’ surveyor is away this week.',
  })
}

const seedLastDay = async (client: SeedClient, settlement: SeedSettlement): Promise<void> => {
  await settlement.uploadDocument('Lawyer', 'Contract', 'Draft contract of sale')
  await settlement.createTask('Lawyer', 'Buyer', {
    title: 'Read the draft contract',
    dueAt: getTimeInDays(12, 17),
  })
  const statement = await settlement.uploadDocument('Buyer', 'DepositProof', 'Savings statement')

  await client.advanceClock(getTimeInHours(-18))
  await settlement.updateStage('TitleSearch', {
    status: 'Blocked',
    blockedReason: 'Waiting for the boundary map',
  })
  const query = await settlement.openQuery(
    'Buyer',
    'Who maintains the back wall?',
    'The wall behind the shed is leaning. Is it ours or the neighbour’s?',
  )
  await settlement.replyToQuery('Lawyer', query, 'The title plan is unclear. Jack, can you ask?')
  await seedTaskUpdates(client, settlement)

  await client.advanceClock(getTimeInHours(-1))
  await settlement.replyToQuery(
    'Agent',
    query,
    'The sellers say it is shared. The map is on its way.',
  )
  await settlement.reviewDocument('Adviser', statement)
  await settlement.updateStage('DepositPaid', { status: 'Complete' })
  await settlement.updateStage('FinanceCleared', {
    status: 'InProgress',
    note: 'Two conditions left: home insurance and the valuation.',
  })
}

/** The purchase that all four test logins share. Only its last day's notifications are unread. */
export const seedHarbourView = async (client: SeedClient, team: Team): Promise<void> => {
  const settlement = await SeedSettlement.create(client, team, {
    address: '14 Harbour View, Howth, Dublin 13',
    price: 385_000_00,
    targetDate: getDateInDays(35),
  })
  await seedEarlyStages(client, settlement)
  await seedTasks(client, settlement)

  for (const member of Object.values(team)) {
    await client.post(member, '/notifications/read', { all: true })
  }
  await seedLastDay(client, settlement)
}
