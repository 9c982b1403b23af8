import { renderHook } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'

import { useAndroidBack } from '@/hooks/useAndroidBack'

const expectedCallCount = Platform.OS === 'android' ? 1 : 0

it('calls only the handler that mounted last, even after an earlier one re-renders', () => {
  const [closeSheet, closeDialog] = [jest.fn(), jest.fn()]
  const sheet = renderHook(() => useAndroidBack(() => closeSheet()))
  renderHook(() => useAndroidBack(closeDialog))
  sheet.rerender({})

  DeviceEventEmitter.emit('hardwareBackPress')

  expect(closeDialog).toHaveBeenCalledTimes(expectedCallCount)
  expect(closeSheet).not.toHaveBeenCalled()
})

it('calls the earlier handler once the later one has unmounted', () => {
  const closeSheet = jest.fn()
  renderHook(() => useAndroidBack(closeSheet))
  renderHook(() => useAndroidBack(jest.fn())).unmount()

  DeviceEventEmitter.emit('hardwareBackPress')

  expect(closeSheet).toHaveBeenCalledTimes(expectedCallCount)
})
