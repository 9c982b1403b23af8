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

const wordingByKind = {
  createQueryMessage: { heading: 'notSaved.items.reply', label: 'propertyQueries.thread.reply' },
  createTaskComment: {
    heading: 'notSaved.items.comment',
    label: 'taskUpdates.comments.placeholder',
  },
} as const

export const RefusedMessageCard = ({
  refusal,
  edit: { kind, recordId, settlementId, title, text },
  onReplaced,
}: RefusedEditProps<MessageEdit>): ReactElement => {
  const { sendMessage } = useEditActions()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { refusal: newRefusal, submitEdit } = useEditSubmit(undefined, onReplaced)
  const isCancelled = useSettlement(settlementId).data?.status === 'Cancelled'
  const canResend = !isCancelled && refusal.error.code !== 'RECORD_UNAVAILABLE'
  const thread = { id: recordId, settlementId, title }
  const heading = translate(wordingByKind[kind].heading, { title })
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
        saveAction={canResend ? editAction : undefined}
      />
      <ReasonSheet
        isVisible={isSheetOpen}
        title={heading}
        notice={newRefusal && <RefusalNotice refusal={newRefusal} />}
        label={translate(wordingByKind[kind].label)}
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
