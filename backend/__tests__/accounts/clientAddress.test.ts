import { normalizeClientAddress } from '../../src/auth/clientAddress.js'
import { RATE_LIMITS } from '../../src/config/limits.js'
import { createEmail } from '../support/accounts.js'
import { postResetRequest } from '../support/auth.js'

it.each([
  '203.0.113.7',
  '203.0.113.7:50123',
  '::ffff:203.0.113.7',
  '::FFFF:CB00:7107',
  '::ffff:203.0.113.7:50123',
  '[::ffff:203.0.113.7]:50123',
])('reduces %s to its IPv4 address', (text) => {
  expect(normalizeClientAddress(text)).toBe('203.0.113.7')
})

it.each([
  '2001:db8:0:1::7',
  '2001:0DB8:0000:0001:0000:0000:0000:0007',
  '2001:db8:0:1:a:b:c:d',
  '2001:db8:0:1:a:b:c:d:50123',
  '2001:db8:0:1::7%eth0',
  '[2001:db8:0:1::7]',
  '[2001:db8:0:1::7]:50123',
])('reduces %s to its /64 network', (text) => {
  expect(normalizeClientAddress(text)).toBe('2001:db8:0:1::')
})

it.each([undefined, '', '_hidden', 'host:80'])('gives the non-address %j one value', (text) => {
  expect(normalizeClientAddress(text)).toBe('unknown')
})

it('limits a client whose port changes in X-Forwarded-For', async () => {
  const postFromPort = (port: number) =>
    postResetRequest(createEmail()).set('X-Forwarded-For', `203.0.113.7:${port}`)
  for (let index = 0; index < RATE_LIMITS.resetRequestsPerIpAddress; index++) {
    await postFromPort(50_000 + index).expect(204)
  }

  await postFromPort(60_000).expect(429)
})
