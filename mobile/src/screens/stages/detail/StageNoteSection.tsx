import { useState, type ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { Card } from '@/components/layout/Card'
import { Section } from '@/components/layout/Section'
import { ReasonSheet } from '@/components/overlays/ReasonSheet'
import { Text } from '@/components/Text'
import { useEditActions } from '@/hooks/useEdits'
import { translate } from '@/lang/i18n'
import type { Stage } from '@/types/api'

interface StageNoteSectionProps {
  stage: Stage
}

export const StageNoteSection = ({ stage }: StageNoteSectionProps): ReactElement => {
  const { updateStage } = useEditActions()
  // The stage as it was when the sheet opened, so that a concurrent change is a conflict.
  const [seenStage, setSeenStage] = useState<Stage | null>(null)
  const editAction = {
    label: translate(stage.note ? 'stages.note.edit' : 'stages.note.add'),
    onPress: () => setSeenStage(stage),
  }

  return (
    <Section
      title={translate('stages.note.title')}
      action={stage.permissions.canEdit ? editAction : undefined}
    >
      <Card>
        {stage.note ? (
          <>
            <Text selectable>{stage.note}</Text>
            <FootNote icon="group" text={translate('stages.note.visibility')} />
          </>
        ) : (
          <Text tone="neutral">{translate('stages.note.empty')}</Text>
        )}
      </Card>
      {seenStage && (
        <ReasonSheet
          isVisible
          title={editAction.label}
          label={translate('stages.note.title')}
          helperText={translate('stages.note.visibility')}
          submitLabel={translate('stages.note.submit')}
          defaultValue={seenStage.note}
          minLength={0}
          onSubmit={(note) => {
            updateStage(seenStage, { note })
            setSeenStage(null)
          }}
          onClose={() => setSeenStage(null)}
        />
      )}
    </Section>
  )
}
