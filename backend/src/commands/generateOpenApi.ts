import { writeFile } from 'node:fs/promises'

import { routes } from '../routes/index.js'
import { createOpenApiDocument } from '../routes/openApi.js'

const outputUrl = new URL('../../openapi.json', import.meta.url)

await writeFile(outputUrl, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`)
