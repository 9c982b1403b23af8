import DateTimePicker from '@react-native-community/datetimepicker'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { PlatformDatePickerProps } from '@/gateways/types'
import { combineDateAndTime, getStartOfDay, toDateOnly, toTimeOnly } from '@/utils/dates'

/** UIDatePicker highlights `firstDay` in place of an earlier value, but reports no change. */
const clampToFirstDay = (date: Date, firstDay: Date | undefined): Date => {
  if (!firstDay || date >= firstDay) return date
  return combineDateAndTime(toDateOnly(firstDay), toTimeOnly(date))
}

export const IosDatePicker = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  label,
  onConfirm,
  onDismiss,
  theme,
  Sheet,
}: PlatformDatePickerProps): ReactElement => {
  const { isDark, tones } = theme
  const firstDay = mode === 'date' && minimumDate ? getStartOfDay(minimumDate) : undefined
  const [selectedDate, setSelectedDate] = useState(() => clampToFirstDay(value, firstDay))

  return (
    <Sheet label={label} onConfirm={() => onConfirm(selectedDate)} onDismiss={onDismiss}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={firstDay}
        maximumDate={maximumDate}
        accentColor={tones.primary.color}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
        testID="date-time-picker"
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
})
