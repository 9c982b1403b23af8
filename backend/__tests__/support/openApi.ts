import { readFile } from 'node:fs/promises'

import { SAMPLE_FILE } from './documents.js'
import { anonymous } from './testServer.js'

export interface JsonSchema {
  $ref?: string
  type?: string | string[]
  anyOf?: JsonSchema[]
  format?: string
  pattern?: string
  enum?: unknown[]
  maxLength?: number
  maximum?: number
  maxItems?: number
  items?: JsonSchema
  properties?: Record<string, JsonSchema>
  required?: string[]
}

export interface Operation {
  operationId: string
  method: 'get' | 'post' | 'patch' | 'delete'
  path: string
  security: object[]
  parameters?: { name: string; in: 'path' | 'query' | 'header'; schema: JsonSchema }[]
  requestBody?: { required?: boolean; content: Record<string, { schema: JsonSchema }> }
}

export type InputLocation = 'path' | 'query' | 'header' | 'json' | 'multipart'
export type OperationInput = Partial<Record<InputLocation, Record<string, unknown>>>

const document: {
  paths: Record<string, Record<string, Operation>>
  components: { schemas: Record<string, JsonSchema> }
} = JSON.parse(await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'))

export const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, fields]) => ({ ...fields, method, path }) as Operation),
)

export const getOperation = (id: string) =>
  operations.find(({ operationId }) => operationId === id)!

export const resolveSchema = (schema: JsonSchema) =>
  schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)!]! : schema

export const getBodySchema = ({ requestBody }: Operation, location: 'json' | 'multipart') => {
  const mediaType = location === 'json' ? 'application/json' : 'multipart/form-data'
  const content = requestBody?.content[mediaType]
  return content && resolveSchema(content.schema)
}

/** Each parameter and body field of `operation`, except the file. */
export const listFields = (operation: Operation) => [
  ...(operation.parameters ?? []).map((parameter) => ({ ...parameter, location: parameter.in })),
  ...(['json', 'multipart'] as const).flatMap((location) =>
    Object.entries(getBodySchema(operation, location)?.properties ?? {})
      .filter(([, { format }]) => format !== 'binary')
      .map(([name, schema]) => ({ name, schema, location })),
  ),
]

/** A request with the parameters of `input` and no body. */
export const startRequest = (
  { method, path }: Operation,
  input: OperationInput,
  caller?: { accessToken: string },
) => {
  const url = path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(`${input.path?.[name]}`))
  const request = anonymous[method](url)
    .query(input.query ?? {})
    .set((input.header ?? {}) as Record<string, string>)
  return caller ? request.auth(caller.accessToken, { type: 'bearer' }) : request
}

export const sendRequest: typeof startRequest = (operation, input, caller) => {
  const request = startRequest(operation, input, caller)
  if (!input.multipart) return request.send(input.json)

  return request
    .field(input.multipart as Record<string, string>)
    .attach('file', SAMPLE_FILE.content, SAMPLE_FILE.name)
}
