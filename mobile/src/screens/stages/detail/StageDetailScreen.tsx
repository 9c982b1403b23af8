import { useState, type ReactElement } from 'react'

import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { MessageState } from '@/components/states/MessageState'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useMarkReadOnOpen } from '@/hooks/useNotifications'
import { useSettlement, type SettlementView } from '@/hooks/useSettlements'
import type { RootScreenProps } from '@/navigation/types'
import { HistorySection } from '@/screens/activity/HistorySection'
import { ListedRecordScreen } from '@/screens/listedRecord/ListedRecordScreen'
import { BankDetailsWarning } from '@/screens/stages/BankDetailsWarning'
import { BlockStageSheet } from '@/screens/stages/detail/BlockStageSheet'
import { LinkedDocumentsSection } from '@/screens/stages/detail/LinkedDocumentsSection'
import { NoMortgageAction } from '@/screens/stages/detail/NoMortgageAction'
import { StageFooter } from '@/screens/stages/detail/StageFooter'
import { StageGuideSection } from '@/screens/stages/detail/StageGuideSection'
import { StageNoteSection } from '@/screens/stages/detail/StageNoteSection'
import { StageSummaryCard } from '@/screens/stages/detail/StageSummaryCard'

export const StageDetailScreen = ({ route }: RootScreenProps<'StageDetail'>): ReactElement => {
  const { settlementId, stageId } = route.params
  const query = useSettlement(settlementId)
  const [isBlockSheetOpen, setIsBlockSheetOpen] = useState(false)
  useMarkReadOnOpen(stageId)

  const renderStage = (settlement: SettlementView): ReactElement => {
    const stage = settlement.stages.find(({ id }) => id === stageId)
    if (!stage) return <MessageState kind="unavailable" />

    return (
      <ScrollScreen
        footer={
          <StageFooter
            settlement={settlement}
            stage={stage}
            onBlock={() => setIsBlockSheetOpen(true)}
          />
        }
        onRefresh={query.refetch}
      >
        <StageSummaryCard settlement={settlement} stage={stage} />
        <BankDetailsWarning settlement={settlement} stage={stage} />
        <StageGuideSection settlement={settlement} stage={stage} />
        <NoMortgageAction settlement={settlement} stage={stage} />
        <StageNoteSection stage={stage} />
        {stage.linkedDocType && (
          <LinkedDocumentsSection settlement={settlement} type={stage.linkedDocType} />
        )}
        <HistorySection settlement={settlement} refId={stageId} />
        {isBlockSheetOpen && (
          <BlockStageSheet stage={stage} onClose={() => setIsBlockSheetOpen(false)} />
        )}
      </ScrollScreen>
    )
  }

  if (query.status === 'offline') {
    return <ListedRecordScreen settlementId={settlementId} recordId={stageId} />
  }

  return <QueryScreen query={query}>{renderStage}</QueryScreen>
}
