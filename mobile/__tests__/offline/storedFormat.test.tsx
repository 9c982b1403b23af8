import { waitFor } from '@testing-library/react-native'

import { useOpenTasks } from '@/hooks/useTasks'

import { buildSettlement, buildTask, buildUser, toMember } from '../../dev/server/builders'
import { InMemoryServer } from '../../dev/server/InMemoryServer'
import { renderDataHook } from '../support/renderDataHook'
import { createGatewaysWithEntries } from '../support/storedEntries'
import version1Entries from './version1Entries.json'

const user = buildUser({ id: 'user-1' })

/** Starts offline, on a device that holds `entries` encrypted. */
const renderStoredEntries = async (entries: object) => {
  const gateways = await createGatewaysWithEntries(user.id, entries)
  const server = new InMemoryServer({
    users: [user],
    settlements: [buildSettlement({ id: 'settlement-1', members: [toMember(user, 'Buyer')] })],
    tasks: [buildTask({ id: 'task-1', settlementId: 'settlement-1' })],
  })
  server.setReachable(false)

  return renderDataHook(() => useOpenTasks('settlement-1'), { user, gateways, server })
}

it('opens a version 1 cache with its version 1 edits applied', async () => {
  const app = await renderStoredEntries(version1Entries)

  expect(app.getResult().data).toMatchObject([
    { id: 'task-1', title: 'Call the surveyor', isWaitingToSync: true },
  ])
})

it('keeps a migrated version 1 cache after a restart', async () => {
  const app = await renderStoredEntries(version1Entries)

  await app.restartApp()

  expect(app.getResult().data).toMatchObject([{ id: 'task-1' }])
  expect(await app.gateways.storage.getAllKeys()).not.toContainEqual(
    expect.stringContaining('cache.v1'),
  )
})

it('replays a version 1 queue in the order of its sequence numbers', async () => {
  const app = await renderStoredEntries(version1Entries)

  await app.setOnline(true)
  await app.waitForSync()

  expect(app.server.records.appliedEdits).toMatchObject([
    { idempotencyKey: 'edit-b', body: { status: 'InProgress' } },
    { idempotencyKey: 'edit-a', body: { title: 'Call the surveyor' } },
  ])
})

it('deletes a cache entry of an unknown version without reading it', async () => {
  const [key, entry] = Object.entries(version1Entries)[0]

  const app = await renderStoredEntries({ [key.replace('cache.v1', 'cache.v0')]: entry })

  await waitFor(() => expect(app.getResult().status).toBe('offline'))
  expect(await app.gateways.storage.getAllKeys()).toEqual([])
})

it('replays a version 1 creation and deletion', async () => {
  const { patch, body, ...update } = version1Entries['keyday:user:user-1:queue.v1:edit-a'].edit
  const { task, ...deletion } = { ...update, id: 'edit-c', kind: 'deleteTask', deadline: null }
  const { settlementId, title, assigneeId, dueAt } = task
  const creation = {
    ...update,
    id: 'task-2',
    recordId: 'task-2',
    kind: 'createTask',
    body: { id: 'task-2', settlementId, title, assigneeId, dueAt },
    task: { ...task, id: 'task-2' },
  }
  const app = await renderStoredEntries({
    'keyday:user:user-1:queue.v1:task-2': { sequenceNumber: 0, edit: creation },
    'keyday:user:user-1:queue.v1:edit-c': { sequenceNumber: 1, edit: deletion },
  })

  await app.setOnline(true)
  await app.waitForSync()

  expect(app.server.records.tasks).toMatchObject([{ id: 'task-2' }])
})

it('sends nothing for a version 1 completion and its undo', async () => {
  const { edit } = version1Entries['keyday:user:user-1:queue.v1:edit-a']
  const buildEntry = (id: string, sequenceNumber: number, done: boolean) => ({
    [`keyday:user:user-1:queue.v1:${id}`]: {
      sequenceNumber,
      edit: { ...edit, id, body: { done, expected: { done: !done } }, patch: { done } },
    },
  })
  const app = await renderStoredEntries({
    ...version1Entries,
    ...buildEntry('edit-c', 11, true),
    ...buildEntry('edit-d', 12, false),
  })

  await app.setOnline(true)
  await app.waitForSync()

  expect(app.server.records.appliedEdits).toMatchObject([
    { idempotencyKey: 'edit-b' },
    { idempotencyKey: 'edit-a' },
  ])
})
