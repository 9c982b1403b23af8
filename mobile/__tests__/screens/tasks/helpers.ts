import { screen, userEvent } from '@testing-library/react-native'

import { buildSettlement, buildTask, SETTLEMENT_ID } from '../../../dev/server/builders'
import type { InMemoryServer } from '../../../dev/server/InMemoryServer'
import { HttpError, type OperationId } from '../../../dev/server/types'
import { renderApp } from '../../support/renderApp'
import type { DeviceOptions } from '../../support/testDevice'

export const settlementId = SETTLEMENT_ID
const serverError = { code: 'INTERNAL_ERROR', message: 'Something went wrong.' } as const

export const buildRequest = () =>
  buildTask({ title: 'Send your payslip', kind: 'DocumentRequest', linkedDocType: 'Other' })

export const buildCancelledRecords = () => ({
  settlements: [buildSettlement({ status: 'Cancelled', permissions: { canCreateTask: false } })],
  tasks: [
    buildTask({
      permissions: { canComplete: false, canEdit: false, canReassign: false, canDelete: false },
    }),
  ],
})

export const renderTasks = (options?: DeviceOptions) =>
  renderApp({ ...options, route: ['Settlement', { settlementId, screen: 'Tasks' }] })

export const selectOption = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('radio', { name }))

export const pressCheckbox = async (name: string) =>
  userEvent.press(await screen.findByRole('checkbox', { name }))

/** Fails every request of the operation until the returned function is called. */
export const failOperation = (server: InMemoryServer, operationId: OperationId) => {
  const handlers = { ...server.handlers }
  server.handlers[operationId] = () => {
    throw new HttpError(500, serverError)
  }
  return () => Object.assign(server.handlers, handlers)
}
