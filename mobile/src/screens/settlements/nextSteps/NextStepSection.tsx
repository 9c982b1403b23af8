import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { Section } from '@/components/layout/Section'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { translate } from '@/lang/i18n'
import type { HomeNavigation, HomeSectionProps } from '@/screens/settlements/home/types'
import { NextStepCard } from '@/screens/settlements/nextSteps/NextStepCard'
import type { NextStepsState } from '@/screens/settlements/nextSteps/useNextSteps'
import { ExtensionRequestSheet } from '@/screens/tasks/updates/ExtensionRequestSheet'
import type { Task } from '@/types/api'

export const NextStepSection = ({
  settlement: { id: settlementId, status },
  steps,
  isComplete,
  isApprovalPending,
}: HomeSectionProps & NextStepsState): ReactElement | null => {
  const navigation = useNavigation<HomeNavigation>()
  // The sheet keeps its task, and what was typed, if a more urgent step arrives meanwhile.
  const [sheetTask, setSheetTask] = useState<Task>()
  const [step] = steps
  const hasEmptyState = isComplete && !isApprovalPending && status === 'Active'
  if (!step && !hasEmptyState) return null

  const seeAllAction = {
    label: translate('settlements.nextSteps.seeAll', { count: steps.length }),
    onPress: () => navigation.navigate('NextSteps', { settlementId }),
  }

  return (
    <Section
      title={translate('settlements.nextSteps.title')}
      action={steps.length > 1 ? seeAllAction : undefined}
    >
      {step ? (
        <NextStepCard
          settlementId={settlementId}
          step={step}
          onRequestExtension={() => setSheetTask(step.ownTask)}
        />
      ) : (
        <RowGroup>
          <ListRow
            title={translate('settlements.nextSteps.emptyTitle')}
            subtitle={translate('settlements.nextSteps.emptyBody')}
            leading={<IconTile icon="check" tone="success" />}
          />
        </RowGroup>
      )}
      {sheetTask && (
        <ExtensionRequestSheet task={sheetTask} onClose={() => setSheetTask(undefined)} />
      )}
    </Section>
  )
}
