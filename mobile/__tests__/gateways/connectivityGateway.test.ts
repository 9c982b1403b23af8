import NetInfo from '@react-native-community/netinfo'

import { createConnectivityGateway } from '@/gateways/connectivityGateway'

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}))

const gateway = createConnectivityGateway('https://api.keyday.example')

const listReportedStates = (...netInfoStates) => {
  const reportedStates = []
  gateway.subscribe((isOnline) => reportedStates.push(isOnline))
  netInfoStates.forEach(jest.mocked(NetInfo.addEventListener).mock.lastCall[0])
  return reportedStates
}

it("checks reachability against the server's /health", async () => {
  const [{ reachabilityUrl, reachabilityTest }] = jest.mocked(NetInfo.configure).mock.lastCall

  expect(reachabilityUrl).toBe('https://api.keyday.example/health')
  expect(await reachabilityTest({ ok: true, status: 200 })).toBe(true)
  expect(await reachabilityTest({ ok: false, status: 503 })).toBe(false)
})

it("ignores Android's own internet check", () => {
  const [{ useNativeReachability }] = jest.mocked(NetInfo.configure).mock.lastCall

  expect(useNativeReachability).toBe(false)
})

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline=%s', (state, expected) => {
  expect(listReportedStates(state)).toEqual([expected])
})

it('reports only changes', () => {
  const states = [{ isConnected: true }, { isConnected: true }, { isConnected: false }]

  expect(listReportedStates(...states)).toEqual([true, false])
})
