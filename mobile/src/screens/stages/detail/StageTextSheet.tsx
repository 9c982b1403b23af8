import type { ReactElement } from 'react'

import { ReasonForm, type ReasonFormProps } from '@/components/overlays/ReasonForm'
import { RefusalNotice } from '@/components/sync/RefusalNotice'
import { useEditActions } from '@/hooks/useEdits'
import { useEditSubmit } from '@/hooks/useEditSubmit'
import type { StageChanges } from '@/offline/edits/stageEdits'
import type { Stage } from '@/types/api'

export interface StageSheetProps {
  stage: Stage
  /** The text of a refused edit, which the field starts with in place of the stage's. */
  refusedText?: string | null
  /** Called in place of `onClose` once the text is saved or queued. */
  onSaved?: () => void
  onClose: () => void
}

interface StageTextSheetProps
  extends Omit<StageSheetProps, 'refusedText'>, Omit<ReasonFormProps, 'isVisible' | 'onSubmit'> {
  toChanges: (text: string) => StageChanges
}

/** Open while mounted. It stays open, with the typed text, if the server refuses it. */
export const StageTextSheet = ({
  stage,
  toChanges,
  onSaved,
  ...formProps
}: StageTextSheetProps): ReactElement => {
  const { updateStage } = useEditActions()
  const { baseRecord, refusal, submitEdit } = useEditSubmit(stage, onSaved ?? formProps.onClose)

  return (
    <ReasonForm
      {...formProps}
      isVisible
      notice={refusal && <RefusalNotice refusal={refusal} />}
      onSubmit={(text) =>
        submitEdit((listener) => updateStage(baseRecord, toChanges(text), listener))
      }
    />
  )
}
