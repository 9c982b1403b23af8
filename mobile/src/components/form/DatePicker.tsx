import type { ReactElement } from 'react'

import { DatePickerSheet } from '@/components/form/DatePickerSheet'
import { useGateways } from '@/context/GatewaysContext'
import type { DatePickerProps } from '@/gateways/types'
import { useTheme } from '@/hooks/useTheme'

/** The platform's date or time picker, open while mounted. */
export const DatePicker = (props: DatePickerProps): ReactElement => {
  const { Picker } = useGateways().datePicker
  const theme = useTheme()

  return <Picker {...props} theme={theme} Sheet={DatePickerSheet} />
}
