import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { sizes, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import type { Settlement } from '@/types/api'
import { splitAddress } from '@/utils/address'

interface SettlementLinkProps {
  settlement: Pick<Settlement, 'id' | 'address'>
}

/** A record opened from an alert or My deadlines has no settlement screen to go back to. */
export const SettlementLink = ({ settlement }: SettlementLinkProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const { tones } = useTheme()
  const address = splitAddress(settlement.address).firstLine

  return (
    <Touchable
      role="link"
      aria-label={translate('tasks.detail.openSettlement', { address })}
      onPress={() => navigation.popTo('Settlement', { settlementId: settlement.id })}
      style={styles.link}
    >
      <Text variant="caption" tone="neutral" numberOfLines={1} style={styles.address}>
        {address}
      </Text>
      <Icon name="chevron-right" color={tones.neutral.color} size={16} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // The touch target extends into the surrounding gaps.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
  address: { flexShrink: 1 },
})
