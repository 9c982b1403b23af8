import type { ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { Notice } from '@/components/Notice'
import { LEGAL_VERSION } from '@/config/legal'
import { useGateways } from '@/context/GatewaysContext'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { formatLegalVersion } from '@/screens/legal/formatLegalVersion'
import { LegalSectionCard } from '@/screens/legal/LegalSectionCard'
import { parseLegalText } from '@/screens/legal/parseLegalText'

export const LegalTextScreen = ({ route }: RootScreenProps<'LegalText'>): ReactElement => {
  const { textKey } = route.params
  const { operator } = useGateways()
  const sections = parseLegalText(
    translate(`legal.texts.${textKey}.body`, {
      operatorName: operator.name,
      operatorEmail: operator.email,
    }),
  )

  return (
    <ScrollScreen>
      <FootNote icon="event" text={formatLegalVersion(LEGAL_VERSION)} />
      <Notice
        tone="primary"
        title={translate('legal.summaryTitle')}
        body={translate(`legal.texts.${textKey}.summary`)}
      />
      {sections.map((section, index) => (
        <LegalSectionCard key={section.heading} section={section} sectionNumber={index + 1} />
      ))}
    </ScrollScreen>
  )
}
