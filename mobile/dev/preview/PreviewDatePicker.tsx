import { lightFormat } from 'date-fns/lightFormat'
import { useRef, type CSSProperties, type ReactElement } from 'react'

import { fontFamilies, radii, sizes, spacing, typography } from '@/config/theme'
import { DatePickerSheet } from '@/gateways/DatePickerSheet'
import type { DatePickerProps } from '@/gateways/types'
import { useTheme } from '@/hooks/useTheme'

const DATE_PATTERN = 'yyyy-MM-dd'
const TIME_PATTERN = 'HH:mm'

/** The iOS sheet around the browser's own input, labelled "Selected date" or "Selected time". */
export const PreviewDatePicker = ({
  mode,
  value,
  minimumDate,
  label,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement => {
  const { colors, isDark, tones } = useTheme()
  const inputRef = useRef<HTMLInputElement>(null)
  const initialParts = {
    date: lightFormat(value, DATE_PATTERN),
    time: lightFormat(value, TIME_PATTERN),
  }

  const confirmInput = (): void => {
    if (!inputRef.current?.reportValidity()) return
    const parts = { ...initialParts, [mode]: inputRef.current.value }
    onConfirm(new Date(`${parts.date}T${parts.time}`))
  }

  return (
    <DatePickerSheet label={label} onConfirm={confirmInput} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={`Selected ${mode}`}
        required
        defaultValue={initialParts[mode]}
        min={mode === 'date' && minimumDate ? lightFormat(minimumDate, DATE_PATTERN) : undefined}
        max={mode === 'date' ? '9999-12-31' : undefined}
        style={{
          ...inputStyle,
          color: colors.text,
          borderColor: colors.outline,
          outlineColor: tones.primary.color,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </DatePickerSheet>
  )
}

const inputStyle: CSSProperties = {
  height: sizes.button,
  marginInline: spacing.lg,
  marginBlock: spacing.xs,
  paddingInline: spacing.lg,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radii.control,
  background: 'none',
  fontFamily: fontFamilies.regular,
  fontSize: typography.heading.fontSize,
}
