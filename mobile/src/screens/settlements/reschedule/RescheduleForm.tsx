import { useNavigation } from '@react-navigation/native'
import { subDays } from 'date-fns/subDays'
import { useState, type ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'

import { Screen } from '@/components/layout/Screen'
import { ScreenFooter } from '@/components/layout/ScreenFooter'
import { ReasonSheet } from '@/components/overlays/ReasonSheet'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useNow } from '@/context/ClockContext'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import type { FailureReporter } from '@/hooks/useRetryToast'
import { useRescheduleSettlement } from '@/hooks/useSettlementMutations'
import { useReschedulePreview } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { NewDateField } from '@/screens/settlements/reschedule/NewDateField'
import { ReschedulePreviewList } from '@/screens/settlements/reschedule/ReschedulePreviewList'
import { useDeadlineSelection } from '@/screens/settlements/reschedule/useDeadlineSelection'
import type { Settlement } from '@/types/api'
import { formatDate } from '@/utils/dateFormat'
import { parseDate, toDateOnly } from '@/utils/dates'
import { showSuccessToast } from '@/utils/toast'

interface RescheduleFormProps {
  settlement: Settlement
}

export const RescheduleForm = ({ settlement }: RescheduleFormProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const now = useNow()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { control, handleSubmit } = useForm({ defaultValues: { targetDate: '' }, mode: 'onChange' })
  const targetDate = useWatch({ control, name: 'targetDate' })
  const hasNewDate = targetDate !== '' && targetDate !== settlement.targetDate
  const releaseGuard = useDiscardGuard(hasNewDate)

  const previewQuery = useReschedulePreview(settlement.id, hasNewDate ? targetDate : '')
  const { items = [], dayOffset = 0 } = previewQuery.data ?? {}
  const selection = useDeadlineSelection()
  const deadlineIds = items.filter(selection.isSelected).map(({ id }) => id)
  const date = formatDate(targetDate || settlement.targetDate, now)

  const reschedule = useRescheduleSettlement(settlement.id, {
    onSuccess: () => {
      setIsSheetVisible(false)
      releaseGuard()
      navigation.goBack()
      showSuccessToast(translate('settlements.reschedule.done', { date }))
    },
  })

  const submitReason = (reason: string, reportFailure: FailureReporter): Promise<boolean> => {
    // The server refuses the move if the date that the preview was computed from has changed.
    const expectedTargetDate = toDateOnly(subDays(parseDate(targetDate), dayOffset))
    return reschedule.submit({ targetDate, expectedTargetDate, deadlineIds, reason }, reportFailure)
  }

  return (
    <Screen>
      <ReschedulePreviewList
        header={<NewDateField control={control} currentDate={settlement.targetDate} />}
        query={hasNewDate ? previewQuery : undefined}
        selection={selection}
      />
      <ScreenFooter>
        <OnlineButton
          label={translate('settlements.reschedule.continue')}
          disabled={hasNewDate && previewQuery.status !== 'ready'}
          onPress={handleSubmit(() => setIsSheetVisible(true))}
        />
      </ScreenFooter>
      <ReasonSheet
        isVisible={isSheetVisible}
        title={translate('settlements.reschedule.confirmTitle', { date })}
        body={translate('settlements.reschedule.confirmBody', { count: deadlineIds.length })}
        label={translate('settlements.reschedule.reason')}
        helperText={translate('settlements.reschedule.reasonHelp')}
        submitLabel={translate('settlements.reschedule.submit')}
        onSubmit={submitReason}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  )
}
