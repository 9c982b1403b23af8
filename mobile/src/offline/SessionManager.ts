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
import { logRejection } from '@/utils/logger'
import { Store } from '@/utils/Store'
import { hideToast, showToast } from '@/utils/toast'

export interface SignedInState {
  status: 'signedIn'
  user: User
  engine: SyncEngine
}

export type SessionState = { status: 'restoring' | 'signedOut' } | SignedInState

/** The root of the data layer: it starts and ends sessions, and runs a `SyncEngine` for each. */
export class SessionManager implements SessionSource {
  readonly state = new Store<SessionState>({ status: 'restoring' })
  readonly queryClient = createQueryClient()
  readonly http: AxiosInstance

  private readonly sessionStore: SessionStore
  private pendingRefresh?: Promise<void>
  private engine?: SyncEngine

  constructor(
    private readonly gateways: Gateways,
    private readonly closeSettlementRoutes: (settlementId: string) => void,
  ) {
    this.sessionStore = new SessionStore(gateways.secureStorage)
    this.http = createHttpClient(gateways.server, this)
  }

  /** Opens the saved session, if any, without a request. */
  async start(): Promise<void> {
    this.gateways.files.clearLocalCopies().catch(logRejection('Deleting local file copies failed'))
    await this.sessionStore.restore()

    const session = this.getSession()
    if (session) await this.startEngine(session.user)
    else this.state.setState({ status: 'signedOut' })
  }

  /** Stops all background work, and leaves storage as it is. */
  stop(): void {
    this.engine?.stop()
    this.engine = undefined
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

  private async startEngine(user: User): Promise<void> {
    const { gateways, http, queryClient, closeSettlementRoutes } = this

    this.stop()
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
    this.state.setState({ status: 'signedIn', user, engine })
  }

  /** Discards a response that an update made in the meantime has outdated. */
  private async refetchUser(): Promise<void> {
    const previousState = this.state.getState()
    const user = await getUser(this.http)
    if (this.state.getState() === previousState) await this.saveUser(user)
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
    await this.endSession((engine) => engine.persister.clear())
    showToast({
      title: translate('sync.sessionExpired.title'),
      body: translate(hasEdits ? 'sync.sessionExpired.bodyWithEdits' : 'sync.sessionExpired.body'),
      tone: 'warning',
      icon: 'lock',
    })
  }

  private async endSession(clearStorage: (engine: SyncEngine) => Promise<void>): Promise<void> {
    const { engine, gateways } = this
    this.stop()
    hideToast()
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
