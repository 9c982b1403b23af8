import { ROLES } from '../../src/schemas/common.js'
import { listUnreadNotifications } from '../support/feeds.js'
import { revokeMember } from '../support/members.js'
import { openQuery, patchResolved, postReply } from '../support/propertyQueries.js'
import { createTeam, type Team } from '../support/team.js'

const listNotifiedRoles = async ({ members }: Team, eventType: string) => {
  const inboxes = await Promise.all(ROLES.map((role) => listUnreadNotifications(members[role])))
  return ROLES.filter((_role, index) =>
    inboxes[index]!.some(({ kind, type }) => kind === 'Query' && type === eventType),
  )
}

it('tells every other member about a new query', async () => {
  const team = await createTeam()

  await openQuery(team.lawyer, team.settlement)

  expect(await listNotifiedRoles(team, 'QueryOpened')).toEqual(['Buyer', 'Adviser', 'Agent'])
})

it('tells the Buyer and the asker about a reply', async () => {
  const team = await createTeam()
  const query = await openQuery(team.lawyer, team.settlement)

  await postReply(team.agent, query).expect(201)

  expect(await listNotifiedRoles(team, 'QueryReplied')).toEqual(['Buyer', 'Lawyer'])
})

it('tells the Buyer and those who replied when the asker resolves the query', async () => {
  const team = await createTeam()
  const query = await openQuery(team.lawyer, team.settlement)
  await postReply(team.agent, query).expect(201)

  await patchResolved(team.lawyer, query, true).expect(200)

  expect(await listNotifiedRoles(team, 'QueryResolved')).toEqual(['Buyer', 'Agent'])
})

it('does not tell a revoked asker about a reply', async () => {
  const team = await createTeam()
  const query = await openQuery(team.lawyer, team.settlement)
  await revokeMember(team.buyer, team.settlement, team.lawyer)

  await postReply(team.agent, query).expect(201)

  await team.lawyer.get('/notifications/unread-count').expect(200, { count: 0 })
})
