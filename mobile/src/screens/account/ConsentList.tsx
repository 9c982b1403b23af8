import type { ReactElement } from 'react'

import { RowGroup } from '@/components/list/RowGroup'
import { describeConsent } from '@/screens/account/describeConsent'
import { DeviceAlertConsentRow } from '@/screens/account/DeviceAlertConsentRow'
import { LegalTextRow } from '@/screens/legal/LegalTextRow'
import type { Consent } from '@/types/api'

interface ConsentListProps {
  /** Newest first. */
  consents: Consent[]
}

/** Shows the newest consent of each kind. The export holds the earlier ones too. */
export const ConsentList = ({ consents }: ConsentListProps): ReactElement => {
  const terms = consents.find(({ kind }) => kind === 'Terms')
  const privacyNotice = consents.find(({ kind }) => kind === 'PrivacyNotice')
  const deviceAlerts = consents.find(({ kind }) => kind === 'DeviceAlerts')

  return (
    <RowGroup>
      {terms && <LegalTextRow textKey="terms" subtitle={describeConsent(terms)} />}
      {privacyNotice && (
        <LegalTextRow textKey="privacy" subtitle={describeConsent(privacyNotice)} />
      )}
      <DeviceAlertConsentRow consent={deviceAlerts} />
    </RowGroup>
  )
}
