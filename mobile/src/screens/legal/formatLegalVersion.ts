import { translate } from '@/lang/i18n'
import { formatDateWithYear } from '@/utils/dateFormat'

/** "Version of 8 Jan 2027" for `2027-01-08`, and "Version 2 (8 Jan 2027)" for `2027-01-08.2`. */
export const formatLegalVersion = (version: string): string => {
  const [date = version, revision] = version.split('.')
  return translate(revision ? 'legal.revisedVersion' : 'legal.version', {
    date: formatDateWithYear(date),
    revision,
  })
}
