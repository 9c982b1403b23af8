import { QueryClient } from '@tanstack/react-query'

import { updateCopies } from '@/offline/cache/copies/updateCopies'
import { hasKeyPrefix, listAffectedKeys, queryKeys } from '@/offline/cache/queryKeys'
import { listCachedRows } from '@/offline/cache/rows'
import { toTaskDeadline } from '@/offline/predictions/toDeadline'

import {
  buildDocument,
  buildPropertyQuery,
  buildSettlement,
  buildTask,
  getTimeInHours,
  SETTLEMENT_ID,
} from '../../dev/server/builders'

const waitingKey = queryKeys.deadlines('Waiting')
const tasksKey = queryKeys.openTasks(SETTLEMENT_ID)
const task = buildTask()
const extensionRequest = { dueAt: getTimeInHours(200), reason: 'Away' }

const toPages = (...items: unknown[]) => ({ pages: [{ items, nextCursor: null }], pageParams: [] })

let queryClient: QueryClient

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  queryClient.setQueryData(queryKeys.settlement(SETTLEMENT_ID), buildSettlement())
})

describe('a pending item', () => {
  const document = buildDocument({ status: 'Verified' })
  const query = buildPropertyQuery()

  it.each([
    ['document is reviewed', 'Document', document, queryKeys.documents(SETTLEMENT_ID), [document]],
    ['document is hidden', 'Document', document, queryKeys.documents(SETTLEMENT_ID), []],
    ['query is answered', 'Query', query, queryKeys.propertyQuery(SETTLEMENT_ID, query.id), query],
  ])('is removed when another response shows that its %s', (_case, kind, record, key, data) => {
    queryClient.setQueryData(queryKeys.pendingItems(kind), toPages(record))

    updateCopies(queryClient, key, data)

    expect(listCachedRows(queryClient, queryKeys.pendingItems())).toEqual([])
  })

  it.each(['Document', 'Query'])('of kind %s is not refetched after a task change', (kind) => {
    const affectedKeys = listAffectedKeys(SETTLEMENT_ID, 'Task')

    expect(hasKeyPrefix(queryKeys.pendingItems(kind), affectedKeys)).toBe(false)
  })
})

it("copies a task's extension request to its row of Waiting on others", () => {
  queryClient.setQueryData(waitingKey, toPages(toTaskDeadline(task, '')))

  updateCopies(queryClient, tasksKey, [{ ...task, extensionRequest }])

  expect(listCachedRows(queryClient, waitingKey)).toMatchObject([
    { followUp: { extensionRequest } },
  ])
})

it("copies a waiting row's extension request to its task", () => {
  queryClient.setQueryData(tasksKey, [task])
  const row = { ...toTaskDeadline(task, ''), followUp: { extensionRequest } }

  updateCopies(queryClient, waitingKey, toPages(row))

  expect(listCachedRows(queryClient, tasksKey)).toMatchObject([{ extensionRequest }])
})
