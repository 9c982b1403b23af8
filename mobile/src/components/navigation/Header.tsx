import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Avatar } from '@/components/Avatar'
import { IconButton } from '@/components/buttons/IconButton'
import { Touchable } from '@/components/buttons/Touchable'
import { Logo } from '@/components/illustrations/Logo'
import {
  NotificationsButton,
  type NotificationsButtonProps,
} from '@/components/navigation/NotificationsButton'
import { squareTouchTarget } from '@/components/styles'
import { Text } from '@/components/Text'
import { lightTheme, MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/config/theme'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'

interface HeaderProps {
  title?: string
  /** Shows the logo and the app's name in place of `title`. */
  hasBrand?: boolean
  onBack?: () => void
  onOpenLegal: () => void
  /** Omit when signed out. */
  notifications?: NotificationsButtonProps
  /** Omit when signed out. */
  account?: { name: string; onPress: () => void }
}

// The header is dark in both themes, so its avatar always has the light theme's colours.
const avatarColors = lightTheme.tones.primary

export const Header = ({
  title,
  hasBrand = false,
  onBack,
  onOpenLegal,
  notifications,
  account,
}: HeaderProps): ReactElement => {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const titleVariant = useIsCompactLayout() ? 'label' : 'heading'
  const heading = hasBrand ? translate('common.appName') : title

  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.header }}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={translate('common.back')}
            color={colors.onHeader}
            isRepeatable
            onPress={onBack}
          />
        )}
        <View style={styles.heading}>
          {hasBrand && <Logo />}
          {heading ? (
            <Text
              role="heading"
              variant={hasBrand ? 'title' : titleVariant}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={[styles.title, { color: colors.onHeader }]}
            >
              {heading}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon="gavel"
          label={translate('common.header.legal')}
          color={colors.onHeader}
          onPress={onOpenLegal}
        />
        {notifications && <NotificationsButton {...notifications} />}
        {account && (
          <Touchable
            aria-label={translate('common.header.account')}
            onPress={account.onPress}
            style={squareTouchTarget}
          >
            <Avatar name={account.name} colors={avatarColors} />
          </Touchable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
  title: { flexShrink: 1 },
})
