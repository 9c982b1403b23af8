import { randomUUID } from 'node:crypto'

import { createAccount, type Account } from '../support/accounts.js'
import { getTimeInHours, setClock } from '../support/clock.js'
import { listItems } from '../support/lists.js'
import { addMember, createInvite, redeemInvite, revokeMember } from '../support/members.js'
import { listMessages, openQuery, postQuery, postReply } from '../support/propertyQueries.js'
import { createSettlement, getSettlement } from '../support/settlements.js'

const createPurchase = async () => {
  const buyer = await createAccount()
  return { buyer, settlement: await createSettlement(buyer) }
}

const postSettlement = (owner: Account, fields: object) =>
  owner.post('/settlements', { address: '1 Mill Lane', targetDate: '2027-09-30', ...fields })

describe.each([
  {
    path: '/settlements',
    firstValues: { address: '1 Mill Lane', targetDate: '2027-09-30', role: 'Buyer' },
    secondValues: { address: '2 Mill Lane', targetDate: '2027-10-07', role: 'Lawyer' },
  },
  {
    path: '/queries',
    otherValues: { body: 'It was in the photos.' },
    firstValues: { title: 'Is the shed included?' },
    secondValues: { title: 'Is the greenhouse included?' },
  },
  { path: '/invites', firstValues: { role: 'Adviser' }, secondValues: { role: 'Agent' } },
])('a form that posts to $path', ({ path, otherValues, firstValues, secondValues }) => {
  /** Sends each attempt with one id, and returns the resulting records. */
  const submitAttempts = async (...attempts: object[]) => {
    const user = await createAccount()
    const scope = path === '/settlements' ? {} : { settlementId: (await createSettlement(user)).id }
    const id = randomUUID()
    for (const attempt of attempts) {
      await user.post(path, { id, ...scope, ...otherValues, ...attempt }).expect(201)
    }
    return listItems(user, path, scope)
  }

  it('keeps one record with the values of the latest revision', async () => {
    const records = await submitAttempts(firstValues, { ...secondValues, revision: 2 })

    expect(records).toMatchObject([secondValues])
  })

  it('changes nothing for a repeated id without a revision', async () => {
    expect(await submitAttempts(firstValues, secondValues)).toMatchObject([firstValues])
  })

  it.each([1, 2, 3])('ignores revision %d when it arrives after revision 3', async (revision) => {
    const records = await submitAttempts(
      { ...secondValues, revision: 3 },
      { ...firstValues, revision },
    )

    expect(records).toMatchObject([secondValues])
  })
})

describe('a revised settlement', () => {
  it('is refused once another member has joined', async () => {
    const { buyer, settlement } = await createPurchase()
    const agent = await addMember(buyer, settlement, 'Agent')

    const { body } = await postSettlement(buyer, { id: settlement.id, revision: 2 }).expect(409)

    expect(body.code).toBe('ALREADY_SAVED')
    expect((await getSettlement(agent, settlement)).address).toBe(settlement.address)
  })

  it("does not replace another user's settlement", async () => {
    const { buyer, settlement } = await createPurchase()

    await postSettlement(await createAccount(), { id: settlement.id, revision: 2 }).expect(403)

    expect((await getSettlement(buyer, settlement)).address).toBe(settlement.address)
  })
})

describe('a revised query', () => {
  const revisedFields = { revision: 2, body: 'Who repairs it?' }
  const listBodies = async (member: Account, query: { id: string }) =>
    (await listMessages(member, query)).map(({ body }) => body).reverse()

  it('replaces its unanswered message', async () => {
    const { buyer, settlement } = await createPurchase()
    const query = await openQuery(buyer, settlement)

    await openQuery(buyer, settlement, { id: query.id, ...revisedFields })

    expect(await listBodies(buyer, query)).toEqual(['Who repairs it?'])
  })

  it('keeps a message that was answered, and adds the new text', async () => {
    const { buyer, settlement } = await createPurchase()
    const query = await openQuery(buyer, settlement)
    await postReply(await addMember(buyer, settlement, 'Agent'), query).expect(201)

    await openQuery(buyer, settlement, { id: query.id, ...revisedFields })

    expect(await listBodies(buyer, query)).toEqual([
      'Who maintains it?',
      'The neighbour does.',
      'Who repairs it?',
    ])
  })

  it('keeps a message that is a day old, and adds the new text', async () => {
    const { buyer, settlement } = await createPurchase()
    const query = await openQuery(buyer, settlement)
    setClock(getTimeInHours(25))

    await openQuery(buyer, settlement, { id: query.id, ...revisedFields })

    expect(await listBodies(buyer, query)).toEqual(['Who maintains it?', 'Who repairs it?'])
  })

  it('is refused for a member who is not its author', async () => {
    const { buyer, settlement } = await createPurchase()
    const agent = await addMember(buyer, settlement, 'Agent')
    const query = await openQuery(buyer, settlement)

    await postQuery(agent, settlement, { id: query.id, ...revisedFields }).expect(403)

    expect(await listBodies(buyer, query)).toEqual(['Who maintains it?'])
  })
})

it('refuses a revised invite whose first code was used', async () => {
  const { buyer, settlement } = await createPurchase()
  const fields = { id: randomUUID(), settlementId: settlement.id }
  const { body: invite } = await buyer.post('/invites', { ...fields, role: 'Agent' }).expect(201)
  await redeemInvite(await createAccount(), invite).expect(200)

  const { body } = await buyer.post('/invites', { ...fields, role: 'Lawyer', revision: 2 })

  expect(body.code).toBe('ALREADY_SAVED')
})

describe('a repeated join', () => {
  const joinWithKey = async () => {
    const { buyer, settlement } = await createPurchase()
    const invite = await createInvite(buyer, settlement, 'Agent')
    const agent = await createAccount()
    const postJoin = (key: string) => redeemInvite(agent, invite).set('Idempotency-Key', key)
    await postJoin('first-form').expect(200)
    return { buyer, agent, settlement, postJoin }
  }

  it('succeeds with the same Idempotency-Key', async () => {
    const { settlement, postJoin } = await joinWithKey()

    const { body } = await postJoin('first-form').expect(200)

    expect(body).toMatchObject({ id: settlement.id, role: 'Agent' })
  })

  it('finds the code used with another Idempotency-Key', async () => {
    const { postJoin } = await joinWithKey()

    expect((await postJoin('second-form')).body.code).toBe('INVITE_USED')
  })

  it('returns nothing to a member who was revoked in between', async () => {
    const { buyer, agent, settlement, postJoin } = await joinWithKey()
    await revokeMember(buyer, settlement, agent)

    expect((await postJoin('first-form')).body.code).toBe('RECORD_UNAVAILABLE')
  })
})
