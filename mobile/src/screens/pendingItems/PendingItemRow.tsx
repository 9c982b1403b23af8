import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/list/ListRow'
import { Text } from '@/components/Text'
import { useNow } from '@/context/ClockContext'
import { translate } from '@/lang/i18n'
import { openRecord } from '@/navigation/rootNavigation'
import { AddressLine } from '@/screens/deadlines/AddressLine'
import { describePendingItem, pendingSymbols } from '@/screens/pendingItems/describePendingItem'
import type { PendingItem } from '@/types/api'
import { splitAddress } from '@/utils/address'
import { formatElapsedTime } from '@/utils/relativeTime'
import { joinLabels } from '@/utils/text'

interface PendingItemRowProps {
  item: PendingItem
}

export const PendingItemRow = ({ item }: PendingItemRowProps): ReactElement => {
  const { id, kind, settlementId, title } = item
  const address = splitAddress(item.settlementAddress).firstLine
  const duration = formatElapsedTime(item.waitingSince, useNow())
  const waitedText = translate('deadlines.pending.waited', { duration })
  const description = describePendingItem(item)

  return (
    <ListRow
      title={title}
      aria-label={joinLabels(title, address, waitedText, description)}
      leading={<IconTile {...pendingSymbols[kind]} />}
      hasChevron
      onPress={() => openRecord({ settlementId, refKind: kind, refId: id })}
    >
      <AddressLine address={address} detail={waitedText} />
      <Text variant="caption" tone="neutral" numberOfLines={2}>
        {description}
      </Text>
    </ListRow>
  )
}
