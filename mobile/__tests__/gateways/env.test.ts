import { readEnv } from '@/config/env'

const settings = {
  EXPO_PUBLIC_API_URL: ' https://api.keyday.example/ ',
  EXPO_PUBLIC_OPERATOR_NAME: 'Keyday Ltd',
  EXPO_PUBLIC_OPERATOR_EMAIL: 'privacy@keyday.example',
}

beforeEach(() => {
  Object.assign(process.env, settings)
})

it('reads the settings without surrounding spaces or a trailing slash', () => {
  expect(readEnv()).toEqual({
    apiUrl: 'https://api.keyday.example',
    operator: { name: 'Keyday Ltd', email: 'privacy@keyday.example' },
  })
})

it.each(['http://api.keyday.example', 'api.keyday.example', 'https://'])(
  'refuses the API address %j',
  (apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl

    expect(readEnv).toThrow('EXPO_PUBLIC_API_URL must be an https URL')
  },
)

it.each(Object.keys(settings))('names %s when it is missing', (name) => {
  delete process.env[name]

  expect(readEnv).toThrow(`${name} is not set`)
})
