import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { DatePickerSheet } from '@/components/form/DatePickerSheet'
import { lightTheme } from '@/config/theme'
import { OverlayProvider } from '@/context/OverlayProvider'
import { ThemeProvider } from '@/context/ThemeProvider'
import { AndroidDatePicker } from '@/gateways/AndroidDatePicker'
import { datePickerGateway } from '@/gateways/datePickerGateway'
import { IosDatePicker } from '@/gateways/IosDatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const selectedDate = new Date(2027, 1, 12, 9, 30)
const props = {
  mode: 'date',
  value: new Date(2027, 1, 10, 9, 30),
  label: 'Due date',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
} as const

beforeEach(() => {
  jest.clearAllMocks()
})

it("uses the platform's picker", () => {
  expect(datePickerGateway.Picker).toBe(
    { ios: IosDatePicker, android: AndroidDatePicker }[Platform.OS],
  )
})

describe('AndroidDatePicker', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]

  it('does not reopen the dialog when its props change', () => {
    render(<AndroidDatePicker {...props} />)

    screen.rerender(<AndroidDatePicker {...props} value={selectedDate} onConfirm={jest.fn()} />)

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })

  it('passes the selected date to the latest onConfirm', () => {
    const onConfirm = jest.fn()
    render(<AndroidDatePicker {...props} />)
    screen.rerender(<AndroidDatePicker {...props} onConfirm={onConfirm} />)

    getDialogOptions().onValueChange({}, selectedDate)

    expect(onConfirm).toHaveBeenCalledWith(selectedDate)
  })

  it.each(['onDismiss', 'onError'])("calls onDismiss on the dialog's %s", (callbackName) => {
    render(<AndroidDatePicker {...props} />)

    getDialogOptions()[callbackName]()

    expect(props.onDismiss).toHaveBeenCalledTimes(1)
  })

  it('closes the dialog on unmount', () => {
    render(<AndroidDatePicker {...props} />).unmount()

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date')
  })
})

describe('IosDatePicker', () => {
  const renderPicker = (overrides = {}) => {
    render(
      <ThemeProvider>
        <OverlayProvider>
          <IosDatePicker {...props} {...overrides} theme={lightTheme} Sheet={DatePickerSheet} />
        </OverlayProvider>
      </ThemeProvider>,
    )
    return screen.findByTestId('date-time-picker')
  }

  it('confirms the selected date on Done', async () => {
    fireEvent(await renderPicker(), 'valueChange', {}, selectedDate)

    fireEvent.press(screen.getByRole('button', { name: 'Done' }))

    expect(props.onConfirm.mock.calls).toEqual([[selectedDate]])
  })

  it('discards the selected date on Close', async () => {
    fireEvent(await renderPicker(), 'valueChange', {}, selectedDate)

    fireEvent.press(screen.getByRole('button', { name: 'Close' }))

    expect(props.onDismiss).toHaveBeenCalledTimes(1)
    expect(props.onConfirm).not.toHaveBeenCalled()
  })

  it('starts on the day of minimumDate when value is earlier, and keeps the time', async () => {
    await renderPicker({ minimumDate: new Date(2027, 1, 20, 15, 0) })

    fireEvent.press(screen.getByRole('button', { name: 'Done' }))

    expect(props.onConfirm).toHaveBeenCalledWith(new Date(2027, 1, 20, 9, 30))
  })
})
