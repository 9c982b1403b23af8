import { randomUUID } from 'node:crypto'

import { ROLES } from '../../src/schemas/common.js'
import { createAccount, type Account } from '../support/accounts.js'
import { listEvents, markRead } from '../support/feeds.js'
import { listItems } from '../support/lists.js'
import {
  listMessages,
  openQuery,
  patchResolved,
  postQuery,
  postReply,
} from '../support/propertyQueries.js'
import { cancelSettlement, createSettlement } from '../support/settlements.js'
import { createTeam } from '../support/team.js'

const listQueries = (member: Account, settlement: { id: string }, filter = {}) =>
  listItems(member, '/queries', { settlementId: settlement.id, ...filter })

describe('opening a query', () => {
  it.each(ROLES)('is possible for the %s, and every member sees it', async (role) => {
    const { members, settlement } = await createTeam()

    await openQuery(members[role], settlement)

    for (const member of Object.values(members)) {
      expect(await listQueries(member, settlement)).toMatchObject([
        { title: 'Boundary wall', authorId: members[role].id, resolved: false },
      ])
    }
  })

  it('stores one query and one message when it is sent twice', async () => {
    const { buyer, settlement } = await createTeam()
    const fields = { id: randomUUID() }
    await openQuery(buyer, settlement, fields)

    const query = await openQuery(buyer, settlement, fields)

    expect(await listQueries(buyer, settlement)).toHaveLength(1)
    expect(await listMessages(buyer, query)).toHaveLength(1)
  })

  it('does not return another settlement’s query that has the same id', async () => {
    const { buyer, settlement } = await createTeam()
    const { id } = await openQuery(buyer, settlement)
    const nonMember = await createAccount()

    await postQuery(nonMember, await createSettlement(nonMember), { id }).expect(403)
  })

  it.each([
    ['title', 'empty', ' '],
    ['title', '201 characters long', 't'.repeat(201)],
    ['body', 'empty', '\n'],
  ])('names the field when %s is %s', async (field, _description, value) => {
    const { buyer, settlement } = await createTeam()

    const response = await postQuery(buyer, settlement, { [field]: value }).expect(400)

    expect(response.body.fieldErrors).toMatchObject([{ field }])
  })
})

describe('the list', () => {
  it('shows each last message, latest first', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const firstQuery = await openQuery(buyer, settlement)
    await openQuery(buyer, settlement, { title: 'Boiler', body: 'How old is it?' })

    await postReply(lawyer, firstQuery).expect(201)

    expect(await listQueries(buyer, settlement)).toMatchObject([
      { title: 'Boundary wall', lastMessage: { body: 'The neighbour does.', authorId: lawyer.id } },
      { title: 'Boiler', lastMessage: { body: 'How old is it?', authorId: buyer.id } },
    ])
  })

  it.each([true, false])('filters by resolved=%s', async (resolved) => {
    const { buyer, settlement } = await createTeam()
    await openQuery(buyer, settlement)
    await patchResolved(buyer, await openQuery(buyer, settlement), true).expect(200)

    expect(await listQueries(buyer, settlement, { resolved })).toMatchObject([{ resolved }])
  })

  it('marks a query unread only for the members who have not opened it', async () => {
    const { buyer, lawyer, agent, settlement } = await createTeam()
    const query = await openQuery(buyer, settlement)

    await markRead(lawyer, { refId: query.id })

    expect(await listQueries(agent, settlement)).toMatchObject([{ hasUnread: true }])
    expect(await listQueries(lawyer, settlement)).toMatchObject([{ hasUnread: false }])
    expect(await listQueries(buyer, settlement)).toMatchObject([{ hasUnread: false }])
  })
})

describe.each([true, false])('setting resolved=%s on the Lawyer’s query', (resolved) => {
  it.each([
    ['Buyer', 200],
    ['Lawyer', 200],
    ['Adviser', 403],
    ['Agent', 403],
  ] as const)('answers the %s with %i when the Agent is the owner', async (role, status) => {
    const { lawyer, members, settlement } = await createTeam('Agent')
    const query = await openQuery(lawyer, settlement)
    await patchResolved(lawyer, query, !resolved).expect(200)

    await patchResolved(members[role], query, resolved).expect(status)
  })
})

it('records one event when a query is resolved twice', async () => {
  const { buyer, settlement } = await createTeam()
  const query = await openQuery(buyer, settlement)

  await patchResolved(buyer, query, true).expect(200)
  await patchResolved(buyer, query, true).expect(200)

  const events = await listEvents(buyer, settlement, { kind: 'Query' })
  expect(events.map(({ type }) => type)).toEqual(['QueryResolved', 'QueryOpened'])
})

it('refuses every change to the queries of a Cancelled settlement', async () => {
  const { buyer, settlement } = await createTeam()
  const query = await openQuery(buyer, settlement)

  await cancelSettlement(buyer, settlement)

  await postQuery(buyer, settlement).expect(409)
  await postReply(buyer, query).expect(409)
  await patchResolved(buyer, query, true).expect(409)
})
