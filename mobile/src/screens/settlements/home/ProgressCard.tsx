import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Card } from '@/components/layout/Card'
import { Notice } from '@/components/Notice'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { ProgressSummary } from '@/screens/settlements/home/ProgressSummary'
import type { HomeNavigation, HomeSectionProps } from '@/screens/settlements/home/types'
import { getSettlementDate } from '@/screens/settlements/settlementStatus'
import { describeCurrentStage } from '@/screens/stages/describeCurrentStage'
import { findCurrentStage } from '@/screens/stages/stageOrder'
import { StageStepper } from '@/screens/stages/StageStepper'

export const ProgressCard = ({ settlement }: HomeSectionProps): ReactElement => {
  const navigation = useNavigation<HomeNavigation>()
  const now = useNow()
  const user = useUser()
  const settlementId = settlement.id
  const currentStage = findCurrentStage(settlement)

  return (
    <Card>
      <ProgressSummary settlement={settlement} date={getSettlementDate(settlement)} />
      <StageStepper
        settlement={settlement}
        onPress={() => navigation.navigate('Stages', { settlementId })}
      />
      {currentStage && (
        <Notice
          {...describeCurrentStage(settlement, currentStage, user.id, now)}
          onPress={() =>
            navigation.navigate('StageDetail', { settlementId, stageId: currentStage.id })
          }
        />
      )}
    </Card>
  )
}
