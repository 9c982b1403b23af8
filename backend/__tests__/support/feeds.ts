import type { ActivityEvent } from '../../src/schemas/activity.js'
import type { Notification } from '../../src/schemas/notifications.js'
import type { Account } from './accounts.js'
import { listItems } from './lists.js'
import type { Team } from './team.js'

/** Newest first. */
export const listEvents = (
  member: Account,
  settlement: { id: string },
  query = {},
): Promise<ActivityEvent[]> =>
  listItems(member, '/activity', { settlementId: settlement.id, ...query })

/** Newest first. */
export const listUnreadNotifications = (member: Account): Promise<Notification[]> =>
  listItems(member, '/notifications', { unread: true })

export const markRead = (member: Account, selection: object = { all: true }) =>
  member.post('/notifications/read', selection).expect(204)

/** The kinds of notification that `action` sends to each role. A role with none is omitted. */
export const collectNotificationKinds = async (
  { members }: Team,
  action: () => PromiseLike<unknown>,
) => {
  for (const member of Object.values(members)) {
    await markRead(member)
  }

  await action()

  const kindsByRole: Record<string, string[]> = {}
  for (const [role, member] of Object.entries(members)) {
    const notifications = await listUnreadNotifications(member)
    if (notifications.length > 0)
      kindsByRole[role] = notifications.map(({ kind }) => kind).reverse()
  }
  return kindsByRole
}
