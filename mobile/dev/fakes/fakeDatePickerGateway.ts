import { useEffect, useEffectEvent } from 'react'

import type { DatePickerGateway, DatePickerProps } from '@/gateways/types'

export interface FakeDatePickerGateway extends DatePickerGateway {
  /** Each picker that opens confirms the next queued date, or is dismissed if there is none. */
  queueDate(date: Date): void
}

export const createFakeDatePickerGateway = (): FakeDatePickerGateway => {
  const queuedDates: Date[] = []

  const Picker = ({ onConfirm, onDismiss }: DatePickerProps): null => {
    const closePicker = useEffectEvent(() => {
      const date = queuedDates.shift()
      if (date) onConfirm(date)
      else onDismiss()
    })
    useEffect(() => closePicker(), [])
    return null
  }

  return { Picker, queueDate: (date) => queuedDates.push(date) }
}
