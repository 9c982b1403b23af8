import {
  AxiosError,
  CanceledError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios'

import type { ServerGateway } from '@/gateways/types'
import type { ErrorBody, LiveMessage, RecordKind } from '@/types/api'

import { accountHandlers } from './handlers/accountHandlers'
import { checklistHandlers } from './handlers/checklistHandlers'
import { deadlineHandlers } from './handlers/deadlineHandlers'
import { documentHandlers } from './handlers/documentHandlers'
import { feedHandlers } from './handlers/feedHandlers'
import { propertyQueryHandlers } from './handlers/propertyQueryHandlers'
import { settlementHandlers } from './handlers/settlementHandlers'
import { syncHandlers } from './handlers/syncHandlers'
import { taskHandlers } from './handlers/taskHandlers'
import { taskUpdateHandlers } from './handlers/taskUpdateHandlers'
import { workingDayHandlers } from './handlers/workingDayHandlers'
import { InMemorySocket } from './InMemorySocket'
import { isPublicOperation, parseRequest } from './parseRequest'
import { buildRecords, type Records } from './records'
import { authenticateToken, findSession } from './sessions'
import {
  HttpError,
  type Handler,
  type Handlers,
  type OperationId,
  type ServerRequest,
} from './types'

/** Runs in place of one request. `respond` applies the request and returns its response body. */
type Script = (respond: () => unknown, config: InternalAxiosRequestConfig) => unknown

interface DeferredResponse {
  /** Reports upload and download progress, as a fraction, once the request has arrived. */
  reportProgress: (progress: number) => void
  release: () => void
}

const createLatch = (): { released: Promise<void>; release: () => void } => {
  let release = (): void => {}
  const released = new Promise<void>((resolve) => (release = resolve))
  return { released, release }
}

const createNetworkError = (config: InternalAxiosRequestConfig): AxiosError =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)

const toAxiosError = (
  { status, body }: HttpError,
  config: InternalAxiosRequestConfig,
): AxiosError => {
  const data = JSON.stringify(body)
  const headers = { 'content-type': 'application/json' }
  const response = { status, statusText: '', headers, config, data }
  return new AxiosError(body.message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response)
}

/**
 * Answers the API's routes from `records`. It has no business rules and sends no live message by
 * itself: a test scripts refusals, delays and messages.
 */
export class InMemoryServer {
  readonly records: Records
  /** Every request that reached the server, oldest first. */
  readonly requests: ServerRequest[] = []
  /** Assign to an entry to replace that operation. */
  readonly handlers: Handlers = {
    ...accountHandlers,
    ...settlementHandlers,
    ...taskHandlers,
    ...taskUpdateHandlers,
    ...checklistHandlers,
    ...deadlineHandlers,
    ...workingDayHandlers,
    ...feedHandlers,
    ...syncHandlers,
    ...documentHandlers,
    ...propertyQueryHandlers,
  }
  readonly gateway: ServerGateway = {
    apiUrl: 'https://api.keyday.test',
    httpAdapter: (config) => this.handleRequest(config),
    connectLive: (options) => {
      const socket = new InMemorySocket(options, {
        isReachable: () => this.isReachable,
        isTokenValid: (accessToken) => findSession(this.records, accessToken) !== undefined,
      })
      this.sockets.push(socket)
      socket.reconnect()
      return socket
    },
  }

  private readonly scriptsByOperation: Partial<Record<OperationId, Script[]>> = {}
  private readonly sockets: InMemorySocket[] = []
  private isReachable = true

  constructor(records: Partial<Records> = {}) {
    this.records = buildRecords(records)
  }

  listRequests<Id extends OperationId>(operationId: Id): ServerRequest<Id>[] {
    const matches: unknown = this.requests.filter((request) => request.operationId === operationId)
    return matches as ServerRequest<Id>[]
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable
    this.sockets.forEach((socket) => (isReachable ? socket.reconnect() : socket.dropTransport()))
  }

  emitMessage(message: LiveMessage): void {
    this.sockets.forEach((socket) => socket.deliverMessage(message))
  }

  /** A `record` without `settlementId` is the settlement itself. */
  emitChange(
    refKind: RecordKind,
    { id, settlementId = id }: { id: string; settlementId?: string },
  ): void {
    this.emitMessage({ type: 'RecordChanged', settlementId, refKind, refId: id })
  }

  expireAccessTokens(): void {
    for (const session of this.records.sessions) session.accessTokens = []
  }

  endSessions(): void {
    this.records.sessions = []
    this.sockets.forEach((socket) => socket.endSession())
  }

  /** Answers the next request with an error, without applying it. */
  refuseNext(operationId: OperationId, status: number, body: ErrorBody): void {
    this.addScript(operationId, () => {
      throw new HttpError(status, body)
    })
  }

  /** Fails the next request as its timeout would, without applying it. */
  timeOutNext(operationId: OperationId): void {
    this.addScript(operationId, (_respond, config) => {
      throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config)
    })
  }

  /** Applies the next request, then fails it with a network error. */
  loseNextResponse(operationId: OperationId): void {
    this.addScript(operationId, (respond, config) => {
      respond()
      throw createNetworkError(config)
    })
  }

  /** Applies and answers the next request only after `release`. */
  deferNext(operationId: OperationId): DeferredResponse {
    let requestConfig: InternalAxiosRequestConfig | undefined
    const { released, release } = createLatch()

    this.addScript(operationId, async (respond, config) => {
      requestConfig = config
      await new Promise((resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new CanceledError()))
        void released.then(resolve)
      })
      return respond()
    })

    const reportProgress = (progress: number): void => {
      const event = { progress, loaded: progress, total: 1, bytes: 0, lengthComputable: true }
      requestConfig?.onUploadProgress?.(event)
      requestConfig?.onDownloadProgress?.(event)
    }
    return { release, reportProgress }
  }

  /** Applies the next request at once, and delivers its response only after `release`. */
  deferNextResponse(operationId: OperationId): Pick<DeferredResponse, 'release'> {
    const { released, release } = createLatch()
    this.addScript(operationId, async (respond) => {
      const body = respond()
      await released
      return body
    })
    return { release }
  }

  private addScript(operationId: OperationId, script: Script): void {
    this.scriptsByOperation[operationId] ??= []
    this.scriptsByOperation[operationId].push(script)
  }

  private runHandler(request: ServerRequest): unknown {
    const { records } = this
    const context = { records, getUser: () => authenticateToken(records, request.accessToken) }
    if (!isPublicOperation(request.operationId)) context.getUser()

    const handler = this.handlers[request.operationId] as Handler<OperationId>
    const body = handler(request, context)
    return request.operationId === 'downloadDocument' ? body : JSON.stringify(body)
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isReachable) throw createNetworkError(config)

    const request = parseRequest(config)
    this.requests.push(request)
    const respond = (): unknown => this.runHandler(request)
    const script = this.scriptsByOperation[request.operationId]?.shift()
    try {
      const data = await (script ? script(respond, config) : respond())
      return { status: data ? 200 : 204, statusText: '', headers: {}, config, data }
    } catch (error) {
      throw error instanceof HttpError ? toAxiosError(error, config) : error
    }
  }
}
