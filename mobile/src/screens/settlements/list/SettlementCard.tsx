import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/layout/Card'
import { spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { BuyerCardContent } from '@/screens/settlements/list/BuyerCardContent'
import { CardDeadline } from '@/screens/settlements/list/CardDeadline'
import { describeCard } from '@/screens/settlements/list/describeCard'
import { ProfessionalCardContent } from '@/screens/settlements/list/ProfessionalCardContent'
import type { SettlementSummary } from '@/types/api'
import { joinLabels } from '@/utils/text'

interface SettlementCardProps {
  settlement: SettlementSummary
}

export const SettlementCard = memo(({ settlement }: SettlementCardProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const { id, address, role, buyerName, progress, unreadCount } = settlement
  const description = describeCard(settlement, useNow())
  const { statusChip, dateText, stageText, deadline } = description
  const isProfessional = role !== 'Buyer'
  const needsWrapping = useIsCompactLayout()
  const Content = isProfessional ? ProfessionalCardContent : BuyerCardContent

  const label = joinLabels(
    address,
    translate(`common.roles.${role}`),
    statusChip?.label,
    isProfessional && [buyerName, dateText],
    stageText,
    translate('common.percent', { percent: progress }),
    deadline?.title,
    deadline?.chip.label,
    unreadCount > 0 && translate('settlements.card.unread', { unreadCount }),
  )

  return (
    <Card
      aria-label={label}
      style={isProfessional && styles.compact}
      onPress={() => navigation.navigate('Settlement', { settlementId: id })}
    >
      <Content settlement={settlement} {...description} />
      {deadline && <CardDeadline {...deadline} isCompact={isProfessional && !needsWrapping} />}
    </Card>
  )
})

const styles = StyleSheet.create({
  // On a 390 × 844 phone, the fourth card's text ends above the floating button.
  compact: { gap: spacing.xs, paddingVertical: 10 },
})
