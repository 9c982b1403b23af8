import { screen, userEvent } from '@testing-library/react-native'

import {
  buildDocument,
  buildPropertyQuery,
  getStageId,
  SETTLEMENT_ID,
} from '../../dev/server/builders'
import { getCurrentRoute, renderApp, type navigateTo } from '../support/renderApp'

const settlementId = SETTLEMENT_ID
const document = buildDocument()
const propertyQuery = buildPropertyQuery()

it.each<Parameters<typeof navigateTo>>([
  ['StageDetail', { settlementId, stageId: getStageId('TitleSearch') }],
  ['DocumentDetail', { settlementId, documentId: document.id }],
  ['PropertyQueryThread', { settlementId, queryId: propertyQuery.id }],
])('opens the settlement from the address on %s', async (...route) => {
  await renderApp({ documents: [document], propertyQueries: [propertyQuery], route })

  await userEvent.press(await screen.findByRole('link', { name: 'Open 14 Harbour View' }))

  expect(getCurrentRoute()).toMatchObject({ name: 'SettlementHome', params: { settlementId } })
})
