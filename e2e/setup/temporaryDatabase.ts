import { Client, escapeIdentifier } from 'pg'

interface TemporaryDatabase {
  url: string
  drop: () => Promise<void>
}

const runStatement = async (connectionString: string, statement: string): Promise<void> => {
  const client = new Client({ connectionString })
  await client.connect().catch((cause: unknown) => {
    throw new Error('Cannot connect to the PostgreSQL server at DATABASE_URL', { cause })
  })
  await client.query(statement).finally(() => client.end())
}

/** Creates the empty database `name` on the PostgreSQL server of `serverUrl`. */
export const createTemporaryDatabase = async (
  serverUrl: string,
  name: string,
): Promise<TemporaryDatabase> => {
  const getDatabaseUrl = (databaseName: string): string => {
    const url = new URL(serverUrl)
    url.pathname = databaseName
    return url.href
  }
  // The database that `serverUrl` names does not exist until the first `npm run dev`.
  const maintenanceUrl = getDatabaseUrl('postgres')
  const identifier = escapeIdentifier(name)

  await runStatement(maintenanceUrl, `CREATE DATABASE ${identifier}`)

  return {
    url: getDatabaseUrl(name),
    drop: () => runStatement(maintenanceUrl, `DROP DATABASE ${identifier}`),
  }
}
