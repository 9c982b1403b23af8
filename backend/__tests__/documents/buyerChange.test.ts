import { createAccount, type Account } from '../support/accounts.js'
import { deleteAccount, registerAccount } from '../support/auth.js'
import { postVersion, uploadDocument } from '../support/documents.js'
import { createInvite, redeemInvite, revokeMember } from '../support/members.js'
import { createSettlement } from '../support/settlements.js'
import { createTask } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'

const joinAsBuyer = async (team: Pick<Team, 'owner' | 'settlement'>, account: Account) =>
  redeemInvite(account, await createInvite(team.owner, team.settlement, 'Buyer'))

/** Revokes the Buyer, and returns the response to another person's attempt to join as Buyer. */
const replaceBuyer = async (team: Team) => {
  await revokeMember(team.owner, team.settlement, team.buyer)
  return joinAsBuyer(team, await createAccount('Noor Haddad'))
}

const REFUSAL = { status: 409, body: { message: 'Start a new settlement for a new buyer' } }

describe('a different Buyer', () => {
  it('is refused once the former Buyer has uploaded a document', async () => {
    const team = await createTeam('Agent')
    await uploadDocument(team.buyer, team.settlement, { type: 'Other' })

    expect(await replaceBuyer(team)).toMatchObject(REFUSAL)
  })

  it('is refused once the former Buyer has uploaded a version of a Lawyer’s Contract', async () => {
    const team = await createTeam('Agent')
    const contract = await uploadDocument(team.lawyer, team.settlement, { type: 'Contract' })
    await postVersion(team.buyer, contract).expect(201)

    expect(await replaceBuyer(team)).toMatchObject(REFUSAL)
  })

  it.each(['DepositProof', 'Identity', 'LoanOffer'])(
    'is refused once the Adviser has uploaded a document of type %s',
    async (type) => {
      const team = await createTeam('Agent')
      await uploadDocument(team.adviser, team.settlement, { type })

      expect(await replaceBuyer(team)).toMatchObject(REFUSAL)
    },
  )

  it.each([
    [409, true],
    [200, false],
  ])(
    'gets %i after the former Buyer commented on a task with isPrivate %s',
    async (status, isPrivate) => {
      const team = await createTeam('Agent')
      const { id } = await createTask(team.adviser, team.settlement, { isPrivate })
      await team.buyer.post(`/tasks/${id}/comments`, { body: 'I owe €4,000' }).expect(201)

      expect(await replaceBuyer(team)).toMatchObject({ status })
    },
  )

  it('is refused after the document is deleted, because its events remain', async () => {
    const team = await createTeam('Agent')
    const { id } = await uploadDocument(team.buyer, team.settlement)
    await team.buyer.delete(`/documents/${id}`).expect(204)

    expect(await replaceBuyer(team)).toMatchObject(REFUSAL)
  })

  it('is refused although they registered the deleted Buyer’s email', async () => {
    const team = await createTeam('Agent')
    await uploadDocument(team.buyer, team.settlement)
    await deleteAccount(team.buyer)

    const account = await registerAccount({ email: team.buyer.email })

    expect(await joinAsBuyer(team, account)).toMatchObject(REFUSAL)
  })

  it('joins when the vault holds only a professional’s TitleDeed', async () => {
    const team = await createTeam('Agent')
    await uploadDocument(team.lawyer, team.settlement, { type: 'TitleDeed' })

    expect((await replaceBuyer(team)).status).toBe(200)
  })
})

it('lets the same Buyer return', async () => {
  const team = await createTeam('Agent')
  await uploadDocument(team.buyer, team.settlement)
  await revokeMember(team.owner, team.settlement, team.buyer)

  expect((await joinAsBuyer(team, team.buyer)).status).toBe(200)
})

it('lets the first Buyer join after the Adviser has uploaded a LoanOffer', async () => {
  const owner = await createAccount('Tom Keane')
  const settlement = await createSettlement(owner, { role: 'Adviser' })
  await uploadDocument(owner, settlement, { type: 'LoanOffer' })

  expect((await joinAsBuyer({ owner, settlement }, await createAccount())).status).toBe(200)
})

describe('a Buyer invite after the former Buyer has deleted their account', () => {
  const inviteAfterDeletion = async (ownerRole: 'Adviser' | 'Agent') => {
    const { owner, buyer, settlement } = await createTeam(ownerRole)
    await uploadDocument(buyer, settlement, { type: 'DepositProof' })
    await deleteAccount(buyer)
    return owner.post('/invites', { settlementId: settlement.id, role: 'Buyer' })
  }

  it('is refused to an owner who can see the former Buyer’s document', async () => {
    expect(await inviteAfterDeletion('Adviser')).toMatchObject(REFUSAL)
  })

  it('is created for an owner from whom that document is hidden', async () => {
    expect((await inviteAfterDeletion('Agent')).status).toBe(201)
  })
})
