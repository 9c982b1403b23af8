import { act } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'

beforeEach(() => {
  AppState.currentState = 'active'
  jest.mocked(AppState.addEventListener).mockClear()
})

export const setAppState = (state: AppStateStatus) =>
  act(async () => {
    AppState.currentState = state
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state))
  })

/** React renders only at the end, so its effects' timers need a second call. */
export const advanceClock = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs))
