import * as SecureStore from 'expo-secure-store'

import { secureStorageGateway } from '@/gateways/secureStorageGateway'

jest.mock('expo-secure-store', () => {
  const entries = new Map()
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => entries.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void entries.set(key, value)),
    deleteItemAsync: async (key) => void entries.delete(key),
  }
})

beforeEach(() => secureStorageGateway.setItem('session', 'token'))

it('restricts an entry to this device', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})

it('reads a stored entry', async () => {
  expect(await secureStorageGateway.getItem('session')).toBe('token')
})

it('reads null after an entry is removed', async () => {
  await secureStorageGateway.removeItem('session')

  expect(await secureStorageGateway.getItem('session')).toBeNull()
})
