import type { InMemoryServer } from '../../dev/server/InMemoryServer'
import { HttpError, type OperationId } from '../../dev/server/types'

export const SERVER_ERROR = { code: 'INTERNAL_ERROR', message: 'Something went wrong.' } as const

/** Fails every request of the operation until the returned function is called. */
export const failOperation = (server: InMemoryServer, operationId: OperationId) => {
  const handlers = { ...server.handlers }
  server.handlers[operationId] = () => {
    throw new HttpError(500, SERVER_ERROR)
  }
  return () => Object.assign(server.handlers, handlers)
}
