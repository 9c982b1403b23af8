import { differenceInHours } from 'date-fns/differenceInHours'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { isFuture } from 'date-fns/isFuture'

import {
  buildLiveAlert,
  buildScheduledAlert,
  getScheduledAlertId,
} from '@/alerts/buildDeviceAlerts'
import {
  emptyLog,
  listUnpresentedNotifications,
  recordPresented,
  type PresentationLog,
} from '@/alerts/presentationLog'
import type { PushGateway } from '@/gateways/types'
import type { UserStorage } from '@/offline/UserStorage'
import type { Notification, ScheduledAlert } from '@/types/api'
import { logError, logRejection } from '@/utils/logger'

const SCHEDULE_STORAGE_NAME = 'deviceAlertSchedule'
const LOG_STORAGE_NAME = 'deviceAlertLog'

/** How long a delivered alert is kept to recognise the server's notifications for it. */
const RETENTION_HOURS = 24

interface PresentationOptions {
  /** Whether the server has older unread notifications. */
  hasMore: boolean
  shouldPresent: (notification: Notification) => boolean
}

/** If `alert.deadlines` is truncated, a notification created at `alert.sendAt` is taken to be in it. */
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
 * device's schedule and the server's notification, and only the earlier one is presented.
 */
export class DeviceAlertDispatcher {
  /** The scheduled alerts that are pending on the device or were delivered. */
  private readonly alertsById = new Map<string, ScheduledAlert>()
  /** What this process has scheduled. It is not saved, because Android loses alarms on a force stop. */
  private readonly serializedAlertsById = new Map<string, string>()
  private log = emptyLog
  private lastOperation: Promise<unknown>

  constructor(
    private readonly push: PushGateway,
    private readonly storage: UserStorage,
    private readonly isSignedIn: () => boolean,
  ) {
    this.lastOperation = this.restoreState()
  }

  /** Makes the device's pending alerts match `alerts`, and resolves with whether they do. */
  syncSchedule(alerts: ScheduledAlert[]): Promise<boolean> {
    return this.enqueueOperation(async () => {
      const listedIds = new Set(alerts.map(getScheduledAlertId))
      try {
        for (const id of await this.push.listScheduledIds()) {
          if (listedIds.has(id)) continue
          await this.cancelAlert(id)
          this.serializedAlertsById.delete(id)
        }
        for (const alert of alerts) await this.scheduleAlert(alert)
      } finally {
        await this.saveSchedule()
      }
    })
  }

  /**
   * Logs `unread`, and presents one alert for those of its notifications that were not yet logged,
   * pass `shouldPresent` and are not covered by a scheduled alert that was delivered.
   */
  presentNewNotifications(
    unread: Notification[],
    { hasMore, shouldPresent }: PresentationOptions,
  ): Promise<boolean> {
    return this.enqueueOperation(async () => {
      const newNotifications = listUnpresentedNotifications(this.log, unread)
      if (newNotifications.length === 0) return

      await this.presentNotifications(newNotifications.filter(shouldPresent))
      this.log = recordPresented(this.log, unread, hasMore)
      await this.saveValue(LOG_STORAGE_NAME, this.log)
      this.removeExpiredAlerts()
      await this.saveSchedule()
    })
  }

  private async presentNotifications(notifications: Notification[]): Promise<void> {
    await this.cancelLateAlerts(notifications)

    const alerts = [...this.alertsById.values()]
    const undeliveredNotifications = notifications.filter(
      (notification) => !alerts.some((alert) => coversNotification(alert, notification)),
    )
    const liveAlert = buildLiveAlert(undeliveredNotifications, new Date())
    if (liveAlert) await this.push.schedule(liveAlert)
  }

  private async scheduleAlert(alert: ScheduledAlert): Promise<void> {
    // A list from the saved cache can hold past send times.
    if (!isFuture(alert.sendAt)) return
    const deviceAlert = buildScheduledAlert(alert)
    const serializedAlert = JSON.stringify([alert, deviceAlert])
    if (this.serializedAlertsById.get(deviceAlert.id) === serializedAlert) return

    await this.push.schedule(deviceAlert)
    this.serializedAlertsById.set(deviceAlert.id, serializedAlert)
    this.alertsById.set(deviceAlert.id, alert)
  }

  /** An inexact alarm or a slow device clock leaves an alert pending after the server has sent it. */
  private async cancelLateAlerts(notifications: Notification[]): Promise<void> {
    for (const id of await this.push.listScheduledIds()) {
      const alert = this.alertsById.get(id)
      const isLate =
        alert && notifications.some((notification) => coversNotification(alert, notification))
      if (isLate) await this.cancelAlert(id)
    }
  }

  private async cancelAlert(id: string): Promise<void> {
    await this.push.cancel(id)
    this.alertsById.delete(id)
  }

  private removeExpiredAlerts(): void {
    for (const [id, { sendAt }] of this.alertsById) {
      if (differenceInHours(Date.now(), sendAt) >= RETENTION_HOURS) this.alertsById.delete(id)
    }
  }

  private async restoreState(): Promise<void> {
    const alerts = (await this.storage.read<ScheduledAlert[]>(SCHEDULE_STORAGE_NAME))?.value ?? []
    alerts.forEach((alert) => this.alertsById.set(getScheduledAlertId(alert), alert))
    this.log = (await this.storage.read<PresentationLog>(LOG_STORAGE_NAME))?.value ?? emptyLog
  }

  private saveSchedule(): Promise<void> {
    return this.saveValue(SCHEDULE_STORAGE_NAME, [...this.alertsById.values()])
  }

  /** After a failed write, the value lasts until the process ends. */
  private async saveValue(name: string, value: unknown): Promise<void> {
    await this.storage.write(name, value).catch(logRejection(`Saving ${name} failed`))
  }

  /** Resolves with whether `operation` succeeded. It never rejects. */
  private enqueueOperation(operation: () => Promise<void>): Promise<boolean> {
    const result = this.lastOperation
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
    this.lastOperation = result

    return result
  }
}
