import { translate } from '@/lang/i18n'
import { formatLegalVersion } from '@/screens/legal/formatLegalVersion'
import type { Consent } from '@/types/api'
import { formatDateWithYear, formatTime } from '@/utils/dateFormat'

const describeChange = (change: 'accepted' | 'withdrawn', timestamp: string): string =>
  translate(`account.consents.${change}`, {
    date: formatDateWithYear(timestamp),
    time: formatTime(timestamp),
  })

/** Returns one line each for the version, the acceptance and, if any, the withdrawal. */
export const describeConsent = ({ version, acceptedAt, withdrawnAt }: Consent): string[] => [
  formatLegalVersion(version),
  describeChange('accepted', acceptedAt),
  ...(withdrawnAt ? [describeChange('withdrawn', withdrawnAt)] : []),
]
