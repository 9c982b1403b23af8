import type { Account } from '../support/accounts.js'
import { listUnreadNotifications } from '../support/feeds.js'
import { pollUntil } from '../support/polling.js'
import { createTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { database } from '../support/testServer.js'
import { countWaitingConnections } from '../support/writeLock.js'

/** Rewrites the row, which moves it to the end of the table. */
const rewriteNotification = ({ id: userId }: Account, eventId: string) =>
  database.system.execute(
    `WITH deleted AS (DELETE FROM notifications WHERE user_id = $1 AND event_id = $2 RETURNING *)
     INSERT INTO notifications SELECT * FROM deleted`,
    [userId, eventId],
  )

it('completes Mark all read and a revocation that both wait for one notification', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  for (let index = 0; index < 3; index++) {
    await createTask(buyer, settlement, { assigneeId: lawyer.id })
  }
  // Table order is now the reverse of index order, so unordered statements start at opposite ends.
  const notifications = await listUnreadNotifications(lawyer)
  for (const { id } of notifications) await rewriteNotification(lawyer, id)

  const { responses } = await database.runSystemTransaction(async (transaction) => {
    await transaction.execute('SELECT FROM notifications WHERE event_id = $1 FOR UPDATE', [
      notifications[1]!.id,
    ])
    const responses = Promise.all([
      lawyer.post('/notifications/read', { all: true }),
      buyer.delete(`/settlements/${settlement.id}/members/${lawyer.id}`),
    ])
    await pollUntil(async () => (await countWaitingConnections()) === 2)
    return { responses }
  })

  expect((await responses).map(({ status }) => status)).toEqual([204, 204])
})
