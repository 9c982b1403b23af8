import { useState, type ReactElement } from 'react'

import { Screen } from '@/components/layout/Screen'
import { ScreenFooter } from '@/components/layout/ScreenFooter'
import { CardSectionList } from '@/components/list/CardSectionList'
import { Notice } from '@/components/Notice'
import { MessageState } from '@/components/states/MessageState'
import { RowListSkeleton } from '@/components/states/RowListSkeleton'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useDeletionPreview } from '@/hooks/useAccount'
import { translate } from '@/lang/i18n'
import { DeleteAccountSheet } from '@/screens/account/DeleteAccountSheet'
import { DeletionEffectRow } from '@/screens/account/DeletionEffectRow'
import { buildDeletionSections } from '@/screens/account/deletionSections'

export const DeleteAccountScreen = (): ReactElement => {
  const preview = useDeletionPreview()
  const [isConfirming, setIsConfirming] = useState(false)

  // The default offline text is about saved data, and the preview is never saved.
  if (preview.status === 'offline') {
    return (
      <Screen>
        <MessageState
          kind="offline"
          title={translate('sync.offline.title')}
          body={translate('account.deletion.offline')}
        />
      </Screen>
    )
  }

  return (
    <QueryScreen query={preview} skeleton={<RowListSkeleton />}>
      {(data) => (
        <Screen>
          <CardSectionList
            sections={buildDeletionSections(data)}
            keyExtractor={(effect) => effect.id}
            renderItem={(effect) => <DeletionEffectRow {...effect} />}
            header={
              <Notice
                tone="danger"
                icon="warning"
                title={translate('account.deletion.warningTitle')}
                body={translate('account.deletion.warningBody')}
              />
            }
            onRefresh={preview.refetch}
          />
          <ScreenFooter>
            <OnlineButton
              variant="danger"
              label={translate('account.deletion.continue')}
              onPress={() => setIsConfirming(true)}
            />
          </ScreenFooter>
          {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
        </Screen>
      )}
    </QueryScreen>
  )
}
