import type { ConnectivityGateway, Unsubscribe } from '@/gateways/types'

export class FakeConnectivityGateway implements ConnectivityGateway {
  isOnline = true

  private readonly listeners = new Set<(isOnline: boolean) => void>()

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener)
    listener(this.isOnline)
    return () => void this.listeners.delete(listener)
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline
    this.listeners.forEach((listener) => listener(isOnline))
  }
}
