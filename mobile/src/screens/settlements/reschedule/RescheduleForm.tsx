import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'

import { Screen } from '@/components/layout/Screen'
import { ScreenFooter } from '@/components/layout/ScreenFooter'
import { ReasonSheet } from '@/components/overlays/ReasonSheet'
import { ConflictNotice } from '@/components/sync/ConflictNotice'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useNow } from '@/context/ClockContext'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useRescheduleSettlement } from '@/hooks/useSettlementMutations'
import { useReschedulePreview } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { NewDateField } from '@/screens/settlements/reschedule/NewDateField'
import { ReschedulePreviewList } from '@/screens/settlements/reschedule/ReschedulePreviewList'
import { useDeadlineSelection } from '@/screens/settlements/reschedule/useDeadlineSelection'
import { hasErrorCode } from '@/services/http/ApiError'
import type { RescheduleBody, Settlement } from '@/types/api'
import { formatDate } from '@/utils/dateFormat'
import { addCalendarDays } from '@/utils/dates'
import { registerOpenForm, showSuccessToast } from '@/utils/toast'

interface RescheduleFormProps {
  settlement: Settlement
}

export const RescheduleForm = ({ settlement }: RescheduleFormProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const now = useNow()
  // The preview as it was when the sheet opened. The server refuses the move if it has changed.
  const [reviewedMove, setReviewedMove] = useState<Required<Omit<RescheduleBody, 'reason'>>>()
  const [refusedReason, setRefusedReason] = useState<string>()
  const { control, handleSubmit } = useForm({ defaultValues: { targetDate: '' }, mode: 'onChange' })
  const targetDate = useWatch({ control, name: 'targetDate' })
  const hasNewDate = targetDate !== '' && targetDate !== settlement.targetDate
  const releaseGuard = useDiscardGuard(hasNewDate || refusedReason !== undefined)
  useFocusEffect(registerOpenForm)

  const previewQuery = useReschedulePreview(settlement.id, hasNewDate ? targetDate : '')
  const { items = [], dayOffset = 0 } = previewQuery.data ?? {}
  const selection = useDeadlineSelection()
  const deadlines = items.filter(selection.isSelected)
  const date = formatDate(targetDate || settlement.targetDate, now)

  const reschedule = useRescheduleSettlement(settlement.id, {
    onSuccess: () => {
      setReviewedMove(undefined)
      releaseGuard()
      navigation.goBack()
      showSuccessToast(translate('settlements.reschedule.done', { date }))
    },
    onError: (error, { reason }) => {
      if (!hasErrorCode(error, 'EDIT_CONFLICT')) return false
      setReviewedMove(undefined)
      setRefusedReason(reason)
      void previewQuery.refetch()
      return true
    },
  })

  const openSheet = (): void =>
    setReviewedMove({
      targetDate,
      deadlineIds: deadlines.map(({ id }) => id),
      expectedTargetDate: addCalendarDays(targetDate, -dayOffset),
      expectedDeadlines: deadlines.map(({ id, dueAt }) => ({ id, dueAt })),
    })

  return (
    <Screen>
      <ReschedulePreviewList
        header={
          <NewDateField
            control={control}
            currentDate={settlement.targetDate}
            holidayRegion={settlement.holidayRegion}
          />
        }
        calendar={{ holidayRegion: settlement.holidayRegion, targetDate }}
        query={hasNewDate ? previewQuery : undefined}
        selection={selection}
        seesEveryTask={settlement.role === 'Buyer'}
      />
      <ScreenFooter>
        {refusedReason !== undefined && !reviewedMove && (
          <ConflictNotice
            title={translate('settlements.reschedule.conflict.title')}
            body={translate('settlements.reschedule.conflict.body')}
          />
        )}
        <OnlineButton
          label={translate('settlements.reschedule.continue')}
          disabled={hasNewDate && previewQuery.status !== 'ready'}
          onPress={handleSubmit(openSheet)}
        />
      </ScreenFooter>
      <ReasonSheet
        isVisible={reviewedMove !== undefined}
        defaultValue={refusedReason}
        title={translate('settlements.reschedule.confirmTitle', { date })}
        body={translate('settlements.reschedule.confirmBody', {
          count: reviewedMove?.deadlineIds.length ?? 0,
        })}
        label={translate('settlements.reschedule.reason')}
        helperText={translate('settlements.reschedule.reasonHelp')}
        submitLabel={translate('settlements.reschedule.submit')}
        onSubmit={(reason, reportFailure) =>
          reviewedMove && reschedule.submit({ ...reviewedMove, reason }, reportFailure)
        }
        onClose={() => setReviewedMove(undefined)}
      />
    </Screen>
  )
}
