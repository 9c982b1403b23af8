import type {
  DeviceAlert,
  PermissionStatus,
  PushEvent,
  PushGateway,
  Unsubscribe,
} from '@/gateways/types'

/** Records alerts instead of presenting them, and fires them on demand. */
export class FakePushGateway implements PushGateway {
  permission: PermissionStatus = 'undetermined'
  /** The user's answer when `register` prompts. */
  promptResult: 'granted' | 'denied' = 'granted'
  /** Alerts with a `sendAt` that have been neither fired nor cancelled. */
  scheduledAlerts: DeviceAlert[] = []
  /** Every delivery since the last `cancelAll`, in order. A repeated id appears twice. */
  deliveredAlerts: DeviceAlert[] = []

  private readonly handlers = new Set<(event: PushEvent) => void>()
  private launchEvent: PushEvent | null = null

  async register(): Promise<string | null> {
    if (this.permission === 'undetermined') this.permission = this.promptResult
    return this.permission === 'granted' ? 'fake-installation-token' : null
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission
  }

  onReceive(handler: (event: PushEvent) => void): Unsubscribe {
    this.handlers.add(handler)
    if (this.launchEvent) this.openAlert(this.launchEvent.alert, this.launchEvent.interaction)
    return () => void this.handlers.delete(handler)
  }

  async schedule(alert: DeviceAlert): Promise<void> {
    this.removeScheduledAlert(alert.id)
    if (alert.sendAt) this.scheduledAlerts.push(alert)
    else this.deliverAlert(alert)
  }

  async listScheduledIds(): Promise<string[]> {
    return this.scheduledAlerts.map((alert) => alert.id)
  }

  async cancel(id: string): Promise<void> {
    this.removeScheduledAlert(id)
  }

  async cancelAll(): Promise<void> {
    this.scheduledAlerts = []
    this.deliveredAlerts = []
  }

  /** Delivers a scheduled alert without waiting for its `sendAt`. */
  fireAlert(id: string): void {
    const alert = this.scheduledAlerts.find((candidate) => candidate.id === id)
    if (!alert) throw new Error(`No scheduled alert has id "${id}"`)
    this.removeScheduledAlert(id)
    this.deliverAlert(alert)
  }

  /** Simulates a tap. With no subscriber yet, it is the tap that cold-starts the app. */
  openAlert(alert: DeviceAlert, interaction: PushEvent['interaction'] = 'opened'): void {
    this.launchEvent = this.handlers.size === 0 ? { alert, interaction } : null
    this.emitEvent({ alert, interaction })
  }

  private deliverAlert(alert: DeviceAlert): void {
    if (this.permission !== 'granted') return
    this.deliveredAlerts.push(alert)
    this.emitEvent({ alert, interaction: 'delivered' })
  }

  private removeScheduledAlert(id: string): void {
    this.scheduledAlerts = this.scheduledAlerts.filter((alert) => alert.id !== id)
  }

  private emitEvent(event: PushEvent): void {
    this.handlers.forEach((handler) => handler(event))
  }
}
