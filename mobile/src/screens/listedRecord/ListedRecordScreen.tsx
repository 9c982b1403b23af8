import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/layout/Card'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { MessageState } from '@/components/states/MessageState'
import { Text } from '@/components/Text'
import { useUser } from '@/context/SessionContext'
import { useLoadedNotifications } from '@/hooks/useNotifications'
import { useSavedPendingItem } from '@/hooks/usePendingItems'
import { CompleteListedTaskButton } from '@/screens/listedRecord/CompleteListedTaskButton'
import { ListedDeadlineDetails } from '@/screens/listedRecord/ListedDeadlineDetails'
import { ListedNotifications } from '@/screens/listedRecord/ListedNotifications'
import { PartialDataNotice } from '@/screens/listedRecord/PartialDataNotice'
import { useListedDeadlines } from '@/screens/listedRecord/useListedDeadlines'
import { describePendingItem } from '@/screens/pendingItems/describePendingItem'
import { SettlementLink } from '@/screens/tasks/SettlementLink'

interface ListedRecordScreenProps {
  settlementId: string
  recordId: string
}

/** The offline fallback for a record that only a list across settlements holds. */
export const ListedRecordScreen = ({
  settlementId,
  recordId,
}: ListedRecordScreenProps): ReactElement => {
  const user = useUser()
  const deadline = useListedDeadlines(settlementId).find(({ id }) => id === recordId)
  const notifications = useLoadedNotifications().filter(({ refId }) => refId === recordId)
  const pendingItem = useSavedPendingItem(recordId)
  const row = deadline ?? pendingItem ?? notifications[0]
  const isOwnTask = deadline?.assignee?.id === user.id && deadline.taskKind !== 'DocumentRequest'

  if (!row) {
    return (
      <ScrollScreen>
        <MessageState kind="offline" />
      </ScrollScreen>
    )
  }

  return (
    <ScrollScreen footer={isOwnTask && <CompleteListedTaskButton deadline={deadline} />}>
      <Card>
        <View>
          <Text role="heading" variant="title">
            {row.title}
          </Text>
          <SettlementLink settlement={{ id: settlementId, address: row.settlementAddress }} />
        </View>
        {deadline && <ListedDeadlineDetails deadline={deadline} />}
        {pendingItem && <Text>{describePendingItem(pendingItem)}</Text>}
      </Card>
      <PartialDataNotice />
      <ListedNotifications notifications={notifications} />
    </ScrollScreen>
  )
}
