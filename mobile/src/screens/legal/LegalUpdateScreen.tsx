import type { ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { FormIntro } from '@/components/form/FormIntro'
import { FormScreen } from '@/components/layout/FormScreen'
import { Section } from '@/components/layout/Section'
import { RowGroup } from '@/components/list/RowGroup'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { LEGAL_VERSION } from '@/config/legal'
import { useAcceptLegalTexts } from '@/hooks/useLegalAcceptance'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { PrivacyCentreRow } from '@/screens/account/PrivacyCentreRow'
import { formatLegalVersion } from '@/screens/legal/formatLegalVersion'
import { LegalTextRow } from '@/screens/legal/LegalTextRow'

export const LegalUpdateScreen = ({ navigation }: RootScreenProps<'LegalUpdate'>): ReactElement => {
  const acceptance = useAcceptLegalTexts({ onSuccess: () => navigation.goBack() })

  return (
    <FormScreen
      footer={
        <OnlineButton
          label={translate('legal.update.accept')}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.submit()}
        />
      }
    >
      <FormIntro
        icon="gavel"
        heading={translate('legal.update.heading')}
        body={translate('legal.update.changes')}
      />
      <RowGroup>
        <LegalTextRow textKey="terms" />
        <LegalTextRow textKey="privacy" />
        <LegalTextRow textKey="cookies" />
      </RowGroup>
      <FootNote icon="event" text={formatLegalVersion(LEGAL_VERSION)} isCentered />
      <Section title={translate('legal.update.declineSection')}>
        <RowGroup>
          <PrivacyCentreRow />
        </RowGroup>
      </Section>
    </FormScreen>
  )
}
