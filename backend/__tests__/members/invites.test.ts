import type { Role } from '../../src/schemas/common.js'
import { createAccount } from '../support/accounts.js'
import { getTimeInHours, setClock } from '../support/clock.js'
import { listItems } from '../support/lists.js'
import { addMember, createInvite, redeemInvite, revokeMember } from '../support/members.js'
import { cancelSettlement, createSettlement, getSettlement } from '../support/settlements.js'
import { database } from '../support/testServer.js'

const createOpenInvite = async (role: Role = 'Adviser') => {
  const owner = await createAccount('Jack Doyle')
  const settlement = await createSettlement(owner, { role: 'Agent' })
  const invite = await createInvite(owner, settlement, role)
  return { owner, settlement, invite, invitee: await createAccount() }
}

describe('a code', () => {
  it('has six characters, none of which look alike', async () => {
    const { owner, settlement } = await createOpenInvite()

    for (let index = 0; index < 20; index++) {
      expect((await createInvite(owner, settlement, 'Lawyer')).code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/)
    }
  })

  it('shows the property and the role without joining', async () => {
    const { settlement, invite, invitee } = await createOpenInvite()

    const { body } = await invitee.get(`/invites/${invite.code}`).expect(200)

    expect(body).toMatchObject({
      address: settlement.address,
      role: 'Adviser',
      inviter: { displayName: 'Jack Doyle' },
    })
    expect(await listItems(invitee, '/settlements')).toEqual([])
  })

  it('adds the settlement to the list of whoever redeems it', async () => {
    const { settlement, invite, invitee } = await createOpenInvite()

    await redeemInvite(invitee, invite).expect(200)

    expect(await listItems(invitee, '/settlements')).toMatchObject([
      { id: settlement.id, role: 'Adviser' },
    ])
  })

  it.each([
    ['K7M4XP', 'k7m-4xp'],
    ['K7M4XQ', ' K7M 4XQ\n'],
    ['K7M4XR', 'K7m–4xR'],
  ])('%s can be typed as %j', async (code, typedCode) => {
    const { settlement, invite, invitee } = await createOpenInvite()
    await database.system.execute('UPDATE invites SET code = $2 WHERE code = $1', [
      invite.code,
      code,
    ])

    const { body } = await redeemInvite(invitee, { code: typedCode }).expect(200)

    expect(body.id).toBe(settlement.id)
  })

  it('cannot be used twice', async () => {
    const { invite, invitee } = await createOpenInvite()
    await redeemInvite(invitee, invite).expect(200)

    const { body } = await redeemInvite(await createAccount(), invite).expect(409)

    expect(body.message).toBe('Code already used')
  })

  it('admits one of ten accounts that redeem it at once', async () => {
    const { owner, settlement, invite } = await createOpenInvite()
    const accounts = await Promise.all(Array.from({ length: 10 }, () => createAccount()))

    const responses = await Promise.all(accounts.map((account) => redeemInvite(account, invite)))

    expect(responses.filter(({ body }) => body.code === 'INVITE_USED')).toHaveLength(9)
    expect((await getSettlement(owner, settlement)).members).toHaveLength(2)
  })

  it.each([
    [7 * 24 - 1, { role: 'Adviser' }],
    [7 * 24 + 1, { message: 'Code expired' }],
  ])('redeemed after %i hours gives %j', async (hourCount, expected) => {
    const { invite, invitee } = await createOpenInvite()
    setClock(getTimeInHours(hourCount))

    expect((await redeemInvite(invitee, invite)).body).toMatchObject(expected)
  })

  it('is not found if nobody created it', async () => {
    const { body } = await redeemInvite(await createAccount(), { code: '000000' }).expect(403)

    expect(body.message).toBe('Code not found')
  })

  it('is refused after ten wrong ones, with the limit named', async () => {
    const { invite, invitee } = await createOpenInvite()
    for (let index = 0; index < 10; index++) await invitee.get('/invites/000000').expect(403)

    const { body } = await redeemInvite(invitee, invite).expect(429)

    expect(body.detail).toBe('The limit is 10 in 15 minutes.')
  })

  it('stays unused when a member redeems it', async () => {
    const { owner, invite, invitee } = await createOpenInvite()

    expect((await redeemInvite(owner, invite)).body.code).toBe('ALREADY_MEMBER')
    expect((await redeemInvite(invitee, invite)).status).toBe(200)
  })

  it('is refused while the settlement is Cancelled', async () => {
    const { owner, settlement, invite, invitee } = await createOpenInvite()
    await cancelSettlement(owner, settlement)

    const { body } = await redeemInvite(invitee, invite).expect(409)

    expect(body.code).toBe('SETTLEMENT_CANCELLED')
  })
})

