import { act } from '@testing-library/react-native'
import { setImmediate } from 'node:timers/promises'

/**
 * Runs `callback`, then the promise callbacks that it queued. An async `act` does the same, but
 * warns about any library timer that sets state while it is exiting.
 */
export const actAndFlush = async (callback: () => unknown) => {
  act(() => void callback())
  await setImmediate()
}
