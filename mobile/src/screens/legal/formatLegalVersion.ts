import { translate } from '@/lang/i18n'
import { formatDateWithYear } from '@/utils/dateFormat'

/** "Version of 8 Jan 2027". A legal `version` is a `YYYY-MM-DD` date. */
export const formatLegalVersion = (version: string): string =>
  translate('legal.version', { date: formatDateWithYear(version) })
