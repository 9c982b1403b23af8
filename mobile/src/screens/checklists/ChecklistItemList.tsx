import { useState, type ReactElement, type ReactNode } from 'react'

import { CardSectionList, type CardSection } from '@/components/list/CardSectionList'
import { useNow } from '@/context/ClockContext'
import { translate } from '@/lang/i18n'
import { ChecklistRow } from '@/screens/checklists/ChecklistRow'
import { compareByDueDate, type DraftRow } from '@/screens/checklists/draftRows'
import { ItemSheet } from '@/screens/checklists/ItemSheet'
import { checklistLimits, createBlankItem } from '@/screens/checklists/itemValues'
import { getPeriod, PERIODS, type Period } from '@/screens/checklists/periods'
import type { ChecklistItem, Settlement } from '@/types/api'
import { formatDate } from '@/utils/dateFormat'
import { showToast } from '@/utils/toast'

interface ChecklistItemListProps {
  settlement: Settlement
  items: ChecklistItem[]
  /** Empty without a preview. */
  rows: DraftRow[]
  /** The settlement date that `rows` were counted from. */
  targetDate: string
  header: ReactNode
  empty: ReactNode
  footer: ReactNode
  onSelect: (index: number, isSelected: boolean) => void
  onItemChange: (index: number, item: ChecklistItem) => void
}

/** Lists the rows by period, and opens the sheet that edits or adds an item. */
export const ChecklistItemList = ({
  settlement,
  items,
  rows,
  targetDate,
  onSelect,
  onItemChange,
  ...listProps
}: ChecklistItemListProps): ReactElement => {
  const date = formatDate(targetDate, useNow())
  // An index of `items.length` adds an item.
  const [editedIndex, setEditedIndex] = useState<number>()
  const [newItemPeriod, setNewItemPeriod] = useState<Period>('AfterContract')

  const openNewItem = (period: Period): void => {
    const limit = checklistLimits.itemCount
    if (items.length >= limit) {
      return showToast({
        title: translate('checklists.item.limit', { limit }),
        tone: 'warning',
        icon: 'warning',
      })
    }
    setNewItemPeriod(period)
    setEditedIndex(items.length)
  }

  const buildSection = (period: Period): CardSection<DraftRow> => {
    const data = rows.filter(({ item }) => getPeriod(item) === period).sort(compareByDueDate)
    const itemCount = data.filter(({ isIncluded }) => isIncluded).length

    return {
      key: period,
      data,
      title: translate(`checklists.sections.${period}`, { date, itemCount }),
      action: { label: translate('checklists.item.add'), onPress: () => openNewItem(period) },
    }
  }

  return (
    <>
      <CardSectionList
        {...listProps}
        sections={PERIODS.map(buildSection)}
        keyExtractor={({ index }) => String(index)}
        renderItem={(row) => (
          <ChecklistRow
            {...row}
            ownRole={settlement.role}
            onSelect={onSelect}
            onEdit={setEditedIndex}
          />
        )}
      />
      {editedIndex !== undefined && (
        <ItemSheet
          title={translate(items[editedIndex] ? 'checklists.item.edit' : 'checklists.item.add')}
          settlement={settlement}
          item={items[editedIndex] ?? createBlankItem(newItemPeriod, settlement.role)}
          onChange={(item) => onItemChange(editedIndex, item)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  )
}
