import type { ReactElement } from 'react'

import { DocumentsIllustration } from '@/components/illustrations/DocumentsIllustration'
import { Screen } from '@/components/layout/Screen'
import { CardSectionList } from '@/components/list/CardSectionList'
import { EmptyState } from '@/components/states/EmptyState'
import { RowListSkeleton } from '@/components/states/RowListSkeleton'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { Text } from '@/components/Text'
import { useFormerUploads } from '@/hooks/useFormerUploads'
import { translate } from '@/lang/i18n'
import { FormerUploadRow } from '@/screens/account/FormerUploadRow'
import { OnlineOnlyScreen } from '@/screens/account/OnlineOnlyScreen'

export const FormerUploadsScreen = (): ReactElement => {
  const uploads = useFormerUploads()

  if (uploads.status === 'offline') {
    return <OnlineOnlyScreen body={translate('account.formerUploads.offline')} />
  }

  return (
    <QueryScreen query={uploads} skeleton={<RowListSkeleton />}>
      {(data) => (
        <Screen>
          <CardSectionList
            sections={[{ key: 'uploads', data }]}
            keyExtractor={({ id }) => id}
            renderItem={(upload) => <FormerUploadRow upload={upload} />}
            header={
              data.length > 0 && (
                <Text tone="neutral">{translate('account.formerUploads.introduction')}</Text>
              )
            }
            empty={
              <EmptyState
                illustration={<DocumentsIllustration />}
                title={translate('account.formerUploads.emptyTitle')}
                body={translate('account.formerUploads.emptyBody')}
              />
            }
            onRefresh={uploads.refetch}
          />
        </Screen>
      )}
    </QueryScreen>
  )
}
