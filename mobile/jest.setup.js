/* global jest */
const { configure } = require('@testing-library/react-native')
const { Platform } = require('react-native')

// Animations then finish synchronously, instead of on a timer that fires outside `act`.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true })

// The default of 1 s is too short for a full-screen render on a busy 2-core machine.
configure({ asyncUtilTimeout: 10_000 })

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
