import { useState, type ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { Card } from '@/components/layout/Card'
import { Section } from '@/components/layout/Section'
import { Text } from '@/components/Text'
import { translate } from '@/lang/i18n'
import { StageNoteSheet } from '@/screens/stages/detail/StageNoteSheet'
import type { Stage } from '@/types/api'

interface StageNoteSectionProps {
  stage: Stage
}

export const StageNoteSection = ({ stage }: StageNoteSectionProps): ReactElement => {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const editAction = {
    label: translate(stage.note ? 'stages.note.edit' : 'stages.note.add'),
    onPress: () => setIsSheetOpen(true),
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
      {isSheetOpen && <StageNoteSheet stage={stage} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  )
}
