import type { Account } from './accounts.js'

export const transferOwnership = (owner: Account, settlement: { id: string }, newOwner: Account) =>
  owner.post(`/settlements/${settlement.id}/transfer-ownership`, { userId: newOwner.id })

export const leaveSettlement = (member: Account, settlement: { id: string }) =>
  member.delete(`/settlements/${settlement.id}/members/${member.id}`)

export const redeemInvite = (account: Account, { code }: { code: string }) =>
  account.post(`/invites/${encodeURIComponent(code)}/join`)
