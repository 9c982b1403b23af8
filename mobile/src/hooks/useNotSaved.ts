import { useState } from 'react'

import { useSyncEngine } from '@/context/SessionContext'
import { useStore } from '@/hooks/useStore'
import { filterFields } from '@/offline/edits/changedFields'
import type { NotSavedList } from '@/offline/edits/NotSavedList'
import type { Refusal } from '@/offline/edits/types'
import type { Task } from '@/types/api'

export const useNotSavedList = (): NotSavedList => useSyncEngine().queue.notSaved

/** Returns the refusals, newest first, and the number of stored changes that are unreadable. */
export const useNotSaved = (): { refusals: Refusal[]; unreadableCount: number } => {
  const { refusals, unreadableNames } = useNotSavedList()

  return { refusals: useStore(refusals), unreadableCount: useStore(unreadableNames).length }
}

/** Leaves out an assignee who is no longer a member. A form takes a vacant role as `assigneeId`. */
const getRefusedTaskValues = ({ edit, error }: Refusal): Partial<Task> => {
  if (edit.kind !== 'createTask' && edit.kind !== 'updateTask') return {}
  if (edit.kind === 'createTask' && edit.task.vacantRole) {
    return { ...edit.task, assigneeId: edit.task.vacantRole }
  }

  return filterFields(
    edit.kind === 'createTask' ? edit.task : edit.patch,
    (name) => name !== 'assigneeId' || error.code !== 'MEMBER_INACTIVE',
  )
}

/** For a form opened from Not saved: the values to start from, and the call that ends the refusal. */
export const useRefusedTaskValues = (
  refusalId?: string,
): { refusedValues: Partial<Task>; removeRefusal: () => void } => {
  const list = useNotSavedList()
  const [refusal] = useState(() => list.refusals.getState().find(({ id }) => id === refusalId))

  return {
    refusedValues: refusal ? getRefusedTaskValues(refusal) : {},
    removeRefusal: () => refusal && list.remove([refusal.id]),
  }
}
