import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { KeyboardSafeView } from '@/components/layout/KeyboardSafeView'

const WINDOW_HEIGHT = 844
const BOTTOM_INSET = 34
const KEYBOARD_HEIGHT = 336

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT },
  insets: { top: 47, right: 0, bottom: BOTTOM_INSET, left: 0 },
}

const showKeyboard = () =>
  DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
  })

it.each([0, 99, 133])(
  'ends its content at the keyboard below a %i-point header',
  async (headerHeight) => {
    render(
      <SafeAreaProvider initialMetrics={metrics}>
        <KeyboardSafeView />
      </SafeAreaProvider>,
    )
    const layout = { ...metrics.frame, height: WINDOW_HEIGHT - headerHeight }

    await act(async () =>
      fireEvent(screen.root, 'layout', { nativeEvent: { layout }, persist: jest.fn() }),
    )
    await act(async () => showKeyboard())

    expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - BOTTOM_INSET })
  },
)
