import { translate } from '@/lang/i18n'
import { countDaysUntil } from '@/utils/dates'

/** Returns the error for an empty or past `targetDate` (`YYYY-MM-DD`), or `true`. */
export const validateTargetDate = (targetDate: string): string | true => {
  if (targetDate === '') return translate('settlements.form.dateRequired')

  return countDaysUntil(targetDate, new Date()) >= 0 || translate('settlements.form.dateInPast')
}
