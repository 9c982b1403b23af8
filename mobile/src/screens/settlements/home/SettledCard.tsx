import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { radii, spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { KeyIllustration } from '@/screens/settlements/home/KeyIllustration'
import type { HomeSectionProps } from '@/screens/settlements/home/types'
import { getSettlementDate } from '@/screens/settlements/settlementStatus'
import { splitAddress } from '@/utils/address'
import { countDaysUntil } from '@/utils/dates'

export const SettledCard = ({ settlement }: HomeSectionProps): ReactElement => {
  const { colors } = useTheme()
  const isSettledToday = countDaysUntil(getSettlementDate(settlement), useNow()) === 0
  const bodyKey = settlement.role === 'Buyer' ? 'buyerBody' : 'professionalBody'
  const address = splitAddress(settlement.address).firstLine

  return (
    <View style={[styles.card, { backgroundColor: colors.header }]}>
      <KeyIllustration />
      <Text role="heading" variant="display" style={[styles.text, { color: colors.onHeader }]}>
        {translate(isSettledToday ? 'settlements.settled.title' : 'settlements.settled.pastTitle')}
      </Text>
      <Text style={[styles.text, { color: colors.onHeaderMuted }]}>
        {translate(`settlements.settled.${bodyKey}`, { address })}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    borderRadius: radii.card,
  },
  text: { textAlign: 'center' },
})
