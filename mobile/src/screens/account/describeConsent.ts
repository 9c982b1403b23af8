import { translate } from '@/lang/i18n'
import { formatLegalVersion } from '@/screens/legal/formatLegalVersion'
import type { Consent } from '@/types/api'
import { formatDateWithYear } from '@/utils/dateFormat'
import type { OptionalText } from '@/utils/text'

/** Returns one line each for the version, the acceptance and, if any, the withdrawal. */
export const describeConsent = ({ version, acceptedAt, withdrawnAt }: Consent): OptionalText[] => [
  formatLegalVersion(version),
  translate('account.consents.accepted', { date: formatDateWithYear(acceptedAt) }),
  withdrawnAt && translate('account.consents.withdrawn', { date: formatDateWithYear(withdrawnAt) }),
]
