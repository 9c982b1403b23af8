import type { Account } from './accounts.js'
import { selectVisibleRows } from './catalog.js'

/** The member's response from every route that lists or counts a settlement's records. */
export const readListResponses = async (member: Account, { id }: { id: string }) => {
  const paths = [
    '/settlements',
    `/settlements/${id}`,
    `/tasks?settlementId=${id}`,
    `/tasks?settlementId=${id}&done=true`,
    `/documents?settlementId=${id}`,
    `/queries?settlementId=${id}`,
    `/activity?settlementId=${id}`,
    '/notifications',
    '/notifications/unread-count',
    '/me/deadlines',
    '/me/deadlines?involvement=Waiting',
    '/me/deadline-counts',
    '/me/pending-items?kind=Document',
    '/me/pending-items?kind=Query',
    '/me/scheduled-alerts',
    '/me/deletion-preview',
    '/me/export',
  ]
  const responses = await Promise.all([
    ...paths.map((path) => member.get(path).expect(200)),
    // Only the owner and the Agent may preview.
    member.get(`/settlements/${id}/reschedule-preview?targetDate=2027-10-07`),
  ])
  return responses.map(({ body: { exportedAt, ...body } }) => body)
}

/** All that the member can read, through the API and as the database role. */
export const readMemberView = async (member: Account, settlement: { id: string }) => ({
  responses: await readListResponses(member, settlement),
  rows: await selectVisibleRows(member),
})
