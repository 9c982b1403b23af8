import { onlineManager } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import type { Gateways } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import { createQueryClient } from '@/offline/cache/createQueryClient'
import { SessionStore } from '@/offline/SessionStore'
import { SyncEngine } from '@/offline/SyncEngine'
import { getUser } from '@/services/accountService'
import { logOut, refreshSession } from '@/services/authService'
import { ApiError, hasErrorCode } from '@/services/http/ApiError'
import { createHttpClient, type SessionSource } from '@/services/http/createHttpClient'
import type { Session, User } from '@/types/api'
import { isInBackground } from '@/utils/appState'
import { logRejection } from '@/utils/logger'
import { Store } from '@/utils/Store'
import { hideAllToasts, showToast } from '@/utils/toast'

export interface SignedInState {
  status: 'signedIn'
  user: User
  engine: SyncEngine
}

export type SessionState = { status: 'restoring' | 'signedOut' } | SignedInState

/**
 * The root of the data layer: it starts and ends sessions, and runs a `SyncEngine` for each. A
 * process has one, which the screens and the background task share.
 */
export class SessionManager implements SessionSource {
  readonly state = new Store<SessionState>({ status: 'restoring' })
  readonly queryClient = createQueryClient()
  readonly http: AxiosInstance

  private readonly sessionStore: SessionStore
  private pendingRefresh?: Promise<void>
  private engine?: SyncEngine
  private restoration?: Promise<void>
  /** The mounted root components. The system can mount a new one before it unmounts the last. */
  private rootCount = 0

  constructor(
    private readonly gateways: Gateways,
    private readonly closeSettlementRoutes: (settlementId: string) => void,
  ) {
    this.sessionStore = new SessionStore(gateways.secureStorage)
    this.http = createHttpClient(gateways.server, this)
  }

  /** Opens the saved session, cache and edit queue, with no request or timer. Callers share one run. */
  restore(): Promise<void> {
    this.restoration ??= this.restoreSession()
    return this.restoration
  }

  /** Call when a root component mounts. It restores the session and connects to the server. */
  async start(): Promise<void> {
    this.rootCount += 1
    if (this.rootCount > 1) return

    this.gateways.files.clearLocalCopies().catch(logRejection('Deleting local file copies failed'))
    // The background task may have restored the session already.
    const state = this.state.getState()
    if (state.status === 'signedIn') state.engine.connect()
    await this.restore()
  }

  /** Call when a root component unmounts. It stops all work, and leaves storage as it is. */
  stop(): void {
    this.rootCount -= 1
    if (this.rootCount > 0) return

    this.stopEngine()
    this.restoration = undefined
    this.state.setState({ status: 'restoring' })
  }

  getSession(): Session | null {
    return this.sessionStore.getState()
  }

  /** Concurrent callers share one request. Only the server's refusal of the token ends the session. */
  refreshSession(): Promise<void> {
    this.pendingRefresh ??= this.requestRefresh().finally(() => {
      this.pendingRefresh = undefined
    })
    return this.pendingRefresh
  }

  async signIn(session: Session): Promise<void> {
    await this.sessionStore.save(session)
    await this.startEngine(session.user)
  }

  async saveUser(user: User): Promise<void> {
    await this.sessionStore.saveUser(user)
    const state = this.state.getState()
    const savedUser = this.getSession()?.user
    if (state.status === 'signedIn' && savedUser && savedUser !== state.user) {
      this.state.setState({ ...state, user: savedUser })
    }
  }

  /** Erases the user's data from the device. Offline, the server's session is left to expire. */
  async signOut(): Promise<void> {
    const session = this.getSession()
    if (session)
      logOut(this.http, session.refreshToken).catch(
        logRejection('Ending the server session failed'),
      )
    await this.endSession((engine) => engine.storage.erase())
  }

  /** Discards a response that an update made in the meantime has outdated. */
  async refetchUser(): Promise<void> {
    const previousState = this.state.getState()
    const user = await getUser(this.http)
    if (this.state.getState() === previousState) await this.saveUser(user)
  }

  private async restoreSession(): Promise<void> {
    // A session in memory can be newer than the stored one, whose write may be in progress.
    if (!this.getSession()) await this.sessionStore.restore()

    const session = this.getSession()
    if (session) await this.startEngine(session.user)
    else this.state.setState({ status: 'signedOut' })
  }

  private async startEngine(user: User): Promise<void> {
    const { gateways, http, queryClient, closeSettlementRoutes } = this

    this.stopEngine()
    queryClient.clear()
    const engine = new SyncEngine({
      gateways,
      http,
      queryClient,
      sessionSource: this,
      user,
      refetchUser: () => this.refetchUser(),
      closeSettlementRoutes,
    })
    this.engine = engine
    await engine.restore()
    if (this.engine !== engine) return

    engine.start()
    if (this.rootCount > 0) engine.connect()
    this.state.setState({ status: 'signedIn', user, engine })
  }

  private stopEngine(): void {
    this.engine?.stop()
    this.engine = undefined
  }

  private async requestRefresh(): Promise<void> {
    const refreshToken = this.getSession()?.refreshToken
    if (!refreshToken) throw new ApiError('cancelled')
    const isSessionCurrent = (): boolean => this.getSession()?.refreshToken === refreshToken

    try {
      const session = await refreshSession(this.http, refreshToken)
      if (isSessionCurrent()) await this.sessionStore.save(session)
    } catch (error) {
      if (hasErrorCode(error, 'UNAUTHENTICATED') && isSessionCurrent()) await this.expireSession()
      throw error
    }
  }

  /** Keeps the edit queue, which `UserStorage` erases if a different user signs in next. */
  private async expireSession(): Promise<void> {
    const hasEdits = Boolean(this.engine?.queue.edits.getState().length)
    const hadDeviceAlerts = this.getSession()?.user.pushOptIn
    await this.endSession((engine) => engine.persister.clear())
    if (hadDeviceAlerts && isInBackground()) await this.presentSessionExpiredAlert()
    showToast({
      title: translate('sync.sessionExpired.title'),
      body: translate(hasEdits ? 'sync.sessionExpired.bodyWithEdits' : 'sync.sessionExpired.body'),
      tone: 'warning',
      icon: 'lock',
    })
  }

  /** Without it, a closed app would lose its scheduled alerts unnoticed. */
  private async presentSessionExpiredAlert(): Promise<void> {
    await this.gateways.push
      .schedule({
        id: 'sessionExpired',
        sendAt: null,
        title: translate('sync.sessionExpired.title'),
        body: translate('sync.sessionExpired.alertBody'),
        target: { kind: 'MyDeadlines' },
        isSilent: true,
        canMarkDone: false,
      })
      .catch(logRejection('Presenting the session expiry failed'))
  }

  private async endSession(clearStorage: (engine: SyncEngine) => Promise<void>): Promise<void> {
    const { engine, gateways } = this
    this.stopEngine()
    hideAllToasts()
    this.state.setState({ status: 'signedOut' })
    this.queryClient.getQueryCache().clear()
    onlineManager.setOnline(true)

    // One failed step must not leave the others undone.
    await Promise.allSettled([
      this.sessionStore.clear(),
      engine && clearStorage(engine),
      gateways.push.cancelAll(),
      gateways.files.clearLocalCopies(),
    ])
  }
}
