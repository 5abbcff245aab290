import { addEventListener, configure } from '@react-native-community/netinfo'
import type { NetworkStatus } from '@/shared/services'

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google address.
  configure({ reachabilityShouldRun: () => false })

  return {
    subscribeToReconnect(listener) {
      // NetInfo reports the current state first, and also each change of signal strength.
      let previousType: string | undefined
      return addEventListener((state) => {
        const type = state.isConnected ? state.type : 'none'
        if (previousType !== undefined && type !== previousType && state.isConnected) listener()
        previousType = type
      })
    },
  }
}
