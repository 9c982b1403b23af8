import NetInfo from '@react-native-community/netinfo'

import type { ConnectivityGateway } from '@/gateways/types'

export const createConnectivityGateway = (): ConnectivityGateway => {
  // By default NetInfo polls a Google host. ConnectionManager decides whether the server responds.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    subscribe: (listener) => {
      let wasOnline: boolean | undefined

      return NetInfo.addEventListener(({ isConnected }) => {
        // `null` means not yet known, and must not flash the offline banner at launch.
        const isOnline = isConnected !== false
        if (isOnline === wasOnline) return
        wasOnline = isOnline
        listener(isOnline)
      })
    },
  }
}
