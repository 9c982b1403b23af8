import { screen } from '@testing-library/react-native'

import type { StageKey } from '@/types/api'

import { buildSettlement, getStageId, SETTLEMENT_ID } from '../../../dev/server/builders'
import { renderApp } from '../../support/renderApp'
import type { DeviceOptions } from '../../support/testDevice'
import type { SettlementOverrides } from '../settlements/renderSettlementRoute'

/** Opens Stage detail for `key`, and waits until it has loaded. */
export const renderStage = async (
  key: StageKey,
  overrides?: SettlementOverrides,
  options?: DeviceOptions,
) => {
  const app = await renderApp({
    settlements: [buildSettlement(overrides)],
    route: ['StageDetail', { settlementId: SETTLEMENT_ID, stageId: getStageId(key) }],
    ...options,
  })
  await screen.findByText('About this stage')

  const getSavedStage = () =>
    app.server.records.settlements[0]?.stages.find((stage) => stage.key === key)

  return { ...app, getSavedStage }
}
