import { listUnreadNotifications } from './feeds.js'
import type { Team } from './settlements.js'

/** The kinds of notification that `action` sends to each role. A role with none is omitted. */
export const collectNotificationKinds = async (
  { members }: Team,
  action: () => PromiseLike<unknown>,
) => {
  for (const member of Object.values(members)) {
    await member.post('/notifications/read', { all: true }).expect(204)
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
