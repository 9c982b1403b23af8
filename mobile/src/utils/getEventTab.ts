import type { EventType } from '@/types/api'

/** Events that refer to the settlement but concern several of its tasks. */
const TASK_LIST_EVENT_TYPES: EventType[] = [
  'ChecklistAdded',
  'DeadlineCheckRequested',
  'TasksHandedOver',
]

/** The settlement tab that an event of `type` opens in place of Home. */
export const getEventTab = (type: EventType): 'Tasks' | undefined =>
  TASK_LIST_EVENT_TYPES.includes(type) ? 'Tasks' : undefined
