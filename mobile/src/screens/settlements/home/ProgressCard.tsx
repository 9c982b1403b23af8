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
import type { Settlement } from '@/types/api'
import { formatDate } from '@/utils/dateFormat'
import { formatMoney } from '@/utils/money'

/** Omits the date under "Cancelled", where it would read as the date of the cancellation. */
const describeDateAndPrice = (settlement: Settlement, now: Date): string => {
  const { status, price, currency } = settlement
  const date = status !== 'Cancelled' && formatDate(getSettlementDate(settlement), now)

  return [date, price && formatMoney(price, currency)].filter(Boolean).join(' · ')
}

export const ProgressCard = ({ settlement }: HomeSectionProps): ReactElement => {
  const navigation = useNavigation<HomeNavigation>()
  const now = useNow()
  const user = useUser()
  const { id: settlementId, status, progress } = settlement
  const countdown = describeCountdown(settlement, now)
  const currentStage = findCurrentStage(settlement)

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
            {describeDateAndPrice(settlement, now)}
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
