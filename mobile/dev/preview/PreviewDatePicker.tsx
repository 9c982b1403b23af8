import { lightFormat } from 'date-fns/lightFormat'
import { useRef, type CSSProperties, type ReactElement } from 'react'

import { fontFamilies, radii, sizes, spacing, typography } from '@/config/theme'
import type { PlatformDatePickerProps } from '@/gateways/types'

const DATE_PATTERN = 'yyyy-MM-dd'
const TIME_PATTERN = 'HH:mm'
const LAST_DATE = new Date('9999-12-31T00:00')

/** The iOS sheet around the browser's own input, labelled "Selected date" or "Selected time". */
export const PreviewDatePicker = ({
  mode,
  value,
  minimumDate,
  maximumDate = LAST_DATE,
  label,
  onConfirm,
  onDismiss,
  theme,
  Sheet,
}: PlatformDatePickerProps): ReactElement => {
  const { colors, isDark, tones } = theme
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
    <Sheet label={label} onConfirm={confirmInput} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={`Selected ${mode}`}
        required
        defaultValue={initialParts[mode]}
        min={mode === 'date' && minimumDate ? lightFormat(minimumDate, DATE_PATTERN) : undefined}
        max={mode === 'date' ? lightFormat(maximumDate, DATE_PATTERN) : undefined}
        style={{
          ...inputStyle,
          color: colors.text,
          borderColor: colors.outline,
          outlineColor: tones.primary.color,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </Sheet>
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
