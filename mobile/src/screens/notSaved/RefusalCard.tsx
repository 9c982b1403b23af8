import type { ReactElement } from 'react'

import { useNow } from '@/context/ClockContext'
import { useCaptionSeparator } from '@/hooks/useCaptionSeparator'
import { useNotSavedList } from '@/hooks/useNotSaved'
import { useSettlement } from '@/hooks/useSettlements'
import { translate, type TranslationKey } from '@/lang/i18n'
import { describeReason, getFieldLabel, listRefusedFields } from '@/offline/edits/describeRefusal'
import type { Refusal } from '@/offline/edits/types'
import { NotSavedCard } from '@/screens/notSaved/NotSavedCard'
import { ValueBox } from '@/screens/notSaved/ValueBox'
import type { Action, IconName } from '@/types/ui'
import { splitAddress } from '@/utils/address'
import { formatDate, formatTime } from '@/utils/dateFormat'
import { countDaysUntil } from '@/utils/dates'

interface RefusalCardProps {
  refusal: Refusal
  icon: IconName
  /** By default it names the refused fields: "Note on Title search". */
  title?: string
  /** Omit it when the server has no record. */
  savedValue?: string
  refusedValue: string
  saveAction?: Action
}

const timeKeysByDayOffset = new Map<number, TranslationKey>([
  [0, 'notSaved.yours.today'],
  [-1, 'notSaved.yours.yesterday'],
])

const describeEditTime = (createdAt: string, now: Date): string =>
  translate(timeKeysByDayOffset.get(countDaysUntil(createdAt, now)) ?? 'notSaved.yours.otherDay', {
    date: formatDate(createdAt, now),
    time: formatTime(createdAt),
  })

const describeFields = (refusal: Refusal): string => {
  const { title } = refusal.edit
  const [field, ...otherFields] = listRefusedFields(refusal)

  return field && otherFields.length === 0
    ? translate('notSaved.items.field', { field: getFieldLabel(field), title })
    : translate('notSaved.items.severalFields', { title })
}

/** Shows where a refused edit was made, why it was refused, and both values in full. */
export const RefusalCard = ({
  refusal,
  title = describeFields(refusal),
  savedValue,
  refusedValue,
  ...cardProps
}: RefusalCardProps): ReactElement => {
  const now = useNow()
  const separator = useCaptionSeparator()
  const list = useNotSavedList()
  const { settlementId, settlementAddress, createdAt } = refusal.edit
  const address = useSettlement(settlementId).data?.address ?? settlementAddress
  const subtitleParts = [splitAddress(address).firstLine, describeReason(refusal)]

  return (
    <NotSavedCard
      {...cardProps}
      title={title}
      subtitle={subtitleParts.filter(Boolean).join(separator)}
      onDiscard={() => list.remove([refusal.id])}
    >
      {savedValue ? (
        <ValueBox tone="neutral" label={translate('notSaved.savedNow')} value={savedValue} />
      ) : null}
      <ValueBox tone="primary" label={describeEditTime(createdAt, now)} value={refusedValue} />
    </NotSavedCard>
  )
}
