import type { Role } from '../../src/schemas/common.js'
import type { Settlement } from '../../src/schemas/settlements.js'
import { getStage } from '../support/stages.js'

export interface ModelDeadline {
  id: string
  /** Null for a stage without a date. */
  dueHour: number | null
  isDone: boolean
  /** The `role threshold` pairs sent for the current `dueHour`. A move replaces the set. */
  sentKeys: Set<string>
}

export interface ModelTask extends ModelDeadline {
  creator: Role
  assignee: Role
  isInspection: boolean
}

interface ModelStage extends ModelDeadline {
  ownerRole: Role
  involvesBuyer: boolean
}

interface ModelAlert extends Pick<ModelDeadline, 'dueHour' | 'sentKeys'> {
  recipient: Role
  deadline: ModelDeadline
  threshold: string
}

const HOURS_PER_WEEK = 168
/** Hour 0 is a Friday at 09:00, so these hours of each week are its Monday. */
const MONDAY_HOURS = { start: 63, end: 87 }

const findPassedThreshold = (dueHour: number, currentHour: number) => {
  const hourOfWeek = dueHour % HOURS_PER_WEEK
  const isMonday = hourOfWeek >= MONDAY_HOURS.start && hourOfWeek < MONDAY_HOURS.end
  const leadHours = {
    Overdue: 0,
    Due24h: 24,
    Due48h: 48,
    ...(isMonday && { LastWorkingDay: hourOfWeek }),
  }
  return Object.entries(leadHours).find(([, hours]) => dueHour - currentHour <= hours)?.[0]
}

export const createModelDeadline = (id: string, dueHour: number | null): ModelDeadline => ({
  id,
  dueHour,
  isDone: false,
  sentKeys: new Set(),
})

/** The alert rules of docs/deadlines.md, for a settlement without holidays that the Buyer owns. */
export class AlertModel {
  currentHour = 0
  isCancelled = false
  members = new Set<Role>(['Buyer', 'Adviser', 'Lawyer', 'Agent'])
  tasks: ModelTask[] = []
  stages: ModelStage[]
  /** Until it is moved, it is later than any history. */
  settlementDate: ModelDeadline
  private alerts: ModelAlert[] = []

  constructor(settlement: Settlement) {
    this.settlementDate = createModelDeadline(settlement.id, null)
    this.stages = (['PreApproval', 'OfferAccepted', 'DepositPaid'] as const).map((key) => ({
      ...createModelDeadline(getStage(settlement, key).id, null),
      ownerRole: getStage(settlement, key).ownerRole,
      involvesBuyer: key === 'DepositPaid',
    }))
  }

  moveDeadline(deadline: ModelDeadline, dueHour: number | null) {
    if (dueHour !== deadline.dueHour) deadline.sentKeys = new Set()
    deadline.dueHour = dueHour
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
    for (const deadline of [...this.tasks, ...this.stages, this.settlementDate]) {
      const threshold =
        deadline.dueHour !== null && findPassedThreshold(deadline.dueHour, this.currentHour)
      if (threshold) this.sendAlert(deadline, threshold)
    }
  }

  listInbox(role: Role) {
    return this.alerts
      .filter(({ recipient }) => recipient === role)
      .map(({ deadline, dueHour, sentKeys, threshold }) => ({
        deadlineId: deadline.id,
        dueHour,
        threshold,
        isResolved:
          sentKeys !== deadline.sentKeys ||
          !this.listRecipients(deadline, 'Overdue').includes(role),
      }))
  }

  private listRemindedRoles(deadline: ModelDeadline | ModelTask | ModelStage): Role[] {
    if ('assignee' in deadline) {
      return deadline.isInspection ? [deadline.assignee, deadline.creator] : [deadline.assignee]
    }
    if ('ownerRole' in deadline) {
      const includesBuyer = deadline.involvesBuyer || !this.members.has(deadline.ownerRole)
      return includesBuyer ? [deadline.ownerRole, 'Buyer'] : [deadline.ownerRole]
    }
    return [...this.members]
  }

  private listRecipients(deadline: ModelDeadline | ModelTask, threshold: string) {
    if (this.isCancelled || deadline.isDone) return []

    const roles = this.listRemindedRoles(deadline)
    if (threshold === 'Overdue') roles.push('Buyer')
    if (threshold === 'Overdue' && 'creator' in deadline) roles.push(deadline.creator)
    return roles.filter((role) => this.members.has(role))
  }

  private sendAlert(deadline: ModelDeadline, threshold: string) {
    const { dueHour, sentKeys } = deadline
    for (const recipient of this.listRecipients(deadline, threshold)) {
      const key = `${recipient} ${threshold}`
      if (!sentKeys.has(key))
        this.alerts.push({ recipient, deadline, dueHour, sentKeys, threshold })
      sentKeys.add(key)
    }
  }
}
