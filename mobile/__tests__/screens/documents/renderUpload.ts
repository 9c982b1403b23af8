import type { RootStackParamList } from '@/navigation/types'

import { SETTLEMENT_ID } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { renderApp } from '../../support/renderApp'
import { chooseType } from './fixtures'

/** Opens the upload form on a device whose file picker returns a 2 MB "Savings statement.pdf". */
export const renderUpload = async (
  options: Parameters<typeof renderApp>[0] = {},
  params: Partial<RootStackParamList['UploadDocument']> = {},
) => {
  const app = await renderApp({
    route: ['UploadDocument', { settlementId: SETTLEMENT_ID, ...params }],
    ...options,
  })
  app.gateways.files.setPickedFile()
  return app
}

export const fillUploadForm = async () => {
  await pressButton('Choose file')
  await chooseType('Proof of deposit')
}
