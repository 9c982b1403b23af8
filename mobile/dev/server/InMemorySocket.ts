import type { LiveConnection, LiveConnectionOptions } from '@/gateways/types'
import type { LiveMessage } from '@/types/api'

interface SocketServer {
  isReachable: () => boolean
  isTokenValid: (accessToken: string) => boolean
}

/** A live connection to the `InMemoryServer`. Like a real one, it misses messages while down. */
export class InMemorySocket implements LiveConnection {
  private state: 'disconnected' | 'connected' | 'closed' = 'disconnected'

  constructor(
    private readonly options: LiveConnectionOptions,
    private readonly server: SocketServer,
  ) {}

  reconnect(): void {
    void this.options.getAccessToken().then((accessToken) => this.handleHandshake(accessToken))
  }

  close(): void {
    this.state = 'closed'
  }

  deliverMessage(message: LiveMessage): void {
    if (this.state === 'connected') this.options.onMessage(message)
  }

  dropTransport(): void {
    this.disconnect(this.options.onDisconnect)
  }

  endSession(): void {
    this.disconnect(this.options.onUnauthorized)
  }

  private disconnect(notifyClient: () => void): void {
    if (this.state !== 'connected') return
    this.state = 'disconnected'
    notifyClient()
  }

  private handleHandshake(accessToken: string): void {
    if (this.state !== 'disconnected') return
    if (!this.server.isReachable()) return this.options.onDisconnect()
    if (!this.server.isTokenValid(accessToken)) return this.options.onUnauthorized()

    this.state = 'connected'
    this.options.onConnect()
  }
}
