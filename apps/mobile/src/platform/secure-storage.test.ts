import { getItemAsync, setItemAsync } from 'expo-secure-store'
import { secureStorage } from './secure-storage'

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}))

describe('secureStorage', () => {
  it('writes an item that is readable after the first unlock, on this device only', async () => {
    await secureStorage.setItem('key', 'value')

    expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
    })
  })

  it('rejects a failed read instead of reporting an absent item', async () => {
    getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'))

    await expect(secureStorage.getItem('key')).rejects.toThrow('not allowed')
  })
})
