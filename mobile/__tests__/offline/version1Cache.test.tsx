// version1Cache.json holds responses of the 1.0.0 server, under the query keys of the 1.0.0 app.
import { hashKey, type QueryKey } from '@tanstack/react-query'
import { screen } from '@testing-library/react-native'

import { queryKeys, startsWithKey } from '@/offline/cache/queryKeys'

import { InMemoryServer } from '../../dev/server/InMemoryServer'
import { renderApp } from '../support/renderApp'
import { createGatewaysWithEntries } from '../support/storedEntries'
import { createTestDevice } from '../support/testDevice'
import { entries, user } from './version1Cache.json'

const findEntry = (keyPrefix: QueryKey) =>
  entries.find(({ queryKey }) => startsWithKey(queryKey, keyPrefix))!

const settlement = findEntry(['settlement']).data
const settlementId = settlement.id
const task = findEntry(queryKeys.task(settlementId)).data
const document = findEntry(queryKeys.document(settlementId)).data
const propertyQuery = findEntry(queryKeys.propertyQuery(settlementId)).data

/** The options of an offline device on which 1.0.0 saved its session and `storedEntries`. */
const buildDeviceOptions = async (storedEntries = entries) => {
  const namedEntries = storedEntries.map((entry) => [
    `keyday:user:${user.id}:cache.v1:${hashKey(entry.queryKey)}`,
    entry,
  ])
  const gateways = await createGatewaysWithEntries(user.id, Object.fromEntries(namedEntries))
  const session = { user, accessToken: 'access-token', refreshToken: 'refresh-token' }
  await gateways.secureStorage.setItem('keyday.session', JSON.stringify(session))
  const server = new InMemoryServer()
  server.setReachable(false)
  return { user: null, gateways, server }
}

const restoreSession = async (storedEntries = entries) => {
  const device = await createTestDevice(await buildDeviceOptions(storedEntries))
  const manager = device.createSessionManager()
  await manager.restore()
  return manager
}

it('restores the saved user, with a confirmed email address', async () => {
  const manager = await restoreSession()

  expect(manager.getSession()?.user).toMatchObject({ ...user, isEmailConfirmed: true })
})

it('restores every value of every kind of entry', async () => {
  const { queryClient } = await restoreSession()

  const restoredData = entries.map(({ queryKey }) => queryClient.getQueryData(queryKey))

  expect(restoredData).toMatchObject(entries.map(({ data }) => data))
})

it('gives a task the value of its newest copy', async () => {
  const list = findEntry(queryKeys.openTasks(settlementId))
  const data = [{ ...task, title: 'Call the insurer' }]

  const { queryClient } = await restoreSession([
    { ...list, updatedAt: list.updatedAt + 1, data },
    findEntry(queryKeys.task(settlementId)),
  ])

  expect(queryClient.getQueryData(queryKeys.task(settlementId, task.id))).toMatchObject(data[0])
})

const [stage] = settlement.stages
const toTabRoute = (tab: string) => ['Settlement', { settlementId, screen: tab }]

it.each([
  ['Settlements', ['Home'], '14 Harbour View'],
  ['My deadlines', ['Home', { tab: 'deadlines' }], task.title],
  ['Notifications', ['Notifications'], task.title],
  ['Account', ['Account'], user.email],
  ['Privacy centre', ['PrivacyCentre'], 'Accepted'],
  ['Home', toTabRoute('SettlementHome'), `${settlement.progress}%`],
  ['Stages', toTabRoute('Stages'), stage.label],
  ['Tasks', toTabRoute('Tasks'), task.title],
  ['Documents', toTabRoute('Documents'), 'Passport'],
  ['Queries', toTabRoute('PropertyQueries'), propertyQuery.title],
  ['Activity', toTabRoute('Activity'), task.title],
  ['Members', ['Members', { settlementId }], settlement.members.at(-1).displayName],
  ['a stage', ['StageDetail', { settlementId, stageId: stage.id }], stage.label],
  ['a task', ['TaskDetail', { settlementId, taskId: task.id }], task.title],
  ['a document', ['DocumentDetail', { settlementId, documentId: document.id }], document.title],
  [
    'a query',
    ['PropertyQueryThread', { settlementId, queryId: propertyQuery.id }],
    'Who maintains it?',
  ],
])('opens %s offline', async (_name, route, expectedText) => {
  await renderApp({ ...(await buildDeviceOptions()), route })

  expect(await screen.findAllByText(expectedText, { exact: false })).not.toEqual([])
  expect(screen.queryByText(/^Only part of this is saved/)).toBeNull()
})
