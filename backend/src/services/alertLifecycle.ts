import type { Transaction } from '../database/database.js'
import {
  markAlertsAccessEnded,
  resetMovedAlerts,
  resetUnreadAlerts,
  syncAlertRecipients,
} from '../models/alertLifecycle.js'
import { deleteMemberNotifications } from '../models/notifications.js'
import { rebuildSettlementListEntries } from '../models/settlementList.js'

// Only this module and jobs/dispatchDueAlerts.ts change a pending alert.

/** Updates what derives from a settlement's deadlines and members: its alerts and list entries. */
export const syncAlertsAndListEntries = async (
  transaction: Transaction,
  settlementId: string,
): Promise<void> => {
  // The statements share a round trip and run in order.
  await Promise.all([
    resetMovedAlerts(transaction, settlementId),
    syncAlertRecipients(transaction, settlementId),
    rebuildSettlementListEntries(transaction, settlementId),
  ])
}

/**
 * Stops a departing member's alerts and deletes their notifications. An alert that is deleted
 * unread is sent again if they return. `transaction` must bypass row-level security.
 */
export const endMemberAlerts = async (
  transaction: Transaction,
  settlementId: string,
  userId: string,
): Promise<void> => {
  await resetUnreadAlerts(transaction, settlementId, userId)
  await markAlertsAccessEnded(transaction, settlementId, userId)
  await deleteMemberNotifications(transaction, settlementId, userId)
}
