import { startServer } from '../src/server.js'
import { createDevDependencies, createDevServer, serverUrl } from './devServer.js'
import { INBOX_PATH, lastMailByAddress } from './inbox.js'
import { settings } from './prepareDatabase.js'
import { seedEmptyDatabase } from './seed/index.js'
import { TEST_LOGINS } from './testLogins.js'

const dependencies = await createDevDependencies((mail) => {
  const { to, subject, text } = mail
  lastMailByAddress.set(to, mail)
  console.log(`\nEmail to ${to}: ${subject}\n${serverUrl}${INBOX_PATH}/${to}\n\n${text}`)
})
await seedEmptyDatabase(dependencies)
await startServer(dependencies, createDevServer(dependencies), settings.PORT)

console.log(`Keyday API: ${serverUrl}\nTest logins:`)
console.table(TEST_LOGINS, ['email', 'password'])
