import type { ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { Section } from '@/components/layout/Section'
import { RowGroup } from '@/components/list/RowGroup'
import { Notice } from '@/components/Notice'
import { RowListSkeleton } from '@/components/states/RowListSkeleton'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useNow } from '@/context/ClockContext'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import type { SettlementTabProps } from '@/navigation/types'
import { getSettlementDate } from '@/screens/settlements/settlementStatus'
import { StageRow } from '@/screens/stages/StageRow'
import { formatDate } from '@/utils/dateFormat'

export const StagesScreen = ({ navigation, route }: SettlementTabProps<'Stages'>): ReactElement => {
  const { settlementId } = route.params
  const now = useNow()
  const query = useSettlement(settlementId)

  const rescheduleAction = {
    label: translate('settlements.reschedule.open'),
    onPress: () => navigation.navigate('MoveSettlementDate', { settlementId }),
  }

  return (
    <QueryScreen query={query} skeleton={<RowListSkeleton />}>
      {(settlement) => (
        <ScrollScreen onRefresh={query.refetch}>
          {settlement.status === 'Cancelled' && (
            <Notice tone="neutral" icon="lock" body={translate('stages.actions.cancelled')} />
          )}
          <Section
            title={translate(`stages.list.headings.${settlement.status}`, {
              date: formatDate(getSettlementDate(settlement), now),
            })}
            action={settlement.permissions.canReschedule ? rescheduleAction : undefined}
          >
            <RowGroup hasDividers={false}>
              {settlement.stages.map((stage) => (
                <StageRow key={stage.id} settlement={settlement} stage={stage} />
              ))}
            </RowGroup>
          </Section>
          {settlement.status === 'Active' && !settlement.permissions.canReschedule && (
            <FootNote
              icon="info-outline"
              text={translate('settlements.reschedule.permittedRoles')}
              isCentered
            />
          )}
        </ScrollScreen>
      )}
    </QueryScreen>
  )
}
