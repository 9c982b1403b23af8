import { useState, type ReactElement } from 'react'

import { ReasonSheet } from '@/components/overlays/ReasonSheet'
import { RefusalNotice } from '@/components/sync/RefusalNotice'
import { useEditActions } from '@/hooks/useEdits'
import { useEditSubmit } from '@/hooks/useEditSubmit'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import type { MessageEdit } from '@/offline/edits/types'
import { RefusalCard } from '@/screens/notSaved/RefusalCard'
import type { RefusedEditProps } from '@/screens/notSaved/types'

export const RefusedReplyCard = ({
  refusal,
  edit: { kind, recordId, settlementId, title, text },
  onReplaced,
}: RefusedEditProps<MessageEdit>): ReactElement => {
  const { sendMessage } = useEditActions()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { refusal: newRefusal, submitEdit } = useEditSubmit(undefined, onReplaced)
  const isCancelled = useSettlement(settlementId).data?.status === 'Cancelled'
  const thread = { id: recordId, settlementId, title }
  const heading = translate('notSaved.items.reply', { title })
  const editAction = {
    label: translate('notSaved.actions.edit'),
    onPress: () => setIsSheetOpen(true),
  }

  return (
    <>
      <RefusalCard
        refusal={refusal}
        icon="forum"
        title={heading}
        refusedValue={text}
        saveAction={isCancelled ? undefined : editAction}
      />
      <ReasonSheet
        isVisible={isSheetOpen}
        title={heading}
        notice={newRefusal && <RefusalNotice refusal={newRefusal} />}
        label={translate('propertyQueries.thread.reply')}
        submitLabel={translate('propertyQueries.thread.send')}
        defaultValue={text}
        onSubmit={(newText) =>
          submitEdit((listener) => sendMessage(kind, thread, newText, listener))
        }
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
