import { createAccount } from '../support/accounts.js'
import { createSettlement } from '../support/settlements.js'
import { database } from '../support/testServer.js'

it.each([
  '/settlements',
  '/me/deadlines',
  '/me/deadline-counts',
  '/me/scheduled-alerts',
  '/me/deletion-preview',
  '/me/export',
])('gives the same %s after a settlement’s time zone becomes unknown', async (path) => {
  const buyer = await createAccount()
  const { id, timeZone } = await createSettlement(buyer)
  await createSettlement(buyer)
  const { exportedAt, ...expectedBody } = (await buyer.get(path).expect(200)).body

  await database.system.execute("UPDATE settlements SET time_zone = 'Area/Unknown' WHERE id = $1", [
    id,
  ])

  const { text } = await buyer.get(path).expect(200)
  expect(JSON.parse(text.replace('Area/Unknown', timeZone))).toMatchObject(expectedBody)
})
