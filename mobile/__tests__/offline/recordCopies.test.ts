import type { QueryKey } from '@tanstack/react-query'

import { watchResponses } from '@/offline/cache/copies/updateCopies'
import { createQueryClient } from '@/offline/cache/createQueryClient'
import { queryKeys } from '@/offline/cache/queryKeys'
import { toTaskDeadline } from '@/offline/predictions/toDeadline'

import {
  buildDocument,
  buildNotification,
  buildPropertyQuery,
  buildSettlement,
  buildTask,
  getTimeInHours,
  SETTLEMENT_ID,
} from '../../dev/server/builders'
import { buildDeadlineAlert, toScheduledAlert } from '../alerts/builders'

const toPages = (items: unknown[], nextCursor: string | null = null) => ({
  pages: [{ items, nextCursor }],
  pageParams: [undefined],
})

/** Returns the data of `older` once the response `newer` has arrived. */
const applyResponse = (older: [QueryKey, unknown], newer: [QueryKey, unknown]) => {
  const queryClient = createQueryClient()
  watchResponses(queryClient)
  queryClient.setQueryData(...older)
  queryClient.setQueryData(...newer)
  return queryClient.getQueryData(older[0])
}

describe('a task', () => {
  const task = buildTask({ dueAt: getTimeInHours(300) })
  const movedTask = { ...task, dueAt: getTimeInHours(10) }
  const taskKey = queryKeys.task(SETTLEMENT_ID, task.id)
  const openKey = queryKeys.openTasks(SETTLEMENT_ID)

  const responses = {
    detail: (row) => [taskKey, row],
    list: (row) => [openKey, [row]],
    deadline: (row) => [queryKeys.deadlines('Responsible'), toPages([toTaskDeadline(row, '')])],
    card: (row) => [
      queryKeys.settlements('Active', ''),
      toPages([{ id: SETTLEMENT_ID, status: 'Active', nextDeadline: toTaskDeadline(row, '') }]),
    ],
  } satisfies Record<string, (row: typeof task) => [QueryKey, unknown]>
  const names = ['detail', 'list', 'deadline', 'card'] as const
  const pairs = names.flatMap((older) =>
    names.filter((newer) => newer !== older).map((newer) => ({ older, newer })),
  )

  it.each(pairs)('moves in its $older when its $newer says so', ({ older, newer }) => {
    const json = JSON.stringify(applyResponse(responses[older](task), responses[newer](movedTask)))

    expect(json).toContain(movedTask.dueAt)
    expect(json).not.toContain(task.dueAt)
  })

  it.each(names)('moves in its %s when a scheduled alert says so', (older) => {
    const deadlines = [{ ...toTaskDeadline(movedTask, ''), threshold: 'Overdue' }]
    const alerts = [{ sendAt: movedTask.dueAt, deadlineCount: 1, deadlines }]
    const queryClient = createQueryClient()
    watchResponses(queryClient)
    queryClient.setQueryData(...responses.list(task))
    queryClient.setQueryData(...responses[older](task))

    queryClient.setQueryData(queryKeys.scheduledAlerts(), alerts)

    const json = JSON.stringify(queryClient.getQueryData(responses[older](task)[0]))
    expect(json).toContain(movedTask.dueAt)
    expect(json).not.toContain(task.dueAt)
  })

  it('is removed once done if the whole list of done tasks lacks it', () => {
    const doneKey = queryKeys.doneTasks(SETTLEMENT_ID)

    expect(
      applyResponse([taskKey, { ...task, done: true }], [doneKey, toPages([])]),
    ).toBeUndefined()
  })

  it.each(names)('moves its scheduled alerts when its %s says so', (newer) => {
    const alert = buildDeadlineAlert({ refId: task.id, dueAt: task.dueAt, threshold: 'Overdue' })

    expect(
      applyResponse(
        [queryKeys.scheduledAlerts(), [toScheduledAlert([alert], task.dueAt)]],
        responses[newer](movedTask),
      ),
    ).toMatchObject([{ sendAt: movedTask.dueAt }])
  })

  it('leaves the open list when its detail is done', () => {
    expect(applyResponse([openKey, [task]], [taskKey, { ...task, done: true }])).toEqual([])
  })

  it('loses its open detail when the open list lacks it', () => {
    expect(applyResponse([taskKey, task], [openKey, []])).toBeUndefined()
  })
})

describe('a settlement', () => {
  const detailKey = queryKeys.settlement(SETTLEMENT_ID)
  const listKey = queryKeys.settlements('Active', '')
  const card = {
    id: SETTLEMENT_ID,
    status: 'Active',
    progress: 11,
    currentStage: { order: 2, status: 'InProgress' },
  }

  it('takes the progress of a newer card', () => {
    const { progress, stages } = applyResponse(
      [detailKey, buildSettlement()],
      [listKey, toPages([card])],
    ) as ReturnType<typeof buildSettlement>

    expect([progress, stages[0].status, stages[1].status]).toEqual([11, 'Complete', 'InProgress'])
  })

  it('gives its progress to an older card', () => {
    expect(
      applyResponse([listKey, toPages([card])], [detailKey, buildSettlement({ progress: 22 })]),
    ).toMatchObject(toPages([{ progress: 22 }]))
  })

  it('leaves the active list once cancelled', () => {
    expect(
      applyResponse(
        [listKey, toPages([card])],
        [detailKey, buildSettlement({ status: 'Cancelled' })],
      ),
    ).toEqual(toPages([]))
  })
})

describe('a notification', () => {
  const allKey = queryKeys.notifications({})
  const unreadKey = queryKeys.notifications({ unread: 'true' })
  const [first, second] = [buildNotification(), buildNotification()]

  it('joins All from the unread list', () => {
    expect(applyResponse([allKey, toPages([first])], [unreadKey, toPages([second])])).toEqual(
      toPages([second, first]),
    )
  })

  it('does not join a list whose loaded pages are all newer', () => {
    const firstPage = toPages([second], second.id)

    expect(applyResponse([allKey, firstPage], [unreadKey, toPages([first])])).toEqual(firstPage)
  })

  it('leaves the unread list when All has it as read', () => {
    const readRow = { ...first, readAt: getTimeInHours(0) }

    expect(applyResponse([unreadKey, toPages([first])], [allKey, toPages([readRow])])).toEqual(
      toPages([]),
    )
  })
})

it('deletes the saved detail of a document that its list no longer has', () => {
  const document = buildDocument()

  expect(
    applyResponse(
      [queryKeys.document(SETTLEMENT_ID, document.id), document],
      [queryKeys.documents(SETTLEMENT_ID), []],
    ),
  ).toBeUndefined()
})

it('removes a query from the open list when its detail is resolved', () => {
  const query = buildPropertyQuery()

  expect(
    applyResponse(
      [queryKeys.propertyQueries(SETTLEMENT_ID, false), toPages([query])],
      [queryKeys.propertyQuery(SETTLEMENT_ID, query.id), { ...query, resolved: true }],
    ),
  ).toEqual(toPages([]))
})
