import { act, renderHook } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { ClockProvider, useNow } from '@/context/ClockContext'

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T09:59:40Z')))

it('advances at the start of each minute', () => {
  const { result } = renderHook(useNow, { wrapper: ClockProvider })

  act(() => jest.advanceTimersByTime(20_000))
  act(() => jest.advanceTimersByTime(60_000))

  expect(result.current).toEqual(new Date('2027-01-08T10:01:00Z'))
})

it('advances when the app returns to the foreground', () => {
  const { result } = renderHook(useNow, { wrapper: ClockProvider })
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall
  jest.setSystemTime(new Date('2027-01-09T08:00:00Z'))

  act(() => onAppStateChange('active'))

  expect(result.current).toEqual(new Date('2027-01-09T08:00:00Z'))
})
