import { pipeline } from 'node:stream/promises'

import type { Response } from 'express'

import type { UserContext } from '../context.js'
import { selectExportSettlements } from '../models/authoredRecords.js'
import {
  EXPORT_LIST_SCHEMAS,
  exportHeaderSchema,
  type ExportListName,
} from '../schemas/dataExport.js'
import { loadAccount } from '../services/accountChecks.js'
import { EXPORT_SECTIONS, type ExportSource } from '../services/exportSections.js'

type JsonChunks = AsyncIterable<string>

/** The JSON of an object or array, without its enclosing braces or brackets. */
const serializeMembers = (value: object): string => JSON.stringify(value).slice(1, -1)

async function* serializeList(source: ExportSource, name: ExportListName): JsonChunks {
  // Parsing drops every property that the schema does not list.
  const serializeItems = (items: unknown[]): string =>
    serializeMembers(EXPORT_LIST_SCHEMAS[name].parse(items))

  let separator = ''
  for await (const json of EXPORT_SECTIONS[name](source, serializeItems)) {
    if (json === '') continue
    yield separator + json
    separator = ','
  }
}

async function* serializeExport(source: ExportSource, header: object): JsonChunks {
  yield `{${serializeMembers(header)}`
  for (const name of Object.keys(EXPORT_SECTIONS) as ExportListName[]) {
    yield `,"${name}":[`
    yield* serializeList(source, name)
    yield ']'
  }
  yield '}'
}

/** Reads the records as the result is consumed, so memory use does not grow with their number. */
export const exportUserData = async (context: UserContext): Promise<JsonChunks> => {
  const { database, userId } = context
  await context.rateLimiter.countAttempt({ exportsPerUser: userId })

  const user = await loadAccount(database.system, userId)
  const header = exportHeaderSchema.parse({ exportedAt: context.getNow(), user })
  const settlements = await selectExportSettlements(database.system, userId)
  const settlementIds = {
    all: settlements.map(({ id }) => id),
    current: settlements.filter(({ isCurrent }) => isCurrent).map(({ id }) => id),
    former: settlements.filter(({ isCurrent }) => !isCurrent).map(({ id }) => id),
  }
  return serializeExport({ database, userId, settlementIds }, header)
}

/** A failure resets the connection, so that a partial export never looks complete. */
export const sendExport = (response: Response, chunks: JsonChunks): Promise<void> =>
  pipeline(chunks, response.type('json'))
