import { memo, type ReactElement } from 'react'

import { DateFlags } from '@/components/DateFlags'
import { FootNote } from '@/components/FootNote'
import { Checkbox } from '@/components/list/Checkbox'
import { ListRow } from '@/components/list/ListRow'
import { Text } from '@/components/Text'
import { useNow } from '@/context/ClockContext'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { translate } from '@/lang/i18n'
import { describeItem, describeOmission } from '@/screens/checklists/describeItem'
import type { DraftRow } from '@/screens/checklists/draftRows'
import type { Role } from '@/types/api'
import { describeDateFlags } from '@/utils/dateFlags'
import { formatDate } from '@/utils/dateFormat'
import { joinLabels } from '@/utils/text'

interface ChecklistRowProps extends DraftRow {
  ownRole: Role
  onSelect: (index: number, isSelected: boolean) => void
  onEdit: (index: number) => void
}

export const ChecklistRow = memo(function ChecklistRow({
  index,
  item,
  preview,
  isIncluded,
  ownRole,
  onSelect,
  onEdit,
}: ChecklistRowProps): ReactElement {
  const now = useNow()
  const isCompact = useIsCompactLayout()
  const subtitle = isIncluded ? describeItem(item, ownRole) : describeOmission(item, preview, now)
  const shownPreview = isIncluded ? preview : undefined
  const date = shownPreview && formatDate(shownPreview.dueDate, now)
  const dateText = date && <Text variant="label">{date}</Text>
  const flags = shownPreview ? describeDateFlags(shownPreview) : []
  const pastWarning = shownPreview?.isPast && translate('checklists.row.past')
  const privateText = isIncluded && item.isPrivate && translate('checklists.row.private')

  return (
    <ListRow
      title={item.title}
      titleTone={isIncluded ? undefined : 'neutral'}
      subtitle={subtitle}
      aria-label={joinLabels(
        translate('checklists.row.edit', { title: item.title }),
        subtitle,
        date,
        privateText,
        flags,
        pastWarning,
      )}
      leadingControl={
        <Checkbox
          label={item.title}
          isChecked={isIncluded}
          disabled={Boolean(preview?.exclusion)}
          onPress={() => onSelect(index, !isIncluded)}
        />
      }
      trailing={!isCompact && dateText}
      onPress={() => onEdit(index)}
    >
      {isCompact && dateText}
      {privateText && <FootNote icon="lock" text={privateText} />}
      <DateFlags flags={flags} />
      {pastWarning && <FootNote icon="error" tone="danger" text={pastWarning} />}
    </ListRow>
  )
})
