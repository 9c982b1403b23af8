import { dispatchAlertsAtHour, listAlertThresholds } from '../support/alerts.js'
import { postDocument, uploadDocument } from '../support/documents.js'
import { listEvents, listUnreadNotifications } from '../support/feeds.js'
import { createFulfilledRequest } from '../support/fulfilledRequest.js'
import { createSettlement } from '../support/settlements.js'
import { getTask, requestDocument } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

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
