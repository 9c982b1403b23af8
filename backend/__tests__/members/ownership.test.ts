import { createAccount } from '../support/accounts.js'
import { listUnreadNotifications } from '../support/feeds.js'
import { listItems } from '../support/lists.js'
import {
  createInvite,
  leaveSettlement,
  redeemInvite,
  revokeMember,
  transferOwnership,
} from '../support/members.js'
import { getSettlement } from '../support/settlements.js'
import { createTeam } from '../support/team.js'

it('refuses to let the owner leave', async () => {
  const { owner, settlement } = await createTeam()

  const { body } = await leaveSettlement(owner, settlement).expect(409)

  expect(body.message).toBe('Make another member the owner before you leave.')
})

it('lets the previous owner leave after a transfer', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  await transferOwnership(buyer, settlement, lawyer).expect(200)

  await leaveSettlement(buyer, settlement).expect(204)

  expect(await listItems(buyer, '/settlements')).toEqual([])
})

it("passes the owner's permissions to the new owner", async () => {
  const { buyer, lawyer, settlement } = await createTeam()

  const { body } = await transferOwnership(buyer, settlement, lawyer).expect(200)

  expect(body.permissions).toMatchObject({ canInvite: false, canRevoke: false, canLeave: true })
  expect(await getSettlement(lawyer, settlement)).toMatchObject({
    ownerId: lawyer.id,
    permissions: { canInvite: true, canRevoke: true, canLeave: false },
  })
})

it('refuses a transfer by a member who is not the owner', async () => {
  const { lawyer, settlement } = await createTeam()

  const { body } = await transferOwnership(lawyer, settlement, lawyer).expect(403)

  expect(body.code).toBe('ACTION_FORBIDDEN')
})

it('refuses a transfer to a non-member', async () => {
  const { owner, settlement } = await createTeam()

  const { body } = await transferOwnership(owner, settlement, await createAccount()).expect(409)

  expect(body.code).toBe('MEMBER_INACTIVE')
})

it('accepts a repeated transfer without a second notification', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  await transferOwnership(buyer, settlement, lawyer).expect(200)

  await transferOwnership(buyer, settlement, lawyer).expect(200)

  expect(await listUnreadNotifications(lawyer)).toMatchObject([
    { summary: 'Erin made you the owner' },
  ])
})

it('keeps an active owner when a member leaves during a transfer to them', async () => {
  const { buyer, lawyer, settlement } = await createTeam()

  await Promise.all([
    transferOwnership(buyer, settlement, lawyer),
    leaveSettlement(lawyer, settlement),
  ])

  const { ownerId, members } = await getSettlement(buyer, settlement)
  expect(members.map(({ userId }) => userId)).toContain(ownerId)
})

it("shows the new owner the previous owner's open invites", async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  const invite = await createInvite(buyer, settlement, 'Adviser')

  await transferOwnership(buyer, settlement, lawyer).expect(200)

  expect(await listItems(lawyer, '/invites', { settlementId: settlement.id })).toEqual([invite])
})

it('does not let a revoked previous owner return with a code that they created', async () => {
  const { buyer, agent, settlement } = await createTeam('Agent')
  const invite = await createInvite(agent, settlement, 'Adviser')
  await transferOwnership(agent, settlement, buyer).expect(200)

  await revokeMember(buyer, settlement, agent)

  expect((await redeemInvite(agent, invite)).body.message).toBe('Code cancelled')
})

it('tells the owner that an invite ended with the previous owner’s membership', async () => {
  const { buyer, agent, settlement } = await createTeam('Agent')
  await createInvite(agent, settlement, 'Adviser')
  await transferOwnership(agent, settlement, buyer).expect(200)

  await leaveSettlement(agent, settlement).expect(204)

  const [newestNotification] = await listUnreadNotifications(buyer)
  expect(newestNotification?.summary).toBe('The Adviser invite was cancelled because Jack left')
})
