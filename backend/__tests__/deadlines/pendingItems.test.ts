import { createAccount, type Account } from '../support/accounts.js'
import { postReview, postVersion, UPDATE_REQUIRED, uploadDocument } from '../support/documents.js'
import { getIds, listItems, listPagedIds } from '../support/lists.js'
import { addMember, joinSettlement, revokeMember } from '../support/members.js'
import { openQuery, patchResolved, postReply } from '../support/propertyQueries.js'
import { cancelSettlement, createSettlement, reactivateSettlement } from '../support/settlements.js'
import { completeStages } from '../support/stages.js'
import { createTeam, type Team } from '../support/team.js'

const PATH = '/me/pending-items'
const PASSPORT = { type: 'Identity', title: 'Passport' }
const EMPTY_PAGE = { items: [], nextCursor: null, totalCount: 0 }

const getPage = async (member: Account, kind: string, query = {}) =>
  (
    await member
      .get(PATH)
      .query({ kind, ...query })
      .expect(200)
  ).body

const listRolesWithItems = async ({ members }: Team, kind: string) => {
  const roles = []
  for (const [role, member] of Object.entries(members)) {
    if ((await getPage(member, kind)).totalCount > 0) roles.push(role)
  }
  return roles
}

describe('documents to review', () => {
  it('are listed for their verifier alone', async () => {
    const team = await createTeam()
    await uploadDocument(team.buyer, team.settlement, PASSPORT)

    expect(await listRolesWithItems(team, 'Document')).toEqual(['Adviser'])
  })

  it('have their title, address and uploader', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    const { id, createdAt } = await uploadDocument(buyer, settlement, PASSPORT)

    expect(await listItems(adviser, PATH, { kind: 'Document' })).toMatchObject([
      {
        id,
        title: 'Passport',
        settlementAddress: settlement.address,
        author: { shortName: 'Erin' },
        waitingSince: createdAt,
      },
    ])
  })

  it('leave the list when reviewed, and return with a new version', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    const document = await uploadDocument(buyer, settlement, PASSPORT)

    await postReview(adviser, document, UPDATE_REQUIRED).expect(201)
    expect(await getPage(adviser, 'Document')).toEqual(EMPTY_PAGE)

    await postVersion(buyer, document).expect(201)
    expect((await getPage(adviser, 'Document')).totalCount).toBe(1)
  })

  it.each<[string, (team: Team, documentId: string) => PromiseLike<unknown>]>([
    ['it is deleted', ({ buyer }, id) => buyer.delete(`/documents/${id}`).expect(204)],
    [
      'it is hidden from the verifier',
      ({ buyer }, id) => buyer.patch(`/documents/${id}`, { visibleRoles: ['Buyer'] }).expect(200),
    ],
    ['the verifier is revoked', (team) => revokeMember(team.buyer, team.settlement, team.adviser)],
    ['the settlement is cancelled', (team) => cancelSettlement(team.buyer, team.settlement)],
    ['the settlement is settled', (team) => completeStages(team.buyer, team.settlement, 9)],
  ])('neither list nor count a document once %s', async (_condition, applyChange) => {
    const team = await createTeam()
    const { id } = await uploadDocument(team.buyer, team.settlement, PASSPORT)

    await applyChange(team, id)

    expect(await getPage(team.adviser, 'Document')).toEqual(EMPTY_PAGE)
  })

  it('include a withheld document only after the Buyer approves the member', async () => {
    const { buyer, owner, settlement } = await createTeam('Agent')
    await uploadDocument(buyer, settlement, PASSPORT)
    const invitee = await addMember(owner, settlement, 'Adviser')
    expect(await getPage(invitee, 'Document')).toEqual(EMPTY_PAGE)

    await buyer.post(`/settlements/${settlement.id}/members/${invitee.id}/approve`).expect(200)

    expect((await getPage(invitee, 'Document')).totalCount).toBe(1)
  })
})

describe('a query', () => {
  it("needs every professional's answer while the Buyer wrote last", async () => {
    const team = await createTeam()
    await openQuery(team.buyer, team.settlement)

    expect(await listRolesWithItems(team, 'Query')).toEqual(['Adviser', 'Lawyer', 'Agent'])
  })

  it("needs the Buyer's answer while someone else wrote last", async () => {
    const team = await createTeam()
    await postReply(team.agent, await openQuery(team.buyer, team.settlement)).expect(201)

    expect(await listRolesWithItems(team, 'Query')).toEqual(['Buyer'])
  })

  it('needs no answer once resolved', async () => {
    const team = await createTeam()
    await patchResolved(team.buyer, await openQuery(team.buyer, team.settlement), true).expect(200)

    expect(await listRolesWithItems(team, 'Query')).toEqual([])
  })

  it('needs no answer while the settlement is cancelled', async () => {
    const team = await createTeam()
    await openQuery(team.lawyer, team.settlement)

    await cancelSettlement(team.buyer, team.settlement)
    expect(await listRolesWithItems(team, 'Query')).toEqual([])

    await reactivateSettlement(team.buyer, team.settlement)
    expect(await listRolesWithItems(team, 'Query')).toEqual(['Buyer'])
  })

  it('has waited since its first unanswered message', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const query = await openQuery(lawyer, settlement)
    const { body: firstReply } = await postReply(buyer, query).expect(201)

    await postReply(buyer, query, { body: 'Any news?' }).expect(201)

    expect(await listItems(lawyer, PATH, { kind: 'Query' })).toMatchObject([
      { waitingSince: firstReply.createdAt, lastMessageBody: 'Any news?' },
    ])
  })
})

describe('across settlements', () => {
  const createThreeQueries = async () => {
    const [buyer, lawyer] = [await createAccount(), await createAccount()]
    const queries = []
    for (let index = 0; index < 3; index += 1) {
      const settlement = await createSettlement(buyer)
      await joinSettlement(buyer, settlement, 'Lawyer', lawyer)
      queries.push(await openQuery(buyer, settlement))
    }
    return { lawyer, queries }
  }

  it('the oldest item is first', async () => {
    const { lawyer, queries } = await createThreeQueries()

    expect(await listPagedIds(lawyer, PATH, { kind: 'Query' })).toEqual(getIds(queries))
  })

  it('totalCount covers every page', async () => {
    const { lawyer } = await createThreeQueries()

    expect((await getPage(lawyer, 'Query', { limit: 1 })).totalCount).toBe(3)
  })
})
