import { act, screen } from '@testing-library/react-native'
import { AxiosError } from 'axios'

import { useSettlements } from '@/hooks/useSettlements'

import { InMemoryServer } from '../../dev/server/InMemoryServer'
import { advanceClock } from '../support/deviceState'
import { renderDataHook } from '../support/renderDataHook'

const OFFLINE_MESSAGE = 'Offline – showing saved data'

/** Launches against a server that answers no request, and whose socket stays unconnected. */
const renderWithHangingServer = async () => {
  const server = new InMemoryServer()
  const connectLive = jest.fn(() => ({ reconnect: jest.fn(), close: jest.fn() }))
  const httpAdapter = (config) =>
    new Promise((_resolve, reject) =>
      setTimeout(reject, config.timeout, new AxiosError('Timeout', AxiosError.ETIMEDOUT, config)),
    )
  Object.assign(server.gateway, { connectLive, httpAdapter })
  await renderDataHook(() => useSettlements('Active'), { server })

  return { connectSocket: () => act(async () => connectLive.mock.lastCall[0].onConnect()) }
}

it('shows the offline banner 6 seconds after launch', async () => {
  await renderWithHangingServer()

  await advanceClock(6000)

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible()
})

it('stays online when the socket connects before the probe times out', async () => {
  const { connectSocket } = await renderWithHangingServer()
  await advanceClock(4000)

  await connectSocket()
  await advanceClock(4000)

  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull()
})
