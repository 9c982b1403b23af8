import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'

interface InviteCodeProps {
  code: string
}

export const InviteCode = ({ code }: InviteCodeProps): ReactElement => {
  const backgroundColor = useTheme().tones.neutral.tint
  const characters = [...code]
  // Spaces make a screen reader spell the code instead of pronouncing it.
  const label = translate('members.openInvites.codeLabel', { characters: characters.join(' ') })

  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      {characters.map((character, index) => (
        <View key={index} style={[styles.cell, { backgroundColor }]}>
          <Text variant="display" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {character}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  code: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, alignItems: 'center', paddingVertical: spacing.md, borderRadius: radii.control },
})
