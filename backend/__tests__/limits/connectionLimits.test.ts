import { MAX_SESSIONS_PER_USER, MAX_SOCKETS_PER_SESSION } from '../../src/config/limits.js'
import { createAccount } from '../support/accounts.js'
import { postLogin } from '../support/auth.js'
import { connectSocket } from '../support/sockets.js'
import { anonymous } from '../support/testServer.js'

const postRefresh = ({ refreshToken }: { refreshToken: string }) =>
  anonymous.post('/auth/refresh').send({ refreshToken })

const connectSockets = (accessToken: string, socketCount: number) =>
  Promise.allSettled(Array.from({ length: socketCount }, () => connectSocket(accessToken)))

it('ends only the least recently used session at the 21st sign-in', async () => {
  const account = await createAccount()
  const sessions = [account]
  while (sessions.length < MAX_SESSIONS_PER_USER) {
    sessions.push((await postLogin(account.email).expect(200)).body)
  }
  await postRefresh(account).expect(200)

  sessions.push((await postLogin(account.email).expect(200)).body)

  const responses = await Promise.all(sessions.map(postRefresh))
  expect(responses.map(({ status }) => status)).toEqual(sessions.map(() => 200).with(1, 401))
})

it('refuses the 21st socket of a session', async () => {
  const { accessToken } = await createAccount()

  const results = await connectSockets(accessToken, MAX_SOCKETS_PER_SESSION + 1)

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { message: 'SOCKET_LIMIT_REACHED' } },
  ])
})

it('accepts a socket from the other session of a user at the socket limit', async () => {
  const { accessToken, email } = await createAccount()
  await connectSockets(accessToken, MAX_SOCKETS_PER_SESSION)

  const socket = await connectSocket((await postLogin(email)).body.accessToken)

  expect(socket.connected).toBe(true)
})
