import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { DatePicker } from '@/components/form/DatePicker'
import { PickerInput, type PickerInputProps } from '@/components/form/PickerInput'
import type { DatePickerProps } from '@/gateways/types'

interface DateTimeInputProps
  extends Omit<PickerInputProps, 'icon' | 'onPress'>, Omit<DatePickerProps, 'onDismiss'> {}

/** Opens the platform's date or time picker at `value`. */
export const DateTimeInput = ({
  mode,
  value,
  minimumDate,
  onConfirm,
  ...inputProps
}: DateTimeInputProps): ReactElement => {
  const [isOpen, setIsOpen] = useState(false)

  const confirmSelection = (date: Date): void => {
    setIsOpen(false)
    onConfirm(date)
  }

  return (
    <View>
      <PickerInput
        {...inputProps}
        icon={mode === 'date' ? 'event' : 'schedule'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          label={inputProps.label}
          value={value}
          minimumDate={minimumDate}
          onConfirm={confirmSelection}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  )
}
