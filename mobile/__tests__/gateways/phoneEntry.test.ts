import { registerApp } from '@/registerApp'

jest.mock('@/registerApp', () => ({ registerApp: jest.fn() }))
jest.mock('@/gateways/pushGateway', () => ({ createPushGateway: jest.fn() }))
jest.mock('@/gateways/secureStorageGateway', () => ({ createSecureStorageGateway: jest.fn() }))
jest.mock('@react-native-async-storage/async-storage', () => ({}))
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }))
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('expo-crypto', () => ({}))
jest.mock('expo-intent-launcher', () => ({}))
jest.mock('react-native-webview', () => ({}))
jest.mock('expo-background-task', () => {
  throw new Error("Cannot find native module 'ExpoBackgroundTask'")
})

it('starts the Expo Go entry without the background task’s native module', () => {
  jest.requireActual('../../dev/phoneEntry')

  expect(registerApp).toHaveBeenCalledTimes(1)
})
