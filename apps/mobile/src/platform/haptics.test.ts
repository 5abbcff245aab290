import { notificationAsync } from 'expo-haptics'
import { haptics } from './haptics'

jest.mock('expo-haptics')

describe('haptics', () => {
  it("plays the system's success pattern", () => {
    haptics.playSuccess()

    expect(notificationAsync).toHaveBeenCalledWith('success')
  })
})
