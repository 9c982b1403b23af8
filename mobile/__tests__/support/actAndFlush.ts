import { act } from '@testing-library/react-native'

/** Runs `callback`, then the promise callbacks and zero-delay timers that it queued. */
export const actAndFlush = (callback: () => unknown) =>
  act(async () => {
    callback()
    await jest.advanceTimersByTimeAsync(0)
  })
