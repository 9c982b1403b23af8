import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/buttons/IconButton'
import { Overlay } from '@/components/overlays/Overlay'
import { getSurfaceStyle } from '@/components/styles'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/config/theme'
import { SheetPortal } from '@/context/SheetContext'
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll'
import { useScreenBlur } from '@/hooks/useScreenBlur'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'

export interface SheetProps {
  isVisible: boolean
  title: string
  onClose: () => void
}

interface BottomSheetProps extends SheetProps {
  /** Mounted only while the sheet is visible. */
  children: ReactNode
  /** Pinned below the scrolling content. */
  footer?: ReactNode
  /** Removes the content's padding, for rows that have their own. */
  isFullBleed?: boolean
}

export const BottomSheet = ({
  isVisible,
  title,
  onClose,
  children,
  footer,
  isFullBleed = false,
}: BottomSheetProps): ReactElement | null => {
  const theme = useTheme()
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg
  const scrollProps = useFocusedInputScroll()
  useScreenBlur(() => {
    if (isVisible) onClose()
  })

  if (!isVisible) return null

  return (
    <SheetPortal>
      <Overlay onDismiss={onClose}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, getSurfaceStyle(theme), { paddingBottom }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              tone="neutral"
              label={translate('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            {...scrollProps}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={!isFullBleed && styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </View>
      </Overlay>
    </SheetPortal>
  )
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.overlay, borderTopRightRadius: radii.overlay },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.md },
})
