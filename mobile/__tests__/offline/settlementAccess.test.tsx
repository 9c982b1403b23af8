import { act, screen, waitFor } from '@testing-library/react-native'

import { useLeaveSettlement } from '@/hooks/useMembers'
import { useSettlements } from '@/hooks/useSettlements'

import { buildTask, buyer, SETTLEMENT_ID } from '../../dev/server/builders'
import { getCurrentRoute, navigateTo, renderApp } from '../support/renderApp'
import { renderDataHook } from '../support/renderDataHook'

const ACCESS_ENDED_MESSAGE = 'You no longer have access to this settlement'

const params = { settlementId: SETTLEMENT_ID }

const openSettlement = async () => {
  const app = await renderApp({ route: ['Settlement', params] })
  await screen.findByRole('heading', { name: '14 Harbour View' })
  return app
}

it("closes the settlement's screens and deletes its saved data on AccessEnded", async () => {
  const { server, gateways } = await openSettlement()
  await navigateTo('Members', params)

  server.records.settlements = []
  act(() => server.emitMessage({ type: 'AccessEnded', ...params }))

  expect(await screen.findByText(ACCESS_ENDED_MESSAGE)).toBeVisible()
  expect(getCurrentRoute()?.name).toBe('Home')
  await waitFor(() =>
    expect([...gateways.storage.entries.keys()].join()).not.toContain(SETTLEMENT_ID),
  )
})

it('closes the settlement on reconnecting when the member was revoked while offline', async () => {
  const { server, setOnline } = await openSettlement()
  await setOnline(false)
  server.records.settlements = []

  await setOnline(true)

  expect(await screen.findByText(ACCESS_ENDED_MESSAGE)).toBeVisible()
  expect(getCurrentRoute()?.name).toBe('Home')
})

it('drops the settlement and its queued edits when the member was revoked while offline', async () => {
  const tasks = [buildTask(), buildTask()]
  const app = await renderDataHook(() => useSettlements('Active').data, { tasks })
  await app.waitForSync()
  await app.setOnline(false)
  await app.makeEdits(({ setTaskDone }) => tasks.forEach((task) => setTaskDone(task, true)))
  app.server.records.settlements = []

  await app.setOnline(true)
  await app.waitForSync()

  expect(screen.getByText('2 changes that hadn’t synced were discarded.')).toBeVisible()
  expect(app.getResult()).toEqual([])
  expect([...app.gateways.storage.entries.keys()].join()).not.toContain('queue.')
})

it('keeps the settlement when only the edited task is gone', async () => {
  const app = await renderDataHook(() => useSettlements('Active').data)
  await app.waitForSync()

  await app.makeEdits(({ setTaskDone }) => setTaskDone(buildTask(), true))

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen()
  expect(screen.queryByText(ACCESS_ENDED_MESSAGE)).toBeNull()
})

it('confirms leaving, even when AccessEnded arrives before the response', async () => {
  const app = await renderDataHook(() => ({
    cards: useSettlements('Active').data,
    leave: useLeaveSettlement(SETTLEMENT_ID),
  }))
  await app.waitForSync()
  app.server.deferNextResponse('removeMember')
  await act(async () => void app.getResult().leave.submit({ userId: buyer.id }))

  act(() => app.server.emitMessage({ type: 'AccessEnded', ...params }))

  expect(await screen.findByText('You left this settlement')).toBeOnTheScreen()
  expect(screen.queryByText(ACCESS_ENDED_MESSAGE)).toBeNull()
})

it('treats leaving as a success when AccessEnded arrives and the response is lost', async () => {
  const app = await renderDataHook(() => ({
    cards: useSettlements('Active').data,
    leave: useLeaveSettlement(SETTLEMENT_ID),
  }))
  await app.waitForSync()
  app.server.loseNextResponse('removeMember')

  const isSuccess = await act(() => {
    const result = app.getResult().leave.submit({ userId: buyer.id })
    app.server.emitMessage({ type: 'AccessEnded', ...params })
    return result
  })

  expect(isSuccess).toBe(true)
})
