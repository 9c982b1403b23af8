import type { ReactElement } from 'react'

import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useMarkReadOnOpen } from '@/hooks/useNotifications'
import { useSettlement } from '@/hooks/useSettlements'
import { useOpenTasks } from '@/hooks/useTasks'
import type { SettlementTabProps } from '@/navigation/types'
import { ChecklistOffer } from '@/screens/checklists/ChecklistOffer'
import { ListedSettlementScreen } from '@/screens/listedRecord/ListedSettlementScreen'
import { ApprovalPrompts } from '@/screens/members/ApprovalPrompts'
import { DeviceAlertPrompt } from '@/screens/notifications/DeviceAlertPrompt'
import { CancelledCard } from '@/screens/settlements/home/CancelledCard'
import { MembersSection } from '@/screens/settlements/home/MembersSection'
import { OpenTasksSection } from '@/screens/settlements/home/OpenTasksSection'
import { ProgressCard } from '@/screens/settlements/home/ProgressCard'
import { PropertySection } from '@/screens/settlements/home/PropertySection'
import { SettledCard } from '@/screens/settlements/home/SettledCard'
import { StagePromptsSection } from '@/screens/settlements/home/StagePromptsSection'
import { useHasOwnDeadline } from '@/screens/settlements/home/useHasOwnDeadline'
import { NextStepSection } from '@/screens/settlements/nextSteps/NextStepSection'
import { useNextSteps } from '@/screens/settlements/nextSteps/useNextSteps'
import { BankDetailsWarning } from '@/screens/stages/BankDetailsWarning'
import { findCurrentStage } from '@/screens/stages/stageOrder'
import type { Settlement } from '@/types/api'

export const SettlementHomeScreen = ({
  route,
}: SettlementTabProps<'SettlementHome'>): ReactElement => {
  const { settlementId } = route.params
  const query = useSettlement(settlementId)
  const hasOwnDeadline = useHasOwnDeadline(settlementId)
  const nextSteps = useNextSteps(settlementId, query.data)
  const openTasks = useOpenTasks(settlementId).data
  useMarkReadOnOpen(settlementId)

  const renderSettlement = (settlement: Settlement): ReactElement => {
    const currentStage = findCurrentStage(settlement)

    // The key resets the scroll offset, so that a change of status shows its card at the top.
    return (
      <ScrollScreen key={settlement.status} onRefresh={query.refetch}>
        {settlement.status === 'Settled' && <SettledCard settlement={settlement} />}
        {settlement.status === 'Cancelled' && <CancelledCard settlement={settlement} />}
        <ProgressCard settlement={settlement} />
        {settlement.status === 'Active' && openTasks?.length === 0 && (
          <ChecklistOffer settlementId={settlementId} />
        )}
        <NextStepSection settlement={settlement} {...nextSteps} />
        <ApprovalPrompts settlement={settlement} isDismissible />
        {currentStage && (
          <>
            <BankDetailsWarning settlement={settlement} stage={currentStage} />
            <StagePromptsSection settlement={settlement} stage={currentStage} />
          </>
        )}
        {settlement.status !== 'Cancelled' && (
          <OpenTasksSection
            settlement={settlement}
            omittedTaskId={nextSteps.steps[0]?.ownTask?.id}
          />
        )}
        {hasOwnDeadline && <DeviceAlertPrompt />}
        <MembersSection settlement={settlement} />
        <PropertySection settlement={settlement} />
      </ScrollScreen>
    )
  }

  if (query.status === 'offline') return <ListedSettlementScreen settlementId={settlementId} />

  return <QueryScreen query={query}>{renderSettlement}</QueryScreen>
}
