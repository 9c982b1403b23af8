import { createAccount } from '../support/accounts.js'
import { listEvents } from '../support/feeds.js'
import { createSettlement } from '../support/settlements.js'

const REQUIRED_FIELDS = { address: '3 Mill Lane', targetDate: '2027-06-01' }

it('needs only an address and a date, and makes the creator the owning Buyer', async () => {
  const creator = await createAccount()

  const { body } = await creator.post('/settlements', REQUIRED_FIELDS).expect(201)

  expect(body).toMatchObject({
    ...REQUIRED_FIELDS,
    ownerId: creator.id,
    price: null,
    status: 'Active',
    progress: 0,
    members: [{ userId: creator.id, role: 'Buyer' }],
  })
})

it('generates nine Pending stages', async () => {
  const { stages } = await createSettlement(await createAccount())

  expect(stages).toMatchObject(
    Array.from({ length: 9 }, (_, index) => ({
      order: index + 1,
      status: 'Pending',
      dueDate: null,
    })),
  )
})

it('gives each stage its label, owning role and linked document type', async () => {
  const { stages } = await createSettlement(await createAccount())

  expect(
    stages.map((stage) => [stage.key, stage.label, stage.ownerRole, stage.linkedDocType]),
  ).toEqual([
    ['PreApproval', 'Pre-approval', 'Adviser', 'Identity'],
    ['OfferAccepted', 'Offer acceptance', 'Agent', null],
    ['DepositPaid', 'Deposit payment', 'Adviser', 'DepositProof'],
    ['FinanceCleared', 'Finance clearance', 'Adviser', 'LoanOffer'],
    ['TitleSearch', 'Title search', 'Lawyer', 'TitleDeed'],
    ['ContractsSigned', 'Contract signing', 'Lawyer', 'Contract'],
    ['Inspection', 'Inspection', 'Agent', null],
    ['StatementIssued', 'Settlement statement', 'Lawyer', 'SettlementStatement'],
    ['FundsReleased', 'Release of funds', 'Lawyer', null],
  ])
})

it.each([
  [{ role: 'Lawyer' }, { role: 'Lawyer' }],
  [
    { price: 4_500_000_050, currency: 'gbp' },
    { price: 4_500_000_050, currency: 'GBP' },
  ],
  [{ address: ' 3 Mill Lane,\r\nHowth\n\nDublin ' }, { address: '3 Mill Lane, Howth, Dublin' }],
  [{ address: '3  Mill\u00a0Lane ,\nHowth\tDublin' }, { address: '3 Mill Lane, Howth Dublin' }],
])('stores %j as %j', async (fields, expected) => {
  expect(await createSettlement(await createAccount(), fields)).toMatchObject(expected)
})

it.each([
  ['a blank address', { address: ' \n ' }],
  ['an address of 301 characters', { address: 'a'.repeat(301) }],
  ['a negative price', { price: -1 }],
  ['a fraction of a cent', { price: 0.5 }],
  ['29 February 2027', { targetDate: '2027-02-29' }],
])('refuses %s, naming the field', async (_description, fields) => {
  const creator = await createAccount()

  const { body } = await creator.post('/settlements', { ...REQUIRED_FIELDS, ...fields }).expect(400)

  expect(body.fieldErrors.map(({ field }) => field)).toEqual(Object.keys(fields))
})

it('returns the existing settlement for a repeated id, without a second event', async () => {
  const creator = await createAccount()
  const settlement = await createSettlement(creator)

  expect(await createSettlement(creator, { id: settlement.id })).toEqual(settlement)
  expect(await listEvents(creator, settlement)).toHaveLength(1)
})

it("refuses the id of another user's settlement", async () => {
  const { id } = await createSettlement(await createAccount())
  const nonMember = await createAccount()

  const { body } = await nonMember.post('/settlements', { ...REQUIRED_FIELDS, id }).expect(403)

  expect(body.code).toBe('RECORD_UNAVAILABLE')
})
