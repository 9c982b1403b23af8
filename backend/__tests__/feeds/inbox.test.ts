import type { Account } from '../support/accounts.js'
import { listUnreadNotifications, markRead } from '../support/feeds.js'
import { getIds, listItems, listPagedIds } from '../support/lists.js'
import { addMember } from '../support/members.js'
import { createSettlement } from '../support/settlements.js'
import { completeStages } from '../support/stages.js'
import { createTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const getUnreadCount = async (member: Account) =>
  (await member.get('/notifications/unread-count').expect(200)).body.count

/** The Buyer has one unread notification for each task. */
const createInbox = async (taskCount: number) => {
  const team = await createTeam()
  const tasks = []
  for (let index = 0; index < taskCount; index++) {
    tasks.push(await createTask(team.lawyer, team.settlement, { assigneeId: team.buyer.id }))
  }
  return { ...team, tasks, notificationIds: getIds(await listUnreadNotifications(team.buyer)) }
}

describe('the list', () => {
  it('names the settlement and the record to open, newest first', async () => {
    const { buyer, settlement, tasks } = await createInbox(2)

    expect(await listUnreadNotifications(buyer)).toMatchObject(
      tasks.toReversed().map((task) => ({
        settlementId: settlement.id,
        settlementAddress: settlement.address,
        refKind: 'Task',
        refId: task.id,
        readAt: null,
        resolution: null,
      })),
    )
  })

  it('pages through the notifications of one kind', async () => {
    const { buyer, notificationIds } = await createInbox(5)

    expect(await listPagedIds(buyer, '/notifications', { kind: 'TaskUpdate' })).toEqual(
      notificationIds,
    )
  })

  it('keeps a read notification, with the time that it was first read', async () => {
    const { buyer, notificationIds } = await createInbox(1)
    await markRead(buyer, { ids: notificationIds })
    const [notification] = await listItems(buyer, '/notifications')

    await markRead(buyer, { ids: notificationIds })

    expect(notification.readAt).not.toBeNull()
    expect(await listItems(buyer, '/notifications')).toContainEqual(notification)
  })
})

describe('marking read', () => {
  it('by record covers every notification about it, and no other', async () => {
    const { buyer, lawyer, tasks } = await createInbox(2)
    await updateTask(lawyer, tasks[0], { done: true })

    await markRead(buyer, { refId: tasks[0].id })

    expect(await listUnreadNotifications(buyer)).toMatchObject([{ refId: tasks[1].id }])
  })

  it.each([
    [{ all: true }, 0],
    [{ ids: [] }, 2],
  ])('with %j leaves %i of 2 unread', async (body, expectedCount) => {
    const { buyer } = await createInbox(2)

    await markRead(buyer, body)

    expect(await getUnreadCount(buyer)).toBe(expectedCount)
  })

  it('is refused without a selection', async () => {
    const { buyer } = await createInbox(1)

    await buyer.post('/notifications/read', {}).expect(400)

    expect(await getUnreadCount(buyer)).toBe(1)
  })

  it('leaves the same event unread for other members', async () => {
    const { buyer, adviser, lawyer, settlement } = await createTeam()
    await completeStages(buyer, settlement, 1)

    await markRead(adviser, { ids: getIds(await listUnreadNotifications(lawyer)) })

    expect(await getUnreadCount(lawyer)).toBe(1)
  })
})

describe('the unread count', () => {
  it('is exact after 32 notifications are marked read concurrently, each twice', async () => {
    const { buyer, notificationIds } = await createInbox(35)
    const readIds = notificationIds.slice(0, 32)

    await Promise.all([...readIds, ...readIds].map((id) => markRead(buyer, { ids: [id] })))

    expect(await getUnreadCount(buyer)).toBe(3)
  })

  it('is the sum of the counts on the settlement cards', async () => {
    const { buyer } = await createInbox(2)
    await addMember(buyer, await createSettlement(buyer), 'Lawyer')

    expect(await listItems(buyer, '/settlements')).toMatchObject([
      { unreadCount: 2 },
      { unreadCount: 1 },
    ])
    expect(await getUnreadCount(buyer)).toBe(3)
  })
})
