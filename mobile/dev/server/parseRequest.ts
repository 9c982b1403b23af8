import type { InternalAxiosRequestConfig } from 'axios'

import openApi from '../../../backend/openapi.json'
import type { ServerRequest } from './types'

type OpenApiPaths = Record<string, Record<string, { operationId: string; security: unknown[] }>>

const routes = Object.entries(openApi.paths as OpenApiPaths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { operationId, security }]) => ({
    method,
    operationId,
    isPublic: security.length === 0,
    pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
  })),
)

const parseBody = (data: unknown): unknown => {
  if (typeof data === 'string') return JSON.parse(data)
  if (!(data instanceof FormData)) return undefined

  const fields = Object.fromEntries(data as unknown as Iterable<[string, string]>)
  return 'visibleRoles' in fields
    ? { ...fields, visibleRoles: data.getAll('visibleRoles') }
    : fields
}

export const isPublicOperation = (operationId: string): boolean =>
  routes.some((route) => route.operationId === operationId && route.isPublic)

/** Matches an axios request against the server's OpenAPI file. */
export const parseRequest = (config: InternalAxiosRequestConfig): ServerRequest => {
  const { method, url = '', headers } = config
  const route = routes.find(
    (candidate) => candidate.method === method && candidate.pattern.test(url),
  )
  if (!route) throw new Error(`openapi.json has no operation for ${method} ${url}`)

  const params = Object.entries(route.pattern.exec(url)?.groups ?? {})
  return {
    operationId: route.operationId,
    params: Object.fromEntries(params.map(([name, value]) => [name, decodeURIComponent(value)])),
    query: config.params ?? {},
    body: parseBody(config.data),
    accessToken: headers.get('Authorization')?.toString().replace('Bearer ', ''),
    idempotencyKey: headers.get('Idempotency-Key')?.toString(),
    timeoutMs: config.timeout,
  } as ServerRequest
}
