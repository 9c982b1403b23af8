import { translate } from '@/lang/i18n'
import { combineDateAndTime, toDateOnly, toTimeOnly } from '@/utils/dates'

/** A due time as a form holds it, in the device's time zone. `date` is empty until chosen. */
export interface DueValues {
  date: string
  time: string
}

export const defaultDueValues: DueValues = { date: '', time: '17:00' }

export const toDueValues = (dueAt: string): DueValues => ({
  date: toDateOnly(dueAt),
  time: toTimeOnly(dueAt),
})

/** Unchanged values return `savedDueAt` itself, since dropping its seconds would move the task. */
export const resolveDueAt = ({ date, time }: DueValues, savedDueAt?: string): string =>
  savedDueAt && date === toDateOnly(savedDueAt) && time === toTimeOnly(savedDueAt)
    ? savedDueAt
    : combineDateAndTime(date, time).toISOString()

/** A new due time must be in the future. An overdue task may keep its `savedDueAt`. */
export const findDueErrors = (
  values: DueValues,
  now: Date,
  savedDueAt?: string,
): Partial<Record<keyof DueValues, string>> => {
  if (!values.date) return { date: translate('tasks.form.dateRequired') }

  const dueAt = resolveDueAt(values, savedDueAt)
  if (dueAt === savedDueAt || new Date(dueAt) > now) return {}

  return values.date < toDateOnly(now)
    ? { date: translate('tasks.form.dateInPast') }
    : { time: translate('tasks.form.timeInPast') }
}

export const findExtensionError = (
  values: DueValues,
  extendedDueAt?: string,
): string | undefined =>
  extendedDueAt && new Date(resolveDueAt(values)) <= new Date(extendedDueAt)
    ? translate('taskUpdates.extension.notLater')
    : undefined
