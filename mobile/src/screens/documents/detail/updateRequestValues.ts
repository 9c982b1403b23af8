import { translate } from '@/lang/i18n'
import { defaultDueValues } from '@/screens/tasks/dueValues'
import { formatTime } from '@/utils/dateFormat'
import { addCalendarDays, combineDateAndTime } from '@/utils/dates'

export interface UpdateRequestValues {
  comment: string
  /** The due date, as `YYYY-MM-DD`, of the request that the review opens. */
  dueDate: string
}

const DEFAULT_DUE_DAYS = 3

export const getDefaultUpdateRequest = (now: Date): UpdateRequestValues => ({
  comment: '',
  dueDate: addCalendarDays(now, DEFAULT_DUE_DAYS),
})

export const getDueAt = (dueDate: string): Date =>
  combineDateAndTime(dueDate, defaultDueValues.time)

export const validateDueDate = (dueDate: string): string | true => {
  const dueAt = getDueAt(dueDate)

  return (
    dueAt > new Date() || translate('documents.review.dueDatePast', { time: formatTime(dueAt) })
  )
}
