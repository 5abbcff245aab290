import { addEventListener, configure } from '@react-native-community/netinfo'
import { createNetworkStatus } from './network-status'

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)

describe('networkStatus', () => {
  it("turns NetInfo's reachability probe off", () => {
    createNetworkStatus()

    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
  })

  it.each([
    [0, ['wifi']],
    [0, ['wifi', 'wifi']],
    [0, ['wifi', 'none']],
    [1, ['none', 'wifi']],
    [1, ['wifi', 'cellular']],
    [1, ['wifi', 'none', 'wifi']],
  ])('reports %d reconnections for the states %j', (expectedCount, types) => {
    const listener = jest.fn()
    createNetworkStatus().subscribeToReconnect(listener)
    const [emitState] = addEventListener.mock.lastCall

    for (const type of types) emitState({ type, isConnected: type !== 'none' })

    expect(listener).toHaveBeenCalledTimes(expectedCount)
  })
})
