import type { ErrorBody, operations, User } from '@/types/api'

import type { Records } from './records'

export type OperationId = keyof operations

type ContentOf<Message> = Message extends { content: infer Content } ? Content[keyof Content] : void
type Responses<Id extends OperationId> = operations[Id]['responses']

export type ResponseBody<Id extends OperationId> = Id extends 'downloadDocument'
  ? ArrayBufferLike
  : ContentOf<Responses<Id>[Exclude<keyof Responses<Id>, 'default'>]>

export interface ServerRequest<Id extends OperationId = OperationId> {
  operationId: Id
  params: NonNullable<operations[Id]['parameters']['path']>
  query: NonNullable<operations[Id]['parameters']['query']>
  body: ContentOf<operations[Id]['requestBody']>
  accessToken?: string
  idempotencyKey?: string
  /** 0 means no limit. */
  timeoutMs?: number
}

export interface HandlerContext {
  records: Records
  /** Throws the 401 refusal unless the request has a live access token. */
  getUser: () => User
}

export type Handler<Id extends OperationId> = (
  request: ServerRequest<Id>,
  context: HandlerContext,
) => ResponseBody<Id>
export type Handlers = { [Id in OperationId]: Handler<Id> }

/** A handler throws this to answer with an error status. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message)
  }
}
