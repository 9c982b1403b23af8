import { Platform } from 'react-native'

import { AndroidDatePicker } from '@/gateways/AndroidDatePicker'
import { IosDatePicker } from '@/gateways/IosDatePicker'
import type { DatePickerGateway } from '@/gateways/types'

export const datePickerGateway: DatePickerGateway = {
  Picker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
}
