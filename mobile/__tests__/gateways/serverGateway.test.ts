import { EventEmitter } from 'node:events'

import { io } from 'socket.io-client'

import { createServerGateway } from '@/gateways/serverGateway'

jest.mock('socket.io-client', () => ({ io: jest.fn() }))

const connectLive = (getAccessToken = async () => 'access-token') => {
  const socket = Object.assign(new EventEmitter(), {
    io: { engine: {} },
    active: false,
    connected: false,
    connect: jest.fn().mockReturnThis(),
    disconnect: jest.fn().mockReturnThis(),
  })
  jest.mocked(io).mockReturnValue(socket)
  const callbacks = {
    onConnect: jest.fn(),
    onDisconnect: jest.fn(),
    onUnauthorized: jest.fn(),
    onMessage: jest.fn(),
  }
  const connection = createServerGateway('https://api.keyday.example').connectLive({
    getAccessToken,
    ...callbacks,
  })
  const sendHandshake = jest.fn()
  const openTransport = () => jest.mocked(io).mock.lastCall[1].auth(sendHandshake)

  return { socket, connection, openTransport, sendHandshake, ...callbacks }
}

describe('handshake', () => {
  it('sends the current access token on each transport', async () => {
    const tokens = ['first', 'second']
    const { openTransport, sendHandshake } = connectLive(async () => tokens.shift())

    openTransport()
    openTransport()
    await jest.runAllTimersAsync()

    expect(sendHandshake.mock.calls).toEqual([[{ token: 'first' }], [{ token: 'second' }]])
  })

  it('is not sent when the transport was replaced while the token was pending', async () => {
    const { socket, openTransport, sendHandshake } = connectLive()

    openTransport()
    socket.io.engine = {}
    await jest.runAllTimersAsync()

    expect(sendHandshake).not.toHaveBeenCalled()
  })

  it('is retried when getAccessToken rejects', async () => {
    const { socket, openTransport } = connectLive(() => Promise.reject(new Error('Network Error')))

    openTransport()
    await jest.runAllTimersAsync()

    expect(socket.connect).toHaveBeenCalledTimes(1)
  })

  it('is retried when the server refuses it for a reason other than the token', () => {
    const { socket } = connectLive()

    socket.emit('connect_error', new Error('SERVICE_UNAVAILABLE'))
    jest.runAllTimers()

    expect(socket.connect).toHaveBeenCalledTimes(1)
  })
})

it.each([
  ['connect_error', new Error('UNAUTHENTICATED')],
  ['disconnect', 'io server disconnect'],
])('reports %s (%s) as unauthorized and does not retry', (eventName, reason) => {
  const { socket, onUnauthorized } = connectLive()

  socket.emit(eventName, reason)
  jest.runAllTimers()

  expect(onUnauthorized).toHaveBeenCalledTimes(1)
  expect(socket.connect).not.toHaveBeenCalled()
})

it.each([
  ['connect_error', new Error('websocket error')],
  ['disconnect', 'transport close'],
])('reports %s (%s) as a disconnect and leaves the retry to socket.io', (eventName, reason) => {
  const { socket, onDisconnect } = connectLive()
  socket.active = true

  socket.emit(eventName, reason)
  jest.runAllTimers()

  expect(onDisconnect).toHaveBeenCalledTimes(1)
  expect(socket.connect).not.toHaveBeenCalled()
})

it('forwards each message', () => {
  const { socket, onMessage } = connectLive()

  socket.emit('message', { settlementId: 'settlement-1' })

  expect(onMessage).toHaveBeenCalledWith({ settlementId: 'settlement-1' })
})

it('keeps an open connection on reconnect', () => {
  const { socket, connection } = connectLive()
  socket.connected = true

  connection.reconnect()

  expect(socket.disconnect).not.toHaveBeenCalled()
})

it('neither reconnects nor calls back after close', () => {
  const { socket, connection, onDisconnect } = connectLive()

  connection.close()
  socket.emit('disconnect', 'io client disconnect')
  connection.reconnect()

  expect(socket.connect).not.toHaveBeenCalled()
  expect(onDisconnect).not.toHaveBeenCalled()
})
