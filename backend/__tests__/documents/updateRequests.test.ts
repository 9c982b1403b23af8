import type { Account } from '../support/accounts.js'
import { dispatchAlertsAtHour, listAlertThresholds } from '../support/alerts.js'
import { selectVisibleRows } from '../support/catalog.js'
import { getTimeInHours } from '../support/clock.js'
import { postReview, postVersion, UPDATE_REQUIRED, uploadDocument } from '../support/documents.js'
import { createFulfilledRequest } from '../support/fulfilledRequest.js'
import { listItems } from '../support/lists.js'
import { addMember, revokeMember } from '../support/members.js'
import { readMemberView } from '../support/memberView.js'
import { collectLiveMessages } from '../support/sockets.js'
import { getTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const listOpenTasks = (member: Account, settlement: { id: string }) =>
  listItems(member, '/tasks', { settlementId: settlement.id, done: false })

describe('a requester who cannot see the document', () => {
  it('learns nothing of its reviews, in any response, row or live message', async () => {
    const { buyer, adviser, agent, settlement, document } = await createFulfilledRequest('Agent')
    const initialView = await readMemberView(agent, settlement)
    const steps = [
      () => postReview(adviser, document, UPDATE_REQUIRED),
      () => postVersion(buyer, document),
      () => postReview(adviser, document, { ...UPDATE_REQUIRED, version: 2 }),
      () => postReview(adviser, document, { version: 2 }),
    ]

    for (const runStep of steps) {
      expect(await collectLiveMessages(agent, () => runStep().expect(201))).toEqual([])
      expect(await readMemberView(agent, settlement)).toEqual(initialView)
    }
  })

  it('loses a reopened request, with its notifications and alerts, along with the document', async () => {
    const { buyer, adviser, lawyer, request, document } = await createFulfilledRequest('Lawyer')
    const path = `/documents/${document.id}`
    await buyer.patch(path, { addedRoles: ['Lawyer'] }).expect(200)
    await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

    await buyer.patch(path, { removedRoles: ['Lawyer'] }).expect(200)
    await dispatchAlertsAtHour(100)

    await lawyer.get(`/tasks/${request.id}`).expect(403)
    expect(String((await selectVisibleRows(lawyer)).notifications)).not.toContain(request.id)
  })
})

it('hides a reopened request from a later member whose role cannot see the document', async () => {
  const { buyer, adviser, agent, settlement, document } = await createFulfilledRequest('Agent')
  await revokeMember(buyer, settlement, agent)
  await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

  const nextAgent = await addMember(buyer, settlement, 'Agent')

  expect((await selectVisibleRows(nextAgent)).tasks).toEqual([])
})

it('returns an update request to its creator along with the document', async () => {
  const { buyer, adviser, settlement, document } = await createFulfilledRequest()
  await postReview(adviser, document, UPDATE_REQUIRED).expect(201)
  await buyer.patch(`/documents/${document.id}`, { removedRoles: ['Adviser'] }).expect(200)

  await buyer.patch(`/documents/${document.id}`, { addedRoles: ['Adviser'] }).expect(200)

  expect(await listOpenTasks(adviser, settlement)).toHaveLength(1)
})

describe('RequiresUpdate on a document that was never requested', () => {
  const createUpdateRequest = async () => {
    const team = await createTeam()
    const document = await uploadDocument(team.buyer, team.settlement)
    const review = { ...UPDATE_REQUIRED, dueAt: getTimeInHours(200).toISOString() }
    await postReview(team.adviser, document, review).expect(201)
    const [request] = await listOpenTasks(team.buyer, team.settlement)
    return { ...team, document, review, request }
  }

  it('gives the uploader a dated request that names the document', async () => {
    const { buyer, document, review, request } = await createUpdateRequest()

    expect(request).toMatchObject({
      kind: 'DocumentRequest',
      assigneeId: buyer.id,
      dueAt: review.dueAt,
      documentId: document.id,
    })
  })

  it('starts the request’s alerts', async () => {
    const { buyer, request } = await createUpdateRequest()

    await dispatchAlertsAtHour(152)

    expect(await listAlertThresholds(buyer, request)).toEqual(['Due48h'])
  })

  it('leaves one request, with the latest date, when the review is repeated', async () => {
    const { buyer, adviser, settlement, document, review } = await createUpdateRequest()
    const dueAt = getTimeInHours(300).toISOString()

    await postReview(adviser, document, { ...review, dueAt }).expect(201)

    expect(await listOpenTasks(buyer, settlement)).toMatchObject([{ dueAt }])
  })

  it('lets the next version complete the request', async () => {
    const { buyer, settlement, document, request } = await createUpdateRequest()

    await postVersion(buyer, document, { requestId: request.id }).expect(201)

    expect(await listOpenTasks(buyer, settlement)).toEqual([])
  })
})

describe('once the uploader has left, the update request goes to', () => {
  const createOrphanedContract = async () => {
    const team = await createTeam('Lawyer')
    const document = await uploadDocument(team.agent, team.settlement, { type: 'Contract' })
    await revokeMember(team.owner, team.settlement, team.agent)
    return { ...team, document }
  }

  it('a member of the uploader’s role', async () => {
    const { lawyer, settlement, document } = await createOrphanedContract()
    const nextAgent = await addMember(lawyer, settlement, 'Agent')

    await postReview(lawyer, document, UPDATE_REQUIRED).expect(201)

    expect(await listOpenTasks(nextAgent, settlement)).toMatchObject([{ assigneeId: nextAgent.id }])
  })

  it('the Buyer if that role is vacant', async () => {
    const { buyer, lawyer, settlement, document } = await createOrphanedContract()

    await postReview(lawyer, document, UPDATE_REQUIRED).expect(201)

    expect(await listOpenTasks(buyer, settlement)).toMatchObject([{ assigneeId: buyer.id }])
  })

  it('the reviewer, who may then upload, if there is no Buyer either', async () => {
    const { buyer, lawyer, settlement, document } = await createOrphanedContract()
    await revokeMember(lawyer, settlement, buyer)

    await postReview(lawyer, document, UPDATE_REQUIRED).expect(201)

    expect(await listOpenTasks(lawyer, settlement)).toMatchObject([{ assigneeId: lawyer.id }])
    await postVersion(lawyer, document).expect(201)
  })
})

describe('a completed request', () => {
  it('names its document', async () => {
    const { adviser, request, document } = await createFulfilledRequest()

    expect((await getTask(adviser, request)).documentId).toBe(document.id)
  })

  it('does not name a document that the caller cannot see', async () => {
    const { agent, settlement, document } = await createFulfilledRequest('Agent')

    expect(JSON.stringify(await readMemberView(agent, settlement))).not.toContain(document.id)
  })

  it('does not name a deleted document', async () => {
    const { buyer, request, document } = await createFulfilledRequest()

    await buyer.delete(`/documents/${document.id}`).expect(204)

    expect(await getTask(buyer, request)).not.toHaveProperty('documentId')
  })
})
