/* global afterEach, beforeEach, expect, jest */
const { Platform } = require('react-native')

// Animations then finish synchronously, instead of on a timer that fires outside `act`.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true })

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)

// Until its font has loaded, each icon sets state outside `act`.
jest.mock('expo-font', () => ({
  isLoaded: () => true,
  loadAsync: async () => undefined,
  useFonts: () => [true, null],
}))

// Tests provoke failures on purpose, and the real logger would report each as a warning.
jest.mock('@/utils/logger', () => {
  const logError = jest.fn()
  return { logError, logRejection: (message) => (error) => void logError(message, error) }
})

// A warning, such as React's for an update outside `act`, fails the test that caused it.
for (const methodName of ['error', 'warn']) {
  const consoleSpy = jest.fn()
  beforeEach(() => {
    console[methodName] = consoleSpy.mockClear()
  })
  afterEach(() => expect(consoleSpy).not.toHaveBeenCalled())
}
