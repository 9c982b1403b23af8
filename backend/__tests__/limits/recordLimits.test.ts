import { randomUUID } from 'node:crypto'

import {
  MAX_MESSAGES_PER_AUTHOR,
  MAX_OPEN_INVITE_COUNT,
  MAX_QUERIES_PER_AUTHOR,
  MAX_SETTLEMENTS_PER_USER,
} from '../../src/config/limits.js'
import { createAccount, type Account } from '../support/accounts.js'
import { getTimeInHours } from '../support/clock.js'
import { createInvite, redeemInvite } from '../support/members.js'
import { openQuery, postReply } from '../support/propertyQueries.js'
import { createSettlement } from '../support/settlements.js'
import { createTeam, type Team } from '../support/team.js'
import { database } from '../support/testServer.js'

// Each group inserts all but the last permitted record with SQL, and that one through the API.

describe('a settlement with 50 open invites', () => {
  const createFullTeam = async () => {
    const team = await createTeam()
    await database.system.execute(
      `INSERT INTO invites (code, settlement_id, role, created_by, disclosed_to, expires_at)
       SELECT gen_random_uuid(), $1, 'Agent', $2, '{}', $3 FROM generate_series(2, $4)`,
      [team.settlement.id, team.owner.id, getTimeInHours(1), MAX_OPEN_INVITE_COUNT],
    )
    return { ...team, invite: await createInvite(team.owner, team.settlement, 'Agent') }
  }
  const postInvite = ({ owner, settlement }: Team) =>
    owner.post('/invites', { settlementId: settlement.id, role: 'Agent' })

  it('refuses another', async () => {
    await postInvite(await createFullTeam()).expect(409, {
      code: 'INVITE_LIMIT_REACHED',
      message: 'A settlement can have up to 50 open invites. Cancel one first.',
    })
  })

  it('accepts another once one is cancelled', async () => {
    const team = await createFullTeam()

    await team.owner.delete(`/invites/${team.invite.code}`).expect(204)

    await postInvite(team).expect(201)
  })
})

describe('a member with 500 queries in a settlement', () => {
  const lastId = randomUUID()
  let team: Team
  const postQuery = (author: Account, id = randomUUID()) =>
    author.post('/queries', { id, settlementId: team.settlement.id, title: 'Roof', body: 'Age?' })

  beforeAll(async () => {
    team = await createTeam()
    await database.system.execute(
      `INSERT INTO property_queries (id, settlement_id, title, author_id, created_at, last_message_at)
       SELECT gen_random_uuid(), $1, 'Roof', $2, now(), now() FROM generate_series(2, $3)`,
      [team.settlement.id, team.agent.id, MAX_QUERIES_PER_AUTHOR],
    )
    await postQuery(team.agent, lastId).expect(201)
  })

  it('is refused another', () =>
    postQuery(team.agent).expect(409, {
      code: 'QUERY_LIMIT_REACHED',
      message: 'You can open up to 500 queries in a settlement.',
    }))

  it('can repeat the last request', () => postQuery(team.agent, lastId).expect(201))

  it('does not limit another member', () => postQuery(team.buyer).expect(201))
})

describe('a member with 500 messages in a query', () => {
  const lastMessage = { id: randomUUID(), body: 'Agreed.' }
  let team: Team
  let query: Awaited<ReturnType<typeof openQuery>>

  beforeAll(async () => {
    team = await createTeam()
    query = await openQuery(team.buyer, team.settlement)
    await database.system.execute(
      `INSERT INTO query_messages (id, query_id, author_id, body, created_at)
       SELECT gen_random_uuid(), $1, $2, 'Noted.', now() FROM generate_series(2, $3)`,
      [query.id, team.agent.id, MAX_MESSAGES_PER_AUTHOR],
    )
    await team.agent.post(`/queries/${query.id}/messages`, lastMessage).expect(201)
  })

  it('is refused another', () =>
    postReply(team.agent, query).expect(409, {
      code: 'MESSAGE_LIMIT_REACHED',
      message: 'You can send up to 500 messages in a query. Open a new query to continue.',
    }))

  it('can repeat the last request', () =>
    team.agent.post(`/queries/${query.id}/messages`, lastMessage).expect(201))

  it('does not limit another member', () => postReply(team.buyer, query).expect(201))
})

describe('a user in 10,000 settlements', () => {
  const REFUSAL = {
    code: 'SETTLEMENT_LIMIT_REACHED',
    message: 'You can be in up to 10,000 settlements. Leave one that you no longer need.',
  }
  const fields = { address: '8 Mill Lane', targetDate: '2027-10-29' }
  let user: Account
  let lastId: string

  beforeAll(async () => {
    user = await createAccount()
    await database.system.execute(
      `WITH created AS (
         INSERT INTO settlements
           (id, owner_id, address, search_text, currency, target_date, time_zone, created_at)
         SELECT gen_random_uuid(), $1, '', '', 'EUR', current_date, 'UTC', now()
         FROM generate_series(2, $2) RETURNING id
       )
       INSERT INTO memberships (settlement_id, user_id, role, joined_at)
       SELECT id, $1, 'Lawyer', now() FROM created`,
      [user.id, MAX_SETTLEMENTS_PER_USER],
    )
    lastId = (await createSettlement(user)).id
  })

  it('cannot create another', () => user.post('/settlements', fields).expect(409, REFUSAL))

  it('can repeat the last request', () =>
    user.post('/settlements', { ...fields, id: lastId }).expect(201))

  it('cannot join another', async () => {
    const owner = await createAccount()
    const invite = await createInvite(owner, await createSettlement(owner), 'Lawyer')

    await redeemInvite(user, invite).expect(409, REFUSAL)
  })
})
