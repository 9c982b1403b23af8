import { ROLES, type Role } from '../../src/schemas/common.js'
import { createAccount, type Account } from './accounts.js'
import { markRead } from './feeds.js'
import { addMember, DISPLAY_NAMES } from './members.js'
import { createSettlement } from './settlements.js'

/** A settlement with one member in each role, and no unread notifications. */
export const createTeam = async (ownerRole: Role = 'Buyer', settlementFields = {}) => {
  const owner = await createAccount(DISPLAY_NAMES[ownerRole])
  const settlement = await createSettlement(owner, { ...settlementFields, role: ownerRole })

  const members = {} as Record<Role, Account>
  for (const role of ROLES) {
    members[role] = role === ownerRole ? owner : await addMember(owner, settlement, role)
  }
  for (const member of Object.values(members)) {
    await markRead(member)
  }

  const { Buyer: buyer, Adviser: adviser, Lawyer: lawyer, Agent: agent } = members
  return { settlement, owner, members, buyer, adviser, lawyer, agent }
}

export type Team = Awaited<ReturnType<typeof createTeam>>
