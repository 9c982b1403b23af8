import { useState, type ReactElement } from 'react'

import { useNow } from '@/context/ClockContext'
import { useEditActions } from '@/hooks/useEdits'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import { getNewValues } from '@/offline/edits/changedFields'
import {
  formatValues,
  listRefusedFields,
  refusalToastListener,
} from '@/offline/edits/describeRefusal'
import type { UpdateStageEdit } from '@/offline/edits/types'
import { RefusalCard } from '@/screens/notSaved/RefusalCard'
import type { RefusedEditProps } from '@/screens/notSaved/types'
import { BlockStageSheet } from '@/screens/stages/detail/BlockStageSheet'
import { StageNoteSheet } from '@/screens/stages/detail/StageNoteSheet'
import type { Stage } from '@/types/api'
import type { Action } from '@/types/ui'

export const RefusedStageCard = ({
  refusal,
  edit,
  onReplaced,
}: RefusedEditProps<UpdateStageEdit>): ReactElement => {
  const now = useNow()
  const { updateStage } = useEditActions()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const stage = useSettlement(edit.settlementId).data?.stages.find(({ id }) => id === edit.recordId)
  const savedStage = stage ?? refusal.error.currentRecord
  const fields = listRefusedFields(refusal)

  const changes = getNewValues(edit.body)
  const typedText = changes.status ? changes.blockedReason : changes.note
  const Sheet = changes.status ? BlockStageSheet : StageNoteSheet
  const permission = changes.dueDate === undefined ? 'canEdit' : 'canSetDueDate'

  const getSaveAction = (baseStage: Stage): Action =>
    typedText
      ? { label: translate('notSaved.actions.edit'), onPress: () => setIsSheetOpen(true) }
      : {
          label: translate('notSaved.actions.resend'),
          onPress: () =>
            updateStage(baseStage, changes, { ...refusalToastListener, onAccepted: onReplaced }),
        }

  return (
    <>
      <RefusalCard
        refusal={refusal}
        icon="flag"
        savedValue={savedStage && formatValues(savedStage, fields, now)}
        refusedValue={formatValues(edit.patch, fields, now)}
        saveAction={stage?.permissions[permission] ? getSaveAction(stage) : undefined}
      />
      {isSheetOpen && stage && (
        <Sheet
          stage={stage}
          refusedText={typedText}
          onSaved={onReplaced}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
