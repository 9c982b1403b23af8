import type { AxiosInstance } from 'axios'

import type { Edit } from '@/offline/edits/types'
import { updateStage } from '@/services/stageService'
import { createTask, deleteTask, updateTask } from '@/services/taskService'

/** Resolves with `edit`, its provisional values replaced by the server's record. */
export const sendEdit = async (http: AxiosInstance, edit: Edit): Promise<Edit> => {
  switch (edit.kind) {
    case 'createTask':
      return { ...edit, task: await createTask(http, edit.body) }
    case 'updateTask': {
      const task = await updateTask(http, edit.recordId, edit.body, edit.id)
      return { ...edit, task, patch: task }
    }
    case 'deleteTask':
      await deleteTask(http, edit.recordId)
      return edit
    case 'updateStage':
      return { ...edit, patch: await updateStage(http, edit.recordId, edit.body, edit.id) }
  }
}
