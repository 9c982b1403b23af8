import { StackActions } from '@react-navigation/native'
import { waitFor } from '@testing-library/react-native'

import { navigationRef, openAlertTarget, openRecord } from '@/navigation/rootNavigation'

import { buildSettlement, createId, SETTLEMENT_ID } from '../../dev/server/builders'
import { actAndFlush } from '../support/actAndFlush'
import { getCurrentRoute, renderApp } from '../support/renderApp'

const settlementId = SETTLEMENT_ID
const refId = createId()

const listRouteNames = () => navigationRef.getRootState()?.routes.map(({ name }) => name)

it.each([
  ['Task', 'TaskDetail', { taskId: refId }],
  ['Stage', 'StageDetail', { stageId: refId }],
  ['Document', 'DocumentDetail', { documentId: refId }],
  ['Query', 'PropertyQueryThread', { queryId: refId }],
  ['Member', 'Members', {}],
  ['Settlement', 'SettlementHome', {}],
] as const)('opens a %s record on %s', async (refKind, name, params) => {
  await renderApp()

  await actAndFlush(() => openRecord({ settlementId, refKind, refId }))

  expect(getCurrentRoute()).toMatchObject({ name, params: { settlementId, ...params } })
})

it('does not open the current record a second time', async () => {
  await renderApp({ route: ['TaskDetail', { settlementId, taskId: refId }] })

  await actAndFlush(() => openRecord({ settlementId, refKind: 'Task', refId }))

  expect(listRouteNames()).toEqual(['Home', 'TaskDetail'])
})

it('returns to Home for an alert that opens My deadlines', async () => {
  await renderApp({ route: ['Settlement', { settlementId }] })

  await actAndFlush(() => openAlertTarget({ kind: 'MyDeadlines' }))

  expect(listRouteNames()).toEqual(['Home'])
  expect(getCurrentRoute()?.params).toEqual({ tab: 'deadlines' })
})

it('resets the tabs when the route changes to another settlement', async () => {
  const params = { settlementId: createId() }
  await renderApp({
    settlements: [buildSettlement(), buildSettlement({ id: params.settlementId })],
    route: ['Settlement', { settlementId }],
  })

  await actAndFlush(() => navigationRef.dispatch(StackActions.popTo('Settlement', params)))

  expect(getCurrentRoute()).toMatchObject({ name: 'SettlementHome', params })
})

it('returns to Sign in when the session ends', async () => {
  const { server } = await renderApp({ route: ['LegalHub'] })

  server.endSessions()

  await waitFor(() => expect(listRouteNames()).toEqual(['SignIn']))
})
