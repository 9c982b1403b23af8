import type { UpcomingAlertRow } from '../models/deadlineAlerts.js'
import type { ScheduledAlert } from '../schemas/deadlines.js'
import { getDeadlineTitle } from './deadlines.js'

type ScheduledDeadline = ScheduledAlert['deadlines'][number]

/** Keeps the whole response below 100 KB, so that it fits in the phone's cache. */
const MAX_BYTE_COUNT = 99_000

const countJsonBytes = (value: unknown): number => Buffer.byteLength(JSON.stringify(value))

const presentScheduledDeadline = (row: UpcomingAlertRow): ScheduledDeadline => ({
  id: row.deadlineId,
  kind: row.kind,
  settlementId: row.settlementId,
  title: getDeadlineTitle(row),
  dueAt: row.dueAt,
  taskKind: row.taskKind,
  threshold: row.threshold,
  involvement: row.involvement,
})

/**
 * Groups `rows`, which are in send time order, into one alert for each send time. Every alert lists
 * its first deadline. The other deadlines are added in order, up to `MAX_BYTE_COUNT`.
 */
export const presentScheduledAlerts = (rows: UpcomingAlertRow[]): ScheduledAlert[] => {
  const alerts: ScheduledAlert[] = []
  const otherDeadlines: { alert: ScheduledAlert; deadline: ScheduledDeadline }[] = []
  for (const row of rows) {
    const { sendAt, deadlineCount } = row
    const deadline = presentScheduledDeadline(row)
    const alert = alerts.at(-1)
    if (alert?.sendAt.getTime() === sendAt.getTime()) otherDeadlines.push({ alert, deadline })
    else alerts.push({ sendAt, deadlineCount, deadlines: [deadline] })
  }

  let byteCount = countJsonBytes(alerts)
  for (const { alert, deadline } of otherDeadlines) {
    byteCount += countJsonBytes(deadline) + ','.length
    if (byteCount > MAX_BYTE_COUNT) break
    alert.deadlines.push(deadline)
  }
  return alerts
}
