import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { useNow } from '@/context/ClockContext'
import { usePendingItems, type PendingItemsState } from '@/hooks/usePendingItems'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { pendingSymbols } from '@/screens/pendingItems/describePendingItem'
import type { PendingKind } from '@/types/api'
import { formatNumber } from '@/utils/locale'
import { formatElapsedTime } from '@/utils/relativeTime'

type PendingList = PendingItemsState & { kind: PendingKind }

const describeList = (
  { kind, data, totalCount: count }: PendingList,
  now: Date,
): { title: string; subtitle?: string } => {
  const oldestItem = data?.[0]
  if (!oldestItem) return { title: translate(`deadlines.pending.${kind}.title`) }

  const duration = formatElapsedTime(oldestItem.waitingSince, now)
  return {
    title: translate(`deadlines.pending.${kind}.count`, { count, number: formatNumber(count) }),
    subtitle: translate('deadlines.pending.oldest', { count, duration }),
  }
}

/** An empty list has no row. One that failed to load has a row without a count, to reach Retry. */
export const PendingItemLinks = (): ReactElement | null => {
  const navigation = useNavigation<RootNavigation>()
  const now = useNow()
  const lists: PendingList[] = [
    { kind: 'Document', ...usePendingItems('Document') },
    { kind: 'Query', ...usePendingItems('Query') },
  ]

  const shownLists = lists.filter(({ totalCount, status }) => totalCount > 0 || status === 'error')
  if (shownLists.length === 0) return null

  return (
    <RowGroup>
      {shownLists.map((list) => (
        <ListRow
          key={list.kind}
          {...describeList(list, now)}
          leading={<IconTile {...pendingSymbols[list.kind]} />}
          hasChevron
          onPress={() => navigation.navigate('PendingItems', { kind: list.kind })}
        />
      ))}
    </RowGroup>
  )
}
