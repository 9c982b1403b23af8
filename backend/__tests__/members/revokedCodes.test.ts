import { createAccount } from '../support/accounts.js'
import { createInvite, leaveSettlement, redeemInvite, revokeMember } from '../support/members.js'
import { createTeam } from '../support/team.js'
import { database } from '../support/testServer.js'

const createTeamWithOpenInvite = async () => {
  const team = await createTeam()
  return { ...team, invite: await createInvite(team.owner, team.settlement, 'Lawyer') }
}

describe('a code made before a revocation', () => {
  it('does not admit the revoked member', async () => {
    const { owner, lawyer, settlement, invite } = await createTeamWithOpenInvite()
    await revokeMember(owner, settlement, lawyer)

    const { body } = await redeemInvite(lawyer, invite).expect(409)

    expect(body.code).toBe('INVITE_PREDATES_REVOCATION')
  })

  it('shows the revoked member no preview', async () => {
    const { owner, lawyer, settlement, invite } = await createTeamWithOpenInvite()
    await revokeMember(owner, settlement, lawyer)

    expect((await lawyer.get(`/invites/${invite.code}`)).status).toBe(409)
  })

  it('does not admit a member who left just before being revoked', async () => {
    const { owner, lawyer, settlement, invite } = await createTeamWithOpenInvite()
    await leaveSettlement(lawyer, settlement).expect(204)
    await revokeMember(owner, settlement, lawyer)

    expect((await redeemInvite(lawyer, invite)).body.code).toBe('INVITE_PREDATES_REVOCATION')
  })

  it('still admits someone else', async () => {
    const { owner, lawyer, settlement, invite } = await createTeamWithOpenInvite()
    await revokeMember(owner, settlement, lawyer)

    expect((await redeemInvite(await createAccount(), invite)).status).toBe(200)
  })

  it('cannot be changed by the revoked member at the database role', async () => {
    const { owner, lawyer, settlement } = await createTeamWithOpenInvite()
    await revokeMember(owner, settlement, lawyer)

    const rowCount = await database.runUserTransaction(lawyer.id, (transaction) =>
      transaction.execute(`UPDATE invites SET revoked_user_ids = '{}'`),
    )

    expect(rowCount).toBe(0)
  })
})

it('lets a member who left return with an earlier code', async () => {
  const { adviser, settlement, invite } = await createTeamWithOpenInvite()
  await leaveSettlement(adviser, settlement).expect(204)

  expect((await redeemInvite(adviser, invite)).body.role).toBe('Lawyer')
})
