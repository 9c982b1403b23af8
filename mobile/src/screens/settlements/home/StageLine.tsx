import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { sizes, spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { useTheme } from '@/hooks/useTheme'
import { openRecord } from '@/navigation/rootNavigation'
import { describeStageLine } from '@/screens/stages/describeStageLine'
import type { StageProps } from '@/screens/stages/types'

/** The current stage, or a blocked one, as a sentence that opens it. */
export const StageLine = ({ settlement, stage }: StageProps): ReactElement => {
  const { tones } = useTheme()
  const { lead, detail, tone } = describeStageLine(settlement, stage, useUser().id, useNow())

  return (
    <Touchable
      aria-label={lead + detail}
      style={styles.line}
      onPress={() => openRecord({ settlementId: settlement.id, refKind: 'Stage', refId: stage.id })}
    >
      <Text variant="caption" tone="neutral" style={styles.text}>
        <Text variant="captionStrong" tone={tone}>
          {lead}
        </Text>
        {detail}
      </Text>
      <Icon name="chevron-right" color={tones.neutral.color} size={22} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
})
