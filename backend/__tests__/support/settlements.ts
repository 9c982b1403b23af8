import { ROLES, type Role } from '../../src/schemas/common.js'
import type { Settlement } from '../../src/schemas/settlements.js'
import { STAGE_KEYS, type StageKey } from '../../src/schemas/stages.js'
import { createAccount, type Account } from './accounts.js'

const DISPLAY_NAMES = {
  Buyer: 'Erin Byrne',
  Adviser: 'Tom Keane',
  Lawyer: 'Priya Nair',
  Agent: 'Jack Doyle',
}

export const createSettlement = async (owner: Account, fields = {}): Promise<Settlement> => {
  const body = {
    address: '14 Harbour View, Howth',
    targetDate: '2027-09-30',
    timeZone: 'Europe/London',
    ...fields,
  }
  return (await owner.post('/settlements', body).expect(201)).body
}

export const getSettlement = async (member: Account, { id }: { id: string }): Promise<Settlement> =>
  (await member.get(`/settlements/${id}`).expect(200)).body

export const createInvite = async (owner: Account, settlement: Settlement, role: Role) =>
  (await owner.post('/invites', { settlementId: settlement.id, role }).expect(201)).body

/** Creates an account that joins in `role`. */
export const addMember = async (owner: Account, settlement: Settlement, role: Role) => {
  const member = await createAccount(DISPLAY_NAMES[role])
  const { code } = await createInvite(owner, settlement, role)
  await member.post(`/invites/${code}/join`).expect(200)
  return member
}

export const revokeMember = (owner: Account, settlement: Settlement, member: Account) =>
  owner.delete(`/settlements/${settlement.id}/members/${member.id}`).expect(204)

/** A settlement with one member in each role, and no unread notifications. */
export const createTeam = async (ownerRole: Role = 'Buyer', settlementFields = {}) => {
  const owner = await createAccount(DISPLAY_NAMES[ownerRole])
  const settlement = await createSettlement(owner, { ...settlementFields, role: ownerRole })

  const members = {} as Record<Role, Account>
  for (const role of ROLES) {
    members[role] = role === ownerRole ? owner : await addMember(owner, settlement, role)
  }
  for (const member of Object.values(members)) {
    await member.post('/notifications/read', { all: true }).expect(204)
  }

  const { Buyer: buyer, Adviser: adviser, Lawyer: lawyer, Agent: agent } = members
  return { settlement, owner, members, buyer, adviser, lawyer, agent }
}

export type Team = Awaited<ReturnType<typeof createTeam>>

export const getStage = (settlement: Settlement, key: StageKey) =>
  settlement.stages[STAGE_KEYS.indexOf(key)]!

export const patchStage = (member: Account, settlement: Settlement, key: StageKey, body: object) =>
  member.patch(`/stages/${getStage(settlement, key).id}`, body)

/** `buyer` must own the settlement. */
export const completeStages = async (
  buyer: Account,
  settlement: Settlement,
  stageCount: number,
) => {
  for (const key of STAGE_KEYS.slice(0, stageCount)) {
    await patchStage(buyer, settlement, key, { status: 'Complete' }).expect(200)
  }
}

export const cancelSettlement = (owner: Account, settlement: Settlement) =>
  owner.post(`/settlements/${settlement.id}/cancel`, { reason: 'The seller withdrew' }).expect(200)
