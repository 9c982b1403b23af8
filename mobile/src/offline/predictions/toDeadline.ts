import type { Deadline, Stage, Task } from '@/types/api'

export const toTaskDeadline = (task: Task, settlementAddress: string): Deadline | null => {
  if (task.done) return null

  return {
    id: task.id,
    kind: 'Task',
    settlementId: task.settlementId,
    settlementAddress,
    title: task.title,
    dueAt: task.dueAt,
    lastWorkingDayAlertAt: task.lastWorkingDayAlertAt,
    dueDate: null,
    stageOrder: null,
    taskKind: task.kind,
    assignee: task.assignee,
    vacantRole: task.vacantRole ?? undefined,
  }
}

export const toStageDeadline = (stage: Stage, settlementAddress: string): Deadline | null => {
  if (stage.status === 'Complete' || !stage.dueAt) return null

  return {
    id: stage.id,
    kind: 'Stage',
    settlementId: stage.settlementId,
    settlementAddress,
    title: stage.label,
    dueAt: stage.dueAt,
    lastWorkingDayAlertAt: stage.lastWorkingDayAlertAt,
    dueDate: stage.dueDate,
    stageOrder: stage.order,
    taskKind: null,
    assignee: null,
  }
}
