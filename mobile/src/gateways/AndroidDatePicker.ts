import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'

import type { DatePickerProps } from '@/gateways/types'

/**
 * Opens the system dialog once a mount. The library's component resets the user's selection
 * whenever a callback prop changes identity, which any parent render can cause.
 */
export const AndroidDatePicker = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): null => {
  const handleConfirm = useEffectEvent(onConfirm)
  const handleDismiss = useEffectEvent(onDismiss)

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate: mode === 'date' ? minimumDate : undefined,
      maximumDate,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    }),
  )

  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss(mode)
  }, [mode])

  return null
}
