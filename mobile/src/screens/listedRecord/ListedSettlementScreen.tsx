import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { DetailRow } from '@/components/list/DetailRow'
import { MessageState } from '@/components/states/MessageState'
import { useLoadedNotifications } from '@/hooks/useNotifications'
import { useSettlements } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import { ListedDeadlines } from '@/screens/listedRecord/ListedDeadlines'
import { ListedNotifications } from '@/screens/listedRecord/ListedNotifications'
import { PartialDataNotice } from '@/screens/listedRecord/PartialDataNotice'
import { useListedDeadlines } from '@/screens/listedRecord/useListedDeadlines'
import { ProgressSummary } from '@/screens/settlements/home/ProgressSummary'
import { getSettlementDate } from '@/screens/settlements/settlementStatus'

interface ListedSettlementScreenProps {
  settlementId: string
}

/** The offline fallback for a settlement that was never opened. It reads the saved lists. */
export const ListedSettlementScreen = ({
  settlementId,
}: ListedSettlementScreenProps): ReactElement => {
  const { data: activeCards = [] } = useSettlements('Active')
  const { data: closedCards = [] } = useSettlements('Closed')
  const deadlines = useListedDeadlines(settlementId).filter(({ kind }) => kind !== 'Settlement')
  const card = [...activeCards, ...closedCards].find(({ id }) => id === settlementId)
  const notifications = useLoadedNotifications().filter(({ refId }) => refId === settlementId)
  const hasData = card !== undefined || deadlines.length > 0 || notifications.length > 0

  return (
    <ScrollScreen>
      {card && (
        <Card>
          <ProgressSummary settlement={card} date={getSettlementDate(card)} />
          {card.status === 'Active' && card.currentStage && (
            <DetailRow
              leading={<IconTile icon="flag" tone="primary" />}
              title={card.currentStage.label}
              subtitle={translate('sync.partialData.currentStage')}
            />
          )}
        </Card>
      )}
      {hasData ? <PartialDataNotice /> : <MessageState kind="offline" />}
      <ListedDeadlines deadlines={deadlines} />
      <ListedNotifications notifications={notifications} />
    </ScrollScreen>
  )
}
