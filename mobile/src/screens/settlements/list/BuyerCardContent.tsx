import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CountBadge } from '@/components/CountBadge'
import { IconTile } from '@/components/IconTile'
import { ProgressBar } from '@/components/progress/ProgressBar'
import { RoleChip } from '@/components/RoleChip'
import { StatusChip } from '@/components/StatusChip'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { translate } from '@/lang/i18n'
import type { CardContentProps } from '@/screens/settlements/list/describeCard'
import { settlementTones } from '@/screens/settlements/settlementStatus'
import { splitAddress } from '@/utils/address'

export const BuyerCardContent = ({
  settlement: { address, status, role, progress, unreadCount },
  statusChip,
  stageText,
}: CardContentProps): ReactElement => {
  const { firstLine, locality } = splitAddress(address)
  const tone = settlementTones[status]

  return (
    <>
      <View style={styles.row}>
        <IconTile icon="home" tone={tone} />
        <View style={styles.address}>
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
        <View style={styles.stage}>
          <Text variant="caption" tone="neutral" style={styles.stageText}>
            {stageText}
          </Text>
          {statusChip && <StatusChip {...statusChip} />}
          <RoleChip role={role} />
        </View>
        <ProgressBar percent={progress} tone={tone} label={translate('settlements.progress')} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  address: { flex: 1 },
  progress: { gap: spacing.xs },
  stage: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  stageText: { flexGrow: 1, flexBasis: '40%' },
})
