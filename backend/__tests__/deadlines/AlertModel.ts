import type { Role } from '../../src/schemas/common.js'

export interface ModelTask {
  id: string
  creator: Role
  assignee: Role
  isInspection: boolean
  dueHour: number
  isDone: boolean
  /** The `role threshold` pairs sent for the current `dueHour`. */
  sentKeys: Set<string>
}

/** The hours before the due time, most urgent first. */
const THRESHOLD_HOURS = { Overdue: 0, Due24h: 24, Due48h: 48 }

/** The task alert rules of docs/deadlines.md, for a settlement that the Buyer owns. */
export class AlertModel {
  currentHour = 0
  isCancelled = false
  members = new Set<Role>(['Buyer', 'Adviser', 'Lawyer', 'Agent'])
  tasks: ModelTask[] = []
  private alerts: { recipient: Role; task: ModelTask; dueHour: number; threshold: string }[] = []

  moveTask(task: ModelTask, dueHour: number) {
    if (dueHour !== task.dueHour) task.sentKeys.clear()
    task.dueHour = dueHour
  }

  reopenTask(task: ModelTask) {
    task.isDone = false
    if (!this.members.has(task.assignee)) task.assignee = 'Buyer'
  }

  revokeMember(role: Role) {
    this.members.delete(role)
    this.alerts = this.alerts.filter(({ recipient }) => recipient !== role)
    for (const task of this.tasks) {
      if (!task.isDone && task.assignee === role) task.assignee = 'Buyer'
    }
  }

  advanceClock(hourCount: number) {
    this.currentHour += hourCount
    for (const task of this.tasks) {
      const remainingHours = task.dueHour - this.currentHour
      const [threshold] =
        Object.entries(THRESHOLD_HOURS).find(([, hours]) => remainingHours <= hours) ?? []
      if (threshold) this.sendAlert(task, threshold)
    }
  }

  listInbox(role: Role) {
    return this.alerts
      .filter(({ recipient }) => recipient === role)
      .map(({ task, dueHour, threshold }) => ({
        taskId: task.id,
        dueHour,
        threshold,
        isResolved:
          dueHour !== task.dueHour || !this.listRecipients(task, 'Overdue').includes(role),
      }))
  }

  private listRecipients(task: ModelTask, threshold: string) {
    if (this.isCancelled || task.isDone) return []
    const includesCreator = threshold === 'Overdue' || task.isInspection
    const roles = includesCreator ? [task.assignee, task.creator] : [task.assignee]
    return roles.filter((role) => this.members.has(role))
  }

  private sendAlert(task: ModelTask, threshold: string) {
    for (const recipient of this.listRecipients(task, threshold)) {
      const key = `${recipient} ${threshold}`
      if (!task.sentKeys.has(key))
        this.alerts.push({ recipient, task, dueHour: task.dueHour, threshold })
      task.sentKeys.add(key)
    }
  }
}
