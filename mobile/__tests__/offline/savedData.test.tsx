import { act, waitFor } from '@testing-library/react-native'
import { useState } from 'react'

import { useSettlement, useSettlements } from '@/hooks/useSettlements'
import { useOpenTasks } from '@/hooks/useTasks'

import { buildSettlement, buildTask, createId, SETTLEMENT_ID } from '../../dev/server/builders'
import { renderApp } from '../support/renderApp'
import { renderDataHook } from '../support/renderDataHook'

const ANDROID_MAX_ENTRY_BYTES = 2_000_000
const ANDROID_MAX_TOTAL_BYTES = 6_000_000

const task = buildTask({ title: 'Book the surveyor' })

const useSavedData = () => {
  const [settlementId, openSettlement] = useState(SETTLEMENT_ID)
  return {
    openSettlement,
    cards: useSettlements('Active'),
    settlement: useSettlement(settlementId),
    tasks: useOpenTasks(settlementId),
  }
}

const renderSavedData = async () => {
  const app = await renderDataHook(useSavedData, { tasks: [task] })
  await app.waitForSync()
  return app
}

it('opens signed in, on saved data, after a cold start with no network', async () => {
  const app = await renderSavedData()
  await app.setOnline(false)

  await app.restartApp()

  expect(app.getResult()).toMatchObject({
    cards: { data: [{ id: SETTLEMENT_ID }] },
    settlement: { data: { id: SETTLEMENT_ID } },
    tasks: { data: [{ id: task.id }] },
  })
})

it.each(['tasks', 'documents', 'propertyQueries', 'activity'])(
  'saves %s when a settlement is opened on its Home tab',
  async (keyPart) => {
    const { gateways } = await renderApp({ route: ['Settlement', { settlementId: SETTLEMENT_ID }] })

    await waitFor(() =>
      expect([...gateways.storage.entries.keys()].join()).toContain(
        `"${SETTLEMENT_ID}","${keyPart}"`,
      ),
    )
  },
)

it('stores no readable address, title or token in AsyncStorage', async () => {
  const app = await renderSavedData()
  await app.setOnline(false)
  await app.makeEdits(({ updateTask }) => updateTask(task, { title: 'Call the locksmith' }))

  const storedText = [...app.gateways.storage.entries]
    .map(([key, value]) => key + value + Buffer.from(value, 'base64').toString())
    .join()

  expect(storedText).toMatch(/cache\.v2.*queue\.v2/s)
  expect(storedText).not.toMatch(/Harbour|surveyor|locksmith/)
  expect(storedText).not.toContain(app.getManager().getSession()!.refreshToken)
})

it('does not save a search, whose text would be in the entry name', async () => {
  const app = await renderDataHook(() => useSettlements('Active', 'Harbour').data)

  await app.waitForSync()

  expect(app.server.listRequests('listSettlements')[0].query.search).toBe('Harbour')
  expect(await app.gateways.storage.getAllKeys()).toEqual([])
})

it('starts and refetches when the cache is corrupt', async () => {
  const app = await renderSavedData()
  const { entries } = app.gateways.storage
  entries.forEach((value, key) => entries.set(key, value.slice(8)))
  const renderCount = app.results.length

  await app.restartApp()

  expect(app.results[renderCount].tasks.status).toBe('loading')
  await waitFor(() => expect(app.getResult().tasks.data).toHaveLength(1))
})

it('starts and refetches when the encryption key is missing', async () => {
  const app = await renderSavedData()
  await app.gateways.secureStorage.removeItem('keyday.encryptionKey')
  const renderCount = app.results.length

  await app.restartApp()

  expect(app.results[renderCount].tasks.status).toBe('loading')
  await waitFor(() => expect(app.getResult().tasks.data).toHaveLength(1))
})

it('does not save an entry that Android could not read back', async () => {
  const tasks = Array.from({ length: 500 }, () => buildTask({ location: '家'.repeat(2000) }))
  const app = await renderDataHook(useSavedData, { tasks })

  await app.waitForSync()

  const entrySizes = [...app.gateways.storage.entries.values()].map((value) => value.length)
  expect(entrySizes).toHaveLength(2)
  expect(Math.max(...entrySizes)).toBeLessThan(ANDROID_MAX_ENTRY_BYTES)
})

it("stays within Android's limit for 300 opened settlements, by evicting only the oldest", async () => {
  const settlements = Array.from({ length: 300 }, () => buildSettlement({ id: createId() }))
  const tasks = settlements.flatMap(({ id }) =>
    Array.from({ length: 20 }, () => buildTask({ settlementId: id })),
  )
  const app = await renderDataHook(useSavedData, {
    settlements: [buildSettlement(), ...settlements],
    tasks,
  })
  const setItem = jest.spyOn(app.gateways.storage, 'setItem')
  app.server.deferNext('updateTask')
  await app.makeEdits(({ setTaskDone }) => setTaskDone(tasks[0], true))

  for (const { id } of settlements) await act(async () => app.getResult().openSettlement(id))
  await app.getEngine().persister.flush()

  const storedKeys = [...app.gateways.storage.entries.keys()].join()
  expect([...new Map(setItem.mock.calls)].join().length).toBeGreaterThan(ANDROID_MAX_TOTAL_BYTES)
  expect([...app.gateways.storage.entries].join().length).toBeLessThan(ANDROID_MAX_TOTAL_BYTES)
  expect(storedKeys).not.toContain(settlements[0].id)
  expect(storedKeys).toContain(settlements[299].id)
  expect(storedKeys).toContain('["settlements"')
  expect(storedKeys).toContain('queue.v2')
})