describe('open invites', () => {
  it('are listed without the used and expired ones', async () => {
    const { owner, settlement } = await createOpenInvite()
    setClock(getTimeInHours(8 * 24))
    await addMember(owner, settlement, 'Buyer')
    const openInvite = await createInvite(owner, settlement, 'Lawyer')

    expect(await listItems(owner, '/invites', { settlementId: settlement.id })).toEqual([
      openInvite,
    ])
  })

  it('stop working once the owner cancels them', async () => {
    const { owner, invite, invitee } = await createOpenInvite()

    await owner.delete(`/invites/${invite.code}`).expect(204)

    expect((await redeemInvite(invitee, invite)).body.message).toBe('Code cancelled')
  })

  it('do not count as guesses once cancelled', async () => {
    const { owner, settlement, invite, invitee } = await createOpenInvite()
    await owner.delete(`/invites/${invite.code}`).expect(204)
    for (let index = 0; index < 10; index++) await redeemInvite(invitee, invite).expect(409)

    const response = await redeemInvite(invitee, await createInvite(owner, settlement, 'Adviser'))

    expect(response.status).toBe(200)
  })

  it('are not listed once cancelled', async () => {
    const { owner, settlement, invite } = await createOpenInvite()

    await owner.delete(`/invites/${invite.code}`).expect(204)

    expect(await listItems(owner, '/invites', { settlementId: settlement.id })).toEqual([])
  })

  it('cannot be listed, created or cancelled by another member', async () => {
    const { owner, settlement, invite } = await createOpenInvite()
    const buyer = await addMember(owner, settlement, 'Buyer')
    const query = { settlementId: settlement.id }

    await buyer.get('/invites').query(query).expect(403)
    await buyer.post('/invites', { ...query, role: 'Lawyer' }).expect(403)
    await buyer.delete(`/invites/${invite.code}`)

    expect(await listItems(owner, '/invites', query)).toEqual([invite])
  })
})

describe('the one-Buyer rule', () => {
  it('refuses an invite for a second Buyer', async () => {
    const owner = await createAccount()
    const { id } = await createSettlement(owner, { role: 'Buyer' })

    const { body } = await owner.post('/invites', { settlementId: id, role: 'Buyer' }).expect(409)

    expect(body.code).toBe('BUYER_EXISTS')
  })

  it('admits one of two Buyers who join at once', async () => {
    const { owner, settlement, invite, invitee } = await createOpenInvite('Buyer')
    const secondInvite = await createInvite(owner, settlement, 'Buyer')
    const secondInvitee = await createAccount()

    const responses = await Promise.all([
      redeemInvite(invitee, invite),
      redeemInvite(secondInvitee, secondInvite),
    ])

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['BUYER_EXISTS', undefined])
  })

  it('leaves a refused code usable for when the Buyer has gone', async () => {
    const { owner, settlement, invite, invitee } = await createOpenInvite('Buyer')
    const buyer = await addMember(owner, settlement, 'Buyer')
    await redeemInvite(invitee, invite).expect(409)

    await revokeMember(owner, settlement, buyer)

    expect((await redeemInvite(invitee, invite)).body.role).toBe('Buyer')
  })
})

it('refuses a 21st member, naming the limit', async () => {
  const { owner, settlement, invite, invitee } = await createOpenInvite()
  for (let index = 0; index < 19; index++) await addMember(owner, settlement, 'Lawyer')

  const { body } = await redeemInvite(invitee, invite).expect(409)

  expect(body.message).toBe('A settlement can have up to 20 members.')
})
