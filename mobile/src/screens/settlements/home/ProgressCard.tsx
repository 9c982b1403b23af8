import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/layout/Card'
import { Notice } from '@/components/Notice'
import { ProgressRing } from '@/components/progress/ProgressRing'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import { describeCountdown } from '@/screens/settlements/home/describeCountdown'
import type { HomeNavigation, HomeSectionProps } from '@/screens/settlements/home/types'
import { getSettlementDate, settlementTones } from '@/screens/settlements/settlementStatus'
import { describeCurrentStage } from '@/screens/stages/describeCurrentStage'
import { findCurrentStage } from '@/screens/stages/stageOrder'
import { StageStepper } from '@/screens/stages/StageStepper'
import { formatDate } from '@/utils/dateFormat'
import { formatMoney } from '@/utils/money'

export const ProgressCard = ({ settlement }: HomeSectionProps): ReactElement => {
  const navigation = useNavigation<HomeNavigation>()
  const now = useNow()
  const user = useUser()
  const { id: settlementId, status, progress, price, currency } = settlement
  const countdown = describeCountdown(settlement, now)
  const currentStage = findCurrentStage(settlement)
  const date = formatDate(getSettlementDate(settlement), now)

  return (
    <Card>
      <View style={styles.summary}>
        <View accessible style={styles.countdown}>
          <Text variant="caption" tone="neutral">
            {countdown.label}
          </Text>
          <Text variant="display" tone={countdown.tone}>
            {countdown.value}
          </Text>
          <Text variant="caption" tone="neutral">
            {price
              ? translate('settlements.countdown.dateAndPrice', {
                  date,
                  price: formatMoney(price, currency),
                })
              : date}
          </Text>
        </View>
        <ProgressRing
          percent={progress}
          tone={settlementTones[status]}
          label={translate('settlements.progress')}
        />
      </View>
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

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  countdown: { flex: 1 },
})
