import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { TasksIllustration } from '@/components/illustrations/TasksIllustration'
import { Screen } from '@/components/layout/Screen'
import { CardSectionList } from '@/components/list/CardSectionList'
import { ListRow } from '@/components/list/ListRow'
import { EmptyState } from '@/components/states/EmptyState'
import { Text } from '@/components/Text'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import { openRecord } from '@/navigation/rootNavigation'
import type { RootScreenProps } from '@/navigation/types'
import type { NextStep } from '@/screens/settlements/nextSteps/listNextSteps'
import { useNextSteps } from '@/screens/settlements/nextSteps/useNextSteps'
import { joinLabels } from '@/utils/text'

/** Opens only from Home, which has loaded its data. */
export const NextStepsScreen = ({
  navigation,
  route,
}: RootScreenProps<'NextSteps'>): ReactElement => {
  const { settlementId } = route.params
  const { steps } = useNextSteps(settlementId, useSettlement(settlementId).data)

  const renderStep = ({ refKind, refId, title, detail, chip }: NextStep): ReactElement => (
    <ListRow
      title={title}
      subtitle={detail}
      aria-label={joinLabels(title, chip.label, detail)}
      leading={<IconTile icon={chip.icon ?? 'event'} tone={chip.tone} />}
      hasChevron
      onPress={() => openRecord({ settlementId, refKind, refId })}
    >
      <Text variant="captionStrong" tone={chip.tone}>
        {chip.label}
      </Text>
    </ListRow>
  )

  return (
    <Screen>
      <CardSectionList
        sections={[{ key: settlementId, data: steps }]}
        keyExtractor={({ refKind, refId }) => `${refKind}:${refId}`}
        renderItem={renderStep}
        empty={
          <EmptyState
            illustration={<TasksIllustration />}
            title={translate('settlements.nextSteps.emptyTitle')}
            body={translate('settlements.nextSteps.emptyBody')}
            secondaryAction={{ label: translate('settlements.goBack'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  )
}
