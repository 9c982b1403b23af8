import { dispatchAlertsAtHour, listAlertThresholds } from '../support/alerts.js'
import { getTimeInHours, setClock } from '../support/clock.js'
import {
  postDocument,
  postReview,
  postVersion,
  UPDATE_REQUIRED,
  uploadDocument,
} from '../support/documents.js'
import { listEvents, listUnreadNotifications } from '../support/feeds.js'
import { revokeMember } from '../support/members.js'
import { createSettlement } from '../support/settlements.js'
import { getTask, requestDocument } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

/** The Buyer has uploaded a DepositProof for a request that was due in 72 hours. */
const createFulfilledRequest = async (requesterRole: 'Adviser' | 'Lawyer' = 'Adviser') => {
  const team = await createTeam()
  const request = await requestDocument(team.members[requesterRole], team.settlement, team.buyer)
  const document = await uploadDocument(team.buyer, team.settlement, { requestId: request.id })
  return { ...team, request, document }
}

describe('a document request', () => {
  it('notifies the assignee', async () => {
    const { buyer, adviser, settlement } = await createTeam()

    const request = await requestDocument(adviser, settlement, buyer)

    expect(await listUnreadNotifications(buyer)).toMatchObject([
      { kind: 'DocumentRequest', refId: request.id },
    ])
  })

  it.each([
    ['Buyer', 200],
    ['Adviser', 200],
    ['Lawyer', 200],
    ['Agent', 403],
  ] as const)('from the Adviser to the Lawyer answers the %s with %i', async (role, status) => {
    const { adviser, lawyer, members, settlement } = await createTeam()
    const request = await requestDocument(adviser, settlement, lawyer)

    await members[role].get(`/tasks/${request.id}`).expect(status)
  })
})

describe('an upload', () => {
  it('completes the request that it names', async () => {
    const { buyer, request } = await createFulfilledRequest()

    expect((await getTask(buyer, request)).done).toBe(true)
  })

  it('tells the requester', async () => {
    const { lawyer, request } = await createFulfilledRequest('Lawyer')

    expect(await listUnreadNotifications(lawyer)).toMatchObject([
      { kind: 'DocumentRequest', type: 'DocumentRequestFulfilled', refId: request.id },
    ])
  })

  it('stops the request’s alerts', async () => {
    const { buyer, request } = await createFulfilledRequest()

    await dispatchAlertsAtHour(80)

    expect(await listAlertThresholds(buyer, request)).toEqual([])
  })

  it('stays hidden from a requester outside the type’s default visibility', async () => {
    const { lawyer, settlement, document } = await createFulfilledRequest('Lawyer')

    const feedText = JSON.stringify(await listEvents(lawyer, settlement))

    await lawyer.get(`/documents/${document.id}`).expect(403)
    expect(feedText).not.toMatch(new RegExp(`${document.id}|${document.title}`))
  })

  it('leaves a request open that it does not name', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    const request = await requestDocument(adviser, settlement, buyer)

    await uploadDocument(buyer, settlement)

    expect((await getTask(buyer, request)).done).toBe(false)
  })

  it('is refused for a request of another type', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    const { id: requestId } = await requestDocument(adviser, settlement, buyer)

    await postDocument(buyer, settlement, { type: 'Identity', requestId }).expect(400, /requestId/)
  })

  it('is refused for a request in another settlement', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    const { id: requestId } = await requestDocument(adviser, settlement, buyer)

    await postDocument(buyer, await createSettlement(buyer), { requestId }).expect(400, /requestId/)
  })

  it('is kept if its request was deleted meanwhile', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    const request = await requestDocument(adviser, settlement, buyer)
    await adviser.delete(`/tasks/${request.id}`).expect(204)

    await postDocument(buyer, settlement, { requestId: request.id }).expect(201)
  })
})

describe('RequiresUpdate', () => {
  it('reopens the request with the reviewer’s due date', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest()
    const dueAt = getTimeInHours(200).toISOString()

    await postReview(adviser, document, { ...UPDATE_REQUIRED, dueAt }).expect(201)

    expect(await getTask(buyer, request)).toMatchObject({ done: false, dueAt })
  })

  it('reopens the request 3 days ahead when the reviewer gives no date', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest()
    setClock(new Date('2027-01-18T12:00:00Z'))

    await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

    expect((await getTask(buyer, request)).dueAt).toContain('2027-01-21T12:00')
  })

  it('starts the request’s alerts again', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest()
    await postReview(adviser, document, { ...UPDATE_REQUIRED, dueAt: getTimeInHours(200) })

    await dispatchAlertsAtHour(152)

    expect(await listAlertThresholds(buyer, request)).toEqual(['Due48h'])
  })

  it('reopens a request that the reviewer cannot see', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest('Lawyer')

    await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

    expect((await getTask(buyer, request)).done).toBe(false)
  })

  it('lets the next version complete the request again', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest()
    await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

    await postVersion(buyer, document).expect(201)

    expect((await getTask(buyer, request)).done).toBe(true)
  })

  it('does not reopen a request whose assignee has departed', async () => {
    const { buyer, adviser, lawyer, settlement } = await createTeam()
    const request = await requestDocument(adviser, settlement, lawyer)
    const document = await uploadDocument(lawyer, settlement, { requestId: request.id })
    await revokeMember(buyer, settlement, lawyer)

    await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

    expect((await getTask(buyer, request)).done).toBe(true)
  })
})

describe('Verified', () => {
  it('completes the request that RequiresUpdate reopened for the same version', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest()
    await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

    await postReview(adviser, document, { status: 'Verified' }).expect(201)

    expect((await getTask(buyer, request)).done).toBe(true)
  })

  it('leaves a request open that its requester reopened', async () => {
    const { buyer, adviser, lawyer, request, document } = await createFulfilledRequest('Lawyer')
    await lawyer.patch(`/tasks/${request.id}`, { done: false }).expect(200)

    await postReview(adviser, document, { status: 'Verified' }).expect(201)

    expect((await getTask(buyer, request)).done).toBe(false)
  })
})
