import { listDocuments, uploadDocument } from '../support/documents.js'
import { listEvents, listUnreadNotifications } from '../support/feeds.js'
import { joinSettlement, revokeMember } from '../support/members.js'
import { createSettlement } from '../support/settlements.js'
import { collectLiveMessages } from '../support/sockets.js'
import { createTeam } from '../support/team.js'

describe('at upload', () => {
  it.each([
    ['repeated fields', ['Lawyer', 'Agent']],
    ['a comma-separated list', 'Lawyer, Agent'],
    ['a JSON array', '["Lawyer","Agent"]'],
  ])('replaces the default with roles sent as %s', async (_description, visibleRoles) => {
    const { buyer, settlement } = await createTeam()

    const document = await uploadDocument(buyer, settlement, { visibleRoles })

    expect(document.visibleRoles).toEqual(['Buyer', 'Lawyer', 'Agent'])
  })

  it('always includes the Buyer and the uploader’s role', async () => {
    const { lawyer, settlement } = await createTeam()

    const document = await uploadDocument(lawyer, settlement, { visibleRoles: '[]' })

    expect(document.visibleRoles).toEqual(['Buyer', 'Lawyer'])
  })

  it('names and notifies no verifier when the verifying role is left out', async () => {
    const { buyer, adviser, settlement } = await createTeam()

    const document = await uploadDocument(buyer, settlement, { visibleRoles: 'Buyer' })

    expect(document.verifierIds).toEqual([])
    expect(await listUnreadNotifications(adviser)).toEqual([])
  })
})

describe('after upload', () => {
  it('shows the document to an added role', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const { id } = await uploadDocument(buyer, settlement)

    await buyer.patch(`/documents/${id}`, { visibleRoles: ['Adviser', 'Lawyer'] }).expect(200)

    expect(await listDocuments(lawyer, settlement)).toMatchObject([{ id }])
  })

  it('takes the document, its events and its notifications from a removed role', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    const { id } = await uploadDocument(buyer, settlement)

    await buyer.patch(`/documents/${id}`, { visibleRoles: ['Buyer'] }).expect(200)

    await adviser.get(`/documents/${id}/file`).expect(403)
    await adviser.get('/notifications/unread-count').expect(200, { count: 0 })
    expect(await listEvents(adviser, settlement, { kind: 'Document' })).toEqual([])
  })

  it('tells the open app of a removed role to drop the document', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    const { id } = await uploadDocument(buyer, settlement)

    const messages = await collectLiveMessages(adviser, () =>
      buyer.patch(`/documents/${id}`, { visibleRoles: ['Buyer'] }),
    )

    expect(messages).toMatchObject([{ type: 'RecordChanged', refId: id }])
  })

  it('keeps the Buyer and the uploader’s role', async () => {
    const { lawyer, settlement } = await createTeam()
    const { id } = await uploadDocument(lawyer, settlement, { type: 'Contract' })

    const response = await lawyer.patch(`/documents/${id}`, { visibleRoles: [] }).expect(200)

    expect(response.body.visibleRoles).toEqual(['Buyer', 'Lawyer'])
  })
})

describe('the member’s role', () => {
  it('counts only in its own settlement', async () => {
    const { buyer, agent, settlement } = await createTeam()
    await createSettlement(agent, { role: 'Adviser' })

    const { id } = await uploadDocument(buyer, settlement)

    await agent.get(`/documents/${id}`).expect(403)
  })

  it('is the current one for an Adviser who returns as an Agent', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    await uploadDocument(adviser, settlement, { type: 'LoanOffer' })
    await revokeMember(buyer, settlement, adviser)

    await joinSettlement(buyer, settlement, 'Agent', adviser)

    expect(await listDocuments(adviser, settlement)).toEqual([])
  })
})
