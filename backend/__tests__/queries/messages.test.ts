import { randomUUID } from 'node:crypto'

import { listMessages, openQuery, patchResolved, postReply } from '../support/propertyQueries.js'
import { collectLiveMessages } from '../support/sockets.js'
import { createTeam } from '../support/team.js'

const { buyer, lawyer, agent, settlement } = await createTeam()
let query: { id: string }

beforeEach(async () => {
  query = await openQuery(buyer, settlement)
})

it.each(['a', '🏠'])('accepts a message of 2,000 × %s unchanged', async (character) => {
  const body = character.repeat(2000)

  await postReply(lawyer, query, { body }).expect(201)

  expect((await listMessages(buyer, query))[0].body).toBe(body)
})

it.each(['a', '🏠'])('refuses a message of 2,001 × %s, and names the limit', async (character) => {
  await postReply(lawyer, query, { body: character.repeat(2001) }).expect(400, /at most 2000/)
})

it('refuses a message of white space', async () => {
  await postReply(lawyer, query, { body: ' \n ' }).expect(400, /must not be empty/)
})

it('keeps the line breaks within a message', async () => {
  const response = await postReply(lawyer, query, { body: ' First\n\nSecond\n' }).expect(201)

  expect(response.body.body).toBe('First\n\nSecond')
})

it('stores one message when it is sent again after a lost response', async () => {
  const fields = { id: randomUUID() }
  const firstResponse = await postReply(lawyer, query, fields).expect(201)

  await postReply(lawyer, query, fields).expect(201, firstResponse.body)

  expect(await listMessages(buyer, query)).toMatchObject([fields, { authorId: buyer.id }])
})

it('stores one message when it is sent twice concurrently', async () => {
  const fields = { id: randomUUID() }

  await Promise.all([1, 2].map(() => postReply(lawyer, query, fields).expect(201)))

  expect(await listMessages(buyer, query)).toMatchObject([fields, { authorId: buyer.id }])
})

it('accepts a reply that was typed while the query was being resolved', async () => {
  await patchResolved(buyer, query, true).expect(200)

  await postReply(lawyer, query).expect(201)
})

it('repeats no message on the next page when a reply arrives in between', async () => {
  const path = `/queries/${query.id}/messages`
  await postReply(lawyer, query).expect(201)
  const { nextCursor } = (await buyer.get(path).query({ limit: 1 })).body
  await postReply(agent, query).expect(201)

  const response = await buyer.get(path).query({ limit: 1, cursor: nextCursor })

  expect(response.body).toMatchObject({ items: [{ authorId: buyer.id }], nextCursor: null })
})

it('tells the open app of a member who only reads the thread about a reply', async () => {
  const messages = await collectLiveMessages(agent, () => postReply(lawyer, query))

  expect(messages).toEqual([
    { type: 'RecordChanged', settlementId: settlement.id, refKind: 'Query', refId: query.id },
  ])
})
