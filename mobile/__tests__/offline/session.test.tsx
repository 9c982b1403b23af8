import { act, screen, waitFor } from '@testing-library/react-native'

import { useOptimisticUser, useUpdateUser } from '@/hooks/useAccount'
import { useDeleteAccount } from '@/hooks/useDeleteAccount'
import { useSignOut } from '@/hooks/useAuth'
import { useSettlements } from '@/hooks/useSettlements'
import { getTask } from '@/services/taskService'

import { buildTask, buildUser, buyer } from '../../dev/server/builders'
import { pressButton } from '../components/pressButton'
import { renderDataHook } from '../support/renderDataHook'

const task = buildTask()
const nonMember = buildUser({ displayName: 'Noor Haddad', email: 'noor@keyday.test' })

const useSessionHooks = () => ({
  cards: useSettlements('Active').data,
  user: useOptimisticUser(),
  updateUser: useUpdateUser(),
  deleteAccount: useDeleteAccount(),
  signOut: useSignOut(),
})

const renderSession = async () => {
  const app = await renderDataHook(useSessionHooks, { users: [buyer, nonMember], tasks: [task] })
  await app.waitForSync()
  return { ...app, getStatus: () => app.getManager().state.getState().status }
}

const renderWithQueuedEdit = async () => {
  const app = await renderSession()
  await app.setOnline(false)
  await app.makeEdits(({ setTaskDone }) => setTaskDone(task, true))
  return app
}

const expireWithQueuedEdit = async () => {
  const app = await renderWithQueuedEdit()
  app.server.endSessions()
  await app.setOnline(true)
  await screen.findByText('Your changes are saved on this phone and will sync when you do.')
  return app
}

describe('an expired access token', () => {
  it('is refreshed once for five requests that get 401 together', async () => {
    const app = await renderSession()
    app.server.expireAccessTokens()

    const tasks = await Promise.all(
      Array.from({ length: 5 }, () => getTask(app.getManager().http, task.id)),
    )

    expect(tasks).toEqual(Array(5).fill(task))
    expect(app.server.listRequests('refreshSession')).toHaveLength(1)
  })

  it('leaves the user signed in when its refresh fails for lack of network', async () => {
    const app = await renderSession()
    app.server.expireAccessTokens()
    app.server.loseNextResponse('refreshSession')

    await app.makeEdits(({ setTaskDone }) => setTaskDone(task, true))

    expect(await screen.findByText('1 to sync')).toBeVisible()
    expect(app.getStatus()).toBe('signedIn')
  })
})

describe('a session that the server ends', () => {
  it('signs the user out with a message', async () => {
    const app = await renderSession()

    app.server.endSessions()

    expect(await screen.findByText('Your session has ended.')).toBeOnTheScreen()
    expect(app.getStatus()).toBe('signedOut')
  })

  it('leaves only the queue in storage', async () => {
    const app = await expireWithQueuedEdit()

    expect(await app.gateways.storage.getAllKeys()).toEqual([expect.stringContaining('queue.v2')])
  })

  it('replays the queue when the same user signs in', async () => {
    const app = await expireWithQueuedEdit()

    await app.signIn(buyer)
    await app.waitForSync()

    expect(app.server.records.tasks[0].done).toBe(true)
  })

  it('erases the queue when another user signs in', async () => {
    const app = await expireWithQueuedEdit()
    const requestCount = app.server.listRequests('updateTask').length

    await app.signIn(nonMember)
    await app.waitForSync()

    expect(app.server.listRequests('updateTask')).toHaveLength(requestCount)
    expect(await app.gateways.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining(buyer.id),
    )
  })
})

describe('sign-out', () => {
  it('warns of unsynced edits, and can be cancelled', async () => {
    const app = await renderWithQueuedEdit()

    act(() => void app.getResult().signOut())
    await pressButton('Stay signed in')

    expect(screen.getByText('1 to sync')).toBeVisible()
  })

  it('clears tokens, cache, queue, device alerts and downloaded files', async () => {
    const { gateways, getResult } = await renderWithQueuedEdit()
    await gateways.push.schedule({
      id: '1',
      title: 'Check your deadline',
      body: task.title,
      sendAt: new Date(task.dueAt),
      target: { kind: 'MyDeadlines' },
    })
    gateways.files.clearCount = 0

    act(() => void getResult().signOut())
    await pressButton('Sign out anyway')

    await waitFor(() => expect(gateways.storage.entries.size).toBe(0))
    expect(gateways.secureStorage.entries.size).toBe(0)
    expect(gateways.push.scheduledAlerts).toEqual([])
    expect(gateways.files.clearCount).toBe(1)
  })

  it('ends the session on the server', async () => {
    const app = await renderSession()

    await act(app.getResult().signOut)

    await waitFor(() => expect(app.server.records.sessions).toEqual([]))
  })

  it('replays nothing for the next user, and shows them none of the data', async () => {
    const app = await renderWithQueuedEdit()
    await act(() => app.getManager().signOut())
    await app.setOnline(true)
    const renderCount = app.results.length

    await app.signIn(nonMember)
    await app.waitForSync()

    expect(app.server.listRequests('updateTask')).toEqual([])
    expect(app.results.slice(renderCount).flatMap(({ cards }) => cards ?? [])).toEqual([])
  })
})

it('erases storage when the session ends before the response to an account deletion', async () => {
  const app = await renderSession()
  const deletion = app.server.deferNextResponse('deleteAccount')
  await act(async () => void app.getResult().deleteAccount.submit({ password: 'any password' }))
  app.server.endSessions()
  await screen.findByText('Your session has ended.')

  deletion.release()

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen()
  expect(app.gateways.secureStorage.entries.size).toBe(0)
})

it('keeps a saved setting when an older response with the user arrives later', async () => {
  const app = await renderSession()
  const staleResponse = app.server.deferNextResponse('getUser')
  await act(async () => app.server.emitMessage({ type: 'MessagesMissed' }))
  await act(() => app.getResult().updateUser.submit({ pushOptIn: true }))

  staleResponse.release()
  await app.waitForSync()

  expect(app.getResult().user.pushOptIn).toBe(true)
})
