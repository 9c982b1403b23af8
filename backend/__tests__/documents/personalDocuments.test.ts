import { selectVisibleRows } from '../support/catalog.js'
import {
  getDocument,
  postDocument,
  postReview,
  postVersion,
  uploadDocument,
} from '../support/documents.js'
import { createTeam } from '../support/team.js'

const AGENT_REFUSAL = { status: 403, body: { code: 'AGENT_SHARING_FORBIDDEN' } }

/** The Adviser has uploaded a document, by default the Buyer's ID. */
const createAdviserUpload = async (type = 'Identity') => {
  const team = await createTeam()
  const document = await uploadDocument(team.adviser, team.settlement, { type })
  return { ...team, document, path: `/documents/${document.id}` }
}

describe('adding the Agent to a personal document', () => {
  it('is refused to an Adviser at upload', async () => {
    const { adviser, agent, settlement } = await createTeam()

    const response = await postDocument(adviser, settlement, { visibleRoles: 'Agent' })

    expect(response).toMatchObject(AGENT_REFUSAL)
    expect((await selectVisibleRows(agent)).documents).toEqual([])
  })

  it.each([
    { visibleRoles: ['Agent'] },
    { addedRoles: ['Agent'] },
    { type: 'Other', addedRoles: ['Agent'] },
  ])('is refused to the Adviser who sends %j', async (edit) => {
    const { adviser, agent, path } = await createAdviserUpload()

    expect(await adviser.patch(path, edit)).toMatchObject(AGENT_REFUSAL)
    expect((await selectVisibleRows(agent)).documents).toEqual([])
  })

  it('is permitted to the Buyer', async () => {
    const { buyer, agent, path } = await createAdviserUpload()

    await buyer.patch(path, { addedRoles: ['Agent'] }).expect(200)

    await agent.get(path).expect(200)
  })

  it('is not needed for the Agent’s own upload', async () => {
    const { agent, settlement } = await createTeam()

    const document = await uploadDocument(agent, settlement, { visibleRoles: 'Agent' })

    expect(document.visibleRoles).toEqual(['Buyer', 'Agent'])
  })
})

describe('the Buyer, on a personal document that someone else uploaded,', () => {
  it('removes any role but the uploader’s', async () => {
    const { buyer, lawyer, path } = await createAdviserUpload()

    const response = await buyer.patch(path, { visibleRoles: [] }).expect(200)

    expect(response.body.visibleRoles).toEqual(['Buyer', 'Adviser'])
    expect((await selectVisibleRows(lawyer)).documents).toEqual([])
  })

  it.each([{ title: 'Changed' }, { type: 'LoanOffer' }])('cannot send %j', async (edit) => {
    const { buyer, path } = await createAdviserUpload()

    await buyer.patch(path, edit).expect(403)
  })
})

it('keeps both changes when two members switch different roles at once', async () => {
  const { buyer, adviser, document, path } = await createAdviserUpload()

  await Promise.all([
    buyer.patch(path, { addedRoles: ['Agent'] }).expect(200),
    adviser.patch(path, { removedRoles: ['Lawyer'] }).expect(200),
  ])

  expect((await getDocument(buyer, document)).visibleRoles).toEqual(['Buyer', 'Adviser', 'Agent'])
})

describe('correcting the type', () => {
  it('leaves a role off that was switched off', async () => {
    const { adviser, agent, path } = await createAdviserUpload('Contract')
    await adviser.patch(path, { removedRoles: ['Agent'] }).expect(200)

    const response = await adviser.patch(path, { type: 'TitleDeed' }).expect(200)

    expect(response.body.type).toBe('TitleDeed')
    expect((await selectVisibleRows(agent)).documents).toEqual([])
  })

  it('removes the Agent from a document that becomes personal', async () => {
    const { adviser, agent, path } = await createAdviserUpload('Contract')

    await adviser.patch(path, { type: 'Identity' }).expect(200)

    expect((await selectVisibleRows(agent)).documents).toEqual([])
  })

  it.each([
    ['Adviser', true],
    ['Buyer', false],
  ] as const)('from a personal type, by the %s, leaves isPersonal %s', async (role, isPersonal) => {
    const { members, settlement } = await createTeam()
    const { id } = await uploadDocument(members[role], settlement)

    const response = await members[role].patch(`/documents/${id}`, { type: 'Contract' })

    expect(response.body).toMatchObject({ type: 'Contract', isPersonal })
  })

  it('is refused once any version has been reviewed', async () => {
    const { adviser, document, path } = await createAdviserUpload()
    await postReview(adviser, document).expect(201)
    await postVersion(adviser, document).expect(201)

    await adviser.patch(path, { type: 'LoanOffer' }).expect(403)
  })
})
