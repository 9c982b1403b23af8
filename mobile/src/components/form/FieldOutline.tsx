import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { FloatingLabel } from '@/components/form/FloatingLabel'
import { radii, sizes, spacing, typography, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface FieldOutlineProps {
  label: string
  isLabelRaised: boolean
  /** Colours the label and the outline, and thickens the outline. */
  highlightTone?: Tone
  /** An icon or icon button inside the end of the outline. */
  trailing?: ReactNode
  children: ReactNode
}

/** The space between the outline and the value, which `children` apply themselves. */
export const fieldPadding = { horizontal: spacing.lg, vertical: 15 } as const

/** The frame and floating label that text fields and picker fields share. */
export const FieldOutline = ({
  label,
  isLabelRaised,
  highlightTone,
  trailing,
  children,
}: FieldOutlineProps): ReactElement => {
  const { colors, tones } = useTheme()
  const { fontScale } = useWindowDimensions()
  const rowHeight = typography.field.lineHeight * fontScale + 2 * fieldPadding.vertical
  const labelOverhang = (typography.fieldLabel.fontSize * fontScale) / 2
  const { color } = tones[highlightTone ?? 'neutral']
  const borderStyle = highlightTone
    ? { borderWidth: 2, borderColor: color }
    : { borderWidth: 1, borderColor: colors.outline }

  return (
    <View
      style={[
        styles.field,
        { minHeight: rowHeight, marginTop: labelOverhang, backgroundColor: colors.surface },
      ]}
    >
      <View style={[styles.outline, borderStyle]} />
      {children}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      <FloatingLabel
        text={label}
        color={color}
        isRaised={isLabelRaised}
        rowHeight={rowHeight}
        trailingWidth={trailing ? sizes.touchTarget : 0}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', borderRadius: radii.control },
  // A separate layer, so that a thicker border moves nothing.
  outline: { position: 'absolute', inset: 0, borderRadius: radii.control, pointerEvents: 'none' },
  trailing: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    marginLeft: -fieldPadding.horizontal,
    marginRight: 2,
  },
})
