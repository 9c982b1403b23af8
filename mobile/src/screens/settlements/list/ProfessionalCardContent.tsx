import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CountBadge } from '@/components/CountBadge'
import { ProgressBar } from '@/components/progress/ProgressBar'
import { StatusChip } from '@/components/StatusChip'
import { Text } from '@/components/Text'
import { roleTones, spacing } from '@/config/theme'
import { useCaptionSeparator } from '@/hooks/useCaptionSeparator'
import { translate } from '@/lang/i18n'
import type { CardContentProps } from '@/screens/settlements/list/describeCard'
import { settlementTones } from '@/screens/settlements/settlementStatus'
import { splitAddress } from '@/utils/address'

/** Three short lines, so that four cards fit on a 390 × 844 screen. */
export const ProfessionalCardContent = ({
  settlement: { address, buyerName, status, role, progress, unreadCount },
  statusChip,
  stageText,
  dateText,
}: CardContentProps): ReactElement => {
  const separator = useCaptionSeparator()

  return (
    <>
      <View>
        <View style={styles.row}>
          <Text variant="heading" numberOfLines={2} style={styles.text}>
            {splitAddress(address).firstLine}
          </Text>
          {statusChip && <StatusChip {...statusChip} />}
          <CountBadge count={unreadCount} />
        </View>
        <View style={styles.row}>
          <Text variant="caption" tone="neutral" style={styles.text}>
            <Text variant="captionStrong" tone={buyerName ? undefined : 'neutral'}>
              {buyerName ?? translate('settlements.card.noBuyer')}
            </Text>
            {dateText && separator + dateText}
          </Text>
          <Text variant="chip" tone={roleTones[role]}>
            {translate(`common.roles.${role}`)}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Text variant="caption" tone="neutral" style={styles.text}>
          {stageText}
        </Text>
        <View style={styles.progress}>
          <ProgressBar
            percent={progress}
            tone={settlementTones[status]}
            label={translate('settlements.progress')}
            isCompact
          />
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  progress: { minWidth: '28%' },
})
