import { screen } from '@testing-library/react-native'

import {
  buildSettlement,
  buildTask,
  buildTaskPermissions,
  SETTLEMENT_ID,
} from '../../../dev/server/builders'
import { renderApp } from '../../support/renderApp'
import type { DeviceOptions } from '../../support/testDevice'

export const buildCancelledRecords = () => ({
  settlements: [buildSettlement({ status: 'Cancelled', permissions: { canCreateTask: false } })],
  tasks: [
    buildTask({
      permissions: buildTaskPermissions({
        canComplete: false,
        canEdit: false,
        canMove: false,
        canReassign: false,
        canDelete: false,
        canComment: false,
      }),
    }),
  ],
})

export const renderTasks = (options?: DeviceOptions) =>
  renderApp({ ...options, route: ['Settlement', { settlementId: SETTLEMENT_ID, screen: 'Tasks' }] })

export const renderDetail = async (task = buildTask(), options?: DeviceOptions) => {
  const app = await renderApp({
    tasks: [task],
    ...options,
    route: ['TaskDetail', { settlementId: SETTLEMENT_ID, taskId: task.id }],
  })
  await screen.findByRole('heading', { name: task.title })
  return app
}
