import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Logo } from '@/components/illustrations/Logo'
import { Text } from '@/components/Text'
import { fontFamilies, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'

export const BrandHero = (): ReactElement => {
  const { colors } = useTheme()
  const { height } = useWindowDimensions()
  const isShort = useIsShortWindow()

  return (
    <View style={{ backgroundColor: colors.header }}>
      <View style={[styles.overscrollFill, { height, backgroundColor: colors.header }]} />
      <View style={[styles.content, isShort && styles.shortContent]}>
        <View style={[styles.brand, isShort && styles.shortBrand]}>
          <Logo size={isShort ? 32 : 56} />
          <Text variant="display" style={{ color: colors.onHeader }}>
            {translate('common.appName')}
          </Text>
        </View>
        <Text
          variant={isShort ? 'body' : 'heading'}
          style={[styles.tagline, { color: colors.onHeaderMuted }]}
        >
          {translate('auth.tagline')}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // Joins the hero to the header while iOS bounces the scroll view.
  overscrollFill: { position: 'absolute', bottom: '100%', left: 0, right: 0 },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xxl },
  shortContent: { paddingTop: 0, paddingBottom: spacing.lg },
  brand: { gap: spacing.lg },
  shortBrand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tagline: { maxWidth: 256, fontFamily: fontFamilies.regular },
})
