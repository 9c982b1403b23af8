import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { Section } from '@/components/layout/Section'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { SectionFallback } from '@/components/sync/SectionFallback'
import { useConsents } from '@/hooks/useAccount'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { ConsentList } from '@/screens/account/ConsentList'
import { ExportCard } from '@/screens/account/ExportCard'

export const PrivacyCentreScreen = ({
  navigation,
}: RootScreenProps<'PrivacyCentre'>): ReactElement => {
  const consents = useConsents()

  return (
    <ScrollScreen onRefresh={consents.refetch}>
      <Section title={translate('account.privacy.consentsSection')}>
        <SectionFallback query={consents} skeletonRowCount={3}>
          <ConsentList consents={consents.data ?? []} />
        </SectionFallback>
      </Section>
      <Section title={translate('account.privacy.dataSection')}>
        <ExportCard />
      </Section>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="folder" />}
          title={translate('account.formerUploads.title')}
          subtitle={translate('account.formerUploads.hint')}
          hasChevron
          onPress={() => navigation.navigate('FormerUploads')}
        />
        <ListRow
          leading={<IconTile icon="delete-forever" tone="danger" />}
          title={translate('account.deletion.title')}
          titleTone="danger"
          subtitle={translate('account.deletion.hint')}
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </ScrollScreen>
  )
}
