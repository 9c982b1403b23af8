import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CountBadge } from '@/components/CountBadge'
import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { Divider } from '@/components/layout/Divider'
import { ProgressBar } from '@/components/progress/ProgressBar'
import { RoleChip } from '@/components/RoleChip'
import { StatusChip } from '@/components/StatusChip'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { describeCardStatus } from '@/screens/settlements/list/describeCardStatus'
import { settlementTones } from '@/screens/settlements/settlementStatus'
import { STAGE_COUNT } from '@/screens/stages/stageOrder'
import type { SettlementSummary } from '@/types/api'
import { splitAddress } from '@/utils/address'
import { joinLabels } from '@/utils/text'

interface SettlementCardProps {
  settlement: SettlementSummary
}

export const SettlementCard = memo(({ settlement }: SettlementCardProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const { id, address, role, progress, currentStage, unreadCount } = settlement
  const { firstLine, locality } = splitAddress(address)
  const tone = settlementTones[settlement.status]
  const status = describeCardStatus(settlement, useNow())
  const stageText = currentStage
    ? translate('settlements.card.currentStage', { ...currentStage, stageCount: STAGE_COUNT })
    : translate('settlements.card.allStagesComplete')

  const label = joinLabels(
    address,
    translate(`common.roles.${role}`),
    stageText,
    translate('common.percent', { percent: progress }),
    status.title,
    status.chip.label,
    unreadCount > 0 && translate('settlements.card.unread', { unreadCount }),
  )

  return (
    <Card
      aria-label={label}
      onPress={() => navigation.navigate('Settlement', { settlementId: id })}
    >
      <View style={styles.row}>
        <IconTile icon="home" tone={tone} />
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={2}>
            {firstLine}
          </Text>
          {locality ? (
            <Text variant="caption" tone="neutral" numberOfLines={1}>
              {locality}
            </Text>
          ) : null}
        </View>
        <CountBadge count={unreadCount} />
      </View>
      <View style={styles.progress}>
        <View style={styles.row}>
          <Text variant="caption" tone="neutral" style={styles.text}>
            {stageText}
          </Text>
          <RoleChip role={role} />
        </View>
        <ProgressBar percent={progress} tone={tone} label={translate('settlements.progress')} />
      </View>
      <Divider />
      <View style={styles.row}>
        <Text numberOfLines={2} style={styles.text}>
          {status.title}
        </Text>
        <View style={styles.statusChip}>
          <StatusChip {...status.chip} />
        </View>
      </View>
    </Card>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  progress: { gap: spacing.xs },
  statusChip: { maxWidth: '60%' },
})
