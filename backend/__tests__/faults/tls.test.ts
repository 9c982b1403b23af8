import { execFile } from 'node:child_process'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'

import supertest from 'supertest'

import { startServerProcess } from '../support/serverProcess.js'
import { settings } from '../support/testServer.js'

const TLS_SETTINGS = {
  TLS_CERTIFICATE_FILE: path.join(settings.STORAGE_DIRECTORY, 'certificate.pem'),
  TLS_KEY_FILE: path.join(settings.STORAGE_DIRECTORY, 'key.pem'),
  TLS_PROXY_COUNT: '',
}

await promisify(execFile)('openssl', [
  ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-subj', '/CN=Keyday test'],
  ...['-addext', 'subjectAltName=IP:127.0.0.1'],
  ...['-out', TLS_SETTINGS.TLS_CERTIFICATE_FILE, '-keyout', TLS_SETTINGS.TLS_KEY_FILE],
])

it('serves HTTPS, with HSTS, from the TLS files', async () => {
  const { port } = await startServerProcess(TLS_SETTINGS)

  const response = await supertest(`https://127.0.0.1:${port}`)
    .get('/health')
    .ca(await readFile(TLS_SETTINGS.TLS_CERTIFICATE_FILE))

  expect(response.body).toEqual({ status: 'ok' })
  expect(response.headers['strict-transport-security']).toMatch(/^max-age=\d+/)
})

it('answers no plain HTTP request when it has TLS files', async () => {
  const { url } = await startServerProcess(TLS_SETTINGS)

  await expect(supertest(url).get('/health')).rejects.toMatchObject({ code: 'ECONNRESET' })
})

it('keeps an idle connection for longer than the 60 s that a TLS proxy usually does', async () => {
  const { url } = await startServerProcess()

  const response = await supertest(url).get('/health').set('Connection', 'keep-alive')

  expect(response.headers['keep-alive']).toBe('timeout=65')
})
