import type { Transaction } from '../database/database.js'
import {
  markAlertsAccessEnded,
  resetMovedAlerts,
  resetUnreadAlerts,
  saveLastWorkingDayAlerts,
  selectLastWorkingDayAlerts,
  syncAlertRecipients,
  type LastWorkingDayAlertRow,
} from '../models/alertLifecycle.js'
import { deleteMemberNotifications } from '../models/notifications.js'
import { rebuildSettlementListEntries } from '../models/settlementList.js'
import { getLastWorkingDayAlertTime } from '../rules/alertTimes.js'

// Only this module and jobs/dispatchDueAlerts.ts change a pending alert.

/** Returns, with its correct time, each alert that a new due time or holiday region has changed. */
const listChangedAlerts = (storedAlerts: LastWorkingDayAlertRow[]): LastWorkingDayAlertRow[] =>
  storedAlerts.flatMap((alert) => {
    const alertAt = getLastWorkingDayAlertTime(alert.dueAt, alert)
    return alertAt?.getTime() === alert.alertAt?.getTime() ? [] : [{ ...alert, alertAt }]
  })

/** Updates what derives from a settlement's deadlines and members: its alerts and list entries. */
export const syncAlertsAndListEntries = async (
  transaction: Transaction,
  settlementId: string,
  now: Date,
): Promise<void> => {
  // The statements share a round trip and run in order.
  const [, , , storedAlerts] = await Promise.all([
    resetMovedAlerts(transaction, settlementId),
    syncAlertRecipients(transaction, settlementId),
    rebuildSettlementListEntries(transaction, settlementId),
    selectLastWorkingDayAlerts(transaction, settlementId, now),
  ])

  const changedAlerts = listChangedAlerts(storedAlerts)
  if (changedAlerts.length > 0) {
    await saveLastWorkingDayAlerts(transaction, settlementId, changedAlerts)
  }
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
