/* global jest */
const { configure } = require('@testing-library/react-native')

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
