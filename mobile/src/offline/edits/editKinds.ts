import type { QueryClient, QueryKey } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import { queryKeys } from '@/offline/cache/queryKeys'
import { updateCachedRows, upsertRows } from '@/offline/cache/rows'
import type { Edit as RecordEdit, EditResult, QueuedEdit } from '@/offline/edits/types'
import { writeEditToCache } from '@/offline/edits/writeEditToCache'
import { createQueryMessage } from '@/services/propertyQueryService'
import { updateStage } from '@/services/stageService'
import { createTask, deleteTask, updateTask } from '@/services/taskService'
import { createTaskComment } from '@/services/taskUpdateService'
import type { RecordKind } from '@/types/api'

type EditsByKind = { [Edit in QueuedEdit as Edit['kind']]: Edit }

interface EditResponse extends EditResult {
  /** Makes the server's response part of the cached data. */
  writeToCache: (queryClient: QueryClient) => void
}

interface EditKind<Edit> {
  /** The kind of the record `edit.recordId`, which decides what is refetched. */
  recordKind: RecordKind
  /** Must be harmless to repeat for the same edit. */
  send: (http: AxiosInstance, edit: Edit) => Promise<EditResponse>
}

const createRecordResponse = (savedEdit: RecordEdit): EditResponse => ({
  writeToCache: (queryClient) => writeEditToCache(queryClient, savedEdit),
})

const createMessageResponse = (queryKey: QueryKey, message: { id: string }): EditResponse => ({
  writeToCache: (queryClient) =>
    updateCachedRows<typeof message>(queryClient, queryKey, (rows) => upsertRows(rows, [message])),
})

const editKinds: { [Kind in keyof EditsByKind]: EditKind<EditsByKind[Kind]> } = {
  createTask: {
    recordKind: 'Task',
    send: async (http, edit) => {
      const task = await createTask(http, edit.body)
      return createRecordResponse({ ...edit, task })
    },
  },
  updateTask: {
    recordKind: 'Task',
    send: async (http, edit) => {
      const task = await updateTask(http, edit.recordId, edit.body, edit.id)
      return createRecordResponse({ ...edit, task, patch: task })
    },
  },
  deleteTask: {
    recordKind: 'Task',
    send: async (http, edit) => {
      await deleteTask(http, edit.recordId, edit.body)
      return createRecordResponse(edit)
    },
  },
  updateStage: {
    recordKind: 'Stage',
    send: async (http, edit) => {
      const stage = await updateStage(http, edit.recordId, edit.body, edit.id)
      const isRedundant =
        edit.body.status === 'Complete' && stage.completedBy !== edit.patch.completedBy
      return { ...createRecordResponse({ ...edit, patch: stage }), isRedundant }
    },
  },
  createQueryMessage: {
    recordKind: 'Query',
    send: async (http, { id, settlementId, recordId, text }) => {
      const message = await createQueryMessage(http, recordId, { id, body: text })
      return createMessageResponse(queryKeys.queryMessages(settlementId, recordId), message)
    },
  },
  createTaskComment: {
    recordKind: 'Task',
    send: async (http, { id, settlementId, recordId, text }) => {
      const comment = await createTaskComment(http, recordId, { id, body: text })
      return createMessageResponse(queryKeys.taskComments(settlementId, recordId), comment)
    },
  },
}

export const getRecordKind = ({ kind }: QueuedEdit): RecordKind => editKinds[kind].recordKind

export const sendEdit = <Kind extends keyof EditsByKind>(
  http: AxiosInstance,
  edit: EditsByKind[Kind] & { kind: Kind },
): Promise<EditResponse> => {
  const editKind: EditKind<EditsByKind[Kind]> = editKinds[edit.kind as Kind]
  return editKind.send(http, edit)
}
