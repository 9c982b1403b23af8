import type { ReactElement } from 'react'

import { IconButton } from '@/components/buttons/IconButton'
import { FootNote } from '@/components/FootNote'
import { IconTile } from '@/components/IconTile'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { Section } from '@/components/layout/Section'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { LEGAL_VERSION } from '@/config/legal'
import { useGateways } from '@/context/GatewaysContext'
import { useIsSignedIn } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import { PrivacyCentreRow } from '@/screens/account/PrivacyCentreRow'
import { formatLegalVersion } from '@/screens/legal/formatLegalVersion'
import { LegalTextRow } from '@/screens/legal/LegalTextRow'
import { showSuccessToast } from '@/utils/toast'

export const LegalHubScreen = (): ReactElement => {
  const { operator, device } = useGateways()
  const isSignedIn = useIsSignedIn()

  const copyEmail = async (): Promise<void> => {
    await device.copyText(operator.email)
    showSuccessToast(translate('legal.emailCopied'))
  }

  return (
    <ScrollScreen>
      <RowGroup>
        <LegalTextRow textKey="terms" />
        <LegalTextRow textKey="privacy" />
        <LegalTextRow textKey="cookies" />
      </RowGroup>
      <FootNote icon="event" text={formatLegalVersion(LEGAL_VERSION)} isCentered />
      {isSignedIn && (
        <Section title={translate('account.privacy.dataSection')}>
          <RowGroup>
            <PrivacyCentreRow />
          </RowGroup>
        </Section>
      )}
      <Section title={translate('legal.operatorSection')}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="business" tone="neutral" />}
            title={operator.name}
            subtitle={operator.email}
            trailingControl={
              <IconButton
                icon="content-copy"
                label={translate('legal.copyEmail')}
                isEndAligned
                onPress={copyEmail}
              />
            }
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  )
}
