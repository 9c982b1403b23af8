import { createFakeGateways } from '../../dev/createFakeGateways'

/** An offline device whose storage holds `entries`, encrypted for `userId`. */
export const createGatewaysWithEntries = async (userId: string, entries: object) => {
  const gateways = createFakeGateways()
  const encryptionKey = await gateways.crypto.generateKey()
  await gateways.secureStorage.setItem('keyday.encryptionKey', `${userId}:${encryptionKey}`)
  for (const [key, value] of Object.entries(entries)) {
    await gateways.storage.setItem(
      key,
      await gateways.crypto.encrypt(encryptionKey, JSON.stringify(value)),
    )
  }
  gateways.connectivity.setOnline(false)
  return gateways
}
