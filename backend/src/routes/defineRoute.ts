import type { Request, Response } from 'express'
import { z } from 'zod'

import { authenticateToken } from '../auth/authenticateToken.js'
import { normalizeClientAddress } from '../auth/clientAddress.js'
import { STALL_TIMEOUT_MS } from '../config/transfers.js'
import type { Dependencies, PublicContext, UserContext } from '../context.js'
import { parseInput } from '../schemas/parseInput.js'

/** The part of a route that the OpenAPI file describes. */
interface Contract<Params, Query, Headers, Body, Result> {
  method: 'get' | 'post' | 'patch' | 'delete'
  /** In OpenAPI syntax: `/tasks/{id}`. */
  path: string
  operationId: string
  summary: string
  params?: z.ZodObject & z.ZodType<Params>
  query?: z.ZodObject & z.ZodType<Query>
  headers?: z.ZodObject & z.ZodType<Headers>
  body?: z.ZodType<Body>
  /** The text fields beside the `file` part. The controller reads them, after authorization. */
  multipartFields?: z.ZodObject
  /** Omitted for 204 No Content. */
  response?: z.ZodType<Result>
  /** Replaces `response` in a route that answers with a file. */
  sendFile?: (response: Response, result: Result) => Promise<void>
  /** Describes a JSON document that `sendFile` streams. The controller validates its parts. */
  streamedResponse?: z.ZodType
  status?: 200 | 201
}

interface RouteDefinition<Context, Params, Query, Headers, Body, Result> extends Contract<
  Params,
  Query,
  Headers,
  Body,
  Result
> {
  handle: (
    context: Context,
    input: { params: Params; query: Query; headers: Headers; body: Body; request: Request },
  ) => Promise<NoInfer<Result>>
}

export interface Route extends Omit<
  Contract<unknown, unknown, unknown, unknown, unknown>,
  'sendFile'
> {
  isPublic: boolean
  isDownload: boolean
  serve: (dependencies: Dependencies, request: Request, response: Response) => Promise<void>
}

/** A request part without a schema is typed `unknown`, so no controller can read it. */
const parsePart = <Value>(schema: z.ZodType<Value> | undefined, input: unknown): Value =>
  schema ? parseInput(schema, input) : (undefined as Value)

const ignoreClientCancellation = (error: NodeJS.ErrnoException): void => {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error
}

const createRouteFactory =
  <Context>(
    isPublic: boolean,
    createContext: (dependencies: Dependencies, request: Request) => Context | Promise<Context>,
  ) =>
  <Params, Query, Headers, Body, Result = void>(
    definition: RouteDefinition<Context, Params, Query, Headers, Body, Result>,
  ): Route => {
    const responseSchema = definition.response && z.compile(definition.response)

    const serve: Route['serve'] = async (dependencies, request, response) => {
      const context = await createContext(dependencies, request)
      const result = await definition.handle(context, {
        params: parsePart(definition.params, request.params),
        query: parsePart(definition.query, request.query),
        headers: parsePart(definition.headers, request.headers),
        body: parsePart(definition.body, request.body),
        request,
      })

      if (responseSchema) {
        // Parsing drops every property that the response schema does not list.
        response.status(definition.status ?? 200).json(responseSchema.parse(result))
      } else if (definition.sendFile) {
        response.setTimeout(STALL_TIMEOUT_MS)
        await definition.sendFile(response, result).catch(ignoreClientCancellation)
      } else {
        response.status(204).end()
      }
    }

    return { ...definition, isPublic, isDownload: Boolean(definition.sendFile), serve }
  }

/** A user has one share of the database pool, and so has an IP address without a session. */
const createPublicContext = (
  dependencies: Dependencies,
  request: Request,
  userId?: string,
): PublicContext => {
  const ipAddress = normalizeClientAddress(request.ip)
  const database = dependencies.database.limitToCaller(userId ?? ipAddress)
  return { ipAddress, ...dependencies, database }
}

const createUserContext = async (
  dependencies: Dependencies,
  request: Request,
): Promise<UserContext> => {
  const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? ''
  const { userId, sessionId } = await authenticateToken(dependencies, accessToken)
  return { userId, sessionId, ...createPublicContext(dependencies, request, userId) }
}

/** Defines a route that requires a bearer token with a live session. */
export const defineRoute = createRouteFactory(false, createUserContext)

/** Defines a route that needs no token. */
export const definePublicRoute = createRouteFactory(true, createPublicContext)
