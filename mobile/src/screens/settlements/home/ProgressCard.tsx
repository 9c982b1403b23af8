import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/layout/Card'
import { spacing } from '@/config/theme'
import { ProgressSummary } from '@/screens/settlements/home/ProgressSummary'
import { StageLine } from '@/screens/settlements/home/StageLine'
import type { HomeNavigation, HomeSectionProps } from '@/screens/settlements/home/types'
import { getSettlementDate } from '@/screens/settlements/settlementStatus'
import { findCurrentStage } from '@/screens/stages/stageOrder'
import { StageStepper } from '@/screens/stages/StageStepper'

export const ProgressCard = ({ settlement }: HomeSectionProps): ReactElement => {
  const navigation = useNavigation<HomeNavigation>()
  const settlementId = settlement.id
  const currentStage = findCurrentStage(settlement)
  const namedStages = settlement.stages.filter(
    (stage) => stage === currentStage || stage.status === 'Blocked',
  )

  return (
    <Card>
      <ProgressSummary settlement={settlement} date={getSettlementDate(settlement)} />
      <StageStepper
        settlement={settlement}
        onPress={() => navigation.navigate('Stages', { settlementId })}
      />
      {currentStage && (
        <View style={styles.lines}>
          {namedStages.map((stage) => (
            <StageLine key={stage.id} settlement={settlement} stage={stage} />
          ))}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  // The touch targets extend into the card's gap and padding.
  lines: { marginVertical: -spacing.sm },
})
