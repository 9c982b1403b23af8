import type { Settlement } from '@/types/api'

import { buildSettlement, SETTLEMENT_ID } from '../../../dev/server/builders'
import { renderApp } from '../../support/renderApp'
import type { DeviceOptions } from '../../support/testDevice'

export type SettlementOverrides = NonNullable<Parameters<typeof buildSettlement>[0]>

export const NON_OWNER_PERMISSIONS: Partial<Settlement['permissions']> = {
  canEdit: false,
  canCancel: false,
  canReschedule: false,
  canInvite: false,
  canRevoke: false,
  canTransferOwnership: false,
  canLeave: true,
}

export const renderSettlementRoute = (
  routeName: 'Settlement' | 'EditSettlement' | 'MoveSettlementDate' | 'Members' | 'InviteMember',
  overrides?: SettlementOverrides,
  options?: DeviceOptions,
) =>
  renderApp({
    settlements: [buildSettlement(overrides)],
    route: [routeName, { settlementId: SETTLEMENT_ID }],
    ...options,
  })
