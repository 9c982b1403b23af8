import type { ReactElement } from 'react'
import { Image, StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { Text } from '@/components/Text'
import { radii, sizes, spacing } from '@/config/theme'
import type { LocalFile } from '@/gateways/types'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'

interface PageThumbnailProps {
  pages: readonly LocalFile[]
  index: number
  disabled: boolean
  onPress: () => void
}

export const PAGE_ASPECT_RATIO = 3 / 4

export const PageThumbnail = ({
  pages,
  index,
  ...pressProps
}: PageThumbnailProps): ReactElement => {
  const { colors, tones } = useTheme()
  const number = index + 1

  return (
    <Touchable
      {...pressProps}
      aria-label={translate('files.pages.label', { number, count: pages.length })}
      style={[styles.page, { borderColor: colors.border, backgroundColor: tones.neutral.tint }]}
    >
      <Image source={{ uri: pages[index]?.uri }} style={StyleSheet.absoluteFill} />
      <View style={[styles.badge, { backgroundColor: tones.primary.color }]}>
        <Text variant="chip" style={{ color: colors.onPrimary }}>
          {number}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  page: {
    aspectRatio: PAGE_ASPECT_RATIO,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.marker,
    minHeight: sizes.marker,
    margin: spacing.xs,
    borderRadius: radii.pill,
  },
})
