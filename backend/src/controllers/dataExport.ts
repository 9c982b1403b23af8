import { PassThrough } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { promisify } from 'node:util'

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

/** Resolves when the client can take more. */
type TextWriter = (text: string) => Promise<void>
type ExportWriter = (writeText: TextWriter) => Promise<void>

/** The JSON of an object or array, without its enclosing braces or brackets. */
const serializeMembers = (value: object): string => JSON.stringify(value).slice(1, -1)

const writeList = (
  source: ExportSource,
  name: ExportListName,
  writeText: TextWriter,
): Promise<void> => {
  let separator = ''
  return EXPORT_SECTIONS[name](source, async (items) => {
    if (items.length === 0) return
    // Parsing drops every property that the schema does not list.
    await writeText(separator + serializeMembers(EXPORT_LIST_SCHEMAS[name].parse(items)))
    separator = ','
  })
}

const createExportWriter =
  (source: ExportSource, header: object): ExportWriter =>
  async (writeText) => {
    await writeText(`{${serializeMembers(header)}`)
    for (const name of Object.keys(EXPORT_SECTIONS) as ExportListName[]) {
      await writeText(`,"${name}":[`)
      await writeList(source, name, writeText)
      await writeText(']')
    }
    await writeText('}')
  }

/** The result reads the records as it writes them, so memory use does not grow with their number. */
export const exportUserData = async (context: UserContext): Promise<ExportWriter> => {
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
  return createExportWriter({ database, userId, settlementIds }, header)
}

/** A failure resets the connection, so that a partial export never looks complete. */
export const sendExport = (response: Response, writeExport: ExportWriter): Promise<void> => {
  const body = new PassThrough()
  writeExport(promisify<string, void>(body.write.bind(body))).then(
    () => body.end(),
    (error: Error) => body.destroy(error),
  )
  return pipeline(body, response.type('json'))
}
