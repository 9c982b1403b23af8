import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { isFuture } from 'date-fns/isFuture'

import {
  buildLiveAlert,
  buildScheduledAlert,
  getScheduledAlertId,
} from '@/alerts/buildDeviceAlerts'
import { summarizeNotifications } from '@/alerts/summarizeNotifications'
import type { PushGateway } from '@/gateways/types'
import type { Notification, ScheduledAlert } from '@/types/api'
import { logError } from '@/utils/logger'

/** An alert can count more deadlines than it lists. Those are recognised by their send time. */
const countsNotification = (alert: ScheduledAlert, notification: Notification): boolean =>
  alert.deadlineCount > alert.deadlines.length &&
  notification.threshold !== null &&
  differenceInMinutes(notification.createdAt, alert.sendAt) === 0

const coversNotification = (alert: ScheduledAlert, notification: Notification): boolean =>
  countsNotification(alert, notification) ||
  alert.deadlines.some(
    ({ id, threshold, dueAt }) =>
      id === notification.refId &&
      threshold === notification.threshold &&
      dueAt === notification.dueAt,
  )

/**
 * Hands alerts to the device, one operation at a time. A deadline alert has two sources, the
 * device's schedule and the server's live notification, and only the earlier one is presented.
 */
export class DeviceAlertDispatcher {
  /** Each of these is pending on the device, delivered, or in `replacedAlerts`. */
  private readonly alertsById = new Map<string, ScheduledAlert>()
  /** Cancelled in favour of a live alert. A stale list must not schedule them again. */
  private readonly replacedAlerts = new Set<ScheduledAlert>()
  private lastOperation = Promise.resolve(true)

  constructor(
    private readonly push: PushGateway,
    private readonly isSignedIn: () => boolean,
  ) {}

  /** Makes the device's pending alerts match `alerts`, and resolves with whether they do. */
  syncSchedule(alerts: ScheduledAlert[]): Promise<boolean> {
    return this.enqueueOperation(async () => {
      const listedIds = new Set(alerts.map(getScheduledAlertId))
      for (const id of await this.push.listScheduledIds()) {
        if (!listedIds.has(id)) await this.cancelAlert(id)
      }
      for (const alert of alerts) await this.scheduleAlert(alert)
    })
  }

  /** Presents one alert for those of `notifications` that no scheduled alert has delivered. */
  presentNotifications(notifications: Notification[]): Promise<boolean> {
    return this.enqueueOperation(async () => {
      await this.cancelLateAlerts(notifications)

      const deliveredAlerts = [...this.alertsById.values()].filter(
        (alert) => !this.replacedAlerts.has(alert),
      )
      const undeliveredNotifications = notifications.filter(
        (notification) => !deliveredAlerts.some((alert) => coversNotification(alert, notification)),
      )
      const [newest] = undeliveredNotifications
      const summary = summarizeNotifications(undeliveredNotifications, new Date())
      if (newest && summary) await this.push.schedule(buildLiveAlert(newest.id, summary))
    })
  }

  private async scheduleAlert(alert: ScheduledAlert): Promise<void> {
    const id = getScheduledAlertId(alert)
    if (JSON.stringify(this.alertsById.get(id)) === JSON.stringify(alert)) return

    // A saved list can hold past alerts, which an earlier launch scheduled.
    if (isFuture(alert.sendAt)) await this.push.schedule(buildScheduledAlert(alert))
    this.alertsById.set(id, alert)
  }

  /** An inexact alarm or a slow device clock leaves an alert pending after the server has sent it. */
  private async cancelLateAlerts(notifications: Notification[]): Promise<void> {
    for (const id of await this.push.listScheduledIds()) {
      const alert = this.alertsById.get(id)
      const isLate =
        alert && notifications.some((notification) => coversNotification(alert, notification))
      if (!isLate) continue
      await this.push.cancel(id)
      this.replacedAlerts.add(alert)
    }
  }

  private async cancelAlert(id: string): Promise<void> {
    await this.push.cancel(id)
    this.alertsById.delete(id)
  }

  /** Resolves with whether `operation` succeeded. It never rejects. */
  private enqueueOperation(operation: () => Promise<void>): Promise<boolean> {
    this.lastOperation = this.lastOperation
      .then(operation)
      .finally(async () => {
        // Sign-out cancels every alert, but an operation in flight can add more afterwards.
        if (!this.isSignedIn()) await this.push.cancelAll()
      })
      .then(() => true)
      .catch((error: unknown) => {
        logError('A device alert operation failed', error)
        return false
      })

    return this.lastOperation
  }
}
