import supertest from 'supertest'

import { createApp } from '../../src/app.js'
import { linkSettingsSchema } from '../../src/config/env.js'
import { createLinks } from '../../src/links/links.js'
import { anonymous, dependencies, settings } from '../support/testServer.js'

const FINGERPRINT = Array(32).fill('AB').join(':')

const OPERATOR_SETTINGS = {
  PUBLIC_URL: 'https://keyday.test/',
  APP_STORE_URL: 'https://apps.example/app/id1',
  PLAY_STORE_URL: 'https://play.example/details?id=app.keyday.mobile',
  IOS_APP_ID: 'ABCDE12345.app.keyday.mobile',
  ANDROID_APP_ID: 'app.keyday.mobile',
  ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
}

const links = createLinks(linkSettingsSchema.parse(OPERATOR_SETTINGS), settings.ACCESS_TOKEN_SECRET)
const configuredServer = supertest(createApp({ ...dependencies, links }, 0))

it('keeps a link’s parameters out of the part that a server receives', () => {
  expect(links.getAppUrl({ path: 'join', code: 'K7M2QX' })).toBe(
    'https://keyday.test/open/join#code=K7M2QX',
  )
})

it.each(['record', 'deadlines', 'join', 'reset-password'])(
  'serves /open/%s as a link to the app, without a field',
  async (path) => {
    const { text } = await anonymous.get(`/open/${path}`).expect('Content-Type', /html/).expect(200)

    expect(text).toContain(`href="keyday://${path}"`)
    expect(text).not.toContain('<input')
  },
)

it.each(['', 'constructor', '%3Cscript%3E', '%E0'])(
  'explains the unknown link /open/%s',
  async (path) => {
    await anonymous.get(`/open/${path}`).expect(404, /This link is incomplete/)
  },
)

it('offers the store links that the operator has set', async () => {
  const { text } = await configuredServer.get('/open/join').expect(200)

  expect(text).toContain(`href="${OPERATOR_SETTINGS.APP_STORE_URL}"`)
  expect(text).toContain(`href="${OPERATOR_SETTINGS.PLAY_STORE_URL}"`)
})

it('offers no store link by default', async () => {
  expect((await anonymous.get('/open/join')).text).not.toMatch(/App Store|Google Play/)
})

it('associates only /open/ with the iOS app', async () => {
  const details = [{ appIDs: [OPERATOR_SETTINGS.IOS_APP_ID], components: [{ '/': '/open/*' }] }]

  await configuredServer
    .get('/.well-known/apple-app-site-association')
    .expect(200, { applinks: { details } })
})

it('associates the Android app by each of its certificates', async () => {
  const { body } = await configuredServer.get('/.well-known/assetlinks.json').expect(200)

  expect(body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.keyday.mobile',
        sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
      },
    },
  ])
})

it.each(['apple-app-site-association', 'assetlinks.json'])(
  'has no %s without the signing ids',
  async (fileName) => {
    await anonymous.get(`/.well-known/${fileName}`).expect(404)
  },
)

it.each(['http://keyday.test', 'keyday.test', 'https://keyday.test/api'])(
  'refuses %s as PUBLIC_URL',
  (url) => {
    expect(linkSettingsSchema.safeParse({ PUBLIC_URL: url }).success).toBe(false)
  },
)
