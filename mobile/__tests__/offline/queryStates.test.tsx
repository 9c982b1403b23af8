import { act, screen, waitFor } from '@testing-library/react-native'
import { useState } from 'react'

import { QueryFallback } from '@/components/sync/QueryFallback'
import { useActivity } from '@/hooks/useActivity'
import { useSettlements } from '@/hooks/useSettlements'
import { useOpenTasks, useTask } from '@/hooks/useTasks'

import {
  buildActivityEvent,
  buildSettlement,
  buildTask,
  createId,
  SETTLEMENT_ID,
} from '../../dev/server/builders'
import { pressButton } from '../components/pressButton'
import { renderComponent } from '../components/renderComponent'
import { renderDataHook } from '../support/renderDataHook'

const serverError = { code: 'INTERNAL_ERROR', message: 'Something went wrong' } as const

const renderTasks = async () => {
  const app = await renderDataHook(() => useOpenTasks(SETTLEMENT_ID))
  await app.waitForSync()
  return app
}

const renderActivity = async () => {
  const activity = Array.from({ length: 25 }, () => buildActivityEvent())
  const app = await renderDataHook(() => useActivity(SETTLEMENT_ID), { activity })
  await app.waitForSync()
  await waitFor(() => expect(app.getResult().hasMore).toBe(true))
  return app
}

it.each([
  ['error', 'We couldn’t load this'],
  ['offline', 'Not saved on this phone yet'],
  ['unavailable', 'No longer available'],
] as const)('explains the status %s', async (status, expectedTitle) => {
  renderComponent(<QueryFallback query={{ status, data: undefined, refetch: jest.fn() }} />)

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible()
})

it('shows the retry toast when a read takes 15 s, and reloads on Retry', async () => {
  const app = await renderTasks()
  app.server.timeOutNext('listTasks')
  app.server.records.tasks.push(buildTask())
  app.server.emitChange('Settlement', { id: SETTLEMENT_ID })
  await screen.findByText('This is taking too long')

  await pressButton('Retry')

  await waitFor(() => expect(app.getResult().data).toHaveLength(1))
  expect(app.server.listRequests('listTasks')[0].timeoutMs).toBe(15_000)
})

it('keeps the data and shows a toast when pull to refresh fails', async () => {
  const app = await renderTasks()
  app.server.refuseNext('listTasks', 500, serverError)

  await act(app.getResult().refetch)

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen()
  expect(app.getResult()).toMatchObject({ status: 'ready', data: [] })
})

it('ends pull to refresh at once while offline', async () => {
  const app = await renderTasks()
  await app.setOnline(false)

  await expect(app.getResult().refetch()).resolves.toBeUndefined()
})

it('reports a record that another member deleted as unavailable', async () => {
  const task = buildTask()
  const app = await renderDataHook(() => useTask(SETTLEMENT_ID, task.id), { tasks: [task] })
  await app.waitForSync()

  app.server.records.tasks = []
  app.server.emitChange('Task', task)

  await waitFor(() =>
    expect(app.getResult()).toMatchObject({ status: 'unavailable', data: undefined }),
  )
})

it('appends the next page', async () => {
  const app = await renderActivity()

  app.getResult().loadMore()

  await waitFor(() => expect(app.getResult().data).toHaveLength(25))
})

it('does not request a failed page again until Retry', async () => {
  const app = await renderActivity()
  app.server.refuseNext('listActivity', 500, serverError)
  const { loadMore: initialLoadMore } = app.getResult()
  await act(async () => initialLoadMore())
  await waitFor(() => expect(app.getResult().loadMore).not.toBe(initialLoadMore))

  await act(async () => app.getResult().loadMore())

  expect(app.server.listRequests('listActivity').filter(({ query }) => query.cursor)).toHaveLength(
    1,
  )
})

it('searches saved settlements offline, ignoring case, accents and punctuation', async () => {
  const expectedSettlement = buildSettlement({
    id: createId(),
    address: '3 O’Connell Street, Dún Laoghaire',
  })
  const useSearch = () => {
    const [searchText, setSearchText] = useState('')
    return { setSearchText, cards: useSettlements('Active', searchText).data }
  }
  const app = await renderDataHook(useSearch, {
    settlements: [buildSettlement(), expectedSettlement],
  })
  await app.waitForSync()
  await app.setOnline(false)

  act(() => app.getResult().setSearchText("dun o'connell"))

  await waitFor(() => expect(app.getResult().cards).toMatchObject([{ id: expectedSettlement.id }]))
})
