import type { ActivityEvent, EventType, TaskComment } from '@/types/api'

export type TaskUpdate = ActivityEvent | TaskComment

/** Newest first. */
interface LoadedRows<Row> {
  rows: readonly Row[]
  hasMore: boolean
}

/** The reminders timeline shows alerts, and a comment stands for its own event. */
const OMITTED_EVENT_TYPES: EventType[] = ['DeadlineAlert', 'TaskCommented']

const getTime = ({ createdAt }: TaskUpdate): number => Date.parse(createdAt)

const getOldestCompleteTime = ({ rows, hasMore }: LoadedRows<TaskUpdate>): number => {
  const oldestRow = rows.at(-1)
  return hasMore && oldestRow ? getTime(oldestRow) : 0
}

/** Oldest first. It starts where both lists are loaded, so that it has no gap. */
export const mergeUpdates = (
  events: LoadedRows<ActivityEvent>,
  comments: LoadedRows<TaskComment>,
): TaskUpdate[] => {
  const startTime = Math.max(getOldestCompleteTime(events), getOldestCompleteTime(comments))

  return [
    ...comments.rows,
    ...events.rows.filter(({ type }) => !OMITTED_EVENT_TYPES.includes(type)),
  ]
    .filter((update) => getTime(update) >= startTime)
    .reverse()
    .sort((first, second) => getTime(first) - getTime(second))
}
