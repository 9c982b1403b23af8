import type { Role } from '../../src/schemas/common.js'
import type { Settlement } from '../../src/schemas/settlements.js'
import { createAccount, type Account } from './accounts.js'

export const DISPLAY_NAMES = {
  Buyer: 'Erin Byrne',
  Adviser: 'Tom Keane',
  Lawyer: 'Priya Nair',
  Agent: 'Jack Doyle',
}

export const createInvite = async (owner: Account, settlement: Settlement, role: Role) =>
  (await owner.post('/invites', { settlementId: settlement.id, role }).expect(201)).body

export const redeemInvite = (account: Account, { code }: { code: string }) =>
  account.post(`/invites/${encodeURIComponent(code)}/join`)

export const joinSettlement = async (
  owner: Account,
  settlement: Settlement,
  role: Role,
  account: Account,
) => {
  await redeemInvite(account, await createInvite(owner, settlement, role)).expect(200)
}

/** Creates an account that joins in `role`. */
export const addMember = async (owner: Account, settlement: Settlement, role: Role) => {
  const member = await createAccount(DISPLAY_NAMES[role])
  await joinSettlement(owner, settlement, role, member)
  return member
}

export const revokeMember = (owner: Account, settlement: Settlement, member: Account) =>
  owner.delete(`/settlements/${settlement.id}/members/${member.id}`).expect(204)

export const transferOwnership = (owner: Account, settlement: { id: string }, newOwner: Account) =>
  owner.post(`/settlements/${settlement.id}/transfer-ownership`, { userId: newOwner.id })

export const leaveSettlement = (member: Account, settlement: { id: string }) =>
  member.delete(`/settlements/${settlement.id}/members/${member.id}`)
