import { renderHook } from '@testing-library/react-native'
import { DeviceEventEmitter, TextInput } from 'react-native'

import { spacing } from '@/config/theme'
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll'

const INPUT_HEIGHT = 56
const VIEWPORT_HEIGHT = 700
const REDUCED_VIEWPORT_HEIGHT = 400

const renderWithFocusedInput = (inputTop: number) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onMeasure) => onMeasure(0, inputTop, 358, INPUT_HEIGHT),
  })
  const scrollTo = jest.fn()
  const { result } = renderHook(useFocusedInputScroll)
  result.current.ref.current = { scrollTo, getNativeScrollRef: () => ({}) }
  const resizeViewport = (height: number) =>
    result.current.onLayout({ nativeEvent: { layout: { height } } })
  resizeViewport(VIEWPORT_HEIGHT)

  return { scrollTo, resizeViewport }
}

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}))

describe('an input behind the keyboard', () => {
  const inputTop = 500
  const expectedOffset = inputTop + INPUT_HEIGHT + spacing.xxl - REDUCED_VIEWPORT_HEIGHT

  it('is revealed when the view shrinks before keyboardDidShow, as on iOS', () => {
    const { scrollTo, resizeViewport } = renderWithFocusedInput(inputTop)

    resizeViewport(REDUCED_VIEWPORT_HEIGHT)
    DeviceEventEmitter.emit('keyboardDidShow', {})

    expect(scrollTo.mock.calls).toEqual([[{ y: expectedOffset }]])
  })

  it('is revealed when the view shrinks after keyboardDidShow, as on Android', () => {
    const { scrollTo, resizeViewport } = renderWithFocusedInput(inputTop)

    DeviceEventEmitter.emit('keyboardDidShow', {})
    resizeViewport(REDUCED_VIEWPORT_HEIGHT)

    expect(scrollTo.mock.calls).toEqual([[{ y: expectedOffset }]])
  })
})

it('does not scroll to an input above the keyboard', () => {
  const { scrollTo, resizeViewport } = renderWithFocusedInput(100)

  resizeViewport(REDUCED_VIEWPORT_HEIGHT)
  DeviceEventEmitter.emit('keyboardDidShow', {})

  expect(scrollTo).not.toHaveBeenCalled()
})
