import type { DataExport } from '../../src/schemas/dataExport.js'
import type { Account } from './accounts.js'

export const exportData = async (account: Pick<Account, 'get'>): Promise<DataExport> =>
  (await account.get('/me/export').expect(200)).body
