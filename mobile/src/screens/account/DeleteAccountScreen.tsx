import { useState, type ReactElement } from 'react'

import { Screen } from '@/components/layout/Screen'
import { ScreenFooter } from '@/components/layout/ScreenFooter'
import { CardSectionList } from '@/components/list/CardSectionList'
import { RowGroup } from '@/components/list/RowGroup'
import { SwitchRow } from '@/components/list/SwitchRow'
import { Notice } from '@/components/Notice'
import { RowListSkeleton } from '@/components/states/RowListSkeleton'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useDeletionPreview } from '@/hooks/useAccount'
import { translate } from '@/lang/i18n'
import { DeleteAccountSheet } from '@/screens/account/DeleteAccountSheet'
import { DeletionEffectRow } from '@/screens/account/DeletionEffectRow'
import { buildDeletionSections } from '@/screens/account/deletionSections'
import { OnlineOnlyScreen } from '@/screens/account/OnlineOnlyScreen'

export const DeleteAccountScreen = (): ReactElement => {
  const preview = useDeletionPreview()
  const [isConfirming, setIsConfirming] = useState(false)
  const [removePersonalDocuments, setRemovePersonalDocuments] = useState(false)

  if (preview.status === 'offline') {
    return <OnlineOnlyScreen body={translate('account.deletion.offline')} />
  }

  return (
    <QueryScreen query={preview} skeleton={<RowListSkeleton />}>
      {(data) => (
        <Screen>
          <CardSectionList
            sections={buildDeletionSections(data, removePersonalDocuments)}
            keyExtractor={(effect) => effect.id}
            renderItem={(effect) => <DeletionEffectRow {...effect} />}
            header={
              <>
                <Notice
                  tone="danger"
                  icon="warning"
                  title={translate('account.deletion.warningTitle')}
                  body={translate('account.deletion.warningBody')}
                />
                {data.personalDocumentCount > 0 && (
                  <RowGroup>
                    <SwitchRow
                      title={translate('account.deletion.removeDocuments', {
                        count: data.personalDocumentCount,
                      })}
                      subtitle={translate('account.deletion.removeDocumentsHint')}
                      value={removePersonalDocuments}
                      onChange={setRemovePersonalDocuments}
                    />
                  </RowGroup>
                )}
              </>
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
          {isConfirming && (
            <DeleteAccountSheet
              removePersonalDocuments={removePersonalDocuments}
              onClose={() => setIsConfirming(false)}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  )
}
