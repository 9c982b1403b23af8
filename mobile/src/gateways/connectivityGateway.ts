import NetInfo from '@react-native-community/netinfo'

import type { ConnectivityGateway } from '@/gateways/types'

export const createConnectivityGateway = (apiUrl: string): ConnectivityGateway => {
  // NetInfo's defaults poll a Google host and expect status 204.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    // Android otherwise ignores `reachabilityUrl` and reports the system's own internet check.
    useNativeReachability: false,
  })

  return {
    subscribe: (listener) => {
      let wasOnline: boolean | undefined

      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // `null` means not yet known, and must not flash the offline banner at launch.
        const isOnline = isConnected !== false && isInternetReachable !== false
        if (isOnline === wasOnline) return
        wasOnline = isOnline
        listener(isOnline)
      })
    },
  }
}
