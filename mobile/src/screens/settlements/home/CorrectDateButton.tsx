import { min } from 'date-fns/min'
import { useState, type ReactElement } from 'react'

import { TextButton } from '@/components/buttons/TextButton'
import { DatePicker } from '@/components/form/DatePicker'
import { useNow } from '@/context/ClockContext'
import { useUpdateSettlement } from '@/hooks/useSettlementMutations'
import { translate } from '@/lang/i18n'
import type { HomeSectionProps } from '@/screens/settlements/home/types'
import { getSettlementDate } from '@/screens/settlements/settlementStatus'
import { formatDate } from '@/utils/dateFormat'
import { parseDate, toDateOnly } from '@/utils/dates'
import { requireOnline } from '@/utils/requireOnline'
import { preventLineBreaks } from '@/utils/text'
import { showSuccessToast } from '@/utils/toast'

/** Corrects the day on which a Settled purchase settled. */
export const CorrectDateButton = ({ settlement }: HomeSectionProps): ReactElement => {
  const now = useNow()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const update = useUpdateSettlement(settlement.id, {
    onSuccess: (savedSettlement) => {
      const date = preventLineBreaks(formatDate(getSettlementDate(savedSettlement), now))
      showSuccessToast(translate('stages.settledDate.saved', { date }))
    },
  })

  const saveDate = (date: Date): void => {
    setIsPickerOpen(false)
    void update.submit({ settledDate: toDateOnly(date) })
  }

  return (
    <>
      <TextButton
        label={translate('stages.settledDate.change')}
        aria-label={translate('stages.settledDate.changeLabel')}
        disabled={update.isPending}
        onPress={requireOnline(() => setIsPickerOpen(true))}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          label={translate('stages.settledDate.question')}
          value={min([parseDate(getSettlementDate(settlement)), now])}
          maximumDate={now}
          onConfirm={saveDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
