import { ROLES } from '../../src/schemas/common.js'
import type { Settlement } from '../../src/schemas/settlements.js'
import { STAGE_KEYS } from '../../src/schemas/stages.js'
import { createAccount, type Account } from '../support/accounts.js'
import { addMember } from '../support/members.js'
import { createSettlement, getSettlement } from '../support/settlements.js'
import { getStage, patchStage } from '../support/stages.js'
import { createTeam } from '../support/team.js'

const ROLE_STAGES = {
  Buyer: [],
  Adviser: ['PreApproval', 'DepositPaid', 'FinanceCleared'],
  Lawyer: ['TitleSearch', 'ContractsSigned', 'StatementIssued', 'FundsReleased'],
  Agent: ['OfferAccepted', 'Inspection'],
}

/** Sends `changes` to all nine stages. Each one that refuses must answer ACTION_FORBIDDEN. */
const listAcceptingStages = async (member: Account, settlement: Settlement, changes: object) => {
  const acceptedKeys = []
  for (const key of STAGE_KEYS) {
    const { status, body } = await patchStage(member, settlement, key, changes)
    if (status === 200) acceptedKeys.push(key)
    expect(body).toMatchObject(status === 200 ? changes : { code: 'ACTION_FORBIDDEN' })
  }
  return acceptedKeys
}

describe.each([
  { role: 'Buyer', ownerRole: 'Buyer', editableKeys: STAGE_KEYS },
  { role: 'Buyer', ownerRole: 'Lawyer', editableKeys: ROLE_STAGES.Buyer },
  { role: 'Adviser', ownerRole: 'Adviser', editableKeys: ROLE_STAGES.Adviser },
  { role: 'Adviser', ownerRole: 'Buyer', editableKeys: ROLE_STAGES.Adviser },
  { role: 'Lawyer', ownerRole: 'Lawyer', editableKeys: ROLE_STAGES.Lawyer },
  { role: 'Lawyer', ownerRole: 'Buyer', editableKeys: ROLE_STAGES.Lawyer },
  { role: 'Agent', ownerRole: 'Agent', editableKeys: ROLE_STAGES.Agent },
  { role: 'Agent', ownerRole: 'Buyer', editableKeys: ROLE_STAGES.Agent },
] as const)(
  'the $role in a full team that the $ownerRole owns',
  ({ role, ownerRole, editableKeys }) => {
    const schedulableKeys = role === 'Agent' ? STAGE_KEYS : []

    it.each([
      [{ status: 'InProgress' }, editableKeys],
      [{ note: 'Chased by phone' }, editableKeys],
      [{ dueDate: '2027-03-01' }, schedulableKeys],
    ])('can apply %j to %j only', async (changes, expectedKeys) => {
      const { members, settlement } = await createTeam(ownerRole)

      expect(await listAcceptingStages(members[role], settlement, changes)).toEqual(expectedKeys)
    })

    it('gets permissions that say so', async () => {
      const { members, settlement } = await createTeam(ownerRole)

      const { stages } = await getSettlement(members[role], settlement)

      expect(stages.map(({ permissions }) => permissions)).toEqual(
        STAGE_KEYS.map((key) => ({
          canEdit: editableKeys.includes(key),
          canSetDueDate: role === 'Agent',
        })),
      )
    })
  },
)

describe('roles without a member', () => {
  it.each(ROLES)('let an owning %s complete and date every stage', async (role) => {
    const owner = await createAccount()
    const settlement = await createSettlement(owner, { role })
    const changes = { status: 'Complete', dueDate: '2027-03-01' }

    expect(await listAcceptingStages(owner, settlement, changes)).toEqual(STAGE_KEYS)
  })

  it('give nothing to a member who is not the owner', async () => {
    const owner = await createAccount()
    const settlement = await createSettlement(owner, { role: 'Lawyer' })
    const buyer = await addMember(owner, settlement, 'Buyer')

    expect(await listAcceptingStages(buyer, settlement, { status: 'InProgress' })).toEqual([])
  })
})

it('saves no field of an edit that includes a forbidden one', async () => {
  const { adviser, settlement } = await createTeam()

  await patchStage(adviser, settlement, 'PreApproval', {
    status: 'InProgress',
    dueDate: '2027-03-01',
  }).expect(403)

  expect(getStage(await getSettlement(adviser, settlement), 'PreApproval')).toMatchObject({
    status: 'Pending',
    dueDate: null,
  })
})
