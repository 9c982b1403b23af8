import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import type { DeadlineCounts } from '@/types/api'
import { formatNumber } from '@/utils/locale'
import { joinLabels } from '@/utils/text'

interface CountTilesProps {
  /** `undefined` shows a dash in each tile, so that nothing moves when the counts load. */
  counts: DeadlineCounts | undefined
}

const tiles = [
  { urgency: 'overdue', activeTone: 'danger' },
  { urgency: 'dueSoon', activeTone: 'warning' },
  { urgency: 'later', activeTone: 'primary' },
] as const

/** A tile at zero is neutral, so red and amber always mean that something needs attention. */
export const CountTiles = ({ counts }: CountTilesProps): ReactElement => {
  const { tones } = useTheme()

  return (
    <View style={styles.row}>
      {tiles.map(({ urgency, activeTone }) => {
        const tone = counts?.[urgency] ? activeTone : 'neutral'
        const countText = counts ? formatNumber(counts[urgency]) : '–'
        const label = translate(`time.urgency.${urgency}`)

        return (
          <View
            key={urgency}
            accessible
            aria-label={joinLabels(label, counts && countText)}
            style={[styles.tile, { backgroundColor: tones[tone].tint }]}
          >
            <Text variant="display" tone={tone} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {countText}
            </Text>
            <Text
              variant="captionStrong"
              tone={tone}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, padding: spacing.md, borderRadius: radii.card },
})
