import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ProgressRing } from '@/components/progress/ProgressRing'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { translate } from '@/lang/i18n'
import { describeCountdown } from '@/screens/settlements/home/describeCountdown'
import { settlementTones } from '@/screens/settlements/settlementStatus'
import type { Settlement } from '@/types/api'
import { formatDate } from '@/utils/dateFormat'
import { formatMoney } from '@/utils/money'

interface ProgressSummaryProps {
  settlement: Pick<Settlement, 'status' | 'progress' | 'targetDate' | 'price' | 'currency'>
  date: string
}

export const ProgressSummary = ({ settlement, date }: ProgressSummaryProps): ReactElement => {
  const now = useNow()
  const { status, progress, price, currency } = settlement
  const countdown = describeCountdown(settlement, now)
  // Under "Cancelled", the date would read as the date of the cancellation.
  const details = [
    status !== 'Cancelled' && formatDate(date, now),
    price && formatMoney(price, currency),
  ]

  return (
    <View style={styles.summary}>
      <View accessible style={styles.countdown}>
        <Text variant="caption" tone="neutral">
          {countdown.label}
        </Text>
        <Text variant="display" tone={countdown.tone}>
          {countdown.value}
        </Text>
        <Text variant="caption" tone="neutral">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <ProgressRing
        percent={progress}
        tone={settlementTones[status]}
        label={translate('settlements.progress')}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  countdown: { flex: 1 },
})
