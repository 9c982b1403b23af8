import { noop, onlineManager } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'
import { AppState } from 'react-native'

import type { Gateways, LiveConnection, Unsubscribe } from '@/gateways/types'
import { checkHealth } from '@/services/healthService'
import { hasErrorKind } from '@/services/http/ApiError'
import type { SessionSource } from '@/services/http/createHttpClient'
import type { LiveMessage } from '@/types/api'
import { isInBackground } from '@/utils/appState'
import { logRejection } from '@/utils/logger'
import { Store } from '@/utils/Store'

const PROBE_INTERVAL_MS = 3000
const REAUTHORIZE_DELAY_MS = 5000
const FIRST_CONNECT_TIMEOUT_MS = 2000
/** Applies while the app counts as online without a socket. Other probes have the usual timeout. */
const SHORT_PROBE_TIMEOUT_MS = 4000

interface ConnectionOptions {
  gateways: Pick<Gateways, 'connectivity' | 'server'>
  http: AxiosInstance
  sessionSource: SessionSource
  onMessage: (message: LiveMessage) => void
  /** Called in place of `onResume` for a first connection that precedes every read. */
  onLaunch: () => void
  /** Called when changes may have been missed: on reconnecting, and on entering the foreground. */
  onResume: () => void
}

/**
 * Owns the socket and the foreground and connectivity listeners. It publishes the result through
 * TanStack's `onlineManager`: online means that the device has a network and the server responds.
 */
export class ConnectionManager {
  readonly isForeground = new Store(!isInBackground())

  private isDeviceOnline = true
  private isSocketConnected = false
  private isProbing = false
  private isStopped = false
  private reauthorizeDelayMs = 0
  private liveConnection?: LiveConnection
  private probeTimer?: ReturnType<typeof setTimeout>
  private reauthorizeTimer?: ReturnType<typeof setTimeout>
  /** Set while reads wait for the socket's first connection. */
  private releaseReads?: () => void
  private subscriptions: Unsubscribe[] = []

  constructor(private readonly options: ConnectionOptions) {}

  start(): void {
    const { gateways, sessionSource, onMessage } = this.options
    onlineManager.setEventListener(() => noop)
    onlineManager.setOnline(true)

    this.subscriptions = [this.watchRequests(), this.watchForeground(), this.watchConnectivity()]
    this.isForeground.setState(!isInBackground())
    if (this.isForeground.getState()) this.deferReads()
    this.liveConnection = gateways.server.connectLive({
      getAccessToken: async () => sessionSource.getSession()?.accessToken ?? '',
      onConnect: () => this.handleConnect(),
      onDisconnect: () => {
        this.isSocketConnected = false
        void this.probeServer()
      },
      onUnauthorized: () => {
        this.isSocketConnected = false
        this.scheduleReauthorization()
      },
      onMessage,
    })
  }

  stop(): void {
    this.isStopped = true
    this.releaseReads?.()
    clearTimeout(this.probeTimer)
    clearTimeout(this.reauthorizeTimer)
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe())
    this.liveConnection?.close()
  }

  /** Goes offline or back online according to whether the server responds now. */
  async probeServer(): Promise<void> {
    this.releaseReads?.()
    if (this.isProbing || !this.isDeviceOnline) return
    this.isProbing = true
    const wasSocketConnected = this.isSocketConnected
    const isUnconfirmed = onlineManager.isOnline() && !wasSocketConnected
    try {
      await checkHealth(this.options.http, isUnconfirmed ? SHORT_PROBE_TIMEOUT_MS : undefined)
      if (!onlineManager.isOnline()) this.resume()
    } catch {
      const hasConnectedSince = this.isSocketConnected && !wasSocketConnected
      if (!hasConnectedSince) this.goOffline()
    } finally {
      this.isProbing = false
    }
  }

  /**
   * A read sent before the socket connects could miss a change, and would have to be repeated.
   * If the socket is late, the reads are sent without it and the server is probed.
   */
  private deferReads(): void {
    const { request } = this.options.http.interceptors
    const timer = setTimeout(() => void this.probeServer(), FIRST_CONNECT_TIMEOUT_MS)
    const released = new Promise<void>((resolve) => {
      this.releaseReads = () => {
        this.releaseReads = undefined
        clearTimeout(timer)
        request.eject(interceptorId)
        resolve()
      }
    })
    const interceptorId = request.use(async (config) => {
      if (config.method === 'get') await released
      return config
    })
  }

  private handleConnect(): void {
    this.isSocketConnected = true
    this.reauthorizeDelayMs = 0
    if (!this.releaseReads) return this.resume()

    this.releaseReads()
    this.options.onLaunch()
  }

  private watchRequests(): Unsubscribe {
    const { response } = this.options.http.interceptors
    const interceptorId = response.use(undefined, (error: unknown) => {
      if (hasErrorKind(error, 'network')) this.goOffline()
      // One slow request does not show that the server is unreachable.
      if (hasErrorKind(error, 'timeout')) void this.probeServer()
      throw error
    })
    return () => response.eject(interceptorId)
  }

  private watchForeground(): Unsubscribe {
    const subscription = AppState.addEventListener('change', (state) => {
      this.isForeground.setState(state === 'active')
      // The timer that would release the deferred reads does not run in the background.
      if (state !== 'active') return this.releaseReads?.()
      if (onlineManager.isOnline()) this.resume()
      else void this.probeServer()
    })
    return () => subscription.remove()
  }

  private watchConnectivity(): Unsubscribe {
    return this.options.gateways.connectivity.subscribe((isDeviceOnline) => {
      if (isDeviceOnline === this.isDeviceOnline) return
      this.isDeviceOnline = isDeviceOnline
      if (isDeviceOnline) this.resume()
      else this.goOffline()
    })
  }

  private resume(): void {
    if (this.isStopped || !this.isDeviceOnline || this.releaseReads) return
    clearTimeout(this.probeTimer)
    onlineManager.setOnline(true)
    this.liveConnection?.reconnect()
    this.options.onResume()
  }

  private goOffline(): void {
    if (this.isStopped) return
    this.releaseReads?.()
    onlineManager.setOnline(false)
    clearTimeout(this.probeTimer)
    this.probeTimer = setTimeout(() => void this.probeServer(), PROBE_INTERVAL_MS)
  }

  /**
   * Refreshes the token and reconnects. The first attempt since the last connection is immediate.
   * Later ones wait `REAUTHORIZE_DELAY_MS`, which limits the requests while the server refuses them.
   */
  private scheduleReauthorization(): void {
    if (this.reauthorizeTimer !== undefined) return
    this.reauthorizeTimer = setTimeout(async () => {
      // After a failed refresh the handshake is refused again, which schedules the next attempt.
      await this.options.sessionSource
        .refreshSession()
        .catch(logRejection('Refreshing the session failed'))
      this.reauthorizeTimer = undefined
      this.liveConnection?.reconnect()
    }, this.reauthorizeDelayMs)
    this.reauthorizeDelayMs = REAUTHORIZE_DELAY_MS
  }
}
