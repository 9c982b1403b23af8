import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type PressableProps } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { Icon } from '@/components/Icon'
import { RowText, type RowTextProps } from '@/components/list/RowText'
import { sizes, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { joinLabels } from '@/utils/text'

export interface ListRowProps
  extends RowTextProps, Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  /** Decoration inside the row's button. */
  leading?: ReactNode
  trailing?: ReactNode
  /** A separate control. It is a sibling of the row's button, so screen readers can reach it. */
  leadingControl?: ReactNode
  trailingControl?: ReactNode
  hasChevron?: boolean
  onPress?: () => unknown
}

export const ListRow = ({
  leading,
  trailing,
  leadingControl,
  trailingControl,
  hasChevron = false,
  onPress,
  role,
  disabled,
  'aria-label': ariaLabel,
  'aria-checked': ariaChecked,
  ...textProps
}: ListRowProps): ReactElement => {
  const { tones } = useTheme()
  const bodyStyle = [
    styles.body,
    !leadingControl && styles.startPadding,
    !trailingControl && styles.endPadding,
  ]

  const content = (
    <>
      {leading}
      <RowText {...textProps} />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" color={tones.neutral.color} size={22} />}
    </>
  )

  return (
    <View style={styles.row}>
      {leadingControl ? <View style={styles.leadingControl}>{leadingControl}</View> : null}
      {onPress ? (
        <Touchable
          role={role}
          aria-label={ariaLabel ?? joinLabels(textProps.title, textProps.subtitle)}
          aria-checked={ariaChecked}
          disabled={disabled}
          onPress={onPress}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {trailingControl ? (
        <View style={[styles.trailing, styles.trailingControl]}>{trailingControl}</View>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  startPadding: { paddingLeft: spacing.lg },
  endPadding: { paddingRight: spacing.lg },
  // Aligns a 24-point glyph, centred in its touch target, with the row's padding and gap.
  leadingControl: { marginLeft: 6, marginRight: 2 },
  trailing: { maxWidth: '42%' },
  trailingControl: { marginLeft: spacing.sm, marginRight: spacing.lg },
})
