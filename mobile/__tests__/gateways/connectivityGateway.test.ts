import NetInfo from '@react-native-community/netinfo'

import { createConnectivityGateway } from '@/gateways/connectivityGateway'

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}))

const gateway = createConnectivityGateway()

const listReportedStates = (...netInfoStates) => {
  const reportedStates = []
  gateway.subscribe((isOnline) => reportedStates.push(isOnline))
  netInfoStates.forEach(jest.mocked(NetInfo.addEventListener).mock.lastCall[0])
  return reportedStates
}

it('turns off NetInfo’s own polling', () => {
  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall

  expect(reachabilityShouldRun()).toBe(false)
})

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline=%s', (state, expected) => {
  expect(listReportedStates(state)).toEqual([expected])
})

it('reports only changes', () => {
  const states = [{ isConnected: true }, { isConnected: true }, { isConnected: false }]

  expect(listReportedStates(...states)).toEqual([true, false])
})
